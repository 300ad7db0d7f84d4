import asyncio
from datetime import datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.cabinets.service import get_cabinet, list_cabinets
from vitrine.exports.spreadsheet import encode_csv
from vitrine.items.service import list_items
from vitrine.readings.models import ReadingRow
from vitrine.tastings.service import list_tastings
from vitrine.users.service import get_user

ITEM_HEADER = (
    *("name", "brand", "category", "quantity", "unitPrice", "currency", "storedAt"),
    *("cabinet", "notes", "id", "cabinetId"),
)
TASTING_HEADER = ("at", "itemName", "itemBrand", "category", "rating", "notes", "id", "itemId")
READING_HEADER = ("localTime", "tempC", "humidity", "at")


async def export_items(session: AsyncSession, owner_id: UUID) -> bytes:
    user = await get_user(session, owner_id)
    items = await list_items(session, owner_id)
    cabinets = await list_cabinets(session, owner_id)
    cabinet_names: dict[UUID | None, str] = {cabinet.id: cabinet.name for cabinet in cabinets}
    rows = (
        (
            *(item.name, item.brand, item.category, item.quantity, Decimal(item.unit_price)),
            *(item.currency, item.stored_at, cabinet_names.get(item.cabinet_id), item.notes),
            *(item.id, item.cabinet_id),
        )
        for item in items
    )
    return await asyncio.to_thread(encode_csv, ITEM_HEADER, rows, user.locale)


async def export_tastings(session: AsyncSession, owner_id: UUID) -> bytes:
    user = await get_user(session, owner_id)
    tastings = await list_tastings(session, owner_id)
    rows = (
        (
            *(tasting.at, tasting.item_name, tasting.item_brand, tasting.category),
            *(tasting.rating, tasting.notes, tasting.id, tasting.item_id),
        )
        for tasting in tastings
    )
    return await asyncio.to_thread(encode_csv, TASTING_HEADER, rows, user.locale)


def format_local_time(at: datetime, time_zone: ZoneInfo) -> str:
    return at.astimezone(time_zone).replace(tzinfo=None).isoformat(" ", "seconds")


async def export_readings(session: AsyncSession, owner_id: UUID, cabinet_id: UUID) -> bytes:
    user = await get_user(session, owner_id)
    await get_cabinet(session, owner_id, cabinet_id)
    readings = await session.execute(
        select(ReadingRow.at, ReadingRow.temp_c, ReadingRow.humidity)
        .where(ReadingRow.cabinet_id == cabinet_id)
        .order_by(ReadingRow.at)
    )
    time_zone = ZoneInfo(user.time_zone)
    # Excel reads `localTime` as a date. `at` stays unambiguous when the clocks go back.
    rows = (
        (format_local_time(at, time_zone), temp_c, humidity, at.isoformat())
        for at, temp_c, humidity in readings.all()
    )
    return await asyncio.to_thread(encode_csv, READING_HEADER, rows, user.locale)
