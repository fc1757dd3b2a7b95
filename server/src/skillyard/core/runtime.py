from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Annotated, Protocol

import socketio
from fastapi import Depends, Request

from skillyard.core.clock import Clock
from skillyard.core.database import Database
from skillyard.core.rate_limiter import RateLimiter
from skillyard.core.settings import Settings


class MailSender(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, body: str) -> None: ...


@dataclass(frozen=True)
class Gateways:
    """What an entry point passes in: the real implementations in production, stand-ins in development and tests."""

    clock: Clock
    mail_sender: MailSender


@dataclass(frozen=True)
class Runtime:
    """The resources of one server process."""

    settings: Settings
    gateways: Gateways
    database: Database
    socket_server: socketio.AsyncServer
    rate_limiter: RateLimiter = field(default_factory=RateLimiter)


@dataclass(frozen=True)
class Job:
    """Background work that every server process runs once per `interval`."""

    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
