"""Creates and drops the databases of development, tests and benchmarks."""

import os
from urllib.parse import urlsplit

import asyncpg

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/skillyard"


def get_database_url(*, suffix: str = "") -> str:
    url = urlsplit(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url._replace(path=url.path + suffix).geturl()


async def create_database_if_missing(database_url: str) -> None:
    try:
        await (await asyncpg.connect(database_url)).close()
    except asyncpg.InvalidCatalogNameError:
        await _run_on_server(database_url, "CREATE DATABASE {name}")


async def drop_database(database_url: str) -> None:
    await _run_on_server(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


async def _run_on_server(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(database_url, database="postgres")
    try:
        name = await connection.fetchval("SELECT quote_ident($1)", urlsplit(database_url).path.lstrip("/"))
        await connection.execute(statement.format(name=name))
    finally:
        await connection.close()
