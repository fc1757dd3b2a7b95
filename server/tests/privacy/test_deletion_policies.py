"""Fails for a new foreign key to users, until someone has decided what erasure and export do with it."""

from sqlalchemy.sql.util import find_tables

from skillyard.privacy.export_records import STATEMENTS_BY_FILE_NAME
from tests.support.personal_data import list_user_references

ERASED = "CASCADE"
KEPT_WITHOUT_USER = "SET NULL"
HANDED_OVER = "RESTRICT"

# A row that phones cache also needs a change or deletion recorded by `erase_user`.
DELETION_POLICIES = {
    "appointment_history.actor_id": KEPT_WITHOUT_USER,
    "appointments.organizer_id": KEPT_WITHOUT_USER,
    "conversation_members.user_id": ERASED,
    "deletion_requests.user_id": KEPT_WITHOUT_USER,
    "devices.user_id": ERASED,
    "group_members.user_id": ERASED,
    "group_posts.author_id": ERASED,
    "groups.owner_id": HANDED_OVER,
    "images.owner_id": KEPT_WITHOUT_USER,  # Only while published news holds the image.
    "invitations.user_id": ERASED,
    "meeting_bans.user_id": ERASED,
    "meeting_peers.user_id": KEPT_WITHOUT_USER,  # Until the meeting job has closed the peer's connection.
    "meetings.started_by": KEPT_WITHOUT_USER,
    "messages.sender_id": ERASED,
    "notification_settings.user_id": ERASED,
    "notifications.actor_id": KEPT_WITHOUT_USER,
    "notifications.user_id": ERASED,
    "password_codes.user_id": ERASED,
    "posts.author_id": KEPT_WITHOUT_USER,  # Drafts are erased first.
    "queued_mails.user_id": ERASED,
    "read_markers.user_id": ERASED,
    "reminder_preferences.user_id": ERASED,
    "scope_members.user_id": ERASED,
    "user_sessions.user_id": ERASED,
}

# Secrets, short-lived rows and the sync's own bookkeeping.
TABLES_NOT_EXPORTED = {"meeting_bans", "meeting_peers", "password_codes", "queued_mails", "scope_members"}


def test_every_foreign_key_to_users_has_a_deletion_policy():
    assert {str(key.parent): key.ondelete for key in list_user_references()} == DELETION_POLICIES


def test_every_table_that_references_users_is_exported_or_exempt():
    exported_tables = {
        table.name
        for statement in STATEMENTS_BY_FILE_NAME.values()
        for source in statement.get_final_froms()
        for table in find_tables(source)
    }

    assert {key.parent.table.name for key in list_user_references()} - exported_tables == TABLES_NOT_EXPORTED
