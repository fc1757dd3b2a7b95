"""Compares a roster with the centre's accounts and groups, and changes nothing."""

from collections import defaultdict
from dataclasses import dataclass, field

from sqlalchemy import exists, select

from skillyard.core.transaction import Transaction
from skillyard.groups.schemas import MAX_MEMBER_COUNT
from skillyard.models.groups import Group, GroupMember, GroupPost
from skillyard.models.users import User
from skillyard.users.creation import NewUser
from skillyard.users.roster.schemas import RosterReportSchema, RosterRowSchema, RowOutcome, RowProblem
from skillyard.users.schemas import normalize_line


@dataclass
class GroupPlan:
    name: str
    existing_group: Group | None = None
    is_ambiguous: bool = False  # Several groups have this name.
    has_posts: bool = False
    member_emails: set[str] = field(default_factory=set)
    added_emails: list[str] = field(default_factory=list)


@dataclass
class RosterPlan:
    administrator: User
    existing_users: dict[str, User]  # By e-mail address.
    groups: dict[str, GroupPlan]  # By `get_group_key`.
    new_users: dict[str, NewUser] = field(default_factory=dict)
    rows: list[RosterRowSchema] = field(default_factory=list)

    def build_report(self) -> RosterReportSchema:
        new_group_names = [group.name for group in self.groups.values() if group.existing_group is None]
        return RosterReportSchema(rows=self.rows, new_group_names=new_group_names)


def get_group_key(name: str) -> str:
    return normalize_line(name).casefold()


async def plan_import(transaction: Transaction, *, rows: list[RosterRowSchema], administrator: User) -> RosterPlan:
    users = await transaction.session.scalars(select(User).where(User.email.in_({row.email for row in rows})))
    group_keys = {get_group_key(row.group_name) for row in rows if row.group_name}
    groups = await _load_groups(transaction, group_keys=group_keys)
    plan = RosterPlan(administrator, existing_users={user.email: user for user in users}, groups=groups)

    first_rows: dict[str, RosterRowSchema] = {}
    for row in rows:
        problem = row.problem or _find_problem(plan, row, first_row=first_rows.setdefault(row.email, row))
        outcome = RowOutcome.SKIPPED if problem else _add_row(plan, row)
        plan.rows.append(row.model_copy(update={"outcome": outcome, "problem": problem}))
    return plan


async def _load_groups(transaction: Transaction, *, group_keys: set[str]) -> dict[str, GroupPlan]:
    groups_by_key: dict[str, list[Group]] = defaultdict(list)
    for group in await transaction.session.scalars(select(Group)):
        groups_by_key[get_group_key(group.name)].append(group)
    matches = {groups[0].id: groups for key, groups in groups_by_key.items() if key in group_keys}

    plans = {
        group_id: GroupPlan(groups[0].name, existing_group=groups[0], is_ambiguous=len(groups) > 1)
        for group_id, groups in matches.items()
    }
    members = select(GroupMember.group_id, User.email).join(User).where(GroupMember.group_id.in_(plans))
    for group_id, email in await transaction.session.execute(members):
        plans[group_id].member_emails.add(email)
    has_posts = exists().where(GroupPost.group_id == Group.id)
    for group_id in await transaction.session.scalars(select(Group.id).where(Group.id.in_(plans), has_posts)):
        plans[group_id].has_posts = True
    return {get_group_key(plan.name): plan for plan in plans.values()}


def _find_problem(plan: RosterPlan, row: RosterRowSchema, *, first_row: RosterRowSchema) -> RowProblem | None:
    """`first_row` is the first valid row with the address of `row`. A person may have one row for each group."""
    if (first_row.display_name.casefold(), first_row.role) != (row.display_name.casefold(), row.role):
        return RowProblem.CONFLICTING_DUPLICATE
    user = plan.existing_users.get(row.email)
    if user and not user.is_active:
        return RowProblem.DEACTIVATED_USER
    group = plan.groups.get(get_group_key(row.group_name or ""))
    return _find_group_problem(plan, group, email=row.email) if group else None


def _find_group_problem(plan: RosterPlan, group: GroupPlan, *, email: str) -> RowProblem | None:
    if group.is_ambiguous:
        return RowProblem.AMBIGUOUS_GROUP
    if email in group.member_emails:
        return None
    # Only members read a group. An administrator could otherwise import a second account of their own into it.
    if group.has_posts and plan.administrator.email not in group.member_emails:
        return RowProblem.CLOSED_GROUP
    if group.existing_group and email == plan.administrator.email:
        return RowProblem.OWN_MEMBERSHIP
    reserved_owner_count = 0 if group.existing_group else 1
    return RowProblem.FULL_GROUP if len(group.member_emails) + reserved_owner_count >= MAX_MEMBER_COUNT else None


def _add_row(plan: RosterPlan, row: RosterRowSchema) -> RowOutcome:
    outcome = RowOutcome.UNCHANGED
    if row.group_name:
        group = plan.groups.setdefault(get_group_key(row.group_name), GroupPlan(row.group_name))
        if row.email not in group.member_emails:
            group.member_emails.add(row.email)
            group.added_emails.append(row.email)
            outcome = RowOutcome.ADDED_TO_GROUP
    if row.email not in plan.existing_users and row.email not in plan.new_users:
        plan.new_users[row.email] = NewUser(email=row.email, display_name=row.display_name, role=row.role)
        outcome = RowOutcome.CREATED
    return outcome
