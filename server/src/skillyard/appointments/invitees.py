from collections.abc import Sequence
from collections.abc import Set as AbstractSet
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from skillyard.appointments.schemas import InvitationSchema
from skillyard.core.errors import AccessDeniedError, InvalidInputError
from skillyard.core.transaction import Transaction
from skillyard.models.appointments import InvitationResponse
from skillyard.models.groups import Group, GroupMember

# Bounds the time for which one request holds the global write lock.
MAX_INVITATION_COUNT = 60_000


class InvitedGroup(NamedTuple):
    name: str | None
    member_ids: frozenset[UUID]


NO_GROUP = InvitedGroup(name=None, member_ids=frozenset())


async def load_groups(transaction: Transaction, *, group_ids: set[UUID | None]) -> dict[UUID | None, InvitedGroup]:
    """Map each of `group_ids` to its group, and None or an unknown id to NO_GROUP."""
    groups = dict.fromkeys(group_ids, NO_GROUP)
    if known_ids := group_ids - {None}:
        member_ids = select(func.array_agg(GroupMember.user_id)).where(GroupMember.group_id == Group.id)
        statement = select(Group.id, Group.name, member_ids.scalar_subquery()).where(Group.id.in_(known_ids))
        for group_id, name, user_ids in await transaction.session.execute(statement):
            groups[group_id] = InvitedGroup(name, frozenset(user_ids or ()))
    return groups


def require_group_member(group: InvitedGroup, *, user_id: UUID) -> None:
    """An invitation list shows the group's members, so only a member can invite it."""
    if user_id not in group.member_ids:
        raise AccessDeniedError(f"user {user_id} is not a member of the invited group", code="not_group_member")


def require_invitation_count_within_limit(invitation_count: int) -> None:
    if invitation_count > MAX_INVITATION_COUNT:
        raise InvalidInputError(
            f"{invitation_count} invitations exceed the limit of {MAX_INVITATION_COUNT}", code="too_many_invitations"
        )


def build_invitations(
    *,
    personal_ids: AbstractSet[UUID],
    group_member_ids: AbstractSet[UUID],
    organizer_id: UUID | None,
    existing: Sequence[InvitationSchema] = (),
) -> list[InvitationSchema]:
    """Invite everyone except the organizer, keeping the responses in `existing`."""
    responses = {invitation.user_id: invitation.response for invitation in existing}
    return [
        InvitationSchema(
            user_id=user_id,
            response=responses.get(user_id, InvitationResponse.PENDING),
            personal=user_id in personal_ids,
        )
        for user_id in sorted(personal_ids | group_member_ids)
        if user_id != organizer_id
    ]
