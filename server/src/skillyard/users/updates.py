from uuid import UUID

from skillyard.auth.sessions import revoke_user_sessions
from skillyard.change_log.scopes import add_scope_members, remove_scope_members
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.errors import NotFoundError
from skillyard.core.transaction import Transaction
from skillyard.mail.queue import queue_mail
from skillyard.models.users import Role, User
from skillyard.users.administrators import require_other_administrator
from skillyard.users.creation import list_memberships, record_user_change, require_unused_emails
from skillyard.users.invitations import discard_queued_mail, revoke_password_code, send_invitations
from skillyard.users.schemas import UpdateUserRequest

EMAIL_CHANGE_SUBJECT = "Your Skillyard address has changed"
EMAIL_CHANGE_BODY = """Hello,

An administrator has changed the e-mail address of your Skillyard account. From now on you sign in with {email}.

If you did not expect this, contact your training centre.
"""


async def lock_user(transaction: Transaction, *, user_id: UUID) -> User:
    """The row lock orders the caller after a sign-in or password reset, which do not take the global write lock."""
    user = await transaction.session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise NotFoundError(f"user {user_id} does not exist")
    return user


async def update_user(transaction: SyncedTransaction, *, user_id: UUID, changes: UpdateUserRequest) -> User:
    user = await lock_user(transaction, user_id=user_id)
    was_active, previous_email = user.is_active, user.email

    if changes.display_name is not None:
        user.display_name = changes.display_name
    if changes.email is not None and changes.email != user.email:
        await _change_email(transaction, user=user, email=changes.email)
    if changes.role is not None and changes.role != user.role:
        await _change_role(transaction, user=user, role=changes.role)
    if changes.active is not None:
        user.is_active = changes.active
    if was_active and not user.is_active:
        await _end_access(transaction, user=user)

    has_lost_code = not was_active or user.email != previous_email
    if has_lost_code and user.is_active and not user.has_password:
        await send_invitations(transaction, users=[user])
    record_user_change(transaction, user=user)
    return user


async def _change_email(transaction: Transaction, *, user: User, email: str) -> None:
    await require_unused_emails(transaction, emails=[email])
    # The previous address may be a stranger's.
    await revoke_password_code(transaction, user=user)
    await discard_queued_mail(transaction, user=user)
    if user.has_password:
        # Whoever reads the new address can reset the password, so the account's owner must learn of the change.
        body = EMAIL_CHANGE_BODY.format(email=email)
        queue_mail(transaction, user_id=user.id, recipient=user.email, subject=EMAIL_CHANGE_SUBJECT, body=body)
    user.email = email


async def _change_role(transaction: SyncedTransaction, *, user: User, role: Role) -> None:
    if user.role == Role.ADMIN:
        await require_other_administrator(transaction, user_id=user.id)
    previous_memberships = set(list_memberships(user))
    user.role = role
    memberships = set(list_memberships(user))
    await remove_scope_members(transaction, memberships=previous_memberships - memberships)
    await add_scope_members(transaction, memberships=memberships - previous_memberships)


async def _end_access(transaction: Transaction, *, user: User) -> None:
    if user.role == Role.ADMIN:
        await require_other_administrator(transaction, user_id=user.id)
    await revoke_user_sessions(transaction, user_id=user.id)
    await revoke_password_code(transaction, user=user)
    await discard_queued_mail(transaction, user=user)
