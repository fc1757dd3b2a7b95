from skillyard.change_log.transaction import SyncedTransaction
from skillyard.groups.bulk_creation import NewGroup, create_groups
from skillyard.groups.members import add_group_members
from skillyard.users.invitations import invite_users
from skillyard.users.roster.planning import RosterPlan


async def execute_import(transaction: SyncedTransaction, *, plan: RosterPlan) -> None:
    """A new group belongs to the first employee that the roster lists in it, or else to the administrator."""
    new_users = await invite_users(transaction, new_users=list(plan.new_users.values()))
    users_by_email = plan.existing_users | {user.email: user for user in new_users}

    new_groups = []
    for group in plan.groups.values():
        members = [users_by_email[email] for email in group.added_emails]
        member_ids = [member.id for member in members]
        if group.existing_group is None:
            owner = next((member for member in members if member.is_employee), plan.administrator)
            new_groups.append(NewGroup(name=group.name, owner_id=owner.id, member_ids=member_ids))
        elif member_ids:
            await add_group_members(
                transaction, group=group.existing_group, user_ids=member_ids, actor_id=plan.administrator.id
            )
    await create_groups(transaction, new_groups=new_groups)
