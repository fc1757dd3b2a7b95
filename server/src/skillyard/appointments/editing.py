from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from skillyard.access import require_active_users, require_employee
from skillyard.appointments.changes import revise_appointment
from skillyard.appointments.invitees import (
    InvitedGroup,
    build_invitations,
    load_groups,
    require_group_member,
    require_invitation_count_within_limit,
)
from skillyard.appointments.queries import get_organized_appointment, list_occurrences, require_not_cancelled
from skillyard.appointments.recurrence import Period, copy_period_to_day, require_valid_period, shift_series
from skillyard.appointments.requests import SeriesScope, UpdateAppointmentRequest
from skillyard.appointments.schemas import AppointmentSchema
from skillyard.appointments.storage import save_changes
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import ConflictError
from skillyard.models.appointments import AppointmentStatus
from skillyard.models.users import User

REQUIRED_FIELDS = {"title", "online", "reminder_minutes"}
NULLABLE_FIELDS = {"location", "description", "group_id"}
TIME_AND_PLACE_FIELDS = {"start", "end", "location", "online"}


@dataclass(frozen=True)
class Edit:
    """How a request differs from the appointment it names. Other occurrences keep their own values for the rest."""

    values: dict[str, object]
    period: Period | None
    added_invitee_ids: set[UUID]
    removed_invitee_ids: set[UUID]

    @property
    def changes_invitees(self) -> bool:
        return bool(self.added_invitee_ids or self.removed_invitee_ids or "group_id" in self.values)

    @property
    def is_empty(self) -> bool:
        return not (self.values or self.period or self.changes_invitees)


async def update_appointment(
    transaction: SyncedTransaction, *, appointment_id: UUID, request: UpdateAppointmentRequest, actor: User
) -> AppointmentSchema:
    require_employee(actor)
    anchor = await get_organized_appointment(transaction, appointment_id=appointment_id, user_id=actor.id)
    edit = _compute_edit(anchor, request)
    # This comes before the revision check, so that a retry after a lost response succeeds.
    if edit.is_empty:
        return anchor
    require_not_cancelled(anchor)
    if request.revision is not None and request.revision < anchor.revision:
        raise ConflictError(f"revision {request.revision} is older than {anchor.revision}", code="stale_revision")

    originals = await list_occurrences(transaction, anchor=anchor, scope=request.scope)
    edited = [occurrence.model_copy(update=edit.values) for occurrence in originals]
    if edit.period:
        time_zone = transaction.runtime.settings.time_zone
        edited = [_move_occurrence(item, anchor, edit.period, request.scope, time_zone) for item in edited]
    # A finished appointment no longer follows its group, so moving it has to catch up on the members.
    if edit.changes_invitees or (edit.period and anchor.end <= transaction.now):
        edited = await _update_invitees(transaction, occurrences=edited, edit=edit, organizer=actor)

    changes = [
        revise_appointment(before, after=_mark_changed(before, after), actor_id=actor.id, now=transaction.now)
        for before, after in zip(originals, edited, strict=True)
        if before != after
    ]
    await save_changes(transaction, changes=changes, actor_id=actor.id)
    return next(change.after for change in changes if change.after.id == anchor.id)


def _compute_edit(anchor: AppointmentSchema, request: UpdateAppointmentRequest) -> Edit:
    period = Period(request.start or anchor.start, request.end or anchor.end)
    require_valid_period(period)
    values = {
        **request.model_dump(include=REQUIRED_FIELDS, exclude_none=True, by_alias=False),
        **request.model_dump(include=NULLABLE_FIELDS, exclude_unset=True, by_alias=False),
    }
    old_ids = anchor.personal_invitee_ids
    new_ids = old_ids if request.invitee_ids is None else set(request.invitee_ids) - {anchor.organizer_id}
    return Edit(
        values={name: value for name, value in values.items() if value != getattr(anchor, name)},
        period=None if period == (anchor.start, anchor.end) else period,
        added_invitee_ids=new_ids - old_ids,
        removed_invitee_ids=old_ids - new_ids,
    )


def _move_occurrence(
    occurrence: AppointmentSchema, anchor: AppointmentSchema, period: Period, scope: SeriesScope, time_zone: ZoneInfo
) -> AppointmentSchema:
    """Give `occurrence` the wall-clock times of `period`, and move it by as many days as `anchor` moves.

    When only the end changes, an occurrence with a start time of its own keeps it: the notice shows no new start.
    """
    has_own_start_time = occurrence.start.astimezone(time_zone).time() != anchor.start.astimezone(time_zone).time()
    if period.start == anchor.start and has_own_start_time:
        return occurrence.model_copy(update={"end": occurrence.start + (period.end - period.start)})

    offset = period.start.astimezone(time_zone).date() - anchor.start.astimezone(time_zone).date()
    day = occurrence.start.astimezone(time_zone).date() + offset
    values = copy_period_to_day(period, day=day, time_zone=time_zone)._asdict()
    if occurrence.series and scope == SeriesScope.FOLLOWING:
        values["series"] = shift_series(occurrence.series, offset=offset)
    return occurrence.model_copy(update=values)


async def _update_invitees(
    transaction: SyncedTransaction, *, occurrences: list[AppointmentSchema], edit: Edit, organizer: User
) -> list[AppointmentSchema]:
    await require_active_users(transaction, user_ids=edit.added_invitee_ids)
    groups = await load_groups(transaction, group_ids={occurrence.group_id for occurrence in occurrences})
    group = groups[occurrences[0].group_id]
    if edit.values.get("group_id"):
        require_group_member(group, user_id=organizer.id)
    require_invitation_count_within_limit(len(occurrences) * len(edit.added_invitee_ids | group.member_ids))
    return [_replace_invitations(occurrence, edit, groups[occurrence.group_id]) for occurrence in occurrences]


def _replace_invitations(occurrence: AppointmentSchema, edit: Edit, group: InvitedGroup) -> AppointmentSchema:
    invitations = build_invitations(
        personal_ids=(occurrence.personal_invitee_ids | edit.added_invitee_ids) - edit.removed_invitee_ids,
        group_member_ids=group.member_ids,
        organizer_id=occurrence.organizer_id,
        existing=occurrence.invitations,
    )
    return occurrence.model_copy(update={"invitations": invitations, "group_name": group.name})


def _mark_changed(before: AppointmentSchema, after: AppointmentSchema) -> AppointmentSchema:
    if all(getattr(before, name) == getattr(after, name) for name in TIME_AND_PLACE_FIELDS):
        return after
    return after.model_copy(update={"status": AppointmentStatus.CHANGED, "version": before.version + 1})
