import gc

import uvicorn
from starlette.types import ASGIApp

from skillyard.core.settings import Settings
from skillyard.realtime import MAX_PACKET_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 10
KEEP_ALIVE_SECONDS = 75
GC_ALLOCATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """With the defaults, the objects of one sync page trigger collections that also scan every imported module."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_http_server(asgi_app: ASGIApp, settings: Settings) -> uvicorn.Server:
    tune_garbage_collector()
    config = uvicorn.Config(
        asgi_app,
        host=settings.host,
        port=settings.port,
        log_config=None,
        access_log=False,  # It would print tokens in URLs.
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_PACKET_BYTES,
        ws_per_message_deflate=False,  # Its buffers would dominate the memory of each socket.
        ws_ping_interval=None,  # Socket.IO sends its own.
    )
    return uvicorn.Server(config)
