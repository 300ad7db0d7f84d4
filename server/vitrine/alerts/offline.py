"""The job that raises one alert for each outage of a cabinet."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.alerts.models import AlertRow, AlertType, HeartbeatRow
from vitrine.alerts.service import find_cabinet, insert_alert, lock_alerts
from vitrine.cabinets.models import OFFLINE_AFTER, CabinetRow
from vitrine.context import AppContext

HEARTBEAT_ID = 1
# The job runs every minute, so a longer interval between two runs is a server outage.
MAX_RUN_INTERVAL = timedelta(minutes=3)
# After a server outage, cabinets have this long to report before any counts as offline.
RECOVERY_PERIOD = timedelta(minutes=3)

OFFLINE_SINCE = func.coalesce(CabinetRow.last_seen_at, CabinetRow.created_at)


async def raise_offline_alerts(context: AppContext) -> None:
    now = context.clock()
    async with context.create_session.begin() as session:
        running_since = await _record_heartbeat(session, now)
        if now - running_since < RECOVERY_PERIOD:
            return
        cabinet_ids = (await session.scalars(_select_unreported_outages(now))).all()
    for cabinet_id in cabinet_ids:
        async with context.create_session.begin() as session:
            await _raise_offline_alert(session, cabinet_id, now)


async def _record_heartbeat(session: AsyncSession, now: datetime) -> datetime:
    """Return the time since which the server has run without an outage."""
    heartbeat = await session.get(HeartbeatRow, HEARTBEAT_ID, with_for_update=True)
    if heartbeat is None:
        heartbeat = HeartbeatRow(id=HEARTBEAT_ID, running_since=now)
        session.add(heartbeat)
    elif now - heartbeat.last_run_at > MAX_RUN_INTERVAL:
        heartbeat.running_since = now
    heartbeat.last_run_at = now
    return heartbeat.running_since


def _select_unreported_outages(now: datetime) -> Select[UUID, datetime]:
    has_alert = exists().where(
        AlertRow.cabinet_id == CabinetRow.id, AlertRow.offline_since == OFFLINE_SINCE
    )
    return select(CabinetRow.id, OFFLINE_SINCE.label("offline_since")).where(
        CabinetRow.device_secret_hash.is_not(None), now - OFFLINE_AFTER > OFFLINE_SINCE, ~has_alert
    )


async def _raise_offline_alert(session: AsyncSession, cabinet_id: UUID, now: datetime) -> None:
    cabinet = await find_cabinet(session, cabinet_id)
    if cabinet is None:
        return
    await lock_alerts(session, cabinet.owner_id)
    # The cabinet may have reported while the job handled the ones before it.
    query = _select_unreported_outages(now).where(CabinetRow.id == cabinet_id)
    if outage := (await session.execute(query)).first():
        alert = AlertRow(
            owner_id=cabinet.owner_id,
            cabinet_id=cabinet_id,
            type=AlertType.OFFLINE,
            offline_since=outage.offline_since,
            at=now,
        )
        await insert_alert(session, alert, now, send_mail=True)
