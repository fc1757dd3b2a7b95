from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import text

from skillyard.core.transaction import Transaction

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


async def unschedule_outdated_reminders(transaction: Transaction, *, appointment_ids: Sequence[UUID]) -> None:
    """Drop the reminders of cancelled and moved appointments. An overdue reminder survives any other edit."""
    await transaction.session.execute(DELETE_OUTDATED_REMINDERS, {"appointment_ids": appointment_ids})


async def schedule_reminders(transaction: Transaction, *, appointment_ids: Sequence[UUID]) -> None:
    """Arm one reminder for each offset in use, unless its time has passed."""
    parameters = {"appointment_ids": appointment_ids, "now": transaction.now}
    await transaction.session.execute(INSERT_FUTURE_REMINDERS, parameters)
