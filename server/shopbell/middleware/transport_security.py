from ipaddress import IPv6Address, ip_address

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from shopbell.error_handlers import build_error_response

HSTS_HEADER_VALUE = "max-age=31536000"


class TransportSecurityMiddleware:
    """Sends HSTS over TLS, and refuses other connections unless they come from this machine."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_hsts(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Strict-Transport-Security"] = HSTS_HEADER_VALUE
            await send(message)

        if scope["type"] == "lifespan" or scope["scheme"] == "wss":
            await self.app(scope, receive, send)
        elif scope["scheme"] == "https":
            await self.app(scope, receive, send_with_hsts)
        # Load balancers probe the health routes without TLS.
        elif is_loopback_client(scope) or scope["path"].startswith("/health/"):
            await self.app(scope, receive, send)
        elif scope["type"] == "websocket":
            await WebSocketClose()(scope, receive, send)
        else:
            detail = "scheme=http is accepted only from a loopback address"
            await build_error_response(403, "https_required", detail)(scope, receive, send)


def is_loopback_client(scope: Scope) -> bool:
    host, _ = scope.get("client") or ("", 0)
    try:
        address = ip_address(host)
    except ValueError:
        return False
    if isinstance(address, IPv6Address) and address.ipv4_mapped:
        return address.ipv4_mapped.is_loopback
    return address.is_loopback
