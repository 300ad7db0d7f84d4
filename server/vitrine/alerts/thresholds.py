"""Raises an alert when consecutive readings lie outside one of a cabinet's thresholds."""

import operator
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.alerts.models import AlertMailRow, AlertRow, AlertType
from vitrine.alerts.service import find_cabinet, insert_alert, lock_alerts
from vitrine.cabinets.models import OFFLINE_AFTER, CabinetRow
from vitrine.readings.models import MAX_READING_INTERVAL, ReadingRow

CONSECUTIVE_READING_COUNT = 3
SUPPRESSION = timedelta(minutes=60)
CONTINUING_BREACH_MAIL_INTERVAL = timedelta(days=1)
# A breach ends with a live reading, and its first reading is at most this old.
LOOKBACK = OFFLINE_AFTER + MAX_READING_INTERVAL * (CONSECUTIVE_READING_COUNT - 1)


@dataclass(frozen=True)
class Threshold:
    alert_type: AlertType
    measurement: str
    compare: Callable[[Any, float], Any]
    limit: float

    def is_exceeded_by(self, reading: ReadingRow | type[ReadingRow]) -> Any:
        """Return a bool for a row, and the same test as an SQL condition for the class."""
        return self.compare(getattr(reading, self.measurement), self.limit)


def list_thresholds(cabinet: CabinetRow) -> list[Threshold]:
    return [
        Threshold(AlertType.TEMP_HIGH, "temp_c", operator.gt, cabinet.temp_alert_max),
        Threshold(AlertType.TEMP_LOW, "temp_c", operator.lt, cabinet.temp_alert_min),
        Threshold(AlertType.HUM_HIGH, "humidity", operator.gt, cabinet.hum_alert_max),
        Threshold(AlertType.HUM_LOW, "humidity", operator.lt, cabinet.hum_alert_min),
    ]


def find_breaches(readings: Sequence[ReadingRow], threshold: Threshold) -> Iterator[ReadingRow]:
    """Yield each reading that is at least the third in a row outside `threshold`."""
    consecutive_count = 0
    for index, reading in enumerate(readings):
        if index > 0 and reading.at - readings[index - 1].at > MAX_READING_INTERVAL:
            consecutive_count = 0
        consecutive_count = consecutive_count + 1 if threshold.is_exceeded_by(reading) else 0
        if consecutive_count >= CONSECUTIVE_READING_COUNT:
            yield reading


async def raise_threshold_alerts(session: AsyncSession, cabinet_id: UUID, now: datetime) -> None:
    """All state is in the stored readings and alerts, so a repeated call adds nothing."""
    cabinet = await find_cabinet(session, cabinet_id)
    if cabinet is None:
        return
    result = await session.scalars(
        select(ReadingRow)
        .where(ReadingRow.cabinet_id == cabinet_id, ReadingRow.at >= now - LOOKBACK)
        .order_by(ReadingRow.at)
    )
    readings = result.all()
    for threshold in list_thresholds(cabinet):
        breaches = find_breaches(readings, threshold)
        if live_breaches := [breach for breach in breaches if now - breach.at <= OFFLINE_AFTER]:
            await _raise_unless_suppressed(session, cabinet, threshold, live_breaches, now)


async def _raise_unless_suppressed(
    session: AsyncSession,
    cabinet: CabinetRow,
    threshold: Threshold,
    breaches: Sequence[ReadingRow],
    now: datetime,
) -> None:
    await lock_alerts(session, cabinet.owner_id)
    last_alert_at = await session.scalar(
        select(func.max(AlertRow.at)).where(
            AlertRow.cabinet_id == cabinet.id, AlertRow.type == threshold.alert_type
        )
    )
    for reading in breaches:
        # The cabinet's clock may run a few minutes ahead.
        at = min(reading.at, now)
        if last_alert_at is None or at - last_alert_at >= SUPPRESSION:
            alert = AlertRow(
                owner_id=cabinet.owner_id,
                cabinet_id=cabinet.id,
                type=threshold.alert_type,
                value=getattr(reading, threshold.measurement),
                limit=threshold.limit,
                at=at,
            )
            send_mail = await _is_mail_due(session, cabinet.id, threshold, at)
            await insert_alert(session, alert, now, send_mail=send_mail)
            return


async def _is_mail_due(
    session: AsyncSession, cabinet_id: UUID, threshold: Threshold, at: datetime
) -> bool:
    """Return False if the breach has continued since an e-mail that is less than a day old."""
    last_mail_at = await session.scalar(
        select(func.max(AlertRow.at))
        .join(AlertMailRow)
        .where(
            AlertRow.cabinet_id == cabinet_id,
            AlertRow.type == threshold.alert_type,
            AlertRow.at > at - CONTINUING_BREACH_MAIL_INTERVAL,
        )
    )
    if last_mail_at is None:
        return True
    has_recovered = exists().where(
        ReadingRow.cabinet_id == cabinet_id,
        ReadingRow.at > last_mail_at,
        ~threshold.is_exceeded_by(ReadingRow),
    )
    return bool(await session.scalar(select(has_recovered)))
