import asyncio

from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from skillyard.main.migrations import is_database_migrated
from skillyard.models.base import Base


async def test_migrations_match_the_models(runtime):
    async with runtime.database.write_engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync: compare_metadata(MigrationContext.configure(sync), Base.metadata)
        )

    assert differences == []


async def test_migrated_database_is_recognized(database_url):
    assert await asyncio.to_thread(is_database_migrated, database_url)
