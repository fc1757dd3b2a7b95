from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
SyncVersion = Annotated[int, mapped_column(BigInteger)]

OwningUserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
"""The row is erased with its user."""

AuthorUserId = Annotated[UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)]
"""The row outlives its user and then shows as by "Deleted user"."""


def list_enum_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            list[UUID]: ARRAY(Uuid),
            list[str]: ARRAY(Text),
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
        },
    )
