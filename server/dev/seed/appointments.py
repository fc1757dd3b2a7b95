from datetime import datetime, timedelta
from random import Random

from sqlalchemy import case, select, update

from dev.seed import timetable
from dev.seed.centre import Centre
from dev.seed.people import ELECTRONICS_CLASS
from dev.seed.timetable import Entry
from skillyard.appointments.cancellation import cancel_appointment
from skillyard.appointments.creation import create_appointment
from skillyard.appointments.editing import update_appointment
from skillyard.appointments.queries import list_appointments
from skillyard.appointments.requests import (
    CancelAppointmentRequest,
    CreateAppointmentRequest,
    SeriesRequest,
    UpdateAppointmentRequest,
)
from skillyard.appointments.schemas import AppointmentSchema
from skillyard.core.queries import match_any_id
from skillyard.models.appointments import Appointment, Invitation, InvitationResponse
from skillyard.models.notifications import Notification

PAST_WEEK_COUNT = 5
FUTURE_WEEK_COUNT = 11
GROUP_TRAINERS = {timetable.MICHAEL, timetable.TOBIAS}
TEST_PARTICIPANTS = {timetable.AMIRA, timetable.JONAS, timetable.PRIYA}


async def seed_appointments(centre: Centre) -> None:
    term_start = _get_day_offset(centre, timetable.MONDAY) - 7 * PAST_WEEK_COUNT
    planned_at = centre.get_time(days_from_today=term_start - 3, at="09:00")
    until = (centre.get_now() + timedelta(weeks=FUTURE_WEEK_COUNT)).date()
    for weekday, lesson in timetable.WEEKLY_LESSONS:
        series = SeriesRequest(interval_weeks=1, weekdays=[weekday], until=until)
        await _create_entry(centre, lesson, days_from_today=term_start, created_at=planned_at, series=series)

    last_week = centre.get_time(days_from_today=-6, at="14:20")
    next_friday = _get_day_offset(centre, timetable.FRIDAY) + 7
    await _create_entry(centre, timetable.PROGRESS_REVIEW, days_from_today=0, created_at=last_week)
    await _create_entry(centre, timetable.COMPANY_VISIT, days_from_today=next_friday, created_at=last_week)
    first_aid = await _create_entry(centre, timetable.FIRST_AID, days_from_today=1, created_at=last_week)
    await _answer_invitations(centre)

    yesterday = centre.get_time(days_from_today=-1, at="16:05")
    await _create_entry(centre, timetable.JOB_FAIR, days_from_today=3, created_at=yesterday)
    async with centre.begin_write(at=centre.get_now() - timedelta(hours=3)) as transaction:
        request = CancelAppointmentRequest(reason="The instructor is ill. A new date will follow.")
        await cancel_appointment(
            transaction, appointment_id=first_aid.id, request=request, actor=centre.users[timetable.LENA]
        )
    await _move_next_cad_lesson(centre)
    await _acknowledge_notices(centre, read_before=yesterday)


def _get_day_offset(centre: Centre, weekday: int) -> int:
    return weekday - centre.get_now().isoweekday()


async def _create_entry(
    centre: Centre, entry: Entry, *, days_from_today: int, created_at: datetime, series: SeriesRequest | None = None
) -> AppointmentSchema:
    group_id = next((centre.group_ids[name] for name in entry.invitees if name in centre.group_ids), None)
    names = [name for name in entry.invitees if name in centre.users]
    if group_id and entry.organizer not in GROUP_TRAINERS:
        # Only a member can invite a group, so a visiting trainer invites the class by name.
        group_id, names = None, ELECTRONICS_CLASS
    request = CreateAppointmentRequest(
        title=entry.title,
        start=centre.get_time(days_from_today=days_from_today, at=entry.start),
        end=centre.get_time(days_from_today=days_from_today, at=entry.end),
        location=entry.location,
        online=entry.location is None,
        description=entry.description,
        invitee_ids=[centre.users[name].id for name in names],
        group_id=group_id,
        series=series,
    )
    async with centre.begin_write(at=created_at) as transaction:
        return await create_appointment(transaction, request=request, organizer=centre.users[entry.organizer])


async def _answer_invitations(centre: Centre) -> None:
    """Most people accept, a few never answer, and trainers decline each other's lessons."""
    random = Random(26)
    trainer_ids = [centre.users[name].id for name in GROUP_TRAINERS]
    trainees = [name for name in ELECTRONICS_CLASS if name not in TEST_PARTICIPANTS]
    silent_ids = [centre.users[name].id for name in random.sample(trainees, 3)]
    group_lesson_ids = select(Appointment.id).where(Appointment.group_id.is_not(None))
    async with centre.begin_write(at=centre.get_time(days_from_today=-5, at="09:00")) as transaction:
        await transaction.session.execute(
            update(Invitation)
            .where(~match_any_id(Invitation.user_id, silent_ids))
            .values(response=InvitationResponse.ACCEPTED)
        )
        await transaction.session.execute(
            update(Invitation)
            .where(match_any_id(Invitation.user_id, trainer_ids), Invitation.appointment_id.in_(group_lesson_ids))
            .values(response=InvitationResponse.DECLINED)
        )


async def _move_next_cad_lesson(centre: Centre) -> None:
    async with centre.begin_write(at=centre.get_now() - timedelta(minutes=90)) as transaction:
        upcoming = await list_appointments(
            transaction, Appointment.title == "CAD practice", Appointment.start > transaction.now
        )
        lesson, delay = upcoming[0], timedelta(hours=1)
        request = UpdateAppointmentRequest(start=lesson.start + delay, end=lesson.end + delay)
        await update_appointment(
            transaction, appointment_id=lesson.id, request=request, actor=centre.users[timetable.TOBIAS]
        )


async def _acknowledge_notices(centre: Centre, *, read_before: datetime) -> None:
    """Without this, the first launch would show every seeded notice as a banner and the server would mail it."""
    async with centre.begin_write(at=centre.get_now()) as transaction:
        await transaction.session.execute(
            update(Notification).values(
                acknowledged_at=Notification.created_at,
                mail_due_at=None,
                read_at=case((Notification.created_at < read_before, Notification.created_at)),
            )
        )
