from datetime import timedelta

import pytest

from tests.support.appointments import (
    build_period,
    cancel_appointment,
    create_series,
    list_notices,
    update_appointment,
)


async def test_an_invitation_names_time_and_place(participant, appointment):
    [notice] = await list_notices(participant, "invitation")

    assert (notice["title"], notice["body"]) == ("Invitation: CAD practice", "Tue 12 Jan, 10:00 – 11:30 · Room A 201")


async def test_a_notice_links_to_its_appointment(participant, appointment):
    [notice] = await list_notices(participant, "invitation")

    assert notice["link"] == f"appointments/{appointment['id']}"


async def test_the_actor_gets_no_notice(employee, appointment):
    await update_appointment(employee, appointment, location="B 114")
    await cancel_appointment(employee, appointment)

    assert await employee.list_synced("notifications") == []


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        (build_period("2027-01-12 11:00"), "Tue 12 Jan, 10:00 → 11:00"),
        (build_period("2027-01-13 10:00"), "Tue 12 Jan, 10:00 → Wed 13 Jan, 10:00"),
        (build_period("2027-01-12 10:00", minutes=120), "Tue 12 Jan, 10:00 · ends 11:30 → 12:00"),
        ({"location": "B 114"}, "Tue 12 Jan, 10:00 · Room A 201 → B 114"),
        ({"location": None, "online": True}, "Tue 12 Jan, 10:00 · Room A 201 → Online"),
    ],
)
async def test_a_change_shows_the_old_and_the_new_value(employee, participant, appointment, fields, expected):
    await update_appointment(employee, appointment, **fields)

    [notice] = await list_notices(participant, "changed")
    assert (notice["title"], notice["body"]) == ("Changed: CAD practice", expected)


async def test_a_new_description_sends_no_notice(employee, participant, appointment):
    await update_appointment(employee, appointment, description="Bring a pencil.")

    assert await list_notices(participant, "changed") == []


async def test_an_invitee_added_during_a_move_gets_only_the_invitation(employee, editor, appointment):
    await update_appointment(employee, appointment, location="B 114", inviteeIds=[editor.id])

    assert [notice["kind"] for notice in await editor.list_synced("notifications")] == ["invitation"]


async def test_a_removed_invitee_is_told_without_the_new_values(employee, participant, appointment):
    await update_appointment(employee, appointment, title="CAM", **build_period("2027-01-13 08:00"), inviteeIds=[])

    [notice] = await list_notices(participant, "removed")
    assert (notice["title"], notice["body"]) == ("No longer invited: CAD practice", "Tue 12 Jan, 10:00 – 11:30")


async def test_a_cancellation_carries_its_reason(employee, participant, appointment):
    await cancel_appointment(employee, appointment, reason="Trainer is ill")

    [notice] = await list_notices(participant, "cancelled")
    assert notice["body"] == "Tue 12 Jan, 10:00 – 11:30 · Trainer is ill"


async def test_a_series_action_makes_one_notice(employee, participant):
    occurrences = await create_series(employee, inviteeIds=[participant.id])

    await cancel_appointment(employee, occurrences[1], scope="following")

    [notice] = await list_notices(participant, "cancelled")
    assert notice["body"] == "Tue 19 Jan, 10:00 – 11:30 · this and 1 following"


async def test_editing_a_finished_appointment_sends_no_notice(clock, employee, participant, appointment):
    clock.advance(timedelta(days=2))

    await update_appointment(employee, appointment, location="B 114")

    assert await list_notices(participant, "changed") == []


async def test_a_connected_invitee_receives_the_change_events(employee, participant, appointment, connect_socket):
    socket = await connect_socket(participant.token)

    await update_appointment(employee, appointment, location="B 114")

    assert (await socket.receive_event("notification:new"))["kind"] == "changed"
    assert await socket.receive_event("badge:update") == {}
    assert await socket.receive_event("appointment:changed") == {"appointmentId": appointment["id"]}
