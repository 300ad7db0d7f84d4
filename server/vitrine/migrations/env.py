import asyncio

from alembic import context
from sqlalchemy import Connection

from vitrine.config import DatabaseSettings, load_settings
from vitrine.database import create_engine
from vitrine.migrations import load_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


configured_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(configured_url or load_settings(DatabaseSettings).database_url))
