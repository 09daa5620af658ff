"""The real application on a loopback port, with factories for its stores and callers."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import timedelta
from uuid import UUID, uuid4

import uvicorn

from shopbell.auth.identity_provider import Identity
from shopbell.auth.service import start_session, upsert_agent
from shopbell.auth.tokens import Audience
from shopbell.database import begin_transaction
from shopbell.main import create_app
from shopbell.stores.models import Membership, Role, Store, StoreSettings
from tests.support.clients import AgentClient, ApiClient, VisitorClient
from tests.support.waiting import wait_until


class ApiServer:
    def __init__(self, *, url, context, resources):
        self.url = url
        self.context = context
        self.resources = resources

    def begin_transaction(self):
        return begin_transaction(self.context.engine)

    async def create_store(self, name="Fern & Field"):
        async with self.begin_transaction() as session:
            store = Store(name=name, created_at=self.context.clock.get_time())
            session.add(store)
            await session.flush()
            session.add(StoreSettings(store_id=store.id))
        return str(store.id)

    async def add_membership(self, store_id, agent_id, *, role=Role.AGENT, active=True):
        async with self.begin_transaction() as session:
            session.add(
                Membership(
                    store_id=UUID(store_id),
                    agent_id=UUID(agent_id),
                    role=role,
                    active=active,
                    created_at=self.context.clock.get_time(),
                )
            )

    async def create_agent(self, store_id, *, name="Jo Park", role=Role.AGENT, active=True):
        """Sign a new agent in. With store_id=None the agent has no membership."""
        context, now = self.context, self.context.clock.get_time()
        identity = Identity(
            issuer=context.settings.oidc_issuer,
            subject=uuid4().hex,
            email=f"{uuid4().hex}@example.com",
            is_email_verified=True,
            display_name=name,
            avatar_url=None,
        )
        async with self.begin_transaction() as session:
            agent = await upsert_agent(session, identity=identity)
            tokens = await start_session(session, agent_id=agent.id, tokens=context.tokens, now=now)
        if store_id:
            await self.add_membership(store_id, str(agent.id), role=role, active=active)

        session_id = context.tokens.decode_token(Audience.AGENT, tokens.access_token).subject_id
        client = AgentClient(
            self,
            agent_id=str(agent.id),
            email=identity.email,
            store_id=store_id,
            session_id=session_id,
            refresh_token=tokens.refresh_token,
        )
        # A long-lived token lets a test advance the clock without refreshing.
        access_token = context.tokens.encode_token(
            Audience.AGENT, subject_id=session_id, expires_at=now + timedelta(days=365)
        )
        return await self.register_client(client, access_token)

    async def create_visitor(self, store_id, *, name="Maya Okafor"):
        anonymous = await self.create_client()
        response = await anonymous.post("/widget/sessions", json={"store_id": store_id})
        session = response.raise_for_status().json()
        client = VisitorClient(
            self, store_id=store_id, visitor_ref=session["visitor_ref"], name=name
        )
        return await self.register_client(client, session["visitor_token"])

    async def create_client(self, token=None):
        return await self.register_client(ApiClient(self), token)

    async def register_client(self, client, token):
        if token:
            client.headers["Authorization"] = f"Bearer {token}"
        return await self.resources.enter_async_context(client)


class UvicornServer(uvicorn.Server):
    """Stops without the fixed delays of uvicorn's shutdown, which add 0.2 s to each test."""

    def __init__(self, config):
        super().__init__(config)
        self.stop_event = asyncio.Event()

    async def main_loop(self):
        await self.stop_event.wait()

    async def shutdown(self, sockets=None):
        self.servers[0].close()
        for connection in list(self.server_state.connections):
            connection.shutdown()
        await wait_until(lambda: not self.server_state.tasks)
        await self.lifespan.shutdown()


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port and yield its URL."""
    server = UvicornServer(uvicorn.Config(app, port=0, log_config=None))
    task = asyncio.create_task(server.serve())
    try:
        await wait_until(lambda: server.started)
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.stop_event.set()
        await task


@asynccontextmanager
async def run_api_server(settings, clock):
    app = create_app(settings, clock)
    async with serve_app(app) as url, AsyncExitStack() as resources:
        await wait_until(lambda: app.state.context.hub.is_listening)
        yield ApiServer(url=url, context=app.state.context, resources=resources)
