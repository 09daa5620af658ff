"""Two API processes and two workers that share a database, a media directory and an SMTP server."""

import asyncio
from collections import Counter
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass, field
from itertools import cycle

import httpx2
import psycopg

from shopbell.clock import Clock
from shopbell.config import Settings
from shopbell.context import create_context
from shopbell.migrate import upgrade_database
from tests.support.processes import CommandProcess, find_free_port, run_command, wait_for_result
from tests.support.server import ApiServer
from tests.support.smtp import SmtpServer, run_smtp_server
from tests_faults.cluster import PostgresCluster, run_cluster

PROCESS_COUNT = 2
UNREACHABLE_RATE = 1_000_000


@dataclass
class Deployment:
    settings: Settings
    cluster: PostgresCluster
    smtp_server: SmtpServer
    server: ApiServer
    api_urls: list[str]
    api_processes: list[CommandProcess]
    workers: list[CommandProcess]
    error_counts: Counter = field(default_factory=Counter)

    def __post_init__(self):
        self.url_cycle = cycle(self.api_urls)

    async def request_json(self, client, method, path, **options):
        """Retry through alternating API processes, as a client behind a load balancer does."""

        async def send_request():
            try:
                response = await client.request(method, next(self.url_cycle) + path, **options)
            except httpx2.TransportError:
                self.error_counts["connection_failed"] += 1
                return None
            if response.is_server_error:
                self.error_counts[response.json()["code"]] += 1
                return None
            return response.raise_for_status()

        return (await wait_for_result(send_request)).json()

    async def execute_sql(self, statement, parameters=None):
        async with await psycopg.AsyncConnection.connect(self.cluster.url) as connection:
            return await (await connection.execute(statement, parameters)).fetchall()

    async def wait_until_ready(self):
        client = await self.server.create_client()
        for url in self.api_urls:
            await wait_for_result(lambda url=url: is_ready(client, url))


async def is_ready(client, url):
    return (await client.get(f"{url}/health/ready")).json().get("status") == "ok"


def build_settings(cluster, smtp_server, directory):
    return Settings(
        _env_file=None,
        database_url=cluster.url,
        secret_key="a-test-secret-of-at-least-32-characters",
        public_url="http://127.0.0.1",
        media_directory=directory / "media",
        oidc_issuer="http://127.0.0.1",
        oidc_client_id="shopbell-test",
        smtp_url=f"smtp://127.0.0.1:{smtp_server.port}",
        mail_from="shopbell@example.com",
        agent_writes_per_minute=UNREACHABLE_RATE,
        visitor_messages_per_minute=UNREACHABLE_RATE,
        visitor_uploads_per_minute=UNREACHABLE_RATE,
    )


@asynccontextmanager
async def run_deployment(directory):
    async with AsyncExitStack() as resources:
        cluster = await resources.enter_async_context(run_cluster())
        smtp_server = await resources.enter_async_context(run_smtp_server())
        settings = build_settings(cluster, smtp_server, directory)
        await asyncio.to_thread(upgrade_database, cluster.url)
        context = create_context(settings, Clock())
        resources.push_async_callback(context.engine.dispose)

        async def start_process(name, *arguments):
            command = run_command(arguments, settings, directory / f"{name}.log")
            return await resources.enter_async_context(command)

        ports = [find_free_port() for _ in range(PROCESS_COUNT)]
        api_urls = [f"http://127.0.0.1:{port}" for port in ports]
        deployment = Deployment(
            settings=settings,
            cluster=cluster,
            smtp_server=smtp_server,
            server=ApiServer(url=api_urls[0], context=context, resources=resources),
            api_urls=api_urls,
            api_processes=[
                await start_process(f"api-{port}", "serve", f"--port={port}") for port in ports
            ],
            workers=[
                await start_process(f"worker-{index}", "worker") for index in range(PROCESS_COUNT)
            ],
        )
        await deployment.wait_until_ready()
        yield deployment
