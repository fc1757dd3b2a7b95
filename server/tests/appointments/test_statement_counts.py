from datetime import timedelta
from uuid import UUID, uuid4

from skillyard.appointments.group_invitations import invite_group_members, uninvite_group_members
from skillyard.appointments.reminders.delivery import send_due_reminders
from skillyard.change_log.transaction import begin_synced_write
from tests.support.appointments import (
    build_period,
    cancel_appointment,
    create_appointment,
    send_response,
    set_own_reminder,
    update_appointment,
)
from tests.support.groups import create_group


async def test_statement_counts_do_not_grow_with_invitees_or_occurrences(
    runtime, clock, employee, create_user, record_statements
):
    async def count_statements(*, invitee_count, start, until):
        members, guests = [[await create_user() for _ in range(invitee_count)] for _ in range(2)]
        group_id = await create_group(employee, *members)
        membership = {"group_id": UUID(group_id), "user_ids": [guest.user.id for guest in guests], "actor_id": None}
        first = {"id": str(uuid4())}
        fields = {"groupId": group_id, "series": {"intervalWeeks": 1, "weekdays": [1, 2], "until": until}}

        async def change_membership(function):
            async with begin_synced_write(runtime) as transaction:
                await function(transaction, **membership)

        async def send_reminders():
            clock.advance(timedelta(hours=1))
            await send_due_reminders(runtime)

        operations = {
            "create": lambda: create_appointment(employee, **first, **build_period(start), **fields),
            "sync": lambda: members[0].client.get("/sync"),
            "join": lambda: change_membership(invite_group_members),
            "leave": lambda: change_membership(uninvite_group_members),
            "edit": lambda: update_appointment(
                employee, first, location="B 114", inviteeIds=[guest.id for guest in guests], scope="following"
            ),
            "remove": lambda: update_appointment(employee, first, inviteeIds=[], scope="following"),
            "respond": lambda: send_response(members[0], first, "accepted", scope="following"),
            "set offset": lambda: set_own_reminder(members[0], first, 10, scope="following"),
            "remind": send_reminders,
            "cancel": lambda: cancel_appointment(employee, first, scope="following"),
        }
        counts = {}
        for name, run_operation in operations.items():
            with record_statements() as statements:
                await run_operation()
            counts[name] = len(statements)
        return counts

    small = await count_statements(invitee_count=2, start="2027-01-11 10:00", until="2027-01-12")
    large = await count_statements(invitee_count=12, start="2027-01-11 11:00", until="2027-06-30")

    assert large == small
