from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime

import structlog
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from skillyard.core.runtime import Runtime

logger = structlog.get_logger()


@dataclass(kw_only=True)
class Transaction:
    runtime: Runtime
    session: AsyncSession
    now: datetime
    after_commit: list[Callable[[], Awaitable[object]]] = field(default_factory=list)


@asynccontextmanager
async def begin_write(runtime: Runtime) -> AsyncIterator[Transaction]:
    """Open a transaction for data that phones do not cache. Synced data needs `begin_synced_write`."""
    async with _begin_transaction(runtime, runtime.database.write_engine) as transaction:
        yield transaction
        await transaction.session.commit()


def begin_read(runtime: Runtime) -> AbstractAsyncContextManager[Transaction]:
    """Read without BEGIN and COMMIT round trips. Each statement sees its own snapshot."""
    return _begin_transaction(runtime, runtime.database.read_engine)


def begin_snapshot(runtime: Runtime) -> AbstractAsyncContextManager[Transaction]:
    """Read with several statements that all see one snapshot."""
    return _begin_transaction(runtime, runtime.database.snapshot_engine)


@asynccontextmanager
async def _begin_transaction(runtime: Runtime, engine: AsyncEngine) -> AsyncIterator[Transaction]:
    async with runtime.database.create_session(bind=engine) as session:
        transaction = Transaction(runtime=runtime, session=session, now=runtime.gateways.clock())
        yield transaction

    for callback in transaction.after_commit:
        try:
            await callback()
        except Exception:
            # The write is durable, so its request must not fail.
            logger.exception("after_commit_callback_failed")
