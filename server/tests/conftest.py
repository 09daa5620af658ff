import pytest

from shopbell.config import Settings
from shopbell.stores.models import Role
from tests.support.clock import FakeClock
from tests.support.database import create_temporary_database, truncate_tables
from tests.support.resources import create_resources
from tests.support.server import run_api_server


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def database_url(migrated_database_url):
    truncate_tables(migrated_database_url)
    return migrated_database_url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings(database_url, tmp_path):
    """A module changes a setting by overriding this fixture with `settings.model_copy`."""
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key="a-test-secret-of-at-least-32-characters",
        public_url="http://127.0.0.1",
        media_directory=tmp_path / "media",
        oidc_issuer="http://127.0.0.1",
        oidc_client_id="shopbell-test",
    )


@pytest.fixture
async def server(settings, clock):
    async with run_api_server(settings, clock) as server:
        yield server


@pytest.fixture
async def store_id(server):
    return await server.create_store()


@pytest.fixture
async def admin(server, store_id):
    return await server.create_agent(store_id, name="Sam Rivera", role=Role.ADMIN)


@pytest.fixture
async def agent(server, store_id):
    return await server.create_agent(store_id, name="Jo Park")


@pytest.fixture
async def colleague(server, store_id):
    return await server.create_agent(store_id, name="Noor Aziz")


@pytest.fixture
async def visitor(server, store_id):
    return await server.create_visitor(store_id)


@pytest.fixture
async def anonymous(server):
    return await server.create_client()


@pytest.fixture
async def conversation_id(agent, visitor):
    """An unassigned conversation with one message from `visitor`."""
    await visitor.send_message("Where is my order?")
    return (await agent.fetch_inbox())[0]["id"]


@pytest.fixture
async def agent_message(agent, conversation_id):
    return await agent.send_message(conversation_id, "It ships today")


@pytest.fixture
async def resource_ids(admin, agent, visitor, store_id):
    return await create_resources(admin, agent, visitor, store_id)
