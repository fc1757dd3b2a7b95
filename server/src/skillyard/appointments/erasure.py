from uuid import UUID

from sqlalchemy import select, union

from skillyard.appointments.cancellation import save_cancellations
from skillyard.appointments.queries import list_appointments
from skillyard.appointments.sync import record_appointment_changes
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.models.appointments import Appointment, AppointmentStatus, Invitation


async def erase_appointment_data(transaction: SyncedTransaction, *, user_id: UUID) -> None:
    """Call before deleting the user, in the same transaction.

    This cancels the user's future appointments with a notice and makes other phones reload every appointment that
    names the user. The foreign keys then remove invitations and reminder offsets, and clear organizer and history.
    """
    future_appointments = await list_appointments(
        transaction,
        Appointment.organizer_id == user_id,
        Appointment.start > transaction.now,
        Appointment.status != AppointmentStatus.CANCELLED,
    )
    await save_cancellations(transaction, appointments=future_appointments, reason=None, actor_id=None)

    appointment_ids = await transaction.session.scalars(
        union(
            select(Appointment.id).where(Appointment.organizer_id == user_id),
            select(Invitation.appointment_id).where(Invitation.user_id == user_id),
        )
    )
    record_appointment_changes(transaction, appointment_ids=appointment_ids)
