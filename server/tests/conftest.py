import asyncio
import socket
from contextlib import contextmanager

import httpx
import pytest
import uvicorn
from sqlalchemy import event, text
from sqlalchemy.engine import Engine

from dev.databases import create_database_if_missing, drop_database, get_database_url
from dev.mailbox import Mailbox
from dev.users import create_signed_in_user
from skillyard.core.runtime import Gateways
from skillyard.core.settings import Settings
from skillyard.mail.jobs import send_queued_mail
from skillyard.main.application import create_app
from skillyard.main.migrations import migrate_database
from skillyard.models.base import Base
from skillyard.models.users import Role
from tests.support.clock import FakeClock
from tests.support.sockets import RecordingSocket
from tests.support.users import SignedInUser

PUBLIC_URL = "https://skillyard.example"


@pytest.fixture(scope="session")
async def database_url(worker_id):
    url = get_database_url(suffix=f"_test_{worker_id}")
    await drop_database(url)
    await create_database_if_missing(url)
    await asyncio.to_thread(migrate_database, url)
    yield url
    await drop_database(url)


@pytest.fixture
async def empty_database_url(worker_id):
    url = get_database_url(suffix=f"_empty_{worker_id}")
    await drop_database(url)
    await create_database_if_missing(url)
    yield url
    await drop_database(url)


@pytest.fixture
def settings(database_url, tmp_path):
    """Override this fixture in a test module to change a setting."""
    return Settings(
        database_url=database_url,
        secret_key="a-key-for-tests-that-has-32-characters",
        public_url=PUBLIC_URL,
        time_zone="Europe/Berlin",
        image_directory=tmp_path,
        redis_url=None,
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
async def application(settings, clock, mailbox):
    """The app on an empty database. Its scheduler is not running: a test awaits the job that it needs."""
    application = create_app(settings, Gateways(clock=clock, mail_sender=mailbox))
    deletions = "".join(f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables))
    async with application.runtime.database.write_engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))
    yield application
    await application.runtime.database.close()


@pytest.fixture
def runtime(application):
    return application.runtime


@pytest.fixture
def create_client(application):
    def create(token=None, *, address="127.0.0.1"):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(application.asgi_app, client=(address, 1)),
            base_url=PUBLIC_URL,
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )

    return create


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def create_user(runtime, create_client):
    async def create(role="participant", display_name="Alex Example"):
        user, token = await create_signed_in_user(runtime, role=Role(role), display_name=display_name)
        return SignedInUser(user=user, token=token, client=create_client(token))

    return create


@pytest.fixture
async def participant(create_user):
    return await create_user("participant", "Amira Yilmaz")


@pytest.fixture
async def employee(create_user):
    return await create_user("employee", "Michael Okafor")


@pytest.fixture
async def editor(create_user):
    return await create_user("editor", "Lena Haddad")


@pytest.fixture
async def admin(create_user):
    return await create_user("admin", "Ruth Eckert")


@pytest.fixture
def deliver_mail(runtime, mailbox):
    """Run the mail job and return every mail sent so far."""

    async def deliver():
        await send_queued_mail(runtime)
        return mailbox.mails

    return deliver


@pytest.fixture
async def server_url(application):
    """Serve `application` on a loopback port, for Socket.IO clients."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        config = uvicorn.Config(application.asgi_app, lifespan="off", log_config=None, timeout_graceful_shutdown=2)
        server = uvicorn.Server(config)
        task = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await task
        await application.runtime.socket_server.shutdown()


@pytest.fixture
async def connect_socket(server_url):
    sockets = []

    async def connect(token):
        sockets.append(RecordingSocket())
        await sockets[-1].connect(server_url, token=token)
        return sockets[-1]

    yield connect
    for recording_socket in sockets:
        await recording_socket.client.disconnect()


@pytest.fixture
def record_statements():
    """A context manager that collects the SQL statements executed inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", append_statement)
        yield statements
        event.remove(Engine, "before_cursor_execute", append_statement)

    return record
