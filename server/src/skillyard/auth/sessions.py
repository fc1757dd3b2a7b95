from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache, partial
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select, update

from skillyard.core.runtime import Runtime
from skillyard.core.transaction import Transaction, begin_read, begin_write
from skillyard.models.auth import SessionSocket, UserSession
from skillyard.models.users import User

SESSION_IDLE_TIMEOUT = timedelta(days=90)
SESSION_EXTENSION_INTERVAL = timedelta(days=1)
DECODED_TOKEN_CACHE_SIZE = 10_000
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "skillyard:session"

SELECT_SESSION_USER = (
    select(User, UserSession.expires_at)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"), User.is_active)
)


@dataclass(frozen=True)
class Viewer:
    """A signed-in user and the session that made the request. `user` belongs to no open transaction."""

    user: User
    session_id: UUID


def start_session(transaction: Transaction, *, user_id: UUID) -> str:
    """Return the session token. It has no expiry of its own: the session row decides how long it is valid."""
    session_id = uuid4()
    expires_at = transaction.now + SESSION_IDLE_TIMEOUT
    transaction.session.add(
        UserSession(id=session_id, user_id=user_id, created_at=transaction.now, expires_at=expires_at)
    )
    claims = {"sub": str(user_id), "sid": str(session_id), "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, _load_token_key(transaction.runtime.settings.secret_key), TOKEN_ALGORITHM)


async def find_viewer_by_token(runtime: Runtime, *, token: str) -> Viewer | None:
    try:
        session_id = _decode_session_id(token, runtime.settings.secret_key)
    except jwt.InvalidTokenError:
        return None
    return await find_viewer(runtime, session_id=session_id)


async def find_viewer(runtime: Runtime, *, session_id: UUID) -> Viewer | None:
    """Return None when the session has ended or its user is deactivated. Using a session extends it."""
    runtime.rate_limiter.register_request(session_id=session_id, now=runtime.gateways.clock())
    async with begin_read(runtime) as transaction:
        parameters = {"session_id": session_id, "now": transaction.now}
        row = (await transaction.session.execute(SELECT_SESSION_USER, parameters)).one_or_none()
    if row is None:
        return None
    user, expires_at = row
    if expires_at < transaction.now + SESSION_IDLE_TIMEOUT - SESSION_EXTENSION_INTERVAL:
        await _extend_session(runtime, session_id=session_id)
    return Viewer(user, session_id)


async def revoke_session(transaction: Transaction, *, session_id: UUID) -> None:
    await _revoke_sessions(transaction, UserSession.id == session_id)


async def revoke_user_sessions(transaction: Transaction, *, user_id: UUID, kept_session_id: UUID | None = None) -> None:
    await _revoke_sessions(transaction, (UserSession.user_id == user_id) & (UserSession.id != kept_session_id))


def _load_token_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def _decode_session_id(token: str, secret_key: SecretStr) -> UUID:
    """The result can be cached because a token has no expiry."""
    return UUID(jwt.decode(token, _load_token_key(secret_key), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)["sid"])


async def _extend_session(runtime: Runtime, *, session_id: UUID) -> None:
    async with begin_write(runtime) as transaction:
        expires_at = transaction.now + SESSION_IDLE_TIMEOUT
        await transaction.session.execute(
            update(UserSession).where(UserSession.id == session_id).values(expires_at=expires_at)
        )


async def _revoke_sessions(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    # The row locks make a socket that connects meanwhile wait, and then fail on its foreign key.
    session_ids = list(await transaction.session.scalars(select(UserSession.id).where(condition).with_for_update()))
    socket_ids = await transaction.session.scalars(
        select(SessionSocket.socket_id).where(SessionSocket.session_id.in_(session_ids))
    )
    socket_server = transaction.runtime.socket_server
    for socket_id in socket_ids:
        transaction.after_commit.append(partial(socket_server.emit, "session:ended", {}, to=socket_id))
        transaction.after_commit.append(partial(socket_server.disconnect, socket_id))
    await transaction.session.execute(delete(UserSession).where(UserSession.id.in_(session_ids)))
