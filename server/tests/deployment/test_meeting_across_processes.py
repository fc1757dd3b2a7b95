import pytest

from dev.processes import find_free_port, run_server_process
from dev.programs import run_redis
from tests.support.appointments import create_appointment
from tests.support.meetings import RoomSocket, build_source, request_meeting

pytestmark = pytest.mark.deployment


@pytest.fixture
async def peers(environment, employee, participant):
    """A moderator and an attendee in one room, connected to different server processes."""
    source = build_source("appointment", await create_appointment(employee, inviteeIds=[participant.id]))
    async with (
        run_redis() as redis_url,
        run_server_process(environment | {"REDIS_URL": redis_url}) as first_server,
        run_server_process(environment | {"REDIS_URL": redis_url, "PORT": str(find_free_port())}) as second_server,
    ):
        sockets = [RoomSocket(), RoomSocket()]
        for socket, server, user in zip(sockets, [first_server, second_server], [employee, participant], strict=True):
            await socket.open(server.url)
            await socket.join(await request_meeting(user, source))
        yield sockets
        for socket in sockets:
            await socket.client.disconnect()


async def test_roster_and_offer_reach_a_peer_on_another_process(peers):
    moderator, attendee = peers
    offer = {"attempt": 1, "description": {"type": "offer", "sdp": "a" * 12_000}}

    await attendee.send_request("signal", {"peerId": moderator.peer_id, "payload": offer})

    assert await moderator.wait_for_roster(lambda roster: len(roster["peers"]) == 2) == attendee.joined["roster"]
    assert await moderator.receive_event("signal") == {"peerId": attendee.peer_id, "payload": offer}


async def test_moderator_removes_a_peer_on_another_process(peers):
    moderator, attendee = peers

    await moderator.send_request("remove", {"peerId": attendee.peer_id})

    assert await attendee.receive_event("closed") == {"code": "removed_from_meeting"}
