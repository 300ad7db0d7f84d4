"""Creates and drops databases on the PostgreSQL server that a URL names."""

from contextlib import suppress
from urllib.parse import unquote, urlsplit

import asyncpg

from vitrine.database import connect_to_database


def get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}" + (f"?{parts.query}" if parts.query else "")


async def create_database_if_missing(database_url: str) -> None:
    # Connecting first lets a role without CREATEDB use a database that exists.
    with suppress(asyncpg.InvalidCatalogNameError):
        await (await connect_to_database(database_url)).close()
        return
    await _execute_on_server(database_url, "CREATE DATABASE {name}")


async def drop_database(database_url: str) -> None:
    await _execute_on_server(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


async def _execute_on_server(database_url: str, statement: str) -> None:
    escaped_name = get_database_name(database_url).replace('"', '""')
    connection = await connect_to_database(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement.format(name=f'"{escaped_name}"'))
    finally:
        await connection.close()
