from typing import get_args
from uuid import UUID

from sqlalchemy import delete, select, update

from skillyard.appointments.erasure import erase_appointment_data
from skillyard.auth.sessions import revoke_user_sessions
from skillyard.auth.throttling import AttemptPurpose, clear_attempts
from skillyard.change_log.changes import record_change, record_deletion
from skillyard.change_log.scopes import EVERYONE_SCOPE_ID, delete_scope
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.chat.erasure import erase_chat_data
from skillyard.groups.erasure import erase_user_from_groups
from skillyard.images.attachments import detach_images
from skillyard.images.deletion import delete_user_uploads
from skillyard.mail.queue import queue_mail
from skillyard.models.change_log import Collection
from skillyard.models.meetings import Meeting, MeetingState
from skillyard.models.notifications import Notification
from skillyard.models.privacy import DeletionRequest
from skillyard.models.users import User
from skillyard.news.erasure import erase_user_drafts
from skillyard.users.administrators import require_other_administrator
from skillyard.users.updates import lock_user

CONFIRMATION_SUBJECT = "Your Skillyard data has been deleted"
CONFIRMATION_BODY = """Hello,

As you asked, your Skillyard account has been deleted, together with your messages, group posts and photos. Published \
news and past appointments remain without your name.

This is the last mail from Skillyard. Your address is not kept.
"""


async def erase_user(transaction: SyncedTransaction, *, user_id: UUID, administrator: User) -> None:
    """Erase the account and its data. `administrator` inherits the groups that have no other employee."""
    user = await lock_user(transaction, user_id=user_id)
    if administrator.id == user.id:
        administrator = await require_other_administrator(transaction, user_id=user.id)

    await erase_appointment_data(transaction, user_id=user.id)
    # After the appointments, so that a group's new owner is not invited to those that were just cancelled.
    await erase_user_from_groups(transaction, user=user, administrator=administrator)
    await erase_chat_data(transaction, user_id=user.id)
    await erase_user_drafts(transaction, user_id=user.id)
    await _record_cleared_references(transaction, user_id=user.id)
    await _erase_account(transaction, user=user)
    queue_mail(transaction, user_id=None, recipient=user.email, subject=CONFIRMATION_SUBJECT, body=CONFIRMATION_BODY)


async def _record_cleared_references(transaction: SyncedTransaction, *, user_id: UUID) -> None:
    """Make phones reload the notifications and meetings whose reference to `user_id` is about to be cleared."""
    statements = {
        Collection.NOTIFICATIONS: select(Notification.user_id, Notification.id).where(Notification.actor_id == user_id),
        Collection.MEETINGS: select(Meeting.source_id, Meeting.id).where(
            Meeting.started_by == user_id, Meeting.state == MeetingState.RUNNING
        ),
    }
    for collection, statement in statements.items():
        for scope_id, entity_id in await transaction.session.execute(statement):
            record_change(transaction, collection=collection, scope_id=scope_id, entity_id=entity_id)


async def _erase_account(transaction: SyncedTransaction, *, user: User) -> None:
    await revoke_user_sessions(transaction, user_id=user.id)
    for purpose in get_args(AttemptPurpose):
        await clear_attempts(transaction, purpose=purpose, email=user.email)
    await detach_images(transaction, collection=Collection.PEOPLE, holder_ids=[user.id])
    await delete_user_uploads(transaction, user_id=user.id)
    # The reason for an earlier rejection is about this user.
    await transaction.session.execute(
        update(DeletionRequest).where(DeletionRequest.user_id == user.id).values(reason=None)
    )
    await delete_scope(transaction, scope_id=user.id)
    record_deletion(transaction, collection=Collection.PEOPLE, scope_id=EVERYONE_SCOPE_ID, entity_id=user.id)
    await transaction.session.execute(delete(User).where(User.id == user.id))
