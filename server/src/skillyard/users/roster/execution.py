from skillyard.change_log.transaction import SyncedTransaction
from skillyard.models.users import User
from skillyard.users.invitations import invite_users
from skillyard.users.roster.planning import RosterPlan


async def execute_import(transaction: SyncedTransaction, *, plan: RosterPlan, administrator: User) -> None:
    await invite_users(transaction, new_users=list(plan.new_users.values()))
