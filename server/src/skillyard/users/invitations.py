"""The mail with which a new user sets a first password."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete

from skillyard.auth.password_codes import issue_password_codes
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import ConflictError
from skillyard.core.transaction import Transaction
from skillyard.mail.queue import NewMail, queue_mails
from skillyard.models.auth import PasswordCode
from skillyard.models.mail import QueuedMail
from skillyard.models.users import User
from skillyard.users.creation import NewUser, create_users

INVITATION_LIFETIME = timedelta(days=14)
INVITATION_SUBJECT = "Welcome to Skillyard"
INVITATION_BODY = """Hello {display_name},

Your training centre has created a Skillyard account for you. To choose your password:

1. Open the Skillyard app and tap "Forgot password?".
2. Enter this e-mail address and tap "I already have a code".
3. Enter this code:

{code}

It works once, for {lifetime_days} days. After that, tap "Send code" in step 2 to get a new one.
"""


async def invite_users(transaction: SyncedTransaction, *, new_users: Sequence[NewUser]) -> list[User]:
    users = await create_users(transaction, new_users=new_users)
    await send_invitations(transaction, users=users)
    return users


async def send_invitations(transaction: Transaction, *, users: Sequence[User]) -> None:
    codes = await issue_password_codes(transaction, users=users, lifetime=INVITATION_LIFETIME)
    mails = []
    for user, code in zip(users, codes, strict=True):
        body = INVITATION_BODY.format(display_name=user.display_name, code=code, lifetime_days=INVITATION_LIFETIME.days)
        mails.append(NewMail(user_id=user.id, recipient=user.email, subject=INVITATION_SUBJECT, body=body))
    await queue_mails(transaction, mails=mails, is_bulk=len(mails) > 1)


async def resend_invitation(transaction: Transaction, *, user: User) -> None:
    if user.has_password:
        raise ConflictError(f"user {user.id} has already set a password", code="password_already_set")
    if not user.is_active:
        raise ConflictError(f"user {user.id} is deactivated", code="user_deactivated")
    await send_invitations(transaction, users=[user])


async def revoke_password_code(transaction: Transaction, *, user: User) -> None:
    await transaction.session.execute(delete(PasswordCode).where(PasswordCode.user_id == user.id))


async def discard_queued_mail(transaction: Transaction, *, user: User) -> None:
    await transaction.session.execute(delete(QueuedMail).where(QueuedMail.user_id == user.id))
