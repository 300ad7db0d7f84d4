from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import DEMO_EMAIL
from vitrine.context import AppContext
from vitrine.users.models import UserRow
from vitrine.users.schemas import SignUpDefaults
from vitrine.users.service import create_user

ACCOUNT_AGE = timedelta(days=450)


async def seed_user(context: AppContext, session: AsyncSession) -> UserRow:
    return await create_user(session, DEMO_EMAIL, SignUpDefaults(), context.clock() - ACCOUNT_AGE)
