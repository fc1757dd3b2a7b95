from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert

from skillyard.appointments.schemas import AppointmentSchema
from skillyard.core.transaction import Transaction
from skillyard.models.appointments import PendingReminder

DELETE_OUTDATED_REMINDERS = text("""
    DELETE FROM pending_reminders AS reminder USING appointments
    WHERE reminder.appointment_id = ANY(:appointment_ids) AND appointments.id = reminder.appointment_id
        AND (status = 'cancelled' OR due_at <> start - make_interval(mins => reminder.reminder_minutes))
""")

INSERT_FUTURE_REMINDERS = text("""
    INSERT INTO pending_reminders (appointment_id, reminder_minutes, due_at)
    SELECT id, minutes, start - make_interval(mins => minutes)
    FROM appointments CROSS JOIN LATERAL (
        SELECT appointments.reminder_minutes
        UNION SELECT reminder_minutes FROM reminder_preferences WHERE appointment_id = appointments.id
    ) AS offsets (minutes)
    WHERE id = ANY(:appointment_ids) AND status <> 'cancelled' AND start - make_interval(mins => minutes) > :now
    ON CONFLICT DO NOTHING
""")


class OffsetChange(NamedTuple):
    appointment: AppointmentSchema
    old_minutes: int
    new_minutes: int


async def unschedule_outdated_reminders(transaction: Transaction, *, appointment_ids: Sequence[UUID]) -> None:
    """Drop the reminders of cancelled and moved appointments. An overdue reminder survives any other edit."""
    await transaction.session.execute(DELETE_OUTDATED_REMINDERS, {"appointment_ids": appointment_ids})


async def schedule_reminders(transaction: Transaction, *, appointment_ids: Sequence[UUID]) -> None:
    """Arm one reminder for each offset in use, unless its time has passed."""
    parameters = {"appointment_ids": appointment_ids, "now": transaction.now}
    await transaction.session.execute(INSERT_FUTURE_REMINDERS, parameters)


async def schedule_overdue_reminders(transaction: Transaction, *, offset_changes: Iterable[OffsetChange]) -> None:
    """Arm each new offset that is already overdue while the old one is not due yet. Otherwise neither would be sent."""
    rows = [
        {"appointment_id": appointment.id, "reminder_minutes": new, "due_at": _compute_due_time(appointment, new)}
        for appointment, old, new in offset_changes
        if _compute_due_time(appointment, new) <= transaction.now < _compute_due_time(appointment, old)
    ]
    if rows:
        await transaction.session.execute(insert(PendingReminder).values(rows).on_conflict_do_nothing())


def _compute_due_time(appointment: AppointmentSchema, reminder_minutes: int) -> datetime:
    return appointment.start - timedelta(minutes=reminder_minutes)
