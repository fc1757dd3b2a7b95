from uuid import UUID

from sqlalchemy import select, update

from skillyard.appointments.queries import get_appointment, list_occurrences, require_not_cancelled
from skillyard.appointments.requests import InvitationResponseRequest
from skillyard.appointments.schemas import AppointmentSchema
from skillyard.appointments.sync import record_appointment_changes
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import AccessDeniedError
from skillyard.core.queries import match_any_id
from skillyard.models.appointments import Invitation
from skillyard.models.notifications import Notification, NotificationKind
from skillyard.notifications.updates import mark_notifications_read


async def save_response(
    transaction: SyncedTransaction, *, appointment_id: UUID, request: InvitationResponseRequest, user_id: UUID
) -> AppointmentSchema:
    anchor = await get_appointment(transaction, appointment_id=appointment_id, user_id=user_id)
    if user_id not in anchor.invitee_ids:
        raise AccessDeniedError(f"user {user_id} is not invited to appointment {appointment_id}")
    occurrences = await list_occurrences(transaction, anchor=anchor, scope=request.scope)
    if not occurrences:
        require_not_cancelled(anchor)
    occurrence_ids = [occurrence.id for occurrence in occurrences]

    changed_ids = await transaction.session.scalars(
        update(Invitation)
        .where(
            match_any_id(Invitation.appointment_id, occurrence_ids),
            Invitation.user_id == user_id,
            Invitation.response != request.response,
        )
        .values(response=request.response)
        .returning(Invitation.appointment_id)
    )
    record_appointment_changes(transaction, appointment_ids=changed_ids)
    await _mark_invitation_notices_read(transaction, appointment_ids=occurrence_ids, user_id=user_id)
    return await get_appointment(transaction, appointment_id=appointment_id, user_id=user_id)


async def _mark_invitation_notices_read(
    transaction: SyncedTransaction, *, appointment_ids: list[UUID], user_id: UUID
) -> None:
    notification_ids = await transaction.session.scalars(
        select(Notification.id).where(
            Notification.user_id == user_id,
            Notification.kind == NotificationKind.INVITATION,
            match_any_id(Notification.subject_id, appointment_ids),
        )
    )
    await mark_notifications_read(transaction, user_id=user_id, ids=list(notification_ids))
