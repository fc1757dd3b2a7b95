from uuid import UUID, uuid4

from sqlalchemy import exists, select

from skillyard.change_log.changes import record_change, record_deletion
from skillyard.change_log.scopes import ADMINISTRATORS_SCOPE_ID
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import ConflictError, NotFoundError
from skillyard.models.change_log import Collection
from skillyard.models.notifications import Notification, NotificationKind
from skillyard.models.privacy import DeletionRequest, DeletionRequestState
from skillyard.models.users import User
from skillyard.notifications.creation import NewNotification, create_notifications
from skillyard.notifications.updates import delete_notifications
from skillyard.privacy.erasure import erase_user
from skillyard.users.administrators import list_administrators

COLLECTION = Collection.DELETION_REQUESTS


async def open_deletion_request(transaction: SyncedTransaction, *, user_id: UUID) -> DeletionRequest:
    is_open = exists().where(DeletionRequest.user_id == user_id, DeletionRequest.state == DeletionRequestState.OPEN)
    if await transaction.session.scalar(select(is_open)):
        raise ConflictError(f"user {user_id} already has an open deletion request", code="deletion_already_requested")

    request = DeletionRequest(
        id=uuid4(), user_id=user_id, requested_at=transaction.now, state=DeletionRequestState.OPEN, reason=None
    )
    transaction.session.add(request)
    for scope_id in (user_id, ADMINISTRATORS_SCOPE_ID):
        record_change(transaction, collection=COLLECTION, scope_id=scope_id, entity_id=request.id)
    notifications = [
        NewNotification(
            user_id=administrator.id,
            key=f"deletion-request:{request.id}",
            kind=NotificationKind.DELETION_REQUEST,
            title="New deletion request",
            body="Someone has asked for their data to be deleted.",
            link="admin?section=deletionRequests",
            subject_id=request.id,
            actor_id=user_id,
        )
        for administrator in await list_administrators(transaction)
        if administrator.id != user_id
    ]
    await create_notifications(transaction, notifications=notifications)
    return request


async def reject_deletion_request(
    transaction: SyncedTransaction, *, request_id: UUID, reason: str | None
) -> DeletionRequest:
    request, user_id = await _close_request(transaction, request_id=request_id, state=DeletionRequestState.REJECTED)
    request.reason = reason
    record_change(transaction, collection=COLLECTION, scope_id=user_id, entity_id=request.id)
    notification = NewNotification(
        user_id=user_id,
        key=f"deletion-request-rejected:{request.id}",
        kind=NotificationKind.DELETION_REQUEST,
        title="Your deletion request was rejected",
        body="Your profile shows the reason.",
        link="profile",
        subject_id=request.id,
    )
    await create_notifications(transaction, notifications=[notification])
    return request


async def complete_deletion_request(
    transaction: SyncedTransaction, *, request_id: UUID, administrator: User
) -> DeletionRequest:
    request, user_id = await _close_request(transaction, request_id=request_id, state=DeletionRequestState.DONE)
    await erase_user(transaction, user_id=user_id, administrator=administrator)
    await transaction.session.refresh(request)
    return request


async def _close_request(
    transaction: SyncedTransaction, *, request_id: UUID, state: DeletionRequestState
) -> tuple[DeletionRequest, UUID]:
    """Take the request out of the administrators' queue. Return it and the id of its user."""
    request = await transaction.session.get(DeletionRequest, request_id)
    if request is None:
        raise NotFoundError(f"deletion request {request_id} does not exist")
    if request.state != DeletionRequestState.OPEN or request.user_id is None:
        raise ConflictError(f"deletion request {request_id} has state {request.state}", code="deletion_already_decided")
    request.state = state
    record_deletion(transaction, collection=COLLECTION, scope_id=ADMINISTRATORS_SCOPE_ID, entity_id=request.id)
    await delete_notifications(transaction, condition=Notification.subject_id == request.id)
    return request, request.user_id
