"""After any sequence of concurrent writes, a cache that synced all along equals a fresh sync."""

import asyncio
import random

import pytest

from skillyard.sync import pages
from tests.support.phone_cache import PhoneCache
from tests.sync.random_writes import RandomWriter

ROLES = ["admin", "editor", "employee", "employee", "participant", "participant"]
WRITES_PER_USER = 40


@pytest.fixture(autouse=True)
def small_pages_and_full_history(monkeypatch):
    monkeypatch.setattr(pages, "PAGE_SIZE", 7)
    monkeypatch.setattr(pages, "HISTORY_SIZE", 10_000)


async def write_and_sync(writer):
    """Syncing only now and then, and stopping between pages, lets many writes fall into one cursor's gap."""
    for _ in range(WRITES_PER_USER):
        await writer.send_random_write()
        for _ in range(writer.generator.choice([0, 1, 2, 5])):
            await writer.user.cache.apply_next_page()


@pytest.mark.parametrize("seed", range(3))
async def test_cache_plus_increments_equals_a_fresh_sync(runtime, create_user, seed):
    users = [await create_user(role) for role in ROLES]
    writers = [
        RandomWriter(runtime=runtime, user=user, users=users, generator=random.Random(f"{seed}-{index}"))
        for index, user in enumerate(users)
    ]

    await asyncio.gather(*map(write_and_sync, writers))

    for user in users:
        await user.cache.synchronize()  # Finishes the sync that was under way.
        await user.cache.synchronize()
        assert user.cache.collections == (await PhoneCache(user.client).synchronize()).collections
