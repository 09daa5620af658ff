"""Builds the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware

from shopbell.clock import Clock
from shopbell.config import Settings
from shopbell.context import AppContext, create_context
from shopbell.error_handlers import add_error_handlers
from shopbell.event_catalog import EVENT_LOADERS
from shopbell.realtime.listener import run_event_listener
from shopbell.routes import ROUTERS

MAX_JSON_BODY_BYTES = 256 * 1024


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    listener = asyncio.create_task(run_event_listener(context, EVENT_LOADERS))
    yield
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener
    await context.engine.dispose()


def create_app(settings: Settings | None = None, clock: Clock | None = None) -> FastAPI:
    settings = settings or Settings()
    # The interactive docs load scripts from a third party. The contract is openapi.json.
    app = FastAPI(lifespan=run_lifespan, openapi_url=None)
    app.state.context = create_context(settings, clock or Clock())
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
