from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from skillyard.auth.sessions import Viewer
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.models.privacy import DeletionRequest, DeletionRequestState
from skillyard.privacy.schemas import DeletionRequestSchema, build_request_schema


async def load_deletion_requests(
    transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer
) -> list[DeletionRequestSchema]:
    """Users keep their own requests. Administrators' phones drop another user's request once it is decided."""
    is_visible = (DeletionRequest.user_id == viewer.user.id) | (DeletionRequest.state == DeletionRequestState.OPEN)
    requests = await transaction.session.scalars(
        select(DeletionRequest).where(match_any_id(DeletionRequest.id, ids), is_visible)
    )
    return [build_request_schema(request, viewer_id=viewer.user.id) for request in requests]
