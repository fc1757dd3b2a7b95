"""Writes any number of appointment changes with a fixed number of statements."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert

from skillyard.appointments.changes import AppointmentChange
from skillyard.appointments.notices import notify_attendees
from skillyard.appointments.reminders.scheduling import (
    OffsetChange,
    schedule_overdue_reminders,
    schedule_reminders,
    unschedule_outdated_reminders,
)
from skillyard.appointments.schemas import AppointmentChangedEvent, AppointmentSchema, InvitationSchema
from skillyard.appointments.sync import record_appointment_changes
from skillyard.change_log.changes import record_deletion
from skillyard.change_log.scopes import Membership, add_scope_members, remove_scope_members
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.models.appointments import Appointment, HistoryEntry
from skillyard.models.change_log import Collection
from skillyard.realtime import emit_after_commit

COLUMN_NAMES = set(Appointment.__table__.columns.keys())

UPSERT_APPOINTMENTS = insert(Appointment).on_conflict_do_update(
    index_elements=[Appointment.id],
    set_={column.name: column for column in insert(Appointment).excluded if column.name != "id"},
)

UPSERT_INVITATIONS = text("""
    INSERT INTO invitations (appointment_id, user_id, personal, response)
    SELECT *, 'pending' FROM unnest(
        CAST(:appointment_ids AS uuid[]), CAST(:user_ids AS uuid[]), CAST(:personal_flags AS boolean[])
    )
    ON CONFLICT (appointment_id, user_id) DO UPDATE SET personal = excluded.personal
""")

DELETE_INVITATIONS_AND_PREFERENCES = text("""
    WITH removed AS (
        DELETE FROM invitations WHERE (appointment_id, user_id) IN (
            SELECT * FROM unnest(CAST(:appointment_ids AS uuid[]), CAST(:user_ids AS uuid[]))
        )
        RETURNING appointment_id, user_id
    )
    DELETE FROM reminder_preferences WHERE (appointment_id, user_id) IN (SELECT * FROM removed)
    RETURNING appointment_id, user_id
""")


async def save_changes(
    transaction: SyncedTransaction, *, changes: Sequence[AppointmentChange], actor_id: UUID | None
) -> None:
    """Store `changes`, which are ordered by start, with all that follows: access, reminders, notices and events."""
    if not changes:
        return
    await _save_appointments(transaction, changes)
    await _save_history(transaction, changes)
    await _add_attendees(transaction, changes)
    await _remove_attendees(transaction, changes)
    await _update_reminders(transaction, changes)
    await notify_attendees(transaction, changes=changes, actor_id=actor_id)
    record_appointment_changes(transaction, appointment_ids=[change.after.id for change in changes], announce=False)
    _announce_changes(transaction, changes)


async def _save_appointments(transaction: SyncedTransaction, changes: Sequence[AppointmentChange]) -> None:
    connection = await transaction.session.connection()
    await connection.execute(UPSERT_APPOINTMENTS, [_build_row(change.after) for change in changes])


def _build_row(appointment: AppointmentSchema) -> dict[str, object]:
    series = appointment.series.model_dump(mode="json") if appointment.series else None
    return {**appointment.model_dump(include=COLUMN_NAMES, by_alias=False), "series": series}


async def _save_history(transaction: SyncedTransaction, changes: Sequence[AppointmentChange]) -> None:
    rows = [
        {
            "appointment_id": change.after.id,
            "actor_id": entry.actor_id,
            "changed_at": entry.changed_at,
            **entry.model_dump(mode="json", include={"before", "after"}),
        }
        for change in changes
        if change.before
        for entry in change.after.history[len(change.before.history) :]
    ]
    if rows:
        connection = await transaction.session.connection()
        await connection.execute(insert(HistoryEntry), rows)


async def _add_attendees(transaction: SyncedTransaction, changes: Sequence[AppointmentChange]) -> None:
    rows = [
        (change.after.id, invitation.user_id, invitation.personal)
        for change in changes
        for invitation in _list_unsaved_invitations(change)
    ]
    if rows:
        appointment_ids, user_ids, personal_flags = zip(*rows, strict=True)
        parameters = {"appointment_ids": appointment_ids, "user_ids": user_ids, "personal_flags": personal_flags}
        await transaction.session.execute(UPSERT_INVITATIONS, parameters)
    memberships = [Membership(change.after.id, user_id) for change in changes for user_id in change.added_user_ids]
    await add_scope_members(transaction, memberships=memberships)


def _list_unsaved_invitations(change: AppointmentChange) -> list[InvitationSchema]:
    saved = {(item.user_id, item.personal) for item in change.before.invitations} if change.before else set()
    return [item for item in change.after.invitations if (item.user_id, item.personal) not in saved]


async def _remove_attendees(transaction: SyncedTransaction, changes: Sequence[AppointmentChange]) -> None:
    memberships = [Membership(change.after.id, user_id) for change in changes for user_id in change.removed_user_ids]
    if not memberships:
        return
    await remove_scope_members(transaction, memberships=memberships)
    appointment_ids, user_ids = zip(*memberships, strict=True)
    parameters = {"appointment_ids": appointment_ids, "user_ids": user_ids}
    for appointment_id, user_id in await transaction.session.execute(DELETE_INVITATIONS_AND_PREFERENCES, parameters):
        record_deletion(
            transaction, collection=Collection.REMINDER_PREFERENCES, scope_id=user_id, entity_id=appointment_id
        )


async def _update_reminders(transaction: SyncedTransaction, changes: Sequence[AppointmentChange]) -> None:
    if edited_ids := [change.after.id for change in changes if change.before]:
        await unschedule_outdated_reminders(transaction, appointment_ids=edited_ids)
    await schedule_reminders(transaction, appointment_ids=[change.after.id for change in changes])
    offset_changes = [
        OffsetChange(change.after, change.before.reminder_minutes, change.after.reminder_minutes)
        for change in changes
        if change.before
    ]
    await schedule_overdue_reminders(transaction, offset_changes=offset_changes)


def _announce_changes(transaction: SyncedTransaction, changes: Sequence[AppointmentChange]) -> None:
    """Send each attendee one event, which names the first of their changed appointments."""
    announced_ids: set[UUID] = set()
    for change in changes:
        user_ids = change.after.attendee_ids - announced_ids
        payload = AppointmentChangedEvent(appointment_id=change.after.id)
        emit_after_commit(transaction, event="appointment:changed", user_ids=user_ids, payload=payload)
        announced_ids |= user_ids
