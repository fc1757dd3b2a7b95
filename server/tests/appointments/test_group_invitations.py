from datetime import timedelta

import pytest

from tests.support.appointments import (
    build_appointment_body,
    build_period,
    create_appointment,
    create_series,
    list_appointments,
    list_notices,
    update_appointment,
)
from tests.support.groups import create_group, update_group_members


@pytest.fixture
async def group_id(employee, participant):
    return await create_group(employee, participant)


async def test_inviting_a_group_invites_its_other_members(employee, participant, group_id):
    appointment = await create_appointment(employee, groupId=group_id)

    assert appointment["groupName"] == "Electronics 26"
    assert appointment["invitations"] == [{"userId": participant.id, "response": "pending", "personal": False}]


async def test_only_a_member_can_invite_a_group(admin, group_id):
    response = await admin.client.post("/appointments", json=build_appointment_body(groupId=group_id))

    assert (response.status_code, response.json()["code"]) == (403, "not_group_member")


async def test_only_a_member_can_add_a_group_later(admin, group_id):
    appointment = await create_appointment(admin)

    response = await admin.client.patch(f"/appointments/{appointment['id']}", json={"groupId": group_id})

    assert response.status_code == 403


async def test_removing_the_group_removes_its_members(employee, participant, group_id):
    appointment = await create_appointment(employee, groupId=group_id)

    await update_appointment(employee, appointment, groupId=None)

    assert await list_appointments(participant) == []


async def test_a_member_who_is_no_longer_invited_personally_stays_invited(employee, participant, group_id):
    appointment = await create_appointment(employee, groupId=group_id, inviteeIds=[participant.id])

    await update_appointment(employee, appointment, inviteeIds=[])

    [synced] = await list_appointments(participant)
    assert synced["invitations"][0]["personal"] is False


async def test_a_new_member_receives_only_future_appointments(clock, employee, editor, group_id):
    occurrences = await create_series(employee, groupId=group_id)
    clock.advance(timedelta(days=2))

    await update_group_members(employee, group_id, added=[editor])

    assert [item["id"] for item in await list_appointments(editor)] == [item["id"] for item in occurrences[1:]]


async def test_a_new_member_gets_one_notice_for_a_series(employee, editor, group_id):
    await create_series(employee, groupId=group_id)

    await update_group_members(employee, group_id, added=[editor])

    assert len(await list_notices(editor, "invitation")) == 1


async def test_a_new_member_does_not_make_the_organizers_copy_stale(employee, editor, group_id):
    appointment = await create_appointment(employee, groupId=group_id)
    await update_group_members(employee, group_id, added=[editor])

    updated = await update_appointment(employee, appointment, title="CAM", inviteeIds=[], revision=1)

    assert len(updated["invitations"]) == 2


async def test_a_member_who_leaves_keeps_only_past_appointments(clock, employee, participant, group_id):
    occurrences = await create_series(employee, groupId=group_id)
    clock.advance(timedelta(days=2))

    await update_group_members(employee, group_id, removed=[participant])

    assert [item["id"] for item in await list_appointments(participant)] == [occurrences[0]["id"]]


async def test_a_member_who_leaves_keeps_a_personal_invitation(employee, participant, group_id):
    appointment = await create_appointment(employee, groupId=group_id, inviteeIds=[participant.id])

    await update_group_members(employee, group_id, removed=[participant])

    assert await list_appointments(participant) == [appointment]


async def test_a_new_group_name_reaches_the_appointment(employee, participant, group_id):
    await create_appointment(employee, groupId=group_id)
    await list_appointments(participant)

    await employee.client.patch(f"/groups/{group_id}", json={"name": "Electronics 27"})

    [synced] = await list_appointments(participant)
    assert synced["groupName"] == "Electronics 27"


async def test_deleting_a_group_turns_its_members_into_personal_invitees(employee, participant, group_id):
    await create_appointment(employee, groupId=group_id)
    await list_appointments(participant)

    await employee.client.delete(f"/groups/{group_id}")

    [synced] = await list_appointments(participant)
    assert (synced["groupId"], synced["invitations"][0]["personal"]) == (None, True)


async def test_moving_a_finished_appointment_invites_the_current_members(clock, employee, editor, group_id):
    appointment = await create_appointment(employee, groupId=group_id)
    clock.advance(timedelta(days=2))
    await update_group_members(employee, group_id, added=[editor])

    moved = await update_appointment(employee, appointment, **build_period("2027-01-19 10:00"))

    assert await list_appointments(editor) == [moved]
