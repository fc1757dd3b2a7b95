from functools import partial

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10


def create_engine(database_url: str, *, isolation_level: str = "READ COMMITTED") -> AsyncEngine:
    # asyncpg parses `database_url` itself, so libpq parameters such as sslmode apply.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(asyncpg.connect, database_url, timeout=CONNECT_TIMEOUT_SECONDS),
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
    )


class Database:
    """One connection pool for each isolation level, so that reads never wait behind writes queued on a lock."""

    def __init__(self, database_url: str) -> None:
        self.write_engine = create_engine(database_url)
        self.read_engine = create_engine(database_url, isolation_level="AUTOCOMMIT")
        self.snapshot_engine = create_engine(database_url, isolation_level="REPEATABLE READ")
        self.create_session = async_sessionmaker(expire_on_commit=False)

    async def close(self) -> None:
        for engine in (self.write_engine, self.read_engine, self.snapshot_engine):
            await engine.dispose()
