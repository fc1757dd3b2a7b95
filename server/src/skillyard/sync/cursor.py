from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import BaseModel, Field

from skillyard.core.errors import GoneError
from skillyard.models.change_log import Collection

BigInteger = Annotated[int, Field(ge=0, lt=2**63)]


class ChangePosition(NamedTuple):
    """The sort key of a change within one sync."""

    history_position: BigInteger
    scope_id: UUID
    collection: Collection
    entity_id: UUID


class Cursor(BaseModel):
    """The phone has everything up to version `since`.

    A finished sync has `since` equal to `until`. Between the pages of a sync, `until` is the version that it will
    reach and `after` is the last change sent. `nonce` is that of the checkpoint `until`.
    """

    user_id: UUID
    since: BigInteger
    until: BigInteger
    nonce: UUID
    after: ChangePosition | None = None


class StaleCursorError(GoneError):
    code = "stale_cursor"


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(encoded_cursor: str) -> Cursor:
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(encoded_cursor))
    except ValueError as error:
        raise StaleCursorError("since is not a cursor from this server") from error
