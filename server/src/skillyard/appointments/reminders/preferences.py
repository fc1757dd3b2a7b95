from uuid import UUID

from sqlalchemy import delete, insert

from skillyard.appointments.queries import get_appointment, list_occurrences
from skillyard.appointments.reminders.scheduling import OffsetChange, schedule_overdue_reminders, schedule_reminders
from skillyard.appointments.requests import ReminderPreferenceRequest
from skillyard.change_log.changes import record_change, record_deletion
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.queries import match_any_id
from skillyard.models.appointments import ReminderPreference
from skillyard.models.change_log import Collection


async def save_reminder_preference(
    transaction: SyncedTransaction, *, appointment_id: UUID, request: ReminderPreferenceRequest, user_id: UUID
) -> None:
    anchor = await get_appointment(transaction, appointment_id=appointment_id, user_id=user_id)
    occurrences = await list_occurrences(transaction, anchor=anchor, scope=request.scope)
    attended = [occurrence for occurrence in occurrences if user_id in occurrence.attendee_ids]
    appointment_ids = [occurrence.id for occurrence in attended]
    if not appointment_ids:
        return

    old_offsets = await _delete_preferences(transaction, appointment_ids=appointment_ids, user_id=user_id)
    minutes = request.reminder_minutes
    if minutes is not None:
        rows = [{"appointment_id": item, "user_id": user_id, "reminder_minutes": minutes} for item in appointment_ids]
        await transaction.session.execute(insert(ReminderPreference), rows)
        await schedule_reminders(transaction, appointment_ids=appointment_ids)
    offset_changes = [
        OffsetChange(
            occurrence,
            old_minutes=old_offsets.get(occurrence.id, occurrence.reminder_minutes),
            new_minutes=occurrence.reminder_minutes if minutes is None else minutes,
        )
        for occurrence in attended
    ]
    await schedule_overdue_reminders(transaction, offset_changes=offset_changes)

    record = record_deletion if minutes is None else record_change
    for entity_id in appointment_ids:
        record(transaction, collection=Collection.REMINDER_PREFERENCES, scope_id=user_id, entity_id=entity_id)


async def _delete_preferences(
    transaction: SyncedTransaction, *, appointment_ids: list[UUID], user_id: UUID
) -> dict[UUID, int]:
    """Return the deleted offsets by appointment id."""
    rows = await transaction.session.execute(
        delete(ReminderPreference)
        .where(ReminderPreference.user_id == user_id, match_any_id(ReminderPreference.appointment_id, appointment_ids))
        .returning(ReminderPreference.appointment_id, ReminderPreference.reminder_minutes)
    )
    return {row.appointment_id: row.reminder_minutes for row in rows}
