from tests.support.appointments import cancel_appointment, create_appointment, list_appointments


async def test_an_invitee_keeps_a_cancelled_appointment_with_its_reason(employee, participant):
    appointment = await create_appointment(employee, inviteeIds=[participant.id])

    await cancel_appointment(employee, appointment, reason="Trainer is ill")

    [synced] = await list_appointments(participant)
    assert (synced["status"], synced["cancellationReason"]) == ("cancelled", "Trainer is ill")


async def test_a_cancellation_needs_no_body(employee):
    appointment = await create_appointment(employee)

    response = await employee.client.post(f"/appointments/{appointment['id']}/cancel")

    assert response.json()["status"] == "cancelled"


async def test_a_cancellation_keeps_the_version_and_enters_the_history(employee):
    cancelled = await cancel_appointment(employee, await create_appointment(employee))

    assert (cancelled["version"], cancelled["history"][0]["after"]["cancelled"]) == (1, True)


async def test_a_retried_cancellation_changes_nothing(employee):
    appointment = await create_appointment(employee)
    first = await cancel_appointment(employee, appointment)

    assert await cancel_appointment(employee, appointment) == first


async def test_an_invitee_cannot_cancel(employee, admin):
    appointment = await create_appointment(employee, inviteeIds=[admin.id])

    response = await admin.client.post(f"/appointments/{appointment['id']}/cancel")

    assert response.status_code == 403
