from uuid import UUID

from skillyard.appointments.schemas import AppointmentSchema, ReminderPreferenceSchema
from skillyard.chat.schemas import ConversationSchema, MessageSchema
from skillyard.core.schemas import Schema
from skillyard.groups.schemas import GroupPostSchema, GroupSchema
from skillyard.meetings.schemas import MeetingSchema
from skillyard.models.change_log import Collection
from skillyard.news.schemas import PostSchema
from skillyard.notifications.schemas import NotificationSchema
from skillyard.privacy.schemas import DeletionRequestSchema
from skillyard.read_markers.schemas import ReadMarkerSchema
from skillyard.users.schemas import AccountSchema, PersonSchema


class UpsertsSchema(Schema):
    accounts: list[AccountSchema]
    appointments: list[AppointmentSchema]
    conversations: list[ConversationSchema]
    deletion_requests: list[DeletionRequestSchema]
    group_posts: list[GroupPostSchema]
    groups: list[GroupSchema]
    meetings: list[MeetingSchema]
    messages: list[MessageSchema]
    notifications: list[NotificationSchema]
    people: list[PersonSchema]
    posts: list[PostSchema]
    read_markers: list[ReadMarkerSchema]
    reminder_preferences: list[ReminderPreferenceSchema]


class DeletionSchema(Schema):
    collection: Collection
    id: UUID


class SyncPageSchema(Schema):
    """Apply `reset_scope_ids`, then `deletions`, then `upserts`. Every entity is at least as new as `version`."""

    cursor: str
    has_more: bool
    version: int
    reset_scope_ids: list[UUID]
    deletions: list[DeletionSchema]
    upserts: UpsertsSchema
