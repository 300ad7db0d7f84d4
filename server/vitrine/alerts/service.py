from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.alerts.models import AlertMailRow, AlertRow
from vitrine.alerts.schemas import AlertUpdates, DeviceAlert
from vitrine.cabinets.models import CabinetRow
from vitrine.database import acquire_lock
from vitrine.errors import NotFoundError
from vitrine.users.models import UserRow

MAX_PAGE_SIZE = 100

SELECT_ALERTS = select(
    AlertRow.__table__, CabinetRow.name.label("cabinet_name"), CabinetRow.category
).join_from(AlertRow, CabinetRow)


async def find_cabinet(session: AsyncSession, cabinet_id: UUID) -> CabinetRow | None:
    """Keep the cabinet from removal until the transaction ends, without blocking its ingest."""
    lock = {"read": True, "key_share": True}
    return await session.get(CabinetRow, cabinet_id, with_for_update=lock)


async def lock_alerts(session: AsyncSession, owner_id: UUID) -> None:
    await acquire_lock(session, f"alerts:{owner_id}")


async def insert_alert(
    session: AsyncSession, alert: AlertRow, now: datetime, *, send_mail: bool
) -> None:
    """The caller holds `lock_alerts`, and commits."""
    session.add(alert)
    await session.flush()
    is_enabled = select(UserRow.alert_emails_enabled).where(UserRow.id == alert.owner_id)
    if send_mail and await session.scalar(is_enabled):
        session.add(AlertMailRow(alert_id=alert.id, next_attempt_at=now))


async def list_alerts(
    session: AsyncSession, owner_id: UUID, before_sequence: int | None, limit: int
) -> list[DeviceAlert]:
    query = SELECT_ALERTS.where(AlertRow.owner_id == owner_id)
    if before_sequence is not None:
        query = query.where(AlertRow.sequence < before_sequence)
    query = query.order_by(AlertRow.sequence.desc()).limit(limit)
    return DeviceAlert.from_result(await session.execute(query))


async def get_updates(
    session: AsyncSession, owner_id: UUID, after_sequence: int | None
) -> AlertUpdates:
    is_owned = AlertRow.owner_id == owner_id
    alerts: list[DeviceAlert] = []
    if after_sequence is None:
        cursor = await session.scalar(select(func.max(AlertRow.sequence)).where(is_owned)) or 0
    else:
        query = SELECT_ALERTS.where(is_owned, AlertRow.sequence > after_sequence)
        query = query.order_by(AlertRow.sequence).limit(MAX_PAGE_SIZE)
        alerts = DeviceAlert.from_result(await session.execute(query))
        cursor = alerts[-1].sequence if alerts else after_sequence
    unread_count = await session.execute(select(func.count()).where(is_owned, ~AlertRow.read))
    return AlertUpdates(unread_count=unread_count.scalar_one(), alerts=alerts, cursor=cursor)


async def update_alert(
    session: AsyncSession, owner_id: UUID, alert_id: UUID, *, read: bool
) -> DeviceAlert:
    conditions = (AlertRow.id == alert_id, AlertRow.owner_id == owner_id)
    await session.execute(update(AlertRow).where(*conditions).values(read=read))
    alerts = DeviceAlert.from_result(await session.execute(SELECT_ALERTS.where(*conditions)))
    if not alerts:
        raise NotFoundError("alert", alert_id)
    await session.commit()
    return alerts[0]


async def mark_alerts_read(
    session: AsyncSession, owner_id: UUID, through_sequence: int | None
) -> None:
    statement = update(AlertRow).where(AlertRow.owner_id == owner_id, ~AlertRow.read)
    if through_sequence is not None:
        statement = statement.where(AlertRow.sequence <= through_sequence)
    await session.execute(statement.values(read=True))
    await session.commit()
