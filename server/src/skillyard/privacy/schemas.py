from datetime import datetime
from uuid import UUID

from skillyard.core.schemas import SyncedSchema
from skillyard.models.privacy import DeletionRequestState


class DeletionRequestSchema(SyncedSchema):
    user_id: UUID | None
    requested_at: datetime
    state: DeletionRequestState
    reason: str | None
