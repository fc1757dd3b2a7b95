"""The development server: creates, migrates and seeds its database, and keeps mail in memory."""

import asyncio
import logging
import sys
from urllib.parse import urlsplit

import asyncpg
import structlog
import typer
from starlette.middleware.cors import CORSMiddleware

from dev.databases import create_database_if_missing
from dev.mailbox import Mailbox
from dev.room_framing import RoomFramingMiddleware
from dev.routes import create_dev_router
from dev.seed import seed_empty_database
from dev.settings import load_dev_settings
from skillyard.core.clock import get_system_time
from skillyard.core.runtime import Gateways
from skillyard.main.application import create_app
from skillyard.main.migrations import migrate_database
from skillyard.main.server import create_http_server

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def run_dev_server(*, empty: bool = typer.Option(False, help="Skip the seed data.")) -> None:
    settings = load_dev_settings()
    try:
        asyncio.run(create_database_if_missing(settings.database_url))
    except (OSError, asyncpg.PostgresError) as error:
        address = urlsplit(settings.database_url).netloc.rpartition("@")[2]
        sys.exit(f"Cannot use PostgreSQL at {address} ({error}). Start it, or set DATABASE_URL.")
    migrate_database(settings.database_url)
    settings.image_directory.mkdir(parents=True, exist_ok=True)

    mailbox = Mailbox()
    if not empty:
        asyncio.run(seed_empty_database(settings, mailbox))

    application = create_app(settings, Gateways(clock=get_system_time, mail_sender=mailbox))
    application.api.include_router(create_dev_router(mailbox))
    application.api.add_middleware(
        CORSMiddleware, allow_origin_regex=LOOPBACK_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    application.api.add_middleware(RoomFramingMiddleware)
    configure_dev_logging()
    create_http_server(application.asgi_app, settings).run()


def configure_dev_logging() -> None:
    """Print warnings and errors with their full messages, and no line for each request."""
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    structlog.configure(processors=[renderer], wrapper_class=structlog.make_filtering_bound_logger("warning"))
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)


if __name__ == "__main__":
    typer.run(run_dev_server)
