import asyncio
from datetime import timedelta

import pytest

from dev.inbox import Inbox
from tests.faults.controlled_app import CONTROLLED_SERVER, advance_clocks, run_jobs
from tests.fixtures.alerts import list_alert_types
from tests.fixtures.application import get_error
from tests.fixtures.processes import find_free_port
from vitrine.readings.schemas import MAX_BATCH_SIZE


@pytest.fixture
async def server(start_server):
    return await start_server(**CONTROLLED_SERVER)


async def report_breach(device):
    breach = [device.build_reading(humidity=85, seconds=age) for age in (2, 1, 0)]
    (await device.report_readings(*breach)).raise_for_status()


@pytest.fixture
async def smtp_port(server, start_server, client, owner, new_cabinet, device):
    """Move the clients to a server whose SMTP port is closed until the test listens on it."""
    server.kill()
    port = find_free_port()
    new_server = await start_server(**CONTROLLED_SERVER, SMTP_URL=f"smtp://127.0.0.1:{port}")
    for moved_client in (client, owner, device.client):
        moved_client.base_url = new_server.url
    return port


async def test_alert_mail_arrives_once_after_an_hour_without_smtp(smtp_port, client, clock, device):
    for _ in range(12):
        await report_breach(device)
        await run_jobs([client])
        await advance_clocks([client], clock, timedelta(minutes=5))

    inbox = Inbox()
    async with inbox.serve_smtp(smtp_port):
        for _ in range(3):
            await report_breach(device)
            await run_jobs([client])
            await advance_clocks([client], clock, timedelta(minutes=5))

    assert [mail.subject for mail in inbox.mails] == ["Humidor: humidity rose to 85 %"]


async def test_sign_in_works_again_when_smtp_returns(smtp_port, client):
    body = {"email": "new@vitrine.example"}
    failures = {get_error(await client.post("/auth/code", json=body)) for _ in range(6)}

    async with Inbox().serve_smtp(smtp_port):
        response = await client.post("/auth/code", json=body)

    assert (failures, response.status_code) == ({(503, "MAIL_NOT_SENT")}, 204)


async def test_ingest_continues_while_smtp_hangs(smtp_port, client, device):
    connections = asyncio.Queue()
    await report_breach(device)
    async with await asyncio.start_server(
        lambda _, writer: connections.put_nowait(writer), "127.0.0.1", smtp_port
    ):
        jobs = asyncio.create_task(run_jobs([client]))
        connection = await asyncio.wait_for(connections.get(), 60)

        await report_breach(device)

        assert not jobs.done()
        connection.close()
        await jobs


async def test_cabinet_returns_with_a_day_of_readings(
    client, clock, owner, cabinet, device, database
):
    await run_jobs([client])
    await advance_clocks([client], clock, timedelta(days=1, minutes=10))
    await run_jobs([client])
    # The humid hours ended long before the cabinet returned.
    buffer = [
        device.build_reading(humidity=85 if 600 <= age < 960 else 65, minutes=age)
        for age in reversed(range(MAX_BATCH_SIZE))
    ]

    # The first response is lost, so the cabinet sends the batch again.
    results = [(await device.report_readings(*buffer)).json() for _ in range(2)]
    await run_jobs([client])

    assert [result["rejected"] for result in results] == [[], []]
    # `cabinet` had one reading before its outage.
    assert await database.fetchval("SELECT count(*) FROM readings") == MAX_BATCH_SIZE + 1
    assert (await cabinet.get_chart("7d"))["humidity"] == {"min": 65, "avg": 70, "max": 85}
    assert (await cabinet.get_record())["online"]
    assert await list_alert_types(owner) == ["offline"]
