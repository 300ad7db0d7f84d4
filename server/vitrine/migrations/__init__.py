"""Alembic's scripts live inside the package, so that an installed wheel can migrate."""

import importlib
from importlib.resources import files

from alembic import command
from alembic.config import Config
from sqlalchemy import MetaData

from vitrine.database import Base


def load_metadata() -> MetaData:
    """Import every domain's `models` module and return the complete schema."""
    for package in files("vitrine").iterdir():
        if package.joinpath("models.py").is_file():
            importlib.import_module(f"vitrine.{package.name}.models")
    return Base.metadata


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "vitrine:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    """Apply all migrations. This starts an event loop, so call it outside of one."""
    command.upgrade(create_alembic_config(database_url), "head")
