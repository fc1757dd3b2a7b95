from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from skillyard.core.errors import TooLargeError
from skillyard.main.error_handlers import build_error_response

MAX_BODY_BYTES = 1024 * 1024
MAX_UPLOAD_BODY_BYTES = 11 * 1024 * 1024
UPLOAD_PATHS = {"/images", "/users/import"}


class BodyLimitMiddleware:
    """Refuses an oversized body in the API's error format. Starlette's middleware covers bodies without a length."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        max_bytes = MAX_UPLOAD_BODY_BYTES if scope["path"] in UPLOAD_PATHS else MAX_BODY_BYTES
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            response = build_error_response(TooLargeError(f"the request body exceeds {max_bytes} bytes"))
            await response(scope, receive, send)
            return
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
