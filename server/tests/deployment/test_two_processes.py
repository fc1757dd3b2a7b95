import pytest

from dev.processes import find_free_port, run_server_process
from dev.programs import run_redis
from tests.support.sockets import RecordingSocket

pytestmark = pytest.mark.deployment


@pytest.fixture
async def socket_on_other_process(environment, remote_employee):
    async with (
        run_redis() as redis_url,
        run_server_process(environment | {"REDIS_URL": redis_url}),
        run_server_process(environment | {"REDIS_URL": redis_url, "PORT": str(find_free_port())}) as other_server,
    ):
        socket = RecordingSocket()
        await socket.connect(other_server.url, token=remote_employee.token)
        yield socket
        await socket.client.disconnect()


async def test_event_reaches_a_socket_on_another_process(remote_employee, socket_on_other_process):
    await remote_employee.client.post("/notifications/test")

    assert (await socket_on_other_process.receive_event("notification:new"))["kind"] == "test"


async def test_sign_out_closes_a_socket_on_another_process(remote_employee, socket_on_other_process):
    await remote_employee.client.post("/auth/logout")

    assert await socket_on_other_process.receive_event("disconnect") == "server disconnect"
