"""Creates the database at DATABASE_URL if it is missing, migrates it and seeds the demo account."""

import argparse
import asyncio
from urllib.parse import urlsplit

import asyncpg

from dev.databases import create_database_if_missing, drop_database
from dev.seed import seed_demo_account
from dev.settings import create_dev_settings
from vitrine.app import create_app
from vitrine.config import DatabaseSettings, load_settings
from vitrine.context import AppContext
from vitrine.migrations import upgrade_database


async def seed_database(database_url: str) -> None:
    context: AppContext = create_app(create_dev_settings(database_url)).state.context
    try:
        await seed_demo_account(context)
    finally:
        await context.engine.dispose()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--no-seed", action="store_true", help="leave out the demo account")
    parser.add_argument("--drop", action="store_true", help="only drop the database")
    arguments = parser.parse_args()
    database_url = load_settings(DatabaseSettings).database_url

    try:
        action = drop_database if arguments.drop else create_database_if_missing
        asyncio.run(action(database_url))
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        address = urlsplit(database_url).netloc.rpartition("@")[2] or "the default socket"
        reason = " ".join(str(error).split()) or type(error).__name__
        raise SystemExit(
            f"Cannot use PostgreSQL at {address} ({reason}). "
            "Start it, or set DATABASE_URL to postgresql://user:password@host:port/database."
        ) from None
    if arguments.drop:
        return

    upgrade_database(database_url)
    if not arguments.no_seed:
        asyncio.run(seed_database(database_url))


if __name__ == "__main__":
    main()
