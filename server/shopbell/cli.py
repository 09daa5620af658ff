"""The operator's commands."""

import asyncio
import json
import logging.config
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar
from uuid import UUID

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.clock import Clock
from shopbell.config import DatabaseSettings, Settings
from shopbell.database import begin_transaction, create_database_engine
from shopbell.errors import ApiError
from shopbell.job_catalog import PERIODIC_JOBS
from shopbell.logs import build_log_config
from shopbell.migrate import upgrade_database
from shopbell.openapi import build_openapi_document
from shopbell.stores import invites
from shopbell.stores import service as stores
from shopbell.stores.models import Role
from shopbell.stores.schemas import InviteCreate, StoreCreate
from shopbell.worker import run_worker

MAX_SOCKET_FRAME_BYTES = 16 * 1024

Result = TypeVar("Result")

commands = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@commands.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    upgrade_database(DatabaseSettings().database_url)


@commands.command("serve")
def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: int = 1,
    tls_certificate: Path | None = None,
    tls_key: Path | None = None,
) -> None:
    """Run the API and its WebSockets."""
    # Invalid settings fail here, once, instead of in each worker process.
    settings = Settings()
    uvicorn.run(
        "shopbell.main:create_process_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        ssl_certfile=tls_certificate,
        ssl_keyfile=tls_key,
        log_config=build_log_config(settings.log_level),
        # The application reads the proxy headers itself, according to TRUSTED_PROXIES.
        proxy_headers=False,
        server_header=False,
        # The access log would record signed media URLs.
        access_log=False,
        # A client or proxy that reuses a connection just as the server closes it gets an error.
        timeout_keep_alive=75,
        timeout_graceful_shutdown=20,
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        # Compression doubles the memory of an idle socket.
        ws_per_message_deflate=False,
    )


@commands.command("worker")
def start_worker() -> None:
    """Run the background jobs and their scheduler."""
    settings = Settings()
    logging.config.dictConfig(build_log_config(settings.log_level))
    logging.captureWarnings(True)
    raise typer.Exit(run_worker(settings, PERIODIC_JOBS))


@commands.command("create-store")
def create_store(
    name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
    dashboard_url: str | None = None,
) -> None:
    """Create a store, invite its first admin and print the store id."""
    form = StoreCreate(name=name, admin_email=admin_email, dashboard_url=dashboard_url)
    now = Clock().get_time()
    store = run_transaction(lambda session: stores.create_store(session, form=form, now=now))
    typer.echo(store.id)


@commands.command("invite")
def create_invite(
    store_id: Annotated[UUID, typer.Option()],
    email: Annotated[str, typer.Option()],
    role: Role = Role.AGENT,
) -> None:
    """Invite a person to an existing store."""
    form = InviteCreate(email=email, role=role)
    now = Clock().get_time()
    run_transaction(
        lambda session: invites.create_invite(session, store_id=store_id, form=form, now=now)
    )


@commands.command("export-openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_openapi_document(), indent=2))


def run_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    async def run_operation() -> Result:
        engine = create_database_engine(DatabaseSettings())
        try:
            async with begin_transaction(engine) as session:
                return await operation(session)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())


def exit_with_error(message: str) -> NoReturn:
    raise SystemExit(f"error: {message}")


def cli() -> None:
    try:
        commands(prog_name="shopbell")
    except ValidationError as error:
        exit_with_error(
            "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )
    except OperationalError as error:
        exit_with_error(f"DATABASE_URL is unreachable: {str(error.orig).splitlines()[0]}")
    except ApiError as error:
        exit_with_error(error.detail)
