"""The demo account's data, one module per domain."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import DEMO_EMAIL
from dev.seed.alerts import seed_alerts
from dev.seed.cabinets import seed_cabinets
from dev.seed.collection import seed_collection
from dev.seed.readings import top_up_readings
from dev.seed.reminders import seed_reminders
from dev.seed.reports import seed_reports
from vitrine.context import AppContext
from vitrine.readings.models import RETENTION
from vitrine.users.models import UserRow
from vitrine.users.schemas import SignUpDefaults
from vitrine.users.service import create_user, find_user, get_user

ACCOUNT_AGE = timedelta(days=450)
# Enough for the care card, and quick to store.
TEST_ACCOUNT_HISTORY = timedelta(days=7)

# These run in order, in one transaction. They must not commit.
SEEDS: list[Callable[[AppContext, AsyncSession, UserRow], Awaitable[None]]] = [
    seed_cabinets,
    seed_collection,
    seed_reminders,
    seed_alerts,
    seed_reports,
]


async def seed_demo_account(context: AppContext) -> None:
    async with context.create_session.begin() as session:
        user = await find_user(session, DEMO_EMAIL)
        if user is None:
            user = await create_user(session, DEMO_EMAIL, SignUpDefaults(), context.clock())
            await _run_seeds(context, session, user)
    await top_up_readings(context, user, RETENTION)


async def seed_account(context: AppContext, user_id: UUID) -> None:
    """Give an existing account the demo account's data."""
    async with context.create_session.begin() as session:
        user = await get_user(session, user_id, lock=True)
        await _run_seeds(context, session, user)
    await top_up_readings(context, user, TEST_ACCOUNT_HISTORY)


async def _run_seeds(context: AppContext, session: AsyncSession, user: UserRow) -> None:
    user.created_at = context.clock() - ACCOUNT_AGE
    for seed_domain in SEEDS:
        await seed_domain(context, session, user)
