from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from skillyard.core.schemas import RequestSchema, SyncedSchema
from skillyard.threads.schemas import ThreadItemSchema

MAX_NAME_LENGTH = 60
MAX_DESCRIPTION_LENGTH = 100
MAX_MEMBER_COUNT = 1000

GroupName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)]
GroupDescription = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_DESCRIPTION_LENGTH)]
UserIds = Annotated[list[UUID], Field(default_factory=list, max_length=MAX_MEMBER_COUNT)]


class GroupSchema(SyncedSchema):
    name: str
    description: str | None
    owner_id: UUID
    member_ids: list[UUID]
    first_sequence: int | None
    created_at: datetime


class GroupPostSchema(ThreadItemSchema):
    group_id: UUID
    author_id: UUID


class NewGroupRequest(RequestSchema):
    """The caller becomes owner and member. A retry with the same `id` returns the group of the first attempt."""

    id: UUID = Field(default_factory=uuid4)
    name: GroupName
    description: GroupDescription | None = None
    member_ids: UserIds


class UpdateGroupRequest(RequestSchema):
    """An omitted field keeps its value. Null or an empty string clears `description`."""

    name: GroupName | None = None
    description: GroupDescription | None = None


class UpdateGroupMembersRequest(RequestSchema):
    """A difference, so that two concurrent edits keep each other's changes. An id in both lists is removed."""

    added_ids: UserIds
    removed_ids: UserIds


class GroupOwnerRequest(RequestSchema):
    owner_id: UUID
