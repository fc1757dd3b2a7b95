from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from skillyard.core.schemas import RequestSchema, Schema
from skillyard.models.users import Role

MAX_PASSWORD_LENGTH = 256

NewPassword = Annotated[str, Field(min_length=10, max_length=MAX_PASSWORD_LENGTH)]
EnteredPassword = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]
# Not validated as an address: a malformed one gets the same reply as an unknown one.
EnteredEmail = Annotated[str, StringConstraints(strip_whitespace=True, to_lower=True, max_length=320)]


class UserSchema(Schema):
    id: UUID
    email: str
    display_name: str
    role: Role
    active: bool = Field(validation_alias="is_active")
    created_at: datetime


class LoginRequest(RequestSchema):
    email: EnteredEmail
    password: EnteredPassword


class LoginResponse(Schema):
    token: str
    user: UserSchema


class ResetRequest(RequestSchema):
    email: EnteredEmail


class ResetConfirmationRequest(RequestSchema):
    email: EnteredEmail
    code: str = Field(max_length=32)
    password: NewPassword
