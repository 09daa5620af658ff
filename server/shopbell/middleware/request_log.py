import logging
import re
import time
from uuid import uuid4

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bound_contextvars

from shopbell.error_handlers import build_error_response

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an id and one log record, and answers an unhandled exception."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
        if not REQUEST_ID_PATTERN.fullmatch(request_id):
            request_id = uuid4().hex
        with bound_contextvars(request_id=request_id):
            if scope["type"] == "http":
                await self.handle_request(scope, receive, send, request_id)
            else:
                await self.app(scope, receive, send)

    async def handle_request(
        self, scope: Scope, receive: Receive, send: Send, request_id: str
    ) -> None:
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("The request failed")
            if status_code is None:
                detail = f"an unexpected error occurred in request_id={request_id}"
                response = build_error_response(500, "internal_error", detail)
                await response(scope, receive, send_with_request_id)

        # The query is not logged: it holds media tokens and search text.
        fields = {
            "method": scope["method"],
            "path": scope["path"],
            "status_code": status_code,
            "client_address": scope["client"][0] if scope.get("client") else None,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
        }
        logger.info("request", extra=fields)
