from skillyard.auth.schemas import UserSchema
from skillyard.core.schemas import SyncedSchema
from skillyard.models.users import Role
from skillyard.notifications.schemas import NotificationSettingsSchema


class PersonSchema(SyncedSchema):
    """What every user may know about another."""

    display_name: str
    role: Role
    active: bool
    photo_url: str | None


class AccountSchema(UserSchema, SyncedSchema):
    """What only the user's own phones receive."""

    notification_settings: NotificationSettingsSchema
    time_zone: str
