import asyncio

import pytest

from tests.fixtures.alerts import list_alert_types
from tests.fixtures.cabinets import pair_device
from vitrine.alerts.offline import raise_offline_alerts


@pytest.fixture
async def run_server(context, clock):
    """Let `minutes` pass, with the job running every minute as the scheduler runs it."""
    await raise_offline_alerts(context)

    async def run_for_minutes(minutes):
        for _ in range(minutes):
            clock.advance(minutes=1)
            await raise_offline_alerts(context)

    return run_for_minutes


async def test_alert_follows_more_than_five_silent_minutes(owner, cabinet, run_server):
    await run_server(5)
    assert await list_alert_types(owner) == []

    await run_server(1)

    assert await list_alert_types(owner) == ["offline"]


async def test_long_outage_creates_one_alert(owner, cabinet, run_server):
    await run_server(70)

    assert await list_alert_types(owner) == ["offline"]


async def test_second_outage_within_an_hour_creates_an_alert(owner, cabinet, device, run_server):
    await run_server(6)
    await device.report_readings(device.build_reading(seconds=10))

    await run_server(6)

    assert await list_alert_types(owner) == ["offline", "offline"]


async def test_dead_sensor_creates_an_alert(owner, cabinet, device, run_server):
    for _ in range(6):
        await device.report_readings(device.build_reading(humidity=None))
        await run_server(1)

    assert await list_alert_types(owner) == ["offline"]


async def test_cabinet_that_never_reports_creates_an_alert(owner, new_cabinet, run_server):
    await run_server(6)

    assert await list_alert_types(owner) == ["offline"]


async def test_unpaired_cabinet_creates_no_alert(owner, other_user, cabinet, run_server):
    await pair_device(other_user, cabinet.device)

    await run_server(6)

    assert await list_alert_types(owner) == []


async def test_server_outage_is_no_cabinet_outage(owner, cabinet, device, clock, run_server):
    await run_server(4)
    clock.advance(minutes=10)

    await run_server(2)
    await device.report_readings(device.build_reading())
    await run_server(5)

    assert await list_alert_types(owner) == []


async def test_cabinet_that_stays_silent_after_a_server_outage_creates_an_alert(
    owner, cabinet, clock, run_server
):
    clock.advance(minutes=10)

    await run_server(4)

    assert await list_alert_types(owner) == ["offline"]


async def test_two_workers_create_one_alert(
    owner, cabinet, context, clock, start_worker, run_server
):
    contexts = [context, (await start_worker()).state.context]
    await run_server(5)
    clock.advance(minutes=1)

    await asyncio.gather(*map(raise_offline_alerts, contexts))

    assert await list_alert_types(owner) == ["offline"]
