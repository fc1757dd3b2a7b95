from datetime import timedelta

from sqlalchemy import select

from skillyard.appointments.jobs import JOBS as APPOINTMENT_JOBS
from skillyard.core.transaction import begin_read
from skillyard.models.notifications import Notification, NotificationKind
from tests.support.administration import get_person, set_photo, sign_in, update_user
from tests.support.appointments import build_period, create_appointment
from tests.support.images import create_image


async def test_session_ends(admin, participant):
    await update_user(admin, participant.id, active=False)

    assert (await participant.client.get("/sync")).status_code == 401


async def test_sign_in_is_refused(admin, participant, anonymous_client):
    await update_user(admin, participant.id, active=False)

    response = await sign_in(anonymous_client, email=participant.email, password=participant.password)
    assert response.status_code == 401


async def test_socket_is_closed(admin, participant, connect_socket):
    socket = await connect_socket(participant.token)

    await update_user(admin, participant.id, active=False)

    assert await socket.receive_event("disconnect") == "server disconnect"


async def test_image_links_stop_working(admin, participant, runtime, anonymous_client):
    await set_photo(admin, await create_image(runtime, owner=admin))
    photo_url = (await get_person(participant, admin.id))["photoUrl"]

    await update_user(admin, participant.id, active=False)

    assert (await anonymous_client.get(photo_url)).status_code == 404


async def test_calendar_feed_stops_working(admin, participant, anonymous_client):
    feed_url = (await participant.client.get("/calendar-link")).json()["url"]

    await update_user(admin, participant.id, active=False)

    assert (await anonymous_client.get(feed_url)).status_code == 404


async def test_no_reminder_is_created(admin, employee, participant, runtime, clock):
    await create_appointment(
        employee, inviteeIds=[participant.id], reminderMinutes=15, **build_period("2027-01-11 10:00")
    )
    await update_user(admin, participant.id, active=False)

    clock.advance(timedelta(minutes=45))
    for job in APPOINTMENT_JOBS:
        await job.run(runtime)

    async with begin_read(runtime) as transaction:
        statement = select(Notification.user_id).where(Notification.kind == NotificationKind.REMINDER)
        assert list(await transaction.session.scalars(statement)) == [employee.user.id]


async def test_queued_mail_is_discarded(admin, participant, anonymous_client, deliver_mail):
    await anonymous_client.post("/auth/reset", json={"email": participant.email})

    await update_user(admin, participant.id, active=False)

    assert await deliver_mail() == []


async def test_reactivation_allows_a_new_sign_in_but_revives_no_session(admin, participant, anonymous_client):
    await update_user(admin, participant.id, active=False)

    await update_user(admin, participant.id, active=True)

    assert (await sign_in(anonymous_client, email=participant.email, password=participant.password)).is_success
    assert (await participant.client.get("/sync")).status_code == 401
