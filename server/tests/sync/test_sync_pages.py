from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from skillyard.change_log.jobs import prune_change_log
from skillyard.change_log.transaction import begin_synced_write
from skillyard.core.transaction import begin_write
from skillyard.models.change_log import SyncCheckpoint
from skillyard.models.users import Role
from skillyard.sync.pages import HISTORY_SIZE, PAGE_SIZE
from skillyard.users.creation import NewUser, create_users


async def create_participants(runtime, *, count):
    new_users = [NewUser(email=f"{uuid4()}@example.org", display_name="A", role=Role.PARTICIPANT) for _ in range(count)]
    async with begin_synced_write(runtime) as transaction:
        await create_users(transaction, new_users=new_users)


async def create_notifications(user, clock, *, count):
    for _ in range(count):
        clock.advance(timedelta(seconds=1))
        await user.client.post("/notifications/test")


async def get_page(user, since):
    return await user.client.get("/sync", params={"since": since})


async def test_user_receives_only_their_own_account(participant, employee):
    assert [account["email"] for account in await participant.list_synced("accounts")] == [participant.email]


async def test_directory_holds_no_email_address(participant, employee):
    assert employee.email not in (await get_page(participant, "")).text


async def test_sync_without_changes_is_empty(participant):
    await participant.cache.synchronize()

    page = (await get_page(participant, participant.cache.cursor)).json()

    assert not any([page["resetScopeIds"], page["deletions"], *page["upserts"].values()])


async def test_changes_of_others_cost_two_statements(participant, employee, record_statements):
    await participant.cache.synchronize()
    await employee.client.post("/notifications/test")

    with record_statements() as statements:
        await participant.cache.synchronize()

    assert len(statements) == 2


async def test_large_sync_is_paged(runtime, participant):
    await create_participants(runtime, count=PAGE_SIZE * 2)

    has_more_flags = [await participant.cache.apply_next_page() for _ in range(3)]

    assert (has_more_flags, len(participant.cache["people"])) == ([True, True, False], PAGE_SIZE * 2 + 1)


async def test_write_between_pages_is_not_lost(runtime, participant):
    await create_participants(runtime, count=PAGE_SIZE)
    await participant.cache.apply_next_page()
    await create_participants(runtime, count=20)
    await participant.cache.synchronize()

    assert len(await participant.list_synced("people")) == PAGE_SIZE + 21


async def test_first_sync_holds_only_the_latest_history(participant, clock):
    await create_notifications(participant, clock, count=5)
    last_skipped_time = clock.now
    await create_notifications(participant, clock, count=HISTORY_SIZE)

    times = [datetime.fromisoformat(item["createdAt"]) for item in await participant.list_synced("notifications")]

    assert (len(times), min(times) > last_skipped_time) == (HISTORY_SIZE, True)


async def test_later_sync_holds_all_new_history(participant, clock):
    await participant.cache.synchronize()

    await create_notifications(participant, clock, count=HISTORY_SIZE + 5)

    assert len(await participant.list_synced("notifications")) == HISTORY_SIZE + 5


@pytest.mark.parametrize("since", ["12", "not a cursor", "ü"])
async def test_malformed_cursor_is_gone(participant, since):
    assert (await get_page(participant, since)).status_code == 410


async def test_cursor_of_another_user_is_gone(participant, employee):
    await employee.cache.synchronize()

    assert (await get_page(participant, employee.cache.cursor)).status_code == 410


async def test_cursor_is_gone_when_a_restored_database_reused_its_version(runtime, participant):
    await participant.cache.synchronize()
    async with begin_write(runtime) as transaction:
        await transaction.session.execute(update(SyncCheckpoint).values(nonce=uuid4()))

    assert (await get_page(participant, participant.cache.cursor)).status_code == 410


async def test_cursor_is_gone_after_the_retention_period(runtime, participant, clock):
    await participant.cache.synchronize()

    clock.advance(timedelta(days=61))
    await prune_change_log(runtime)

    assert (await get_page(participant, participant.cache.cursor)).status_code == 410


async def test_pruning_keeps_existing_entities(runtime, participant, clock):
    clock.advance(timedelta(days=61))
    await prune_change_log(runtime)

    assert [person["id"] for person in await participant.list_synced("people")] == [participant.id]
