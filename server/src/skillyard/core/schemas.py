from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr, field_validator
from pydantic.alias_generators import to_camel

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class Schema(BaseModel):
    """Base of every JSON body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    @field_validator("*")
    @classmethod
    def require_storable_text(cls, value: object) -> object:
        # encode() raises on a lone surrogate. PostgreSQL stores neither that nor U+0000.
        if isinstance(value, str) and b"\0" in value.encode():
            raise ValueError("text must not contain U+0000")
        return value


class SyncedSchema(Schema):
    """Base of every entity that phones cache. A phone drops the entity when it loses the scope `scope_id`."""

    id: UUID
    scope_id: UUID


class ErrorSchema(BaseModel):
    code: str
    message: str
    details: dict[str, int | str] | None = None
