import asyncio

from alembic import context
from sqlalchemy import Connection

from skillyard.core.database import create_engine
from skillyard.core.settings import DatabaseSettings
from skillyard.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_engine(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
