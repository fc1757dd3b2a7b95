from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from skillyard.auth.sessions import Viewer
from skillyard.change_log.changes import record_change
from skillyard.change_log.transaction import SyncedTransaction
from skillyard.core.queries import match_any_id
from skillyard.core.transaction import Transaction
from skillyard.groups.schemas import GroupPostSchema, GroupSchema
from skillyard.models.change_log import Collection
from skillyard.models.groups import Group, GroupMember, GroupPost
from skillyard.threads.history import select_first_sequence
from skillyard.threads.items import ItemKind, list_items

POST_KIND = ItemKind(
    model=GroupPost,
    schema=GroupPostSchema,
    collection=Collection.GROUP_POSTS,
    thread_collection=Collection.GROUPS,
    thread_id_column=GroupPost.group_id,
    author_id_column=GroupPost.author_id,
)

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
    return await list_items(transaction, POST_KIND, condition=match_any_id(GroupPost.id, ids), viewer=viewer)
