"""Paging of messages and group posts.

A phone holds the latest items of a thread without gaps, plus any older item that a sync reported as deleted. Deleted
items therefore never serve as a cursor: pages and `first_sequence` are measured in items that are not deleted.
"""

from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, ScalarSelect, func, select

from skillyard.models.chat import Message
from skillyard.models.groups import GroupPost

HISTORY_PAGE_SIZE = 50
MAX_SEQUENCE = 2**63 - 1

ItemModel = type[Message] | type[GroupPost]
BeforeSequence = Annotated[int, Query(ge=0, le=MAX_SEQUENCE, description="Exclusive upper bound of `sequence`.")]


def match_history_page(model: ItemModel, *, is_in_thread: ColumnElement[bool], before: int) -> ColumnElement[bool]:
    """Match the `HISTORY_PAGE_SIZE` items that precede the sequence `before`, and the deleted items among them."""
    is_older = is_in_thread & (model.sequence < before)
    page_start = (
        select(model.sequence)
        .where(is_older, ~model.deleted)
        .order_by(model.sequence.desc())
        .offset(HISTORY_PAGE_SIZE - 1)
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    return is_older & (model.sequence >= func.coalesce(page_start, 0))


def select_first_sequence(model: ItemModel, *, is_in_thread: ColumnElement[bool]) -> ScalarSelect[int]:
    """Select the sequence at which a phone stops paging, or NULL when the thread has only deleted items or none."""
    return select(func.min(model.sequence)).where(is_in_thread, ~model.deleted).scalar_subquery()
