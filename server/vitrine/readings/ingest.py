"""Stores a device's readings. This is the server's busiest path, so it bypasses the ORM."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import Row, text

from vitrine.cabinets.devices import Device, UnboundDeviceError
from vitrine.cabinets.models import OFFLINE_AFTER, CabinetRow
from vitrine.cabinets.schemas import (
    MAX_HUMIDITY,
    MAX_TEMP_C,
    MIN_HUMIDITY,
    MIN_TEMP_C,
    round_measurement,
)
from vitrine.cabinets.service import apply_device_state
from vitrine.context import AppContext
from vitrine.readings.models import RETENTION
from vitrine.readings.schemas import (
    IngestResult,
    ReadingBatch,
    RejectedReading,
    RejectionReason,
    ReportedReading,
)

MAX_CLOCK_SKEW = timedelta(minutes=5)

# One atomic statement authenticates the device, updates the live values, inserts the readings and
# adds to the rollup only those that were new. The cabinet's row lock serializes its batches.
STORE_READINGS = text("""
    WITH cabinet AS (
        UPDATE cabinets SET
            last_temp_c = CASE WHEN :newest_at > coalesce(last_reading_at, '-infinity')
                THEN :newest_temp_c ELSE last_temp_c END,
            last_humidity = CASE WHEN :newest_at > coalesce(last_reading_at, '-infinity')
                THEN :newest_humidity ELSE last_humidity END,
            last_reading_at = greatest(last_reading_at, :newest_at),
            last_seen_at = greatest(last_seen_at, :seen_at)
        WHERE device_secret_hash = :secret_hash
        RETURNING id, state_version, temp_alert_min, temp_alert_max, hum_alert_min, hum_alert_max
    ), inserted AS (
        INSERT INTO readings (cabinet_id, at, temp_c, humidity)
        SELECT cabinet.id, batch.*
        FROM cabinet, unnest(
            CAST(:times AS timestamptz[]),
            CAST(:temperatures AS float8[]),
            CAST(:humidities AS float8[])
        ) AS batch
        ON CONFLICT DO NOTHING
        RETURNING *
    ), rollup AS (
        INSERT INTO hourly_readings AS stored (
            cabinet_id, hour, reading_count,
            temp_sum, temp_min, temp_max, humidity_sum, humidity_min, humidity_max
        )
        SELECT cabinet_id, date_trunc('hour', at, 'UTC') AS hour, count(*),
            sum(temp_c), min(temp_c), max(temp_c), sum(humidity), min(humidity), max(humidity)
        FROM inserted
        GROUP BY cabinet_id, hour
        ON CONFLICT (cabinet_id, hour) DO UPDATE SET
            reading_count = stored.reading_count + excluded.reading_count,
            temp_sum = stored.temp_sum + excluded.temp_sum,
            temp_min = least(stored.temp_min, excluded.temp_min),
            temp_max = greatest(stored.temp_max, excluded.temp_max),
            humidity_sum = stored.humidity_sum + excluded.humidity_sum,
            humidity_min = least(stored.humidity_min, excluded.humidity_min),
            humidity_max = greatest(stored.humidity_max, excluded.humidity_max)
    )
    SELECT * FROM cabinet
""").columns(
    # With the columns named, SQLAlchemy caches the result's layout between executions.
    CabinetRow.id,
    CabinetRow.state_version,
    CabinetRow.temp_alert_min,
    CabinetRow.temp_alert_max,
    CabinetRow.hum_alert_min,
    CabinetRow.hum_alert_max,
)


class Reading(NamedTuple):
    at: datetime
    temp_c: float
    humidity: float

    def is_live(self, now: datetime) -> bool:
        """Only a live reading shows that the cabinet is online, or can raise an alert."""
        return now - self.at <= OFFLINE_AFTER


def validate_reading(reading: ReportedReading, now: datetime) -> Reading | RejectionReason:
    if reading.at is None or reading.temp_c is None or reading.humidity is None:
        return RejectionReason.MISSING_VALUE
    if not MIN_TEMP_C <= reading.temp_c <= MAX_TEMP_C:
        return RejectionReason.TEMP_OUT_OF_RANGE
    if not MIN_HUMIDITY <= reading.humidity <= MAX_HUMIDITY:
        return RejectionReason.HUMIDITY_OUT_OF_RANGE
    if reading.at < now - RETENTION:
        return RejectionReason.TOO_OLD
    if reading.at > now + MAX_CLOCK_SKEW:
        return RejectionReason.IN_FUTURE
    return Reading(
        reading.at, round_measurement(reading.temp_c), round_measurement(reading.humidity)
    )


async def store_readings(
    context: AppContext, device: Device, readings: Sequence[Reading], now: datetime
) -> Row[Any]:
    """Commit `readings` and return the cabinet's id, state version and thresholds."""
    newest = max(readings, key=lambda reading: reading.at, default=None)
    parameters = {
        "secret_hash": device.secret_hash,
        "newest_at": newest and newest.at,
        "newest_temp_c": newest and newest.temp_c,
        "newest_humidity": newest and newest.humidity,
        "seen_at": min(newest.at, now) if newest and newest.is_live(now) else None,
        "times": [reading.at for reading in readings],
        "temperatures": [reading.temp_c for reading in readings],
        "humidities": [reading.humidity for reading in readings],
    }
    async with context.autocommit_engine.connect() as connection:
        cabinet = (await connection.execute(STORE_READINGS, parameters)).first()
    if cabinet is None:
        raise UnboundDeviceError
    return cabinet


async def ingest_batch(context: AppContext, device: Device, batch: ReadingBatch) -> IngestResult:
    now = context.clock()
    accepted: list[Reading] = []
    rejected: list[RejectedReading] = []
    for index, reported in enumerate(batch.readings):
        result = validate_reading(reported, now)
        if isinstance(result, RejectionReason):
            rejected.append(RejectedReading(index=index, reason=result))
        else:
            accepted.append(result)

    cabinet = await store_readings(context, device, accepted, now)

    if batch.state.version > cabinet.state_version:
        async with context.create_session.begin() as session:
            await apply_device_state(session, cabinet.id, batch.state)
    if any(reading.is_live(now) and not _is_in_range(reading, cabinet) for reading in accepted):
        async with context.create_session.begin() as session:
            for handle_reading in context.hooks.on_reading_out_of_range:
                await handle_reading(session, cabinet.id, now)
    return IngestResult(server_time=now, rejected=rejected)


def _is_in_range(reading: Reading, cabinet: Row[Any]) -> bool:
    return bool(
        cabinet.temp_alert_min <= reading.temp_c <= cabinet.temp_alert_max
        and cabinet.hum_alert_min <= reading.humidity <= cabinet.hum_alert_max
    )
