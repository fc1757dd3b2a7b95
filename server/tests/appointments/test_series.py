from uuid import uuid4

import pytest

from tests.support.appointments import (
    build_period,
    cancel_appointment,
    create_series,
    list_appointments,
    send_response,
    set_own_reminder,
    update_appointment,
)


@pytest.fixture
async def occurrences(employee, participant):
    return await create_series(employee, inviteeIds=[participant.id])


async def list_values(user, field):
    return [appointment[field] for appointment in await list_appointments(user)]


async def test_each_occurrence_is_an_appointment_with_the_series_id(participant, occurrences):
    assert await list_values(participant, "seriesId") == [occurrences[0]["id"]] * 3


async def test_a_retried_series_is_created_once(employee):
    first_id = str(uuid4())
    await create_series(employee, id=first_id)

    await create_series(employee, id=first_id)

    assert len(await list_appointments(employee)) == 3


async def test_an_edit_applies_to_one_occurrence_by_default(employee, participant, occurrences):
    await update_appointment(employee, occurrences[1], location="B 114")

    assert await list_values(participant, "location") == ["Room A 201", "B 114", "Room A 201"]


async def test_an_edit_of_the_following_spares_earlier_occurrences(employee, participant, occurrences):
    await update_appointment(employee, occurrences[1], location="B 114", scope="following")

    assert await list_values(participant, "version") == [1, 2, 2]


async def test_moving_the_following_keeps_the_wall_clock_time_across_dst(employee):
    mondays = {"intervalWeeks": 1, "weekdays": [1], "until": "2027-03-29"}
    first, _ = await create_series(employee, **build_period("2027-03-22 10:00"), series=mondays)

    await update_appointment(employee, first, **build_period("2027-03-22 08:00"), scope="following")

    assert await list_values(employee, "start") == ["2027-03-22T07:00:00Z", "2027-03-29T06:00:00Z"]


async def test_moving_the_following_to_another_day_moves_their_rule(employee, occurrences):
    await update_appointment(employee, occurrences[1], **build_period("2027-01-20 10:00"), scope="following")

    assert [(item["start"][:10], item["series"]["weekdays"]) for item in await list_appointments(employee)] == [
        ("2027-01-12", [2]),
        ("2027-01-20", [3]),
        ("2027-01-27", [3]),
    ]


async def test_a_retried_move_of_the_following_moves_them_once(employee, occurrences):
    fields = {**build_period("2027-01-20 10:00"), "scope": "following", "revision": 1}
    await update_appointment(employee, occurrences[1], **fields)

    await update_appointment(employee, occurrences[1], **fields)

    assert (await list_values(employee, "start"))[2] == "2027-01-27T09:00:00Z"


async def test_an_edit_of_the_following_keeps_their_other_exceptions(employee, occurrences):
    await update_appointment(employee, occurrences[2], location="B 114")

    await update_appointment(employee, occurrences[0], title="CAM", location="Room A 201", scope="following")

    last = (await list_appointments(employee))[2]
    assert (last["title"], last["location"]) == ("CAM", "B 114")


async def test_an_edit_of_the_following_leaves_a_cancelled_occurrence_cancelled(employee, occurrences):
    await cancel_appointment(employee, occurrences[1])

    await update_appointment(employee, occurrences[0], location="B 114", scope="following")

    assert await list_values(employee, "status") == ["changed", "cancelled", "changed"]


async def test_an_invitee_can_be_added_to_the_following(employee, participant, editor, occurrences):
    await update_appointment(employee, occurrences[1], inviteeIds=[participant.id, editor.id], scope="following")

    assert await list_values(editor, "id") == [occurrences[1]["id"], occurrences[2]["id"]]


async def test_a_series_can_be_cancelled_from_a_date_onward(employee, participant, occurrences):
    await cancel_appointment(employee, occurrences[1], scope="following")

    assert await list_values(participant, "status") == ["scheduled", "cancelled", "cancelled"]


async def test_a_response_can_apply_to_the_following(participant, occurrences):
    await send_response(participant, occurrences[1], "accepted", scope="following")

    responses = [invitations[0]["response"] for invitations in await list_values(participant, "invitations")]
    assert responses == ["pending", "accepted", "accepted"]


async def test_an_own_reminder_offset_covers_only_occurrences_that_invite_the_user(employee, participant, occurrences):
    await update_appointment(employee, occurrences[2], inviteeIds=[])

    await set_own_reminder(participant, occurrences[0], 60, scope="following")

    preferences = await participant.list_synced("reminderPreferences")
    assert {preference["id"] for preference in preferences} == {occurrences[0]["id"], occurrences[1]["id"]}


async def test_a_new_end_for_the_following_keeps_a_start_that_was_moved_for_one_week(employee, occurrences):
    await update_appointment(employee, occurrences[2], **build_period("2027-01-26 14:00"))

    await update_appointment(employee, occurrences[0], end="2027-01-12T12:00+01:00", scope="following")

    last = (await list_appointments(employee))[2]
    assert (last["start"], last["end"]) == ("2027-01-26T13:00:00Z", "2027-01-26T15:00:00Z")
