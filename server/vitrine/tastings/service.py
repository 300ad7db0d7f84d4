from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.clock import Clock
from vitrine.dates import check_not_in_future
from vitrine.errors import ApiError, ErrorCode, NotFoundError
from vitrine.items.models import ItemRow
from vitrine.items.service import get_item_row
from vitrine.items.value_log import log_value_change
from vitrine.tastings.models import TastingRow
from vitrine.tastings.schemas import Tasting, TastingCreate, TastingUpdate
from vitrine.users.service import get_user

MAX_TASTING_COUNT = 20_000
POINTS_PER_TASTING = 10

SELECT_TASTINGS = (
    select(
        TastingRow.__table__,
        ItemRow.name.label("item_name"),
        ItemRow.brand.label("item_brand"),
        ItemRow.category,
    )
    .join_from(TastingRow, ItemRow)
    .where(TastingRow.deleted_at.is_(None))
)
NEWEST_FIRST = (TastingRow.at.desc(), TastingRow.created_at.desc(), TastingRow.id)


async def list_tastings(session: AsyncSession, owner_id: UUID) -> list[Tasting]:
    query = SELECT_TASTINGS.where(TastingRow.owner_id == owner_id).order_by(*NEWEST_FIRST)
    return Tasting.from_result(await session.execute(query))


async def count_tastings(session: AsyncSession, owner_id: UUID) -> int:
    query = select(func.count()).where(
        TastingRow.owner_id == owner_id, TastingRow.deleted_at.is_(None)
    )
    return (await session.execute(query)).scalar_one()


async def count_tasting_points(session: AsyncSession, owner_id: UUID) -> int:
    return POINTS_PER_TASTING * await count_tastings(session, owner_id)


async def insert_tasting(
    session: AsyncSession, owner_id: UUID, request: TastingCreate, now: datetime
) -> None:
    """The caller locks the owner's row before it reads `now`, and commits afterwards."""
    check_not_in_future("at", request.at, now)
    item = await get_item_row(session, owner_id, request.item_id, include_deleted=True)
    if await count_tastings(session, owner_id) >= MAX_TASTING_COUNT:
        message = f"an account holds at most {MAX_TASTING_COUNT} tastings"
        raise ApiError(409, ErrorCode.TASTING_LIMIT_REACHED, message)
    fields = request.model_dump(exclude={"reduce_quantity"})
    session.add(TastingRow(owner_id=owner_id, created_at=now, **fields))
    if request.reduce_quantity and item.quantity > 0:
        with log_value_change(session, item, now):
            item.quantity -= 1


async def create_tasting(
    session: AsyncSession, owner_id: UUID, request: TastingCreate, clock: Clock
) -> Tasting:
    await get_user(session, owner_id, lock=True)
    if await session.get(TastingRow, request.id) is None:
        await insert_tasting(session, owner_id, request, clock())
    return await _commit_tasting(session, owner_id, request.id)


async def update_tasting(
    session: AsyncSession, owner_id: UUID, tasting_id: UUID, changes: TastingUpdate, now: datetime
) -> Tasting:
    tasting = await _lock_tasting(session, owner_id, tasting_id)
    if changes.at:
        check_not_in_future("at", changes.at, now)
    changes.copy_to(tasting)
    return await _commit_tasting(session, owner_id, tasting_id)


async def delete_tasting(
    session: AsyncSession, owner_id: UUID, tasting_id: UUID, now: datetime
) -> None:
    tasting = await _lock_tasting(session, owner_id, tasting_id)
    tasting.deleted_at = tasting.deleted_at or now
    tasting.notes = None
    await session.commit()


async def _lock_tasting(session: AsyncSession, owner_id: UUID, tasting_id: UUID) -> TastingRow:
    tasting = await session.get(TastingRow, tasting_id, with_for_update=True)
    if tasting is None or tasting.owner_id != owner_id:
        raise NotFoundError("tasting", tasting_id)
    return tasting


async def _commit_tasting(session: AsyncSession, owner_id: UUID, tasting_id: UUID) -> Tasting:
    """Commit nothing if the tasting is deleted or belongs to another account."""
    await session.flush()
    query = SELECT_TASTINGS.where(TastingRow.id == tasting_id, TastingRow.owner_id == owner_id)
    tastings = Tasting.from_result(await session.execute(query))
    if not tastings:
        raise NotFoundError("tasting", tasting_id)
    await session.commit()
    return tastings[0]
