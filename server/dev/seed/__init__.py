"""The demo account's data, one module per domain."""

from collections.abc import Awaitable, Callable

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import DEMO_EMAIL
from dev.seed.cabinets import seed_cabinets
from dev.seed.readings import top_up_readings
from dev.seed.users import seed_user
from vitrine.context import AppContext
from vitrine.users.models import UserRow
from vitrine.users.service import find_user

# These run once, in order, in the transaction that creates the account. They must not commit.
SEEDS: list[Callable[[AppContext, AsyncSession, UserRow], Awaitable[None]]] = [
    seed_cabinets,
]


async def seed_demo_account(context: AppContext) -> None:
    async with context.create_session.begin() as session:
        user = await find_user(session, DEMO_EMAIL)
        if user is None:
            user = await seed_user(context, session)
            for seed_domain in SEEDS:
                await seed_domain(context, session, user)
    await top_up_readings(context, user)
