"""The messages of the Socket.IO namespace /room. The page declares them in room/protocol.ts."""

from uuid import UUID

from pydantic import JsonValue

from skillyard.core.schemas import RequestSchema, Schema


class JoinRoomRequest(RequestSchema):
    room_id: UUID
    token: str
    microphone_on: bool
    camera_on: bool


class MediaRequest(RequestSchema):
    """An absent field stays unchanged, so that switching the camera cannot undo a moderator's mute."""

    microphone_on: bool | None = None
    camera_on: bool | None = None


class PeerRequest(RequestSchema):
    peer_id: UUID


class SignalSchema(RequestSchema):
    """`peer_id` is the recipient in a request and the sender in an event. Only the pages interpret `payload`."""

    peer_id: UUID
    payload: dict[str, JsonValue]


class PeerSchema(Schema):
    id: UUID
    user_id: UUID
    name: str
    photo_url: str | None
    is_moderator: bool
    is_connected: bool
    microphone_on: bool
    camera_on: bool


class RosterSchema(Schema):
    """Lists the peers in the order of joining. Events can overtake each other, so the highest `revision` counts."""

    revision: int
    peers: list[PeerSchema]


class IceServerSchema(Schema):
    urls: list[str]
    username: str
    credential: str


class HeartbeatResponse(Schema):
    roster: RosterSchema
    ice_servers: list[IceServerSchema]


class JoinRoomResponse(HeartbeatResponse):
    peer_id: UUID
    reconnect_token: str
    title: str
    elapsed_seconds: float
