from collections.abc import Sequence
from uuid import UUID

from skillyard.appointments.changes import revise_appointment
from skillyard.appointments.queries import get_organized_appointment, list_occurrences
from skillyard.appointments.requests import CancelAppointmentRequest
from skillyard.appointments.schemas import AppointmentSchema
from skillyard.appointments.storage import save_changes
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.models.appointments import AppointmentStatus
from skillyard.models.users import User


async def cancel_appointment(
    transaction: SyncedTransaction, *, appointment_id: UUID, request: CancelAppointmentRequest, actor: User
) -> AppointmentSchema:
    """Cancelling a cancelled appointment changes nothing."""
    anchor = await get_organized_appointment(transaction, appointment_id=appointment_id, user_id=actor.id)
    occurrences = await list_occurrences(transaction, anchor=anchor, scope=request.scope)
    cancelled = await save_cancellations(
        transaction, appointments=occurrences, reason=request.reason, actor_id=actor.id
    )
    return next((appointment for appointment in cancelled if appointment.id == anchor.id), anchor)


async def save_cancellations(
    transaction: SyncedTransaction,
    *,
    appointments: Sequence[AppointmentSchema],
    reason: str | None,
    actor_id: UUID | None,
) -> list[AppointmentSchema]:
    values = {"status": AppointmentStatus.CANCELLED, "cancellation_reason": reason}
    changes = [
        revise_appointment(before, after=before.model_copy(update=values), actor_id=actor_id, now=transaction.now)
        for before in appointments
    ]
    await save_changes(transaction, changes=changes, actor_id=actor_id)
    return [change.after for change in changes]
