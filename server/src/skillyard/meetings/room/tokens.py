from datetime import datetime
from uuid import UUID

import jwt
from pydantic import BaseModel

from skillyard.core.errors import NotAuthenticatedError
from skillyard.core.runtime import Runtime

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
    return jwt.encode(payload, runtime.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_room_token(runtime: Runtime, *, token: str, room_id: UUID) -> RoomClaims:
    secret_key = runtime.settings.secret_key.get_secret_value()
    try:
        claims = RoomClaims.model_validate(jwt.decode(token, secret_key, [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE))
    except jwt.InvalidTokenError as error:
        raise NotAuthenticatedError("token is not a room token", code="invalid_link") from error
    if claims.room_id != room_id:
        raise NotAuthenticatedError(f"token is not for room {room_id}", code="invalid_link")
    if claims.expires_at <= runtime.gateways.clock():
        raise NotAuthenticatedError(f"token expired at {claims.expires_at}", code="link_expired")
    return claims
