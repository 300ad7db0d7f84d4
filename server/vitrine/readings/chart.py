"""Chart data: single readings for 24h, and averages from the hourly rollup for 7d and 30d."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Interval, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from vitrine.cabinets.models import CabinetRow
from vitrine.cabinets.schemas import round_measurement
from vitrine.context import AppContext
from vitrine.errors import NotFoundError
from vitrine.readings.models import MAX_READING_INTERVAL, HourlyReadingRow, ReadingRow
from vitrine.readings.schemas import Chart, ChartRange, DataPoint, Statistics

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

# Bucket width and bucket count. The last bucket is the one in progress.
BUCKETS = {
    ChartRange.WEEK: (timedelta(hours=1), 168),
    ChartRange.MONTH: (timedelta(hours=4), 180),
}

# The statements are built once, because building one costs about as much as running it.
START_AT = bindparam("start_at", type_=DateTime(timezone=True))

SELECT_OWNER_ID = select(CabinetRow.owner_id).where(CabinetRow.id == bindparam("cabinet_id"))

SELECT_READINGS = (
    select(ReadingRow.at, ReadingRow.temp_c, ReadingRow.humidity)
    .where(
        ReadingRow.cabinet_id == bindparam("cabinet_id"),
        ReadingRow.at.between(START_AT, bindparam("end_at")),
    )
    .order_by(ReadingRow.at)
)

SELECT_BUCKETS = (
    select(
        func.date_bin(bindparam("width", type_=Interval), HourlyReadingRow.hour, START_AT).label(
            "bucket_start"
        ),
        func.sum(HourlyReadingRow.reading_count),
        func.sum(HourlyReadingRow.temp_sum),
        func.sum(HourlyReadingRow.humidity_sum),
        func.min(HourlyReadingRow.temp_min),
        func.max(HourlyReadingRow.temp_max),
        func.min(HourlyReadingRow.humidity_min),
        func.max(HourlyReadingRow.humidity_max),
    )
    .where(
        HourlyReadingRow.cabinet_id == bindparam("cabinet_id"),
        HourlyReadingRow.hour >= START_AT,
        HourlyReadingRow.hour < bindparam("end_at"),
    )
    .group_by("bucket_start")
)


async def get_chart(
    context: AppContext, owner_id: UUID, cabinet_id: UUID, chart_range: ChartRange
) -> Chart:
    async with context.autocommit_engine.connect() as connection:
        if await connection.scalar(SELECT_OWNER_ID, {"cabinet_id": cabinet_id}) != owner_id:
            raise NotFoundError("cabinet", cabinet_id)
        if chart_range is ChartRange.DAY:
            return await _get_day_chart(connection, cabinet_id, context.clock())
        return await _get_bucket_chart(connection, cabinet_id, chart_range, context.clock())


async def _get_day_chart(connection: AsyncConnection, cabinet_id: UUID, now: datetime) -> Chart:
    start_at = now - timedelta(hours=24)
    parameters = {"cabinet_id": cabinet_id, "start_at": start_at, "end_at": now}
    rows = (await connection.execute(SELECT_READINGS, parameters)).all()

    points: list[DataPoint] = []
    for at, temp_c, humidity in rows:
        if points and at - points[-1].at > MAX_READING_INTERVAL:
            gap_midpoint = at - (at - points[-1].at) / 2
            points.append(DataPoint(at=gap_midpoint, temp_c=None, humidity=None))
        points.append(DataPoint(at=at, temp_c=temp_c, humidity=humidity))

    _, temperatures, humidities = _transpose_rows(rows, column_count=3)
    return Chart(
        range=ChartRange.DAY,
        start_at=start_at,
        end_at=now,
        data_points=points,
        temp_c=_calculate_statistics(len(rows), temperatures, temperatures, temperatures),
        humidity=_calculate_statistics(len(rows), humidities, humidities, humidities),
    )


async def _get_bucket_chart(
    connection: AsyncConnection, cabinet_id: UUID, chart_range: ChartRange, now: datetime
) -> Chart:
    width, bucket_count = BUCKETS[chart_range]
    end_at = now - (now - EPOCH) % width + width
    start_at = end_at - width * bucket_count
    parameters = {"cabinet_id": cabinet_id, "start_at": start_at, "end_at": end_at, "width": width}
    rows = (await connection.execute(SELECT_BUCKETS, parameters)).all()
    _, counts, temp_sums, humidity_sums, temp_mins, temp_maxes, hum_mins, hum_maxes = (
        _transpose_rows(rows, column_count=8)
    )

    # Pydantic validates a list of dicts in one call, which is faster than one call for each point.
    points: list[dict[str, Any]] = [
        {"at": start_at + width * index, "tempC": None, "humidity": None}
        for index in range(bucket_count)
    ]
    for at, count, temp_sum, humidity_sum, *_ in rows:
        point = points[(at - start_at) // width]
        point["tempC"] = round_measurement(temp_sum / count)
        point["humidity"] = round_measurement(humidity_sum / count)
    return Chart(
        range=chart_range,
        start_at=start_at,
        end_at=end_at,
        data_points=points,
        temp_c=_calculate_statistics(sum(counts), temp_sums, temp_mins, temp_maxes),
        humidity=_calculate_statistics(sum(counts), humidity_sums, hum_mins, hum_maxes),
    )


def _transpose_rows(rows: Sequence[Sequence[Any]], column_count: int) -> list[tuple[Any, ...]]:
    return list(zip(*rows, strict=True)) or [()] * column_count


def _calculate_statistics(
    reading_count: int, sums: Sequence[float], minimums: Sequence[float], maximums: Sequence[float]
) -> Statistics | None:
    if reading_count == 0:
        return None
    average = round_measurement(sum(sums) / reading_count)
    return Statistics(min=min(minimums), avg=average, max=max(maximums))
