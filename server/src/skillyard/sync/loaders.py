from collections.abc import Sequence
from typing import Protocol
from uuid import UUID

from skillyard.appointments.sync import load_appointments, load_reminder_preferences
from skillyard.auth.sessions import Viewer
from skillyard.chat.sync import load_conversations, load_messages
from skillyard.core.schemas import SyncedSchema
from skillyard.core.transaction import Transaction
from skillyard.groups.sync import load_group_posts, load_groups
from skillyard.meetings.sync import load_meetings
from skillyard.models.change_log import Collection
from skillyard.news.sync import load_posts
from skillyard.notifications.sync import load_notifications
from skillyard.privacy.sync import load_deletion_requests
from skillyard.read_markers.sync import load_read_markers
from skillyard.users.sync import load_accounts, load_people


class Loader(Protocol):
    """Loads the entities `ids`, which are in the viewer's scopes. The phone deletes any that the result leaves out."""

    async def __call__(
        self, transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer
    ) -> Sequence[SyncedSchema]: ...


LOADERS: dict[Collection, Loader] = {
    Collection.ACCOUNTS: load_accounts,
    Collection.APPOINTMENTS: load_appointments,
    Collection.CONVERSATIONS: load_conversations,
    Collection.DELETION_REQUESTS: load_deletion_requests,
    Collection.GROUP_POSTS: load_group_posts,
    Collection.GROUPS: load_groups,
    Collection.MEETINGS: load_meetings,
    Collection.MESSAGES: load_messages,
    Collection.NOTIFICATIONS: load_notifications,
    Collection.PEOPLE: load_people,
    Collection.POSTS: load_posts,
    Collection.READ_MARKERS: load_read_markers,
    Collection.REMINDER_PREFERENCES: load_reminder_preferences,
}
