"""Generates plausible past readings and stores them through the real ingest statement."""

import math
import random
from collections.abc import Sequence
from datetime import datetime, timedelta

from vitrine.alerts.models import AlertRow, AlertType
from vitrine.cabinets.devices import Device
from vitrine.cabinets.models import CabinetRow
from vitrine.context import AppContext
from vitrine.errors import ApiError, ErrorCode
from vitrine.readings.ingest import Reading, store_readings
from vitrine.readings.models import RETENTION

MINUTE = timedelta(minutes=1)
MINUTES_PER_DAY = 1440
DOOR_OPENING_PERIOD_MINUTES = 3301
DOOR_RECOVERY_MINUTES = 25
EXCURSION_WIDTH = timedelta(minutes=55)
OUTAGE_DURATION = timedelta(minutes=100)


def generate_reading(cabinet: CabinetRow, at: datetime, noise: random.Random) -> Reading:
    """Add a daily cycle, slow drift, door openings and sensor noise to the cabinet's targets."""
    minute = at.timestamp() / 60 + cabinet.id.int % 100_000

    def calculate_wave(period_days: float) -> float:
        return math.sin(math.tau * minute / (period_days * MINUTES_PER_DAY))

    door_effect = math.exp(-(minute % DOOR_OPENING_PERIOD_MINUTES) / DOOR_RECOVERY_MINUTES)
    temp_offset = 0.3 * calculate_wave(1) + 0.4 * calculate_wave(11) + 1.2 * door_effect
    humidity_offset = (
        -0.6 * calculate_wave(1) + 1.2 * calculate_wave(8.3) + 0.5 * calculate_wave(2.7)
    ) - 4 * door_effect
    return Reading(
        at,
        round(cabinet.target_temp_c + temp_offset + noise.gauss(0, 0.02), 2),
        round(cabinet.target_humidity + humidity_offset + noise.gauss(0, 0.06), 2),
    )


def apply_alert(readings: list[Reading], alert: AlertRow) -> list[Reading]:
    """Add the outage or the humidity excursion that `alert` reports."""
    if start_at := alert.offline_since:
        end_at = start_at + OUTAGE_DURATION
        return [reading for reading in readings if not start_at < reading.at < end_at]
    peak = alert.value
    if peak is None or alert.type not in (AlertType.HUM_HIGH, AlertType.HUM_LOW):
        return readings

    def add_excursion(reading: Reading) -> Reading:
        weight = math.exp(-(((reading.at - alert.at) / EXCURSION_WIDTH) ** 2))
        humidity = reading.humidity + (peak - reading.humidity) * weight
        return reading._replace(humidity=round(humidity, 2))

    return [add_excursion(reading) for reading in readings]


async def fill_history(
    context: AppContext, cabinet: CabinetRow, start_at: datetime, alerts: Sequence[AlertRow] = ()
) -> None:
    """Store a reading for each whole minute from `start_at` until a minute ago."""
    if cabinet.device_secret_hash is None:
        raise ApiError(409, ErrorCode.CABINET_UNPAIRED, f"cabinet {cabinet.id} has no device")
    now = context.clock()
    first_at = max(start_at, now - RETENTION).replace(second=0, microsecond=0) + MINUTE
    noise = random.Random(cabinet.name)
    readings = [
        generate_reading(cabinet, first_at + MINUTE * index, noise)
        for index in range((now - first_at) // MINUTE)
    ]
    for alert in alerts:
        readings = apply_alert(readings, alert)
    await store_readings(context, Device(cabinet.device_secret_hash), readings, now)
