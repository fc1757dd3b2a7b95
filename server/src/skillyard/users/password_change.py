from skillyard.auth.passwords import verify_password
from skillyard.auth.sessions import Viewer, revoke_user_sessions
from skillyard.auth.throttling import clear_attempts
from skillyard.core.errors import InvalidInputError
from skillyard.core.transaction import Transaction
from skillyard.models.users import User
from skillyard.users.invitations import revoke_password_code
from skillyard.users.updates import lock_user


class WrongPasswordError(InvalidInputError):
    """Not status 401, which would make the app sign out."""

    code = "wrong_password"


async def require_current_password(user: User, password: str) -> None:
    if not await verify_password(password, hashed_password=user.hashed_password):
        raise WrongPasswordError("currentPassword is wrong")


async def replace_password(transaction: Transaction, *, viewer: Viewer, hashed_password: str) -> None:
    """Store `hashed_password` and end every session but the viewer's."""
    user = await lock_user(transaction, user_id=viewer.user.id)
    if user.hashed_password != viewer.user.hashed_password:
        raise WrongPasswordError("the password was replaced while currentPassword was being checked")
    user.hashed_password = hashed_password
    await revoke_user_sessions(transaction, user_id=user.id, kept_session_id=viewer.session_id)
    await revoke_password_code(transaction, user=user)
    await clear_attempts(transaction, purpose="password", email=user.email)
