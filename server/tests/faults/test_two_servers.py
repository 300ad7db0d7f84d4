import asyncio
from datetime import timedelta

import pytest

from tests.faults.controlled_app import CONTROLLED_SERVER, advance_clocks, run_jobs
from tests.fixtures.alerts import list_alert_types
from tests.fixtures.application import create_client


@pytest.fixture
async def servers(start_server):
    return [await start_server(**CONTROLLED_SERVER) for _ in range(2)]


@pytest.fixture
def server(servers):
    return servers[0]


@pytest.fixture
def clients(servers):
    return [create_client(server.url) for server in servers]


async def test_command_and_its_result_cross_between_servers(servers, owner, cabinet, device):
    device.client = create_client(servers[1].url, device.secret)
    # A poll that no notification wakes would outlast the command, and return nothing.
    poll = asyncio.create_task(device.poll_commands(timeoutSeconds=55))
    await device.poll_commands()

    command = (await cabinet.send_command("light", {"lightOn": True})).json()
    result = asyncio.create_task(owner.get(f"/commands/{command['id']}?timeoutSeconds=8"))
    [delivered] = (await poll).json()
    await device.acknowledge_command(delivered)

    assert (await result).json()["status"] == "acked"


async def test_breach_sent_to_both_servers_gives_one_alert_and_one_mail(
    servers, clients, owner, new_cabinet, device, inbox
):
    inbox.mails.clear()
    breach = [device.build_reading(humidity=85, seconds=age) for age in (2, 1, 0)]
    body = {"state": device.state, "readings": breach}
    senders = [create_client(server.url, device.secret) for server in servers] * 5

    await asyncio.gather(*(sender.post("/device/readings", json=body) for sender in senders))
    await run_jobs(clients)

    assert await list_alert_types(owner) == ["humHigh"]
    assert len(inbox.mails) == 1


async def test_outage_gives_one_alert_and_one_mail(clients, clock, owner, cabinet, inbox):
    inbox.mails.clear()
    await run_jobs(clients)
    await advance_clocks(clients, clock, timedelta(minutes=6))

    await run_jobs(clients)

    assert await list_alert_types(owner) == ["offline"]
    assert len(inbox.mails) == 1


async def test_each_period_gets_one_report(clients, clock, owner, database):
    sign_up_year = str(clock().year)
    await advance_clocks(clients, clock, timedelta(days=366))

    await run_jobs(clients)

    periods = [row["period"] for row in await database.fetch("SELECT period FROM report_snapshots")]
    assert periods.count(sign_up_year) == 1
    assert len(periods) == len(set(periods)) >= 13
