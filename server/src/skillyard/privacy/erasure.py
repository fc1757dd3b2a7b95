from typing import get_args
from uuid import UUID

from sqlalchemy import delete, update

from skillyard.auth.sessions import revoke_user_sessions
from skillyard.auth.throttling import AttemptPurpose, clear_attempts
from skillyard.change_log.changes import record_deletion
from skillyard.change_log.scopes import EVERYONE_SCOPE_ID, delete_scope
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.images.attachments import detach_images
from skillyard.images.deletion import delete_user_uploads
from skillyard.mail.queue import queue_mail
from skillyard.models.change_log import Collection
from skillyard.models.privacy import DeletionRequest
from skillyard.models.users import User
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

    await _erase_account(transaction, user=user)
    queue_mail(transaction, user_id=None, recipient=user.email, subject=CONFIRMATION_SUBJECT, body=CONFIRMATION_BODY)


async def _erase_account(transaction: SyncedTransaction, *, user: User) -> None:
    await revoke_user_sessions(transaction, user_id=user.id)
    for purpose in get_args(AttemptPurpose):
        await clear_attempts(transaction, purpose=purpose, email=user.email)
    await detach_images(transaction, holder_ids=[user.id])
    await delete_user_uploads(transaction, user_id=user.id)
    # The reason for an earlier rejection is about this user.
    await transaction.session.execute(
        update(DeletionRequest).where(DeletionRequest.user_id == user.id).values(reason=None)
    )
    await delete_scope(transaction, scope_id=user.id)
    record_deletion(transaction, collection=Collection.PEOPLE, scope_id=EVERYONE_SCOPE_ID, entity_id=user.id)
    await transaction.session.execute(delete(User).where(User.id == user.id))
