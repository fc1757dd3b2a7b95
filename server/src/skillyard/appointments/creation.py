from uuid import uuid4

from skillyard.access import require_active_users, require_employee
from skillyard.appointments.changes import AppointmentChange
from skillyard.appointments.invitees import (
    build_invitations,
    load_groups,
    require_group_member,
    require_invitation_count_within_limit,
)
from skillyard.appointments.queries import find_appointment
from skillyard.appointments.recurrence import Period, list_periods
from skillyard.appointments.requests import CreateAppointmentRequest, SeriesRequest
from skillyard.appointments.schemas import AppointmentSchema, SeriesSchema
from skillyard.appointments.storage import save_changes
from skillyard.change_log.scopes import require_unused_scope_id
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.models.appointments import AppointmentStatus
from skillyard.models.users import User


async def create_appointment(
    transaction: SyncedTransaction, *, request: CreateAppointmentRequest, organizer: User
) -> AppointmentSchema:
    """Create the appointment, or every occurrence of its series, and return the first."""
    require_employee(organizer)
    if request.id:
        existing = await find_appointment(transaction, appointment_id=request.id)
        if existing and existing.organizer_id == organizer.id:
            return existing
        await require_unused_scope_id(transaction, scope_id=request.id)

    time_zone = transaction.runtime.settings.time_zone
    periods = list_periods(Period(request.start, request.end), series=request.series, time_zone=time_zone)
    first = await _build_appointment(transaction, request=request, organizer=organizer)
    require_invitation_count_within_limit(len(periods) * len(first.invitations))

    ids = [first.id, *(uuid4() for _ in periods[1:])]
    occurrences = [
        first.model_copy(update={"id": occurrence_id, "scope_id": occurrence_id, **period._asdict()})
        for occurrence_id, period in zip(ids, periods, strict=True)
    ]
    changes = [AppointmentChange(before=None, after=occurrence) for occurrence in occurrences]
    await save_changes(transaction, changes=changes, actor_id=organizer.id)
    return occurrences[0]


async def _build_appointment(
    transaction: SyncedTransaction, *, request: CreateAppointmentRequest, organizer: User
) -> AppointmentSchema:
    await require_active_users(transaction, user_ids=request.invitee_ids)
    group = (await load_groups(transaction, group_ids={request.group_id}))[request.group_id]
    if request.group_id:
        require_group_member(group, user_id=organizer.id)

    appointment_id = request.id or uuid4()
    return AppointmentSchema(
        **request.model_dump(exclude={"id", "invitee_ids", "series"}, by_alias=False),
        id=appointment_id,
        scope_id=appointment_id,
        organizer_id=organizer.id,
        group_name=group.name,
        series_id=appointment_id if request.series else None,
        series=_normalize_series(request.series) if request.series else None,
        status=AppointmentStatus.SCHEDULED,
        cancellation_reason=None,
        version=1,
        revision=1,
        updated_at=transaction.now,
        invitations=build_invitations(
            personal_ids=set(request.invitee_ids), group_member_ids=group.member_ids, organizer_id=organizer.id
        ),
        history=[],
    )


def _normalize_series(series: SeriesRequest) -> SeriesSchema:
    return SeriesSchema(interval_weeks=series.interval_weeks, weekdays=sorted(set(series.weekdays)), until=series.until)
