"""Limits request bodies. Starlette's middleware answers in plain text and names no limit."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 256 * 1024
# These routes set a limit of their own, after authentication.
UPLOAD_PATHS = {"/media", "/widget/media"}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope["path"] not in UPLOAD_PATHS:
            # FastAPI turns any other exception that is raised while it reads a body into a 400.
            error = HTTPException(413, f"the body exceeds max_size_bytes={MAX_JSON_BODY_BYTES}")
            receive = limit_request_body(
                scope, receive, max_size_bytes=MAX_JSON_BODY_BYTES, error=error
            )
        await self.app(scope, receive, send)


def limit_request_body(
    scope: Scope, receive: Receive, *, max_size_bytes: int, error: Exception
) -> Receive:
    """Wrap `receive` to raise `error` once the declared or the received size is too large."""
    declared_size_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_size_bytes = 0

    async def receive_with_limit() -> Message:
        nonlocal received_size_bytes
        if declared_size_bytes > max_size_bytes:
            raise error
        message = await receive()
        received_size_bytes += len(message.get("body", b""))
        if received_size_bytes > max_size_bytes:
            raise error
        return message

    return receive_with_limit
