from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select

from skillyard.appointments.queries import list_appointments
from skillyard.appointments.schemas import AppointmentSchema, ReminderPreferenceSchema
from skillyard.auth.sessions import Viewer
from skillyard.change_log.changes import record_change
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.models.appointments import Appointment, ReminderPreference
from skillyard.models.change_log import Collection


def record_appointment_changes(
    transaction: SyncedTransaction, *, appointment_ids: Iterable[UUID], announce: bool = True
) -> None:
    """Each appointment is a scope of its own, whose members are its organizer and its invitees."""
    for appointment_id in appointment_ids:
        record_change(
            transaction,
            collection=Collection.APPOINTMENTS,
            scope_id=appointment_id,
            entity_id=appointment_id,
            announce=announce,
        )


async def load_appointments(
    transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer
) -> list[AppointmentSchema]:
    return await list_appointments(transaction, match_any_id(Appointment.id, ids))


async def load_reminder_preferences(
    transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer
) -> list[ReminderPreferenceSchema]:
    user_id = viewer.user.id
    statement = select(ReminderPreference.appointment_id, ReminderPreference.reminder_minutes).where(
        ReminderPreference.user_id == user_id, match_any_id(ReminderPreference.appointment_id, ids)
    )
    return [
        ReminderPreferenceSchema(id=appointment_id, scope_id=user_id, reminder_minutes=reminder_minutes)
        for appointment_id, reminder_minutes in await transaction.session.execute(statement)
    ]
