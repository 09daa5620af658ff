"""Builds the ASGI application."""

import asyncio
import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from shopbell.clock import Clock
from shopbell.config import Settings
from shopbell.context import AppContext, create_context
from shopbell.error_handlers import add_error_handlers
from shopbell.event_catalog import EVENT_LOADERS
from shopbell.middleware.body_limit import BodyLimitMiddleware
from shopbell.middleware.cors import RouteCorsMiddleware
from shopbell.middleware.request_log import RequestLogMiddleware
from shopbell.middleware.transport_security import TransportSecurityMiddleware
from shopbell.realtime.listener import run_event_listener
from shopbell.routes import ROUTERS

GC_ALLOCATION_THRESHOLD = 20_000

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    listener = asyncio.create_task(run_event_listener(context, EVENT_LOADERS))
    logger.info("The API started with public_url=%s", context.settings.public_url)
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    await context.engine.dispose()
    logger.info("The API stopped")


def create_app(settings: Settings | None = None, clock: Clock | None = None) -> FastAPI:
    settings = settings or Settings()
    # The interactive docs load scripts from a third party. The contract is openapi.json.
    app = FastAPI(lifespan=run_lifespan, openapi_url=None)
    app.state.context = create_context(settings, clock or Clock())
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    # The last middleware is the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(TransportSecurityMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(RouteCorsMiddleware, origins=settings.cors_origins)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    return app


def create_process_app() -> FastAPI:
    """The factory of `shopbell serve`, whose process runs nothing else."""
    app = create_app()
    # By default, each list request triggers several collections, and some scan every module.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
