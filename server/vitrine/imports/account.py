from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.cabinets.models import Category
from vitrine.cabinets.service import list_cabinets
from vitrine.dates import EARLIEST_TIME_ZONE
from vitrine.items.models import ItemRow
from vitrine.users.service import get_user


@dataclass(frozen=True)
class Account:
    """The state of the importing account that a preview depends on."""

    id: UUID
    currency: str
    today: date
    latest_date: date
    cabinet_categories: dict[UUID, Category]
    cabinet_ids_by_name: dict[str, UUID]
    item_ids: set[UUID]
    deleted_item_ids: set[UUID]


def normalize_cabinet_name(name: str) -> str:
    return name.strip().casefold()


async def load_item_ids(session: AsyncSession, owner_id: UUID) -> tuple[set[UUID], set[UUID]]:
    """Return the ids of the account's current items, and those of its deleted items."""
    query = select(ItemRow.id, ItemRow.deleted_at).where(ItemRow.owner_id == owner_id)
    rows = (await session.execute(query)).all()
    deleted_ids = {item_id for item_id, deleted_at in rows if deleted_at}
    return {item_id for item_id, _ in rows} - deleted_ids, deleted_ids


async def load_account(session: AsyncSession, owner_id: UUID, now: datetime) -> Account:
    user = await get_user(session, owner_id)
    cabinets = await list_cabinets(session, owner_id)
    item_ids, deleted_item_ids = await load_item_ids(session, owner_id)
    return Account(
        id=owner_id,
        currency=user.currency,
        today=now.astimezone(ZoneInfo(user.time_zone)).date(),
        latest_date=now.astimezone(EARLIEST_TIME_ZONE).date(),
        cabinet_categories={cabinet.id: cabinet.category for cabinet in cabinets},
        cabinet_ids_by_name={
            normalize_cabinet_name(cabinet.name): cabinet.id for cabinet in reversed(cabinets)
        },
        item_ids=item_ids,
        deleted_item_ids=deleted_item_ids,
    )
