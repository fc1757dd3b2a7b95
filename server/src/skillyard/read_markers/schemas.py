from skillyard.core.schemas import SyncedSchema


class ReadMarkerSchema(SyncedSchema):
    """The viewer's position in the thread `id`."""

    read_sequence: int
    muted: bool
