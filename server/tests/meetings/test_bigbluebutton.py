import httpx
import pytest
from aiohttp.test_utils import TestServer as LoopbackServer
from pydantic import SecretStr

from skillyard.meetings.jobs import enforce_meeting_access, poll_meeting_rooms
from tests.support.appointments import cancel_appointment, create_appointment, list_notices
from tests.support.bigbluebutton import SECRET, FakeBigBlueButton, has_valid_checksum
from tests.support.meetings import build_source, request_meeting


@pytest.fixture
def bigbluebutton():
    return FakeBigBlueButton()


@pytest.fixture
async def bigbluebutton_server(bigbluebutton):
    async with LoopbackServer(bigbluebutton.application, host="127.0.0.1") as server:
        yield server


@pytest.fixture
def settings(settings, bigbluebutton_server):
    url = str(bigbluebutton_server.make_url("/bigbluebutton"))
    return settings.model_copy(update={"bigbluebutton_url": url, "bigbluebutton_secret": SecretStr(SECRET)})


async def open_join_url(meeting):
    async with httpx.AsyncClient() as browser:
        return (await browser.get(meeting["joinUrl"])).text


def test_fake_accepts_the_checksum_example_of_the_api_reference():
    query = "name=Test+Meeting&meetingID=abc123&attendeePW=111222&moderatorPW=333444"

    assert has_valid_checksum("create", f"{query}&checksum=1fcbb0c4fc1f039f73aa6d697d2db9ba7f803f17", SECRET)


async def test_start_creates_a_room_that_returns_to_the_app(bigbluebutton, employee, source):
    meeting = await request_meeting(employee, source)

    parameters = bigbluebutton.rooms[meeting["roomId"]].parameters
    assert (parameters["name"], parameters["logoutURL"]) == ("CAD practice", "https://skillyard.example/rooms/left")


async def test_people_join_one_room_with_their_roles(bigbluebutton, employee, participant, source):
    for user in (employee, participant):
        await open_join_url(await request_meeting(user, source))

    [room] = bigbluebutton.rooms.values()
    assert [(attendee["userID"], attendee["role"]) for attendee in room.attendees] == [
        (employee.id, "MODERATOR"),
        (participant.id, "VIEWER"),
    ]


async def test_name_stays_one_parameter(bigbluebutton, create_user, employee):
    user = await create_user("participant", "Zoë O'Neil &role=MODERATOR #1 ~*+")
    source = build_source("appointment", await create_appointment(employee, inviteeIds=[user.id]))

    await open_join_url(await request_meeting(user, source))

    [room] = bigbluebutton.rooms.values()
    assert [(attendee["fullName"], attendee["role"]) for attendee in room.attendees] == [
        ("Zoë O'Neil &role=MODERATOR #1 ~*+", "VIEWER")
    ]


@pytest.mark.parametrize(("title", "room_name"), [("A", "Meeting A"), ("ü" * 120, "ü" * 64), ("A\tB", "A B")])
async def test_title_is_adapted_to_the_rules_for_room_names(bigbluebutton, employee, title, room_name):
    source = build_source("appointment", await create_appointment(employee, title=title))

    meeting = await request_meeting(employee, source)

    assert bigbluebutton.rooms[meeting["roomId"]].parameters["name"] == room_name


async def test_room_that_nobody_has_joined_yet_stays_running(runtime, employee, source):
    await request_meeting(employee, source)

    await poll_meeting_rooms(runtime)

    assert len(await employee.list_synced("meetings")) == 1


async def test_meeting_ends_with_its_room(runtime, bigbluebutton, employee, source):
    await request_meeting(employee, source)
    bigbluebutton.rooms.clear()

    await poll_meeting_rooms(runtime)

    assert await employee.list_synced("meetings") == []


async def test_link_does_not_open_the_next_room(bigbluebutton, employee, source):
    first = await request_meeting(employee, source)
    bigbluebutton.rooms.clear()
    await request_meeting(employee, source)

    assert "notFound" in await open_join_url(first)


async def test_cancelling_the_appointment_ends_the_room(runtime, bigbluebutton, employee, appointment, source):
    await request_meeting(employee, source)
    await cancel_appointment(employee, appointment)

    await enforce_meeting_access(runtime)

    assert bigbluebutton.rooms == {}


async def test_outage_does_not_end_a_meeting(runtime, bigbluebutton, employee, source):
    await request_meeting(employee, source)
    bigbluebutton.is_down = True

    await poll_meeting_rooms(runtime)

    assert len(await employee.list_synced("meetings")) == 1


async def test_wrong_secret_is_reported_with_its_message_key(bigbluebutton, employee, source):
    bigbluebutton.secret = "another-secret"

    response = await employee.client.post("/meetings", json=source)

    assert (response.status_code, response.json()["code"]) == (503, "meeting_provider_unavailable")
    assert "checksumError" in response.json()["message"]


async def test_unreachable_server_starts_no_meeting(bigbluebutton_server, employee, participant, source):
    await bigbluebutton_server.close()

    response = await employee.client.post("/meetings", json=source)

    assert response.json()["code"] == "meeting_provider_unavailable"
    assert await participant.list_synced("meetings") == []
    assert await list_notices(participant, "meeting") == []
