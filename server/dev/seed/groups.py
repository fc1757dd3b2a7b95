from uuid import uuid4

from dev.seed.centre import Centre
from dev.seed.people import ELECTRONICS_CLASS, MECHATRONICS_CLASS
from skillyard.change_log.scopes import Membership, add_scope_members
from skillyard.models.groups import Group, GroupMember

GROUPS = {
    "Electronics 26": ["Michael Okafor", "Tobias Brandt", *ELECTRONICS_CLASS],
    "Mechatronics 26": ["Tobias Brandt", "Michael Okafor", *MECHATRONICS_CLASS],
}


async def seed_groups(centre: Centre) -> None:
    async with centre.begin_write(at=centre.get_time(days_from_today=-45, at="09:00")) as transaction:
        for name, member_names in GROUPS.items():
            member_ids = [centre.users[member_name].id for member_name in member_names]
            group = Group(id=uuid4(), name=name, owner_id=member_ids[0], created_at=transaction.now)
            transaction.session.add(group)
            await transaction.session.flush()
            transaction.session.add_all(GroupMember(group_id=group.id, user_id=user_id) for user_id in member_ids)
            await add_scope_members(transaction, memberships=[Membership(group.id, user_id) for user_id in member_ids])
            centre.group_ids[name] = group.id
