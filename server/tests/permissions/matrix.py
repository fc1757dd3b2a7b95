"""One entry for each operation id of the OpenAPI file: who may call it, and a request that is valid for them."""

import json
from dataclasses import dataclass
from string import Template

from dev.users import DEV_PASSWORD
from skillyard.main.api import create_api
from tests.permissions.callers import (
    ADMINS,
    ANYONE,
    EDITORS,
    EMPLOYEE_MEMBERS,
    EMPLOYEES,
    INVITEES,
    MEMBERS,
    OWNER,
    SIGNED_IN,
)
from tests.support.appointments import build_appointment_body, build_period
from tests.support.images import encode_image


@dataclass(frozen=True)
class Entry:
    allowed_callers: set
    url: str
    body: dict | None = None
    file: bytes | None = None
    allowed_status: int | None = None  # Default: the operation's documented success status.

    def get_files(self):
        return {"file": self.file} if self.file else None


OPERATIONS = {
    operation["operationId"]: (method, int(min(operation["responses"])))
    for path_item in create_api().openapi()["paths"].values()
    for method, operation in path_item.items()
}


async def fill_placeholders(resources, entry):
    template = Template(json.dumps([entry.url, entry.body]))
    values = {name: await getattr(resources, f"create_{name}")() for name in template.get_identifiers()}
    return json.loads(template.substitute(values))


MATRIX = {
    "check_health": Entry(ANYONE, "/health"),
    "get_sync_page": Entry(SIGNED_IN, "/sync"),
    # Sign-in
    "sign_in": Entry(ANYONE, "/auth/login", {"email": "$email", "password": DEV_PASSWORD}),
    "sign_out": Entry(SIGNED_IN, "/auth/logout"),
    "request_password_reset": Entry(ANYONE, "/auth/reset", {"email": "$email"}),
    "confirm_password_reset": Entry(
        ANYONE, "/auth/reset/confirm", {"email": "$email", "code": "", "password": DEV_PASSWORD}, allowed_status=422
    ),
    # Notifications
    "register_device": Entry(SIGNED_IN, "/devices/current", {"pushToken": "$uuid", "platform": "ios"}),
    "acknowledge_receipt": Entry(SIGNED_IN, "/notifications/acknowledge", {"ids": []}),
    "read_notifications": Entry(SIGNED_IN, "/notifications/read", {"ids": []}),
    "send_test_notification": Entry(SIGNED_IN, "/notifications/test"),
    "update_notification_settings": Entry(
        SIGNED_IN, "/notification-settings", {"disabledKinds": [], "emailEnabled": True}
    ),
    # Calendar
    "create_appointment": Entry(EMPLOYEES, "/appointments", build_appointment_body()),
    "check_availability": Entry(
        EMPLOYEES, "/appointments/availability", {"userIds": ["$user"], **build_period("2027-01-12 10:00")}
    ),
    "get_appointment": Entry(MEMBERS, "/appointments/$appointment"),
    "update_appointment": Entry(OWNER, "/appointments/$appointment", {"title": "Moved"}),
    "cancel_appointment": Entry(OWNER, "/appointments/$appointment/cancel"),
    "respond_to_invitation": Entry(INVITEES, "/appointments/$appointment/response", {"response": "accepted"}),
    "set_own_reminder": Entry(MEMBERS, "/appointments/$appointment/reminder", {"reminderMinutes": 5}),
    "get_calendar_link": Entry(SIGNED_IN, "/calendar-link"),
    "reset_calendar_link": Entry(SIGNED_IN, "/calendar-link/reset"),
    "get_calendar_feed": Entry(ANYONE, "$feed_url"),  # The URL is the credential.
    # Images and news
    "upload_image": Entry(SIGNED_IN, "/images", file=encode_image()),
    "download_image": Entry(ANYONE, "$image_url"),  # The URL is the credential.
    "read_news_feed": Entry(SIGNED_IN, "/posts"),
    "read_post": Entry(SIGNED_IN, "/posts/$post"),
    "read_post_drafts": Entry(EDITORS, "/post-drafts"),
    "write_post": Entry(EDITORS, "/posts/$uuid", {"type": "news", "title": "Job fair", "published": True}),
    "remove_post": Entry(EDITORS, "/posts/$post"),
    # Groups
    "create_group": Entry(EMPLOYEES, "/groups", {"name": "Class", "memberIds": []}),
    "get_group": Entry(MEMBERS, "/groups/$group"),
    "update_group": Entry(EMPLOYEE_MEMBERS, "/groups/$group", {"name": "Renamed"}),
    "delete_group": Entry(OWNER, "/groups/$group"),
    "update_group_members": Entry(EMPLOYEE_MEMBERS, "/groups/$group/members", {"addedIds": ["$user"]}),
    "transfer_group": Entry(OWNER, "/groups/$group/owner", {"ownerId": "$employee_member"}),
    "list_group_posts": Entry(MEMBERS, "/groups/$group/posts"),
    "create_group_post": Entry(MEMBERS, "/groups/$group/posts", {"id": "$uuid", "text": "Hello"}),
    "delete_group_post": Entry(EMPLOYEE_MEMBERS, "$group_post_path"),
    "update_read_marker": Entry(MEMBERS, "/read-markers/$group", {"muted": True}),
    # Chat
    "start_direct_chat": Entry(SIGNED_IN, "/conversations/direct", {"userId": "$user"}),
    "start_group_chat": Entry(
        SIGNED_IN, "/conversations", {"requestId": "$uuid", "title": "Circle", "memberIds": ["$user"]}
    ),
    "rename_conversation": Entry(MEMBERS, "/conversations/$conversation", {"title": "Renamed"}),
    "add_conversation_members": Entry(MEMBERS, "/conversations/$conversation/members", {"memberIds": ["$user"]}),
    "leave_conversation": Entry(MEMBERS, "/conversations/$conversation/leave"),
    "list_conversation_messages": Entry(MEMBERS, "/conversations/$conversation/messages"),
    "get_message": Entry(MEMBERS, "/messages/$message"),
    "delete_own_message": Entry(OWNER, "/messages/$message"),
    # Meetings
    "join_meeting": Entry(MEMBERS, "/meetings", {"sourceType": "group", "sourceId": "$group"}),
    # Profile
    "update_photo": Entry(SIGNED_IN, "/profile/photo", {"imageId": "$own_image"}),
    "remove_photo": Entry(SIGNED_IN, "/profile/photo"),
    "change_password": Entry(
        SIGNED_IN, "/profile/password", {"currentPassword": DEV_PASSWORD, "newPassword": "a new password"}
    ),
    "download_personal_data": Entry(SIGNED_IN, "/profile/export"),
    "request_deletion": Entry(SIGNED_IN, "/deletion-requests"),
    # Administration
    "list_users": Entry(ADMINS, "/users"),
    "create_user": Entry(ADMINS, "/users", {"displayName": "New User", "email": "$uuid@example.org"}),
    "edit_user": Entry(ADMINS, "/users/$user", {"role": "employee"}),
    "send_new_invitation": Entry(ADMINS, "/users/$invited_user/invitation"),
    "import_roster": Entry(ADMINS, "/users/import", file=b"name,email\nNew User,new@example.org\n"),
    "decide_deletion_request": Entry(ADMINS, "/deletion-requests/$deletion_request", {"state": "done"}),
}
