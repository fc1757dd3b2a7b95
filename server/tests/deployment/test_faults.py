import asyncio
import resource
import signal
import subprocess
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import psutil
import pytest

from dev.processes import run_server_process
from dev.programs import wait_until
from skillyard.main.migrations import migrate_database
from tests.support.images import encode_image
from tests.support.programs import run_postgres_cluster
from tests.support.smtp import SmtpServer
from tests.support.sockets import RecordingSocket

pytestmark = pytest.mark.deployment

WRITER_COUNT = 5
WRITES_PER_WRITER = 30


@pytest.fixture(scope="module")
def postgres_cluster():
    with run_postgres_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="module")
async def database_url(postgres_cluster):
    await asyncio.to_thread(migrate_database, postgres_cluster.database_url)
    return postgres_cluster.database_url


async def create_appointment(user, title):
    """Retry with one client id until the server acknowledges the write, as the app's queue does."""
    start = datetime.now(UTC) + timedelta(days=7)
    body = {
        "id": str(uuid4()),
        "title": title,
        "start": f"{start:%FT%TZ}",
        "end": f"{start + timedelta(hours=1):%FT%TZ}",
    }

    async def send_request():
        with suppress(httpx.TransportError):
            response = await user.client.post("/appointments", json=body)
            return response.status_code != 503 and response.raise_for_status()

    await wait_until(send_request, timeout_seconds=60)


async def start_writers(user):
    """Return the task of the writers, once they are under way, and the list of acknowledged titles."""
    acknowledged_titles = []
    is_under_way = asyncio.Event()

    async def run_writer(writer_index):
        for write_index in range(WRITES_PER_WRITER):
            await create_appointment(user, title := f"{writer_index}-{write_index}")
            acknowledged_titles.append(title)
            if len(acknowledged_titles) == WRITES_PER_WRITER:
                is_under_way.set()

    writers = asyncio.gather(*map(run_writer, range(WRITER_COUNT)))
    await asyncio.wait_for(is_under_way.wait(), 60)
    return writers, acknowledged_titles


async def list_titles(user):
    """Retry, because each pooled connection from before a database restart can fail once."""

    async def synchronize():
        with suppress(httpx.HTTPError):
            return await user.cache.synchronize()

    return sorted(appointment["title"] for appointment in (await wait_until(synchronize))["appointments"].values())


@pytest.mark.parametrize("stop_signal", [signal.SIGKILL, signal.SIGTERM])
async def test_stopped_server_loses_and_doubles_no_write(environment, remote_employee, stop_signal):
    async with run_server_process(environment) as server:
        writers, acknowledged_titles = await start_writers(remote_employee)
        await remote_employee.cache.synchronize()
        server.process.send_signal(stop_signal)
        await server.process.wait()

    async with run_server_process(environment):
        await writers

        assert await list_titles(remote_employee) == sorted(acknowledged_titles)


async def test_database_crash_loses_and_doubles_no_write(environment, remote_employee, postgres_cluster):
    async with run_server_process(environment):
        writers, acknowledged_titles = await start_writers(remote_employee)
        await asyncio.to_thread(postgres_cluster.crash)
        await asyncio.to_thread(postgres_cluster.start)
        await writers

        assert await list_titles(remote_employee) == sorted(acknowledged_titles)


async def test_health_reports_a_stopped_database(environment, remote_employee, postgres_cluster):
    async with run_server_process(environment):
        await asyncio.to_thread(postgres_cluster.crash)
        responses = [await remote_employee.client.get("/health") for _ in range(3)]
        await asyncio.to_thread(postgres_cluster.start)

    assert [response.status_code for response in responses] == [503, 503, 503]


async def test_shutdown_closes_sockets(environment, remote_employee):
    socket = RecordingSocket()
    async with run_server_process(environment) as server:
        await socket.connect(server.url, token=remote_employee.token)

    assert await socket.receive_event("disconnect") == "transport error"  # The reason after which phones reconnect.


async def test_reset_mail_waits_for_a_stopped_smtp_server(environment, remote_employee):
    smtp_server = SmtpServer()

    async def list_messages():
        return smtp_server.messages

    async with run_server_process(environment | {"SMTP_PORT": str(smtp_server.port), "SMTP_SECURITY": "none"}):
        (await remote_employee.client.post("/auth/reset", json={"email": remote_employee.email})).raise_for_status()
        await asyncio.sleep(3)  # The mail job runs every second and fails meanwhile.
        with smtp_server:
            messages = await wait_until(list_messages)

    assert [message["Subject"] for message in messages] == ["Your Skillyard code"]


async def test_upload_succeeds_once_the_disk_has_space_again(environment, remote_employee, settings):
    upload = {"data": {"id": str(uuid4())}, "files": {"file": encode_image("JPEG")}}

    async with run_server_process(environment) as server:
        process = psutil.Process(server.process.pid)
        process.rlimit(resource.RLIMIT_FSIZE, (100, resource.RLIM_INFINITY))  # A write fails after 100 bytes.
        refused = await remote_employee.client.post("/images", **upload)
        process.rlimit(resource.RLIMIT_FSIZE, (resource.RLIM_INFINITY, resource.RLIM_INFINITY))
        image = (await remote_employee.client.post("/images", **upload)).json()
        download = await remote_employee.client.get(image["url"].removeprefix(settings.public_url))

    assert (refused.status_code, len(download.content)) == (503, image["bytes"])


async def test_phone_follows_a_restored_backup(environment, remote_employee, database_url, tmp_path):
    dump_path = tmp_path / "skillyard.dump"
    async with run_server_process(environment):
        await create_appointment(remote_employee, "Before the backup")
        await asyncio.to_thread(subprocess.check_call, ["pg_dump", "--format=custom", "-f", dump_path, database_url])
        await create_appointment(remote_employee, "Lost in the restore")
        await remote_employee.cache.synchronize()

    restore_command = ["pg_restore", "--clean", "--if-exists", "--single-transaction", "-d", database_url, dump_path]
    await asyncio.to_thread(subprocess.check_call, restore_command)

    async with run_server_process(environment):
        for _ in range(10):  # The restored database reaches the version of the phone's cursor again.
            await remote_employee.client.post("/notifications/test")

        assert await list_titles(remote_employee) == ["Before the backup"]
