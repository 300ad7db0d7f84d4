"""Like the app and the firmware, these clients resend a request only until it is acknowledged."""

import asyncio
from contextlib import suppress
from datetime import datetime, timedelta

import httpx
import pytest

from tests.fixtures.application import PROCESS_TIMEOUT_SECONDS, wait_until
from tests.fixtures.cabinets import FakeDevice, pair_device
from tests.fixtures.collection import build_tasting, create_item, get_json
from tests.fixtures.database import wait_for_blocked_query
from tests.fixtures.operations import PAST_DATE
from tests.fixtures.processes import run_postgresql_cluster
from vitrine.database import connect_to_database
from vitrine.migrations import upgrade_database

CABINET_COUNT = 4
WRITES_PER_PHASE = 10
INITIAL_QUANTITY = 9999


class Workload:
    """Cabinets report readings that are too humid, while their owner logs tastings."""

    def __init__(self, owner, item, cabinets, start_at):
        self.owner, self.item, self.cabinets = owner, item, cabinets
        self.reading_times = {cabinet.id: [] for cabinet in cabinets}
        self.tasting_ids = []
        self.error_statuses = []
        self._start_at = start_at
        self._is_running = True

    async def run_with_fault(self, inject_fault):
        async with asyncio.timeout(3 * PROCESS_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            for cabinet in self.cabinets:
                tasks.create_task(self._report_readings(cabinet))
            tasks.create_task(self._log_tastings())
            await self._wait_for_writes()
            await inject_fault()
            await self._wait_for_writes()
            self._is_running = False

    async def _wait_for_writes(self):
        logs = [self.tasting_ids, *self.reading_times.values()]
        minimums = [len(log) + WRITES_PER_PHASE for log in logs]

        async def has_enough_writes():
            return all(len(log) >= minimum for log, minimum in zip(logs, minimums, strict=True))

        await wait_until(has_enough_writes, PROCESS_TIMEOUT_SECONDS)

    async def _report_readings(self, cabinet):
        times = self.reading_times[cabinet.id]
        while self._is_running:
            at = self._start_at + timedelta(milliseconds=len(times))
            reading = {"at": at.isoformat(), "tempC": 18, "humidity": 85}
            body = {"state": cabinet.device.state, "readings": [reading]}
            await self._post_until_acknowledged(cabinet.device.client, "/device/readings", body)
            times.append(at)

    async def _log_tastings(self):
        while self._is_running:
            body = build_tasting(self.item, at=PAST_DATE, reduceQuantity=True)
            await self._post_until_acknowledged(self.owner, "/tastings", body)
            self.tasting_ids.append(body["id"])

    async def _post_until_acknowledged(self, client, url, body):
        while True:
            with suppress(httpx.TransportError):
                response = await client.post(url, json=body)
                if response.is_success:
                    return
                self.error_statuses.append(response.status_code)
            await asyncio.sleep(0.05)


async def assert_each_write_is_stored_once(workload, database_url):
    for cabinet in workload.cabinets:
        points = (await cabinet.get_chart("24h"))["dataPoints"]
        stored_times = [datetime.fromisoformat(point["at"]) for point in points]
        assert stored_times == workload.reading_times[cabinet.id]
    connection = await connect_to_database(database_url)
    rollup_count = await connection.fetchval("SELECT sum(reading_count) FROM hourly_readings")
    await connection.close()
    assert rollup_count == sum(map(len, workload.reading_times.values()))

    tastings = await get_json(workload.owner, "/tastings")
    assert sorted(tasting["id"] for tasting in tastings) == sorted(workload.tasting_ids)
    [item] = await get_json(workload.owner, "/items")
    assert item["quantity"] == INITIAL_QUANTITY - len(tastings)
    alerts = await get_json(workload.owner, "/alerts")
    assert sorted(alert["cabinetId"] for alert in alerts) == sorted(workload.reading_times)


@pytest.fixture
async def workload(app, clock, owner):
    cabinets = [await pair_device(owner, FakeDevice(app, clock)) for _ in range(CABINET_COUNT)]
    item = await create_item(owner, quantity=INITIAL_QUANTITY, storedAt=PAST_DATE)
    return Workload(owner, item, cabinets, clock() - timedelta(minutes=1))


class TestKilledWorkers:
    @pytest.fixture
    async def server(self, start_server):
        return await start_server("--workers=2", "--timeout-worker-healthcheck=120")

    async def test_acknowledged_writes_are_stored_once(self, server, workload, database_url):
        async def kill_workers():
            workers = [
                child for child in server.process.children() if "spawn_main" in str(child.cmdline())
            ]
            assert len(workers) == 2
            for worker in workers:
                worker.kill()

        await workload.run_with_fault(kill_workers)

        await assert_each_write_is_stored_once(workload, database_url)
        assert workload.error_statuses == []


class TestRestartedPostgresql:
    @pytest.fixture
    async def cluster(self):
        async with run_postgresql_cluster() as cluster:
            await asyncio.to_thread(upgrade_database, cluster.url)
            yield cluster

    @pytest.fixture
    async def server(self, start_server, cluster):
        return await start_server(DATABASE_URL=cluster.url)

    @pytest.mark.parametrize("mode", ["fast", "immediate"])
    async def test_acknowledged_writes_are_stored_once(self, cluster, workload, mode):
        async def restart_postgresql():
            await cluster.stop(mode)
            await cluster.start()

        await workload.run_with_fault(restart_postgresql)

        await assert_each_write_is_stored_once(workload, cluster.url)
        assert set(workload.error_statuses) == {503}


async def test_kill_between_a_reading_and_its_alert_loses_no_alert(
    server, owner, new_cabinet, device, database
):
    breach = [device.build_reading(humidity=85, seconds=age) for age in (2, 1, 0)]
    async with database.transaction():
        await database.execute("LOCK TABLE alerts IN SHARE MODE")
        request = asyncio.create_task(device.report_readings(*breach))
        await wait_for_blocked_query(database)
        server.kill()
    with pytest.raises(httpx.TransportError):
        await request
    await server.start()

    await device.report_readings(*breach)

    assert [alert["type"] for alert in await get_json(owner, "/alerts")] == ["humHigh"]
