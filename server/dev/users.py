from functools import cache
from uuid import uuid4

from passlib.hash import bcrypt_sha256

from skillyard.auth.sessions import start_session
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.runtime import Runtime
from skillyard.models.users import Role, User
from skillyard.users.creation import NewUser, create_users

DEV_PASSWORD = "skillyard-dev"


@cache
def hash_dev_password(password: str) -> str:
    """Hash with bcrypt's lowest cost, so that test logins are quick."""
    return str(bcrypt_sha256.using(rounds=4).hash(password))


async def create_signed_in_user(runtime: Runtime, *, role: Role, display_name: str) -> tuple[User, str]:
    """Return a new user, whose password is DEV_PASSWORD, and a session token."""
    new_user = NewUser(
        email=f"{uuid4().hex[:12]}@example.org",
        display_name=display_name,
        role=role,
        hashed_password=hash_dev_password(DEV_PASSWORD),
    )
    async with begin_synced_write(runtime) as transaction:
        [user] = await create_users(transaction, new_users=[new_user])
        return user, start_session(transaction, user_id=user.id)
