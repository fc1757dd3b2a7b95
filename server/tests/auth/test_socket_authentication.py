import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError


@pytest.mark.parametrize("token", [None, "not-a-token", 7])
async def test_socket_without_a_valid_token_is_refused(connect_socket, token):
    with pytest.raises(SocketConnectionError):
        await connect_socket(token)


async def test_socket_receives_its_users_events(connect_socket, participant):
    socket = await connect_socket(participant.token)

    await participant.client.post("/notifications/test")

    assert (await socket.receive_event("notification:new"))["kind"] == "test"


async def test_socket_receives_no_event_of_another_user(connect_socket, participant, employee):
    socket = await connect_socket(participant.token)

    await employee.client.post("/notifications/test")
    await participant.client.post("/notifications/test")

    assert (await socket.receive_event("notification:new"))["scopeId"] == participant.id


async def test_sign_out_closes_the_sessions_socket(connect_socket, participant):
    socket = await connect_socket(participant.token)

    await participant.client.post("/auth/logout")

    assert await socket.receive_event("disconnect") == "server disconnect"
