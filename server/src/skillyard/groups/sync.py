from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select

from skillyard.auth.sessions import Viewer
from skillyard.change_log.changes import record_change
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.groups.schemas import GroupPostSchema, GroupSchema
from skillyard.images.loading import load_images
from skillyard.models.change_log import Collection
from skillyard.models.groups import Group, GroupMember, GroupPost
from skillyard.threads.history import select_first_sequence

MEMBER_IDS = select(GroupMember.user_id).where(GroupMember.group_id == Group.id).order_by(GroupMember.user_id)

SELECT_GROUPS = select(
    Group.__table__,
    Group.id.label("scope_id"),
    func.array(MEMBER_IDS.scalar_subquery()).label("member_ids"),
    select_first_sequence(GroupPost, is_in_thread=GroupPost.group_id == Group.id).label("first_sequence"),
)


def record_group_change(transaction: SyncedTransaction, *, group_id: UUID) -> None:
    record_change(transaction, collection=Collection.GROUPS, scope_id=group_id, entity_id=group_id)


async def load_groups(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[GroupSchema]:
    rows = await transaction.session.execute(SELECT_GROUPS.where(match_any_id(Group.id, ids)))
    return [GroupSchema(**row._mapping) for row in rows]


async def load_group_posts(transaction: Transaction, *, ids: Sequence[UUID], viewer: Viewer) -> list[GroupPostSchema]:
    return await list_posts(transaction, condition=match_any_id(GroupPost.id, ids), viewer=viewer)


async def list_posts(
    transaction: Transaction, *, condition: ColumnElement[bool], viewer: Viewer
) -> list[GroupPostSchema]:
    """Return the posts that match `condition`, oldest first. The caller checks that `viewer` may read them."""
    statement = select(GroupPost.__table__).where(condition).order_by(GroupPost.sequence)
    rows = (await transaction.session.execute(statement)).all()
    return await serialize_posts(transaction, rows=rows, viewer=viewer)


async def serialize_posts(
    transaction: Transaction, *, rows: Sequence[Row[*tuple[Any, ...]]], viewer: Viewer
) -> list[GroupPostSchema]:
    image_ids = [image_id for row in rows for image_id in row.image_ids]
    images = await load_images(transaction, image_ids=image_ids, session_id=viewer.session_id)
    return [
        GroupPostSchema(**row._mapping, scope_id=row.group_id, images=[images[image_id] for image_id in row.image_ids])
        for row in rows
    ]
