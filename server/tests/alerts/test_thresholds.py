import asyncio

import pytest

from tests.fixtures.alerts import list_alert_types
from tests.fixtures.application import create_client
from tests.fixtures.cabinets import FakeDevice, pair_device
from tests.fixtures.collection import get_json

pytestmark = pytest.mark.usefixtures("new_cabinet")


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"humidity": 85}, {"type": "humHigh", "value": 85, "limit": 75}),
        ({"humidity": 61.9}, {"type": "humLow", "value": 61.9, "limit": 62}),
        ({"temp_c": 21.01}, {"type": "tempHigh", "value": 21.01, "limit": 21}),
        ({"temp_c": 0}, {"type": "tempLow", "value": 0, "limit": 15}),
    ],
)
async def test_third_reading_outside_creates_alert(owner, report_each_minute, values, expected):
    await report_each_minute(2, **values)
    assert await list_alert_types(owner) == []

    await report_each_minute(1, **values)

    [alert] = await get_json(owner, "/alerts")
    assert alert.items() >= (expected | {"cabinetName": "Humidor", "read": False}).items()


async def test_readings_at_the_threshold_create_no_alert(owner, report_each_minute):
    await report_each_minute(3, humidity=75, temp_c=15)

    assert await list_alert_types(owner) == []


@pytest.mark.parametrize("humidity", [70, 50])
async def test_reading_not_above_the_threshold_resets_the_count(
    owner, report_each_minute, humidity
):
    await report_each_minute(2, humidity=85)
    await report_each_minute(1, humidity=humidity)
    await report_each_minute(2, humidity=85)

    assert await list_alert_types(owner) == []


@pytest.mark.parametrize(("gap_seconds", "expected"), [(300, ["humHigh"]), (301, [])])
async def test_gap_over_five_minutes_resets_the_count(owner, device, clock, gap_seconds, expected):
    for seconds in (0, 300, gap_seconds):
        clock.advance(seconds=seconds)
        await device.report_readings(device.build_reading(humidity=85))

    assert await list_alert_types(owner) == expected


async def test_impossible_readings_create_no_alert(owner, report_each_minute):
    await report_each_minute(3, humidity=163)

    assert await list_alert_types(owner) == []


async def test_old_readings_create_no_alert(owner, device):
    old_breach = [device.build_reading(humidity=85, minutes=age) for age in (8, 7, 6)]

    await device.report_readings(*old_breach, device.build_reading(temp_c=30))

    assert await list_alert_types(owner) == []


async def test_resent_reading_is_not_three_readings(owner, device):
    for _ in range(3):
        await device.report_readings(device.build_reading(humidity=85))

    assert await list_alert_types(owner) == []


async def test_alert_is_suppressed_for_sixty_minutes(owner, report_each_minute):
    await report_each_minute(3 + 59, humidity=85)
    assert await list_alert_types(owner) == ["humHigh"]

    await report_each_minute(1, humidity=85)

    assert await list_alert_types(owner) == ["humHigh", "humHigh"]


async def test_suppression_outlasts_a_recovery(owner, report_each_minute):
    for humidity in (85, 70, 85):
        await report_each_minute(3, humidity=humidity)

    assert await list_alert_types(owner) == ["humHigh"]


async def test_suppression_is_per_type(owner, report_each_minute):
    await report_each_minute(3, humidity=85)
    await report_each_minute(3, humidity=85, temp_c=30)

    assert await list_alert_types(owner) == ["humHigh", "tempHigh"]


async def test_suppression_is_per_cabinet(owner, app, clock, report_each_minute):
    second_device = FakeDevice(app, clock)
    await pair_device(owner, second_device)

    await report_each_minute(3, humidity=85)
    await report_each_minute(3, source=second_device, humidity=85)

    assert await list_alert_types(owner) == ["humHigh", "humHigh"]


async def test_count_and_suppression_survive_restarts(
    owner, device, start_worker, report_each_minute
):
    for _ in range(2):
        device.client = create_client(await start_worker(), device.secret)
        await report_each_minute(2, humidity=85)
    device.client = create_client(await start_worker(), device.secret)
    await report_each_minute(3, humidity=85)

    assert await list_alert_types(owner) == ["humHigh"]


async def test_two_workers_create_one_alert(owner, device, start_worker):
    clients = [device.client, create_client(await start_worker(), device.secret)] * 3
    readings = [device.build_reading(humidity=85, minutes=age) for age in range(3)]
    body = {"state": device.state, "readings": readings}

    await asyncio.gather(*(client.post("/device/readings", json=body) for client in clients))

    assert await list_alert_types(owner) == ["humHigh"]
