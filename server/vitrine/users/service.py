from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import AppContext
from vitrine.errors import UnauthorizedError
from vitrine.money import CURRENCIES
from vitrine.users.models import UserRow
from vitrine.users.schemas import TIME_ZONES, SignUpDefaults, User, UserUpdate


async def get_user(session: AsyncSession, user_id: UUID, *, lock: bool = False) -> UserRow:
    """`lock` serializes the transactions that check a per-account limit."""
    user = await session.get(
        UserRow, user_id, with_for_update={"key_share": True} if lock else None
    )
    if user is None:
        raise UnauthorizedError(f"user {user_id} was deleted")
    return user


async def find_user(session: AsyncSession, email: str) -> UserRow | None:
    return await session.scalar(select(UserRow).where(UserRow.email == email))


async def create_user(
    session: AsyncSession, email: str, defaults: SignUpDefaults, now: datetime
) -> UserRow:
    # The user did not type these values, so an unknown one must not block the sign-up.
    # None selects the column's default.
    user = UserRow(
        email=email,
        locale=defaults.locale,
        unit=defaults.unit,
        currency=defaults.currency if defaults.currency in CURRENCIES else None,
        time_zone=defaults.time_zone if defaults.time_zone in TIME_ZONES else None,
        created_at=now,
    )
    session.add(user)
    await session.flush()
    return user


async def update_user(session: AsyncSession, user_id: UUID, changes: UserUpdate) -> UserRow:
    user = await get_user(session, user_id, lock=True)
    changes.copy_to(user)
    if changes.exchange_rates is not None:
        user.exchange_rates = [rate.model_dump(mode="json") for rate in changes.exchange_rates]
    await session.commit()
    return user


async def delete_user(session: AsyncSession, user_id: UUID) -> None:
    """Foreign keys cascade to every record of the account, its tokens and cabinets included."""
    await session.execute(delete(UserRow).where(UserRow.id == user_id))
    await session.commit()


async def serialize_user(context: AppContext, session: AsyncSession, user: UserRow) -> User:
    points = [await count_points(session, user.id) for count_points in context.hooks.count_points]
    return User.from_row(user, points=sum(points))
