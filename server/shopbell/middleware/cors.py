from functools import partial

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

PUBLIC_PATH_PREFIXES = ("/widget/", "/media/")


class RouteCorsMiddleware:
    """Admits every store site to the widget routes and to files, and only `origins` elsewhere.

    No route uses cookies, so an origin gains nothing without a token.
    """

    def __init__(self, app: ASGIApp, origins: list[str]) -> None:
        create_middleware = partial(
            CORSMiddleware,
            app,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Content-Disposition", "Content-Range", "Retry-After", "X-Request-ID"],
        )
        self.public_app = create_middleware(allow_origins=["*"])
        self.restricted_app = create_middleware(allow_origins=origins)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        path = scope.get("path", "")
        is_public = path.startswith(PUBLIC_PATH_PREFIXES) and not path.endswith("/url")
        await (self.public_app if is_public else self.restricted_app)(scope, receive, send)
