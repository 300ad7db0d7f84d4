"""Time in range, and the risk of mold and tobacco beetles. docs/care.md explains the limits."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.cabinets.models import Category
from vitrine.cabinets.schemas import round_measurement
from vitrine.cabinets.service import get_cabinet
from vitrine.care.schemas import Care, Risk, RiskLevel
from vitrine.readings.models import HourlyReadingRow

WINDOW_HOURS = 168
MIN_MEASURED_HOURS = 24
ELEVATED_EXPOSURE_HOURS = 12
HIGH_EXPOSURE_HOURS = 72
BEETLE_TEMP_C = 22.8


def calculate_critical_humidity(temp_c: float) -> float:
    """Return the relative humidity above which mold can grow (Zeng et al. 2023)."""
    return 100 * (0.02633 * math.cosh(0.10083 * (temp_c - 30)) + 0.7153)


def assess_risk(exposure_hours: int, measured_hours: int) -> Risk:
    missing_hours = WINDOW_HOURS - measured_hours
    if exposure_hours >= HIGH_EXPOSURE_HOURS:
        level = RiskLevel.HIGH
    elif exposure_hours >= ELEVATED_EXPOSURE_HOURS:
        level = RiskLevel.ELEVATED
    elif exposure_hours + missing_hours >= ELEVATED_EXPOSURE_HOURS:
        level = RiskLevel.NOT_ENOUGH_DATA
    else:
        level = RiskLevel.LOW
    return Risk(level=level, exposure_hours=exposure_hours)


async def get_care(session: AsyncSession, owner_id: UUID, cabinet_id: UUID, now: datetime) -> Care:
    cabinet = await get_cabinet(session, owner_id, cabinet_id)
    averages = await _list_hourly_averages(session, cabinet_id, now)
    measured_hours = len(averages)
    in_range_hours = sum(
        cabinet.temp_alert_min <= temp_c <= cabinet.temp_alert_max
        and cabinet.hum_alert_min <= humidity <= cabinet.hum_alert_max
        for temp_c, humidity in averages
    )
    mold_hours = sum(
        humidity > calculate_critical_humidity(temp_c) for temp_c, humidity in averages
    )
    beetle_hours = sum(temp_c > BEETLE_TEMP_C for temp_c, _ in averages)
    has_enough_data = measured_hours >= MIN_MEASURED_HOURS
    holds_cigars = cabinet.category is Category.CIGAR
    return Care(
        measured_hours=measured_hours,
        time_in_range_percent=100 * in_range_hours // measured_hours if has_enough_data else None,
        mold=assess_risk(mold_hours, measured_hours),
        beetle=assess_risk(beetle_hours, measured_hours) if holds_cigars else None,
    )


async def _list_hourly_averages(
    session: AsyncSession, cabinet_id: UUID, now: datetime
) -> list[tuple[float, float]]:
    """Round each average, or 60 readings exactly at a limit could average to just above it."""
    hours = await session.scalars(
        select(HourlyReadingRow).where(
            HourlyReadingRow.cabinet_id == cabinet_id,
            HourlyReadingRow.hour > now - timedelta(hours=WINDOW_HOURS),
            HourlyReadingRow.hour <= now,
        )
    )
    return [
        (
            round_measurement(hour.temp_sum / hour.reading_count),
            round_measurement(hour.humidity_sum / hour.reading_count),
        )
        for hour in hours
    ]
