"""The services that one worker shares between its requests and jobs, and their dependencies."""

from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from vitrine.clock import Clock
from vitrine.config import Settings
from vitrine.database import create_engine
from vitrine.mail import Mailer
from vitrine.pubsub import Listener

CodeGenerator = Callable[[str], str]


@dataclass(frozen=True)
class Hooks:
    """Calls from a domain to the domains that depend on it, which it therefore cannot import."""

    # (session, user_id) -> points. `User.points` is the sum.
    count_points: Sequence[Callable[[AsyncSession, UUID], Awaitable[int]]]
    # (session, cabinet_id, now), inside the transaction that creates the cabinet.
    on_cabinet_created: Sequence[Callable[[AsyncSession, UUID, datetime], Awaitable[None]]]
    # (session, cabinet_id, now), after ingest commits a live reading outside the thresholds.
    # The caller commits `session`. A resent batch calls it again, so it must be idempotent.
    on_reading_out_of_range: Sequence[Callable[[AsyncSession, UUID, datetime], Awaitable[None]]]


class AppContext:
    def __init__(
        self,
        settings: Settings,
        clock: Clock,
        mailer: Mailer,
        generate_code: CodeGenerator,
        hooks: Hooks,
    ) -> None:
        self.settings = settings
        self.clock = clock
        self.mailer = mailer
        self.generate_code = generate_code
        self.hooks = hooks
        self.engine = create_engine(settings.database_url, settings.database_pool_size)
        # Shares the pool. A single statement on it saves the BEGIN and COMMIT round trips.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        # A job's lock is outside the pool, or jobs could fill the pool and then wait for it.
        self.create_lock_session = async_sessionmaker(create_engine(settings.database_url))
        self.listener = Listener(settings.database_url)


# Dependencies are coroutines because FastAPI runs plain functions in a thread pool.
async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    """Yield a session that connects on first use and rolls back unless a service commits."""
    async with context.create_session() as session:
        yield session


async def get_current_time(context: Context) -> datetime:
    return context.clock()


Session = Annotated[AsyncSession, Depends(open_session)]
Now = Annotated[datetime, Depends(get_current_time)]
