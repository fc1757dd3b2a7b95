"""Single-use codes with which a user sets a first password or replaces a forgotten one."""

import secrets
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, insert, select, update

from skillyard.auth.sessions import revoke_user_sessions
from skillyard.auth.throttling import clear_attempts
from skillyard.core.errors import InvalidInputError
from skillyard.core.queries import match_any_id
from skillyard.core.signing import compute_keyed_hash
from skillyard.core.transaction import Transaction
from skillyard.mail.queue import queue_mail
from skillyard.models.auth import PasswordCode
from skillyard.models.users import User

CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"  # Without the look-alikes 0, O, 1, I and L.
CODE_LENGTH = 8
RESET_CODE_LIFETIME_MINUTES = 30

RESET_MAIL_BODY = """Hello {display_name},

Enter this code in the Skillyard app to choose a new password:

{code}

It works once, for {lifetime_minutes} minutes.

If you did not ask for it, ignore this mail. Your password stays the same.
"""


async def issue_password_codes(transaction: Transaction, *, users: Sequence[User], lifetime: timedelta) -> list[str]:
    """Replace the code of each of `users` and return the new codes in the same order."""
    if not users:
        return []
    user_ids = [user.id for user in users]
    await transaction.session.execute(delete(PasswordCode).where(match_any_id(PasswordCode.user_id, user_ids)))
    codes = ["".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)) for _ in users]
    rows = [
        {"user_id": user_id, "code_hash": _hash_code(transaction, code), "expires_at": transaction.now + lifetime}
        for user_id, code in zip(user_ids, codes, strict=True)
    ]
    await transaction.session.execute(insert(PasswordCode), rows)
    return codes


async def send_reset_code(transaction: Transaction, *, email: str) -> None:
    """Do nothing when `email` belongs to no active user."""
    user = await transaction.session.scalar(select(User).where(User.email == email, User.is_active).with_for_update())
    if user is None:
        return
    lifetime = timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)
    [code] = await issue_password_codes(transaction, users=[user], lifetime=lifetime)
    body = RESET_MAIL_BODY.format(
        display_name=user.display_name, code=code, lifetime_minutes=RESET_CODE_LIFETIME_MINUTES
    )
    queue_mail(transaction, user_id=user.id, recipient=user.email, subject="Your Skillyard code", body=body)


async def redeem_password_code(transaction: Transaction, *, email: str, code: str, hashed_password: str) -> None:
    user_id = await transaction.session.scalar(
        delete(PasswordCode)
        .where(
            PasswordCode.user_id.in_(select(User.id).where(User.email == email, User.is_active)),
            PasswordCode.code_hash == _hash_code(transaction, code),
            PasswordCode.expires_at > transaction.now,
        )
        .returning(PasswordCode.user_id)
    )
    if user_id is None:
        raise InvalidInputError("code is wrong, expired or already used", code="invalid_code")
    await transaction.session.execute(update(User).where(User.id == user_id).values(hashed_password=hashed_password))
    await revoke_user_sessions(transaction, user_id=user_id)
    await clear_attempts(transaction, purpose="password", email=email)


def _hash_code(transaction: Transaction, code: str) -> str:
    normalized_code = "".join(filter(str.isalnum, code.upper()))
    return compute_keyed_hash(transaction.runtime.settings, purpose="password_code", value=normalized_code)
