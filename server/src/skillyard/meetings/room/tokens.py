from datetime import datetime
from uuid import UUID

import jwt
from pydantic import BaseModel

from skillyard.core.errors import NotAuthenticatedError
from skillyard.core.runtime import Runtime
from skillyard.core.signing import compute_keyed_hash

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "skillyard:room"


class RoomClaims(BaseModel):
    """Admits one session's user to one room. A join link has no `peer_id`; the token for reconnecting has one."""

    room_id: UUID
    session_id: UUID
    peer_id: UUID | None = None
    expires_at: datetime


def encode_room_token(runtime: Runtime, claims: RoomClaims) -> str:
    payload = {**claims.model_dump(mode="json"), "aud": TOKEN_AUDIENCE}
    return jwt.encode(payload, _load_key(runtime), TOKEN_ALGORITHM)


def decode_room_token(runtime: Runtime, *, token: str, room_id: UUID) -> RoomClaims:
    try:
        payload = jwt.decode(token, _load_key(runtime), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise NotAuthenticatedError("token is not a room token", code="invalid_link") from error
    claims = RoomClaims.model_validate(payload)
    if claims.room_id != room_id:
        raise NotAuthenticatedError(f"token is not for room {room_id}", code="invalid_link")
    if claims.expires_at <= runtime.gateways.clock():
        raise NotAuthenticatedError(f"token expired at {claims.expires_at}", code="link_expired")
    return claims


def _load_key(runtime: Runtime) -> jwt.Key:
    return jwt.Key.load(
        compute_keyed_hash(runtime.settings, purpose="token-key", value=TOKEN_AUDIENCE), TOKEN_ALGORITHM
    )
