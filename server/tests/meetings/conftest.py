import pytest

from tests.support.appointments import create_appointment
from tests.support.meetings import RoomSocket, build_source, request_meeting


@pytest.fixture
async def appointment(employee, participant):
    return await create_appointment(employee, inviteeIds=[participant.id])


@pytest.fixture
def source(appointment):
    return build_source("appointment", appointment)


@pytest.fixture
async def open_room_socket(server_url):
    sockets = []

    async def open_socket():
        sockets.append(RoomSocket())
        await sockets[-1].open(server_url)
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        await socket.client.disconnect()


@pytest.fixture
def enter_room(open_room_socket):
    async def enter(user, source):
        socket = await open_room_socket()
        await socket.join(await request_meeting(user, source))
        return socket

    return enter


@pytest.fixture
async def moderator(enter_room, employee, source):
    return await enter_room(employee, source)


@pytest.fixture
async def attendee(enter_room, moderator, participant, source):
    return await enter_room(participant, source)
