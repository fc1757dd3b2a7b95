from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from skillyard.change_log.scopes import ADMINISTRATORS_SCOPE_ID
from skillyard.core.schemas import RequestSchema, SyncedSchema
from skillyard.models.privacy import DeletionRequest, DeletionRequestState

MAX_REASON_LENGTH = 500


class DeletionRequestSchema(SyncedSchema):
    user_id: UUID | None
    requested_at: datetime
    state: DeletionRequestState
    reason: str | None


class DecisionRequest(RequestSchema):
    state: Literal[DeletionRequestState.DONE, DeletionRequestState.REJECTED]
    reason: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_REASON_LENGTH)] | None = None

    @model_validator(mode="after")
    def require_rejection_reason(self) -> Self:
        if self.state == DeletionRequestState.REJECTED and not self.reason:
            raise ValueError("reason is required when state is rejected")
        return self


def build_request_schema(request: DeletionRequest, *, viewer_id: UUID) -> DeletionRequestSchema:
    """An administrator's own request is in their own scope, so that their phone keeps it after a demotion."""
    return DeletionRequestSchema(
        id=request.id,
        scope_id=viewer_id if request.user_id == viewer_id else ADMINISTRATORS_SCOPE_ID,
        user_id=request.user_id,
        requested_at=request.requested_at,
        state=request.state,
        reason=request.reason,
    )
