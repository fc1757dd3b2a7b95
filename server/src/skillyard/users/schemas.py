import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, ConfigDict, StringConstraints

from skillyard.auth.schemas import EnteredPassword, NewPassword, UserSchema
from skillyard.core.schemas import EmailAddress, RequestSchema, SyncedSchema
from skillyard.models.users import Role
from skillyard.notifications.schemas import NotificationSettingsSchema

MAX_DISPLAY_NAME_LENGTH = 100


def normalize_line(text: str) -> str:
    """Compose the accents of `text`, trim it and reduce each run of white space to one space."""
    return " ".join(unicodedata.normalize("NFC", text).split())


DisplayName = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH, pattern=r"^[^\x00-\x1f\x7f]*$"),
    BeforeValidator(lambda value: normalize_line(value) if isinstance(value, str) else value),
]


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


class ManagedUserSchema(UserSchema):
    """What administrators know about a user."""

    has_password: bool


class CreateUserRequest(RequestSchema):
    model_config = ConfigDict(extra="forbid")  # A password in the request must not appear to be accepted.

    display_name: DisplayName
    email: EmailAddress
    role: Role = Role.PARTICIPANT


class UpdateUserRequest(RequestSchema):
    """An omitted field stays unchanged."""

    model_config = ConfigDict(extra="forbid")

    display_name: DisplayName | None = None
    email: EmailAddress | None = None
    role: Role | None = None
    active: bool | None = None


class ChangePasswordRequest(RequestSchema):
    current_password: EnteredPassword
    new_password: NewPassword


class PhotoRequest(RequestSchema):
    image_id: UUID
