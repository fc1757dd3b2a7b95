from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import socketio
from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.types import ASGIApp

from skillyard.auth import socket_events as auth_socket_events
from skillyard.auth.user_manager import UserDatabase, UserManager
from skillyard.chat import socket_events as chat_socket_events
from skillyard.core.database import Database
from skillyard.core.runtime import Gateways, Runtime
from skillyard.core.settings import Settings
from skillyard.main.api import create_api
from skillyard.main.body_limit import BodyLimitMiddleware
from skillyard.main.cache_control import NoStoreMiddleware
from skillyard.main.request_log import RequestLogMiddleware
from skillyard.main.scheduler import run_scheduler
from skillyard.meetings import socket_events as meeting_socket_events
from skillyard.realtime import create_socket_server


@dataclass(frozen=True)
class Application:
    runtime: Runtime
    api: FastAPI
    asgi_app: ASGIApp  # Socket.IO in front of `api`.


def create_runtime(settings: Settings, gateways: Gateways) -> Runtime:
    return Runtime(settings, gateways, Database(settings.database_url), create_socket_server(settings))


def create_app(settings: Settings, gateways: Gateways) -> Application:
    runtime = create_runtime(settings, gateways)

    @asynccontextmanager
    async def run_lifespan(_api: FastAPI) -> AsyncIterator[None]:
        async with run_scheduler(runtime):
            yield
        await runtime.database.close()

    api = create_api(lifespan=run_lifespan)
    api.state.runtime = runtime
    api.state.user_manager = UserManager(UserDatabase(runtime))
    api.add_middleware(GZipMiddleware, minimum_size=1000, compresslevel=1)
    api.add_middleware(NoStoreMiddleware)
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(RequestLogMiddleware)

    auth_socket_events.register_socket_events(runtime)
    chat_socket_events.register_socket_events(runtime)
    meeting_socket_events.register_socket_events(runtime)
    return Application(runtime, api, socketio.ASGIApp(runtime.socket_server, other_asgi_app=api))
