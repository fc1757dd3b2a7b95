from datetime import datetime
from uuid import UUID

from pydantic import Field

from skillyard.core.schemas import RequestSchema, Schema, SyncedSchema
from skillyard.models.notifications import NotificationKind, Platform


class NotificationSchema(SyncedSchema):
    scope_id: UUID = Field(validation_alias="user_id")
    key: str
    kind: NotificationKind
    title: str
    body: str
    link: str | None
    subject_id: UUID | None
    actor_id: UUID | None
    created_at: datetime
    acknowledged_at: datetime | None
    read_at: datetime | None


class NotificationIdsRequest(RequestSchema):
    ids: list[UUID] = Field(max_length=1000)


class NotificationSettingsSchema(Schema):
    disabled_kinds: list[NotificationKind] = Field(max_length=len(NotificationKind))
    email_enabled: bool


class DeviceRequest(RequestSchema):
    push_token: str = Field(min_length=1, max_length=512)
    platform: Platform
