"""The engine, the declarative base and advisory locks."""

import enum
from datetime import datetime
from functools import partial
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import asyncpg
from sqlalchemy import DateTime, Double, Enum, ForeignKey, MetaData, NullPool, Text, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SECONDS = 5

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
OwnerId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)]


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        # Stored as text, so a new member needs no migration.
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=get_enum_values),
    }


async def connect_to_database(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)


def create_engine(database_url: str, pool_size: int | None = None) -> AsyncEngine:
    """Without `pool_size`, each use opens its own connection."""
    # No overflow: under load, it would start and end dozens of PostgreSQL processes a second.
    pool_options = {"pool_size": pool_size, "max_overflow": 0}
    # asyncpg parses the URL itself, so libpq parameters such as `sslmode` work.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(connect_to_database, database_url),
        hide_parameters=True,
        **(pool_options if pool_size else {"poolclass": NullPool}),
    )


async def acquire_lock(session: AsyncSession, name: str) -> None:
    """Wait for the advisory lock `name`, which is held until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def try_acquire_lock(session: AsyncSession, name: str) -> bool:
    """Like `acquire_lock`, but return False at once if another transaction holds the lock."""
    lock = func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0))
    return bool(await session.scalar(select(lock)))
