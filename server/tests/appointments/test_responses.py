from tests.support.appointments import (
    build_period,
    cancel_appointment,
    list_appointments,
    list_notices,
    send_response,
    update_appointment,
)


async def test_the_organizer_syncs_a_response(employee, participant, appointment):
    await list_appointments(employee)

    await send_response(participant, appointment, "accepted")

    [synced] = await list_appointments(employee)
    assert synced["invitations"][0]["response"] == "accepted"


async def test_a_response_can_be_changed(participant, appointment):
    await send_response(participant, appointment, "accepted")

    updated = await send_response(participant, appointment, "declined")

    assert updated["invitations"][0]["response"] == "declined"


async def test_a_response_survives_a_move_and_a_new_invitee(employee, participant, editor, appointment):
    await send_response(participant, appointment, "accepted")

    await update_appointment(
        employee, appointment, **build_period("2027-01-13 08:00"), inviteeIds=[participant.id, editor.id]
    )

    [synced] = await list_appointments(employee)
    responses = {invitation["userId"]: invitation["response"] for invitation in synced["invitations"]}
    assert responses == {participant.id: "accepted", editor.id: "pending"}


async def test_a_response_marks_the_invitation_notice_read(participant, appointment):
    await send_response(participant, appointment, "accepted")

    [notice] = await list_notices(participant, "invitation")
    assert notice["readAt"] is not None


async def test_the_organizer_cannot_respond(employee, appointment):
    response = await employee.client.post(f"/appointments/{appointment['id']}/response", json={"response": "declined"})

    assert response.status_code == 403


async def test_a_cancelled_appointment_takes_no_response(employee, participant, appointment):
    await cancel_appointment(employee, appointment)

    path = f"/appointments/{appointment['id']}/response"
    response = await participant.client.post(path, json={"response": "accepted"})

    assert response.json()["code"] == "appointment_cancelled"
