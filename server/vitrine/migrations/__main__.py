"""`python -m vitrine.migrations` does what `alembic upgrade head` does, without alembic.ini."""

from vitrine.config import DatabaseSettings, load_settings
from vitrine.migrations import upgrade_database

upgrade_database(load_settings(DatabaseSettings).database_url)
