"""Selects a user's own records. Columns are listed by name, so that a secret added to a table is not exported."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, bindparam, select

from skillyard.core.transaction import Transaction
from skillyard.models.appointments import Appointment, HistoryEntry, Invitation, ReminderPreference
from skillyard.models.auth import UserSession
from skillyard.models.chat import Conversation, ConversationMember, Message
from skillyard.models.groups import Group, GroupMember, GroupPost
from skillyard.models.images import Image
from skillyard.models.meetings import Meeting
from skillyard.models.news import Post
from skillyard.models.notifications import Device, Notification, NotificationSettings
from skillyard.models.privacy import DeletionRequest
from skillyard.models.read_markers import ReadMarker
from skillyard.models.users import User

PersonalRecords = dict[str, list[dict[str, Any]]]

USER_ID = bindparam("user_id", type_=User.id.type)
APPOINTMENT_COLUMNS = (
    Appointment.id,
    Appointment.title,
    Appointment.start,
    Appointment.end,
    Appointment.location,
    Appointment.online,
    Appointment.status,
)

STATEMENTS_BY_FILE_NAME: dict[str, Select[*tuple[Any, ...]]] = {
    "account": select(User.id, User.display_name, User.email, User.role, User.photo_id, User.created_at).where(
        User.id == USER_ID
    ),
    "sign-ins": select(UserSession.created_at, UserSession.expires_at, Device.platform)
    .outerjoin(Device)
    .where(UserSession.user_id == USER_ID)
    .order_by(UserSession.created_at),
    "organised-appointments": select(*APPOINTMENT_COLUMNS, Appointment.description, Appointment.cancellation_reason)
    .where(Appointment.organizer_id == USER_ID)
    .order_by(Appointment.start),
    "invitations": select(*APPOINTMENT_COLUMNS, Invitation.response)
    .join(Invitation)
    .where(Invitation.user_id == USER_ID)
    .order_by(Appointment.start),
    "reminders": select(ReminderPreference.appointment_id, ReminderPreference.reminder_minutes).where(
        ReminderPreference.user_id == USER_ID
    ),
    "appointment-changes": select(
        HistoryEntry.appointment_id, HistoryEntry.changed_at, HistoryEntry.before, HistoryEntry.after
    )
    .where(HistoryEntry.actor_id == USER_ID)
    .order_by(HistoryEntry.id),
    "groups": select(Group.id, Group.name, (Group.owner_id == USER_ID).label("is_owner"))
    .join(GroupMember)
    .where(GroupMember.user_id == USER_ID)
    .order_by(Group.name),
    "group-posts": select(GroupPost.group_id, GroupPost.text, GroupPost.image_ids, GroupPost.created_at)
    .where(GroupPost.author_id == USER_ID, ~GroupPost.deleted)
    .order_by(GroupPost.sequence),
    "conversations": select(Conversation.id, Conversation.title, Conversation.created_at)
    .join(ConversationMember)
    .where(ConversationMember.user_id == USER_ID)
    .order_by(Conversation.created_at),
    "messages": select(Message.conversation_id, Message.text, Message.image_ids, Message.created_at)
    .where(Message.sender_id == USER_ID, ~Message.deleted)
    .order_by(Message.sequence),
    "read-markers": select(ReadMarker.thread_id, ReadMarker.read_sequence, ReadMarker.muted).where(
        ReadMarker.user_id == USER_ID
    ),
    "news-posts": select(Post.type, Post.title, Post.body, Post.menu_week, Post.image_ids, Post.published_at)
    .where(Post.author_id == USER_ID)
    .order_by(Post.published_at),
    "started-meetings": select(Meeting.source_type, Meeting.source_id, Meeting.started_at)
    .where(Meeting.started_by == USER_ID)
    .order_by(Meeting.started_at),
    "notifications": select(Notification.title, Notification.body, Notification.created_at, Notification.read_at)
    .where(Notification.user_id == USER_ID)
    .order_by(Notification.created_at),
    "notification-settings": select(NotificationSettings.disabled_kinds, NotificationSettings.email_enabled).where(
        NotificationSettings.user_id == USER_ID
    ),
    "deletion-requests": select(DeletionRequest.requested_at, DeletionRequest.state, DeletionRequest.reason)
    .where(DeletionRequest.user_id == USER_ID)
    .order_by(DeletionRequest.requested_at),
    "images": select(Image.id, Image.mime, Image.width, Image.height, Image.created_at)
    .where(Image.owner_id == USER_ID)
    .order_by(Image.created_at),
}


async def load_personal_records(transaction: Transaction, *, user_id: UUID) -> PersonalRecords:
    records: PersonalRecords = {}
    for file_name, statement in STATEMENTS_BY_FILE_NAME.items():
        result = await transaction.session.execute(statement, {"user_id": user_id})
        field_names = list(map(to_camel, result.keys()))
        records[file_name] = [dict(zip(field_names, row, strict=True)) for row in result]
    return records
