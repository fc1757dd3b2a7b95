from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import QueryableAttribute


def match_any_id(column: QueryableAttribute[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, but with one array parameter, so that one prepared statement serves every length."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))
