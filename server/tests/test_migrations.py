from pathlib import Path

import psycopg
import pytest

from shopbell.migrate import upgrade_database
from tests.support.database import create_temporary_database, dump_tables

FIXTURE_PATH = Path(__file__).parent / "fixtures" / "database_0004.sql"


@pytest.fixture
def database_url():
    with create_temporary_database(revision="0004") as url:
        with psycopg.connect(url) as connection:
            connection.execute(FIXTURE_PATH.read_text())
        yield url


def test_upgrade_from_revision_0004_keeps_every_row(database_url):
    rows_before = dump_tables(database_url)

    upgrade_database(database_url)

    assert rows_before["messages"]
    assert dump_tables(database_url) == rows_before


async def test_message_stored_at_revision_0004_is_found_after_the_upgrade(database_url, server):
    upgrade_database(database_url)
    with psycopg.connect(database_url) as connection:
        [(store_id,)] = connection.execute("SELECT id::text FROM stores")
    agent = await server.create_agent(store_id)

    results = await agent.fetch_json(f"/stores/{store_id}/search", query="ЗАКАЗ 4821")

    assert [item["message"]["sequence"] for item in results["items"]] == [3]
