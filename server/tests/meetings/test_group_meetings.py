import pytest

from skillyard.meetings.jobs import enforce_meeting_access
from tests.support.appointments import list_notices
from tests.support.groups import create_group, update_group_members
from tests.support.meetings import request_meeting


@pytest.fixture
async def group_id(employee, participant):
    return await create_group(employee, participant)


@pytest.fixture
def source(group_id):
    return {"sourceType": "group", "sourceId": group_id}


async def test_two_members_get_the_same_room(moderator, attendee):
    assert attendee.meeting["roomId"] == moderator.meeting["roomId"]


async def test_non_member_is_refused(admin, source):
    assert (await admin.client.post("/meetings", json=source)).status_code == 403


async def test_notification_links_to_the_group(employee, participant, group_id, source):
    await request_meeting(participant, source)

    [notice] = await list_notices(employee, "meeting")
    assert (notice["title"], notice["link"]) == ("Meeting started: Electronics 26", f"groups/{group_id}")


async def test_new_member_syncs_the_running_meeting(employee, editor, group_id, source):
    meeting = await request_meeting(employee, source)

    await update_group_members(employee, group_id, added=[editor])

    assert [synced["id"] for synced in await editor.list_synced("meetings")] == [meeting["id"]]


async def test_former_member_is_evicted(runtime, employee, participant, group_id, attendee):
    await update_group_members(employee, group_id, removed=[participant])

    await enforce_meeting_access(runtime)

    assert await attendee.receive_event("closed") == {"code": "no_access"}


async def test_deleting_the_group_ends_its_meeting(runtime, employee, group_id, attendee):
    await employee.client.delete(f"/groups/{group_id}")

    await enforce_meeting_access(runtime)

    assert await attendee.receive_event("closed") == {"code": "meeting_ended"}
