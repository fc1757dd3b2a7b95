from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

LOOPBACK_FRAME_ANCESTORS = "frame-ancestors http://localhost:* http://127.0.0.1:*"


class RoomFramingMiddleware:
    """Lets the preview show the room page in the iframe that stands in for the WebView."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_framing(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                policy = headers.get("Content-Security-Policy", "")
                headers["Content-Security-Policy"] = policy.replace("frame-ancestors 'none'", LOOPBACK_FRAME_ANCESTORS)
            await send(message)

        is_room_request = scope.get("path", "").startswith("/rooms/")
        await self.app(scope, receive, send_with_framing if is_room_request else send)
