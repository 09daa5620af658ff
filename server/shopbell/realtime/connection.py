"""The life cycle that agent and visitor sockets share."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import Protocol

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import ValidationError
from starlette.websockets import WebSocketState

from shopbell.auth.tokens import Audience, TokenClaims
from shopbell.context import AppContext
from shopbell.errors import ForbiddenError, NotFoundError, RateLimitError, UnauthorizedError
from shopbell.realtime.hub import Subscriber
from shopbell.realtime.schemas import CloseCode

BEARER_SUBPROTOCOL = "bearer"
CLOSE_TIMEOUT_SECONDS = 5
MAX_FRAMES_PER_MINUTE = 600

logger = logging.getLogger(__name__)


class SocketHandler(Protocol):
    async def handle_open(self) -> None: ...

    async def handle_frame(self, frame: str | bytes) -> None: ...


HandlerFactory = Callable[[AppContext, Subscriber, TokenClaims], SocketHandler]


async def serve_socket(
    websocket: WebSocket, context: AppContext, audience: Audience, create_handler: HandlerFactory
) -> None:
    # A browser cannot read the status of a refused handshake, so refusals are close codes.
    subprotocols = websocket.scope["subprotocols"]
    await websocket.accept(BEARER_SUBPROTOCOL if BEARER_SUBPROTOCOL in subprotocols else None)
    try:
        claims = context.tokens.decode_token(audience, get_handshake_token(websocket))
    except UnauthorizedError:
        await close_socket(websocket, CloseCode.UNAUTHORIZED)
        return

    subscriber = Subscriber()
    handler = create_handler(context, subscriber, claims)
    token_lifetime = claims.expires_at - context.clock.get_time()
    expiry_timer = asyncio.get_running_loop().call_later(
        token_lifetime.total_seconds(), subscriber.request_close, CloseCode.UNAUTHORIZED
    )
    try:
        async with asyncio.TaskGroup() as tasks:
            reader = tasks.create_task(
                close_on_exit(subscriber, read_frames(websocket, context, claims, handler))
            )
            writer = tasks.create_task(
                close_on_exit(subscriber, write_frames(websocket, subscriber))
            )
            close_code = await subscriber.close_code
            reader.cancel()
            writer.cancel()
    finally:
        expiry_timer.cancel()
        context.hub.leave_topics(subscriber, subscriber.topics)
    await close_socket(websocket, close_code)


def get_handshake_token(websocket: WebSocket) -> str | None:
    """Read the Bearer header or, since browsers cannot set it, the subprotocols `bearer, TOKEN`."""
    match websocket.scope["subprotocols"]:
        case [name, str(token)] if name == BEARER_SUBPROTOCOL:
            return token
    scheme, token = get_authorization_scheme_param(websocket.headers.get("authorization"))
    return token if scheme.lower() == "bearer" else None


async def read_frames(
    websocket: WebSocket, context: AppContext, claims: TokenClaims, handler: SocketHandler
) -> None:
    await handler.handle_open()
    while (message := await websocket.receive())["type"] == "websocket.receive":
        # The limit is per session or visitor, so opening more sockets does not raise it.
        context.rate_limiter.count_request(
            limit_name="frames_per_minute", limit=MAX_FRAMES_PER_MINUTE, key=claims.subject_id
        )
        await handler.handle_frame(message.get("text") or message.get("bytes") or "")


async def write_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        await websocket.send_text(await subscriber.frames.get())


async def close_on_exit(subscriber: Subscriber, operation: Awaitable[None]) -> None:
    close_code = CloseCode.NORMAL
    try:
        await operation
    except WebSocketDisconnect:
        pass
    except ValidationError:
        close_code = CloseCode.INVALID_FRAME
    except UnauthorizedError:
        close_code = CloseCode.UNAUTHORIZED
    except (ForbiddenError, NotFoundError):
        close_code = CloseCode.FORBIDDEN
    except RateLimitError:
        close_code = CloseCode.RATE_LIMITED
    except Exception:
        logger.exception("A socket handler failed")
        close_code = CloseCode.TRY_AGAIN
    subscriber.request_close(close_code)


async def close_socket(websocket: WebSocket, close_code: CloseCode) -> None:
    if websocket.client_state == websocket.application_state == WebSocketState.CONNECTED:
        with suppress(TimeoutError, WebSocketDisconnect):
            await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)
