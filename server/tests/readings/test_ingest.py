import asyncio
import json
from dataclasses import replace
from datetime import datetime

import pytest

from tests.fixtures.application import get_error

pytestmark = pytest.mark.usefixtures("new_cabinet")


@pytest.fixture
def out_of_range_calls(context):
    calls = []

    async def record_call(_session, cabinet_id, _now):
        calls.append(str(cabinet_id))

    context.hooks = replace(context.hooks, on_reading_out_of_range=[record_call])
    return calls


async def test_reading_sets_the_live_values_to_two_decimals(new_cabinet, device):
    await device.report_readings(device.build_reading(18.456, 68.123))

    expected = {"lastTempC": 18.46, "lastHumidity": 68.12, "online": True}
    assert (await new_cabinet.get_record()).items() >= expected.items()


async def test_response_carries_the_server_time(device, clock):
    response = await device.report_readings()

    assert datetime.fromisoformat(response.json()["serverTime"]) == clock()


async def test_resent_batch_changes_nothing(new_cabinet, device, clock):
    batch = [device.build_reading(10, minutes=2), device.build_reading(16, minutes=1)]
    await device.report_readings(*batch)
    await device.report_readings(device.build_reading(22))
    record, chart = await new_cabinet.get_record(), await new_cabinet.get_chart("7d")
    clock.advance(seconds=30)

    await device.report_readings(*batch)

    assert await new_cabinet.get_record() == record
    assert await new_cabinet.get_chart("7d") == chart


async def test_concurrent_duplicates_count_once(device, database):
    batch = [device.build_reading(minutes=age) for age in (0, 0, 1, 2)]

    await asyncio.gather(*(device.report_readings(*batch) for _ in range(4)))

    assert await database.fetchval("SELECT sum(reading_count) FROM hourly_readings") == 3


async def test_only_the_newest_measurement_sets_the_live_values(new_cabinet, device):
    await device.report_readings(device.build_reading(20), device.build_reading(19, minutes=1))
    await device.report_readings(device.build_reading(17, minutes=2))

    assert (await new_cabinet.get_record())["lastTempC"] == 20


async def test_old_reading_is_charted_but_does_not_mark_the_cabinet_seen(new_cabinet, device):
    await device.report_readings(device.build_reading(minutes=6))

    assert (await new_cabinet.get_record())["lastSeenAt"] is None
    assert len((await new_cabinet.get_chart("24h"))["dataPoints"]) == 1


async def test_dead_sensor_shows_as_offline(cabinet, device, clock):
    clock.advance(minutes=6)

    await device.report_readings(device.build_reading(temp_c=None))

    assert (await cabinet.get_record())["online"] is False


async def test_future_reading_does_not_extend_the_online_period(new_cabinet, device, clock):
    await device.report_readings(device.build_reading(minutes=-4))
    clock.advance(minutes=6)

    assert (await new_cabinet.get_record())["online"] is False


@pytest.mark.parametrize(
    ("arguments", "expected_reason"),
    [
        ({"temp_c": -30.01}, "tempOutOfRange"),
        ({"temp_c": 60.01}, "tempOutOfRange"),
        ({"humidity": -0.1}, "humidityOutOfRange"),
        ({"humidity": 163}, "humidityOutOfRange"),
        ({"humidity": None}, "missingValue"),
        ({"days": 30, "seconds": 1}, "tooOld"),
        ({"seconds": -301}, "inFuture"),
    ],
)
async def test_invalid_reading_is_rejected_singly(device, database, arguments, expected_reason):
    response = await device.report_readings(
        device.build_reading(minutes=1), device.build_reading(**arguments)
    )

    assert response.json()["rejected"] == [{"index": 1, "reason": expected_reason}]
    assert await database.fetchval("SELECT count(*) FROM readings") == 1


async def test_values_at_the_limits_are_accepted(device):
    response = await device.report_readings(
        device.build_reading(-30, 0, days=30), device.build_reading(60, 100, minutes=-5)
    )

    assert response.json()["rejected"] == []


async def test_nan_is_rejected(device):
    body = {"state": device.state, "readings": [device.build_reading(float("nan"))]}

    response = await device.client.post(
        "/device/readings", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert response.json()["rejected"] == [{"index": 0, "reason": "tempOutOfRange"}]


async def test_a_day_of_buffered_readings_is_stored(device, database):
    await device.report_readings(*(device.build_reading(minutes=age) for age in range(1440)))

    assert await database.fetchval("SELECT count(*) FROM readings") == 1440


async def test_larger_batch_is_refused(device):
    response = await device.report_readings(*[device.build_reading()] * 1441)

    assert get_error(response) == (422, "VALIDATION_FAILED")


async def test_live_reading_out_of_range_calls_the_hook(new_cabinet, device, out_of_range_calls):
    await device.report_readings(device.build_reading(humidity=85))

    assert out_of_range_calls == [new_cabinet.id]


@pytest.mark.parametrize(
    "arguments", [{"humidity": 75}, {"humidity": 163}, {"humidity": 85, "minutes": 6}]
)
async def test_other_readings_do_not_call_the_hook(device, out_of_range_calls, arguments):
    await device.report_readings(device.build_reading(**arguments))

    assert out_of_range_calls == []
