"""Both functions run their own event loop, so call them outside one."""

import asyncio

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from skillyard.core.database import create_engine


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "skillyard:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def is_database_migrated(database_url: str) -> bool:
    latest_revision = ScriptDirectory.from_config(create_alembic_config(database_url)).get_current_head()
    return asyncio.run(_read_current_revision(database_url)) == latest_revision


async def _read_current_revision(database_url: str) -> str | None:
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        revision = await connection.run_sync(lambda sync: MigrationContext.configure(sync).get_current_revision())
    await engine.dispose()
    return revision
