from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field, replace
from datetime import datetime, time, timedelta
from uuid import UUID

from skillyard.change_log.transaction import SyncedTransaction, begin_synced_write
from skillyard.core.runtime import Runtime
from skillyard.models.users import User


@dataclass
class Centre:
    """What the seed has created so far, by name."""

    runtime: Runtime
    users: dict[str, User] = field(default_factory=dict)
    group_ids: dict[str, UUID] = field(default_factory=dict)

    def get_now(self) -> datetime:
        return self.runtime.gateways.clock().astimezone(self.runtime.settings.time_zone)

    def get_time(self, *, days_from_today: int, at: str) -> datetime:
        """Return the wall-clock time `at` ("08:30") on a day relative to today."""
        day = self.get_now().date() + timedelta(days=days_from_today)
        return datetime.combine(day, time.fromisoformat(at), self.runtime.settings.time_zone)

    @asynccontextmanager
    async def begin_write(self, *, at: datetime) -> AsyncIterator[SyncedTransaction]:
        """Open a synced write whose clock reads `at`."""
        runtime = replace(self.runtime, gateways=replace(self.runtime.gateways, clock=lambda: at))
        async with begin_synced_write(runtime) as transaction:
            yield transaction
