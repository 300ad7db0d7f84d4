"""Each write locks the owner's row, then reads the clock, so no change enters a closed report."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Text, cast, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import flag_modified

from vitrine.cabinets.service import filter_existing_cabinets, resolve_cabinet_id
from vitrine.clock import Clock
from vitrine.dates import check_not_in_future
from vitrine.errors import ApiError, ErrorCode, InvalidFieldsError, NotFoundError
from vitrine.items.models import ItemRow, ValueChangeRow
from vitrine.items.schemas import Item, ItemCreate, ItemUpdate
from vitrine.items.value_log import Stock, build_log_entry, log_value_change
from vitrine.media.images import EncodedPhoto
from vitrine.media.models import PHOTO_URL_PREFIX
from vitrine.media.service import delete_photo, insert_photo
from vitrine.money import get_digit_count, round_amount
from vitrine.users.service import get_user

MAX_ITEM_COUNT = 10_000
POINTS_PER_ITEM = 5

PHOTO_URL = (literal(PHOTO_URL_PREFIX) + cast(ItemRow.photo_id, Text)).label("photo_url")
# Plain columns, because building 10,000 ORM objects would dominate the list's response time.
SELECT_ITEMS = (
    select(
        *(column for column in ItemRow.__table__.columns if column.name != "unit_price"),
        cast(ItemRow.unit_price, Text).label("unit_price"),
        PHOTO_URL,
    )
    .where(ItemRow.deleted_at.is_(None))
    .order_by(ItemRow.created_at, ItemRow.id)
)


async def list_items(
    session: AsyncSession, owner_id: UUID, *conditions: ColumnElement[bool]
) -> list[Item]:
    result = await session.execute(SELECT_ITEMS.where(ItemRow.owner_id == owner_id, *conditions))
    return Item.from_result(result)


async def get_item_row(
    session: AsyncSession, owner_id: UUID, item_id: UUID, *, include_deleted: bool = False
) -> ItemRow:
    item = await session.get(ItemRow, item_id)
    if item is None or item.owner_id != owner_id or (item.deleted_at and not include_deleted):
        raise NotFoundError("item", item_id)
    return item


async def count_items(session: AsyncSession, owner_id: UUID) -> int:
    query = select(func.count()).where(ItemRow.owner_id == owner_id, ItemRow.deleted_at.is_(None))
    return (await session.execute(query)).scalar_one()


async def count_item_points(session: AsyncSession, owner_id: UUID) -> int:
    return POINTS_PER_ITEM * await count_items(session, owner_id)


async def check_item_limit(session: AsyncSession, owner_id: UUID, added_count: int) -> None:
    item_count = await count_items(session, owner_id) + added_count
    if item_count > MAX_ITEM_COUNT:
        message = f"an account holds at most {MAX_ITEM_COUNT} items, got {item_count}"
        raise ApiError(409, ErrorCode.ITEM_LIMIT_REACHED, message)


async def insert_items(
    session: AsyncSession, owner_id: UUID, items: Sequence[ItemCreate], now: datetime
) -> None:
    """Check the limit, then insert `items`, whose ids are new, with their value log entries.

    The caller locks the owner's row before it reads `now`, and commits afterwards.
    """
    if not items:
        return
    await check_item_limit(session, owner_id, len(items))
    cabinet_ids = await filter_existing_cabinets(
        session, owner_id, {item.cabinet_id for item in items if item.cabinet_id}
    )
    rows, log_entries = [], []
    for item in items:
        check_not_in_future("storedAt", item.stored_at, now)
        stock = Stock(item.quantity, _parse_price(item.unit_price, item.currency), item.currency)
        cabinet_id = item.cabinet_id if item.cabinet_id in cabinet_ids else None
        rows.append(
            item.model_dump()
            | stock._asdict()
            | {"owner_id": owner_id, "cabinet_id": cabinet_id, "created_at": now}
        )
        log_entries.append(build_log_entry(owner_id, item.id, None, stock, now))
    # Without render_nulls, rows that are null in different columns go in separate statements.
    await session.execute(insert(ItemRow).execution_options(render_nulls=True), rows)
    await session.execute(insert(ValueChangeRow), log_entries)


async def create_item(
    session: AsyncSession, owner_id: UUID, request: ItemCreate, clock: Clock
) -> Item:
    await get_user(session, owner_id, lock=True)
    if await session.get(ItemRow, request.id) is None:
        await insert_items(session, owner_id, [request], clock())
    return await _commit_item(session, owner_id, request.id)


async def update_item(
    session: AsyncSession, owner_id: UUID, item_id: UUID, changes: ItemUpdate, clock: Clock
) -> Item:
    await get_user(session, owner_id, lock=True)
    now = clock()
    item = await get_item_row(session, owner_id, item_id)
    if changes.stored_at:
        check_not_in_future("storedAt", changes.stored_at, now)
    if changes.cabinet_id:
        changes.cabinet_id = await resolve_cabinet_id(session, owner_id, changes.cabinet_id)
    with log_value_change(session, item, now):
        changes.copy_to(item)
        item.unit_price = _parse_price(str(item.unit_price), item.currency)
    # SQLAlchemy would skip the column if only the number of digits changed, as 15.00 == 15.
    flag_modified(item, "unit_price")
    return await _commit_item(session, owner_id, item_id)


async def delete_item(session: AsyncSession, owner_id: UUID, item_id: UUID, clock: Clock) -> None:
    await get_user(session, owner_id, lock=True)
    now = clock()
    item = await get_item_row(session, owner_id, item_id, include_deleted=True)
    await delete_photo(session, item.photo_id)
    with log_value_change(session, item, now):
        item.deleted_at = item.deleted_at or now
    item.notes = None
    await session.commit()


async def replace_photo(
    session: AsyncSession, owner_id: UUID, item_id: UUID, photo: EncodedPhoto | None
) -> UUID | None:
    """Delete the item's photo, store `photo` if there is one, and return its id."""
    await get_user(session, owner_id, lock=True)
    item = await get_item_row(session, owner_id, item_id)
    await delete_photo(session, item.photo_id)
    item.photo_id = await insert_photo(session, owner_id, photo) if photo else None
    await session.commit()
    return item.photo_id


def _parse_price(text: str, currency: str) -> Decimal:
    unit_price = round_amount(Decimal(text), currency)
    if unit_price != Decimal(text):
        reason = f"{currency} has {get_digit_count(currency)} fraction digits, got {text}"
        raise InvalidFieldsError({"unitPrice": reason})
    return unit_price


async def _commit_item(session: AsyncSession, owner_id: UUID, item_id: UUID) -> Item:
    await session.flush()
    items = await list_items(session, owner_id, ItemRow.id == item_id)
    if not items:
        raise NotFoundError("item", item_id)
    await session.commit()
    return items[0]
