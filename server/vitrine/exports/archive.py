"""Streams a whole account as a ZIP file, holding one member in memory at a time."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import suppress
from functools import partial
from io import RawIOBase
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.alerts.models import AlertRow
from vitrine.alerts.schemas import DeviceAlert
from vitrine.alerts.service import SELECT_ALERTS
from vitrine.cabinets.service import list_cabinets, serialize_cabinet
from vitrine.context import AppContext
from vitrine.errors import NotFoundError
from vitrine.exports.service import export_items, export_readings, export_tastings
from vitrine.items.models import ItemRow
from vitrine.items.service import list_items
from vitrine.media.schemas import PhotoSize
from vitrine.media.service import get_jpeg
from vitrine.reminders.schemas import Reminder
from vitrine.reminders.service import list_reminders
from vitrine.reports.service import list_reports
from vitrine.tastings.service import list_tastings
from vitrine.users.service import get_user, serialize_user

# (session, owner_id) -> the member's content
MemberLoader = Callable[[AsyncSession, UUID], Awaitable[bytes]]


class ChunkBuffer(RawIOBase):
    """It cannot seek, so `ZipFile` writes each member once, in order."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: Any) -> int:
        self._chunks.append(bytes(data))
        return len(data)

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


async def stream_archive(context: AppContext, owner_id: UUID) -> AsyncIterator[bytes]:
    """Each member has its own session, so a slow download holds no database connection."""
    async with context.create_session() as session:
        loaders = await _list_members(context, session, owner_id)
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        for name, load_member in loaders.items():
            # A photo or cabinet may be deleted during the download.
            with suppress(NotFoundError):
                async with context.create_session() as session:
                    content = await load_member(session, owner_id)
                compression = ZIP_STORED if name.endswith(".jpg") else ZIP_DEFLATED
                await asyncio.to_thread(archive.writestr, name, content, compression)
                yield buffer.take_bytes()
    yield buffer.take_bytes()


async def _list_members(
    context: AppContext, session: AsyncSession, owner_id: UUID
) -> dict[str, MemberLoader]:
    loaders: dict[str, MemberLoader] = {
        "account.json": partial(_export_records, context),
        "items.csv": export_items,
        "tastings.csv": export_tastings,
    }
    for cabinet in await list_cabinets(session, owner_id):
        loaders[f"readings/{cabinet.id}.csv"] = partial(export_readings, cabinet_id=cabinet.id)
    items = select(ItemRow.id, ItemRow.photo_id).where(ItemRow.owner_id == owner_id)
    for item_id, photo_id in await session.execute(items):
        if photo_id:
            load_photo = partial(get_jpeg, photo_id=photo_id, size=PhotoSize.FULL)
            loaders[f"photos/{item_id}.jpg"] = load_photo
    return loaders


async def _export_records(context: AppContext, session: AsyncSession, owner_id: UUID) -> bytes:
    now = context.clock()
    cabinets = await list_cabinets(session, owner_id)
    alerts = SELECT_ALERTS.where(AlertRow.owner_id == owner_id).order_by(AlertRow.sequence)
    records = {
        "exportedAt": now,
        "user": await serialize_user(context, session, await get_user(session, owner_id)),
        "cabinets": [serialize_cabinet(cabinet, now) for cabinet in cabinets],
        "items": await list_items(session, owner_id),
        "tastings": await list_tastings(session, owner_id),
        "reminders": [Reminder.from_row(row) for row in await list_reminders(session, owner_id)],
        "alerts": DeviceAlert.from_result(await session.execute(alerts)),
        "reports": await list_reports(session, owner_id, now),
    }
    return await asyncio.to_thread(to_json, records, indent=2, by_alias=True)
