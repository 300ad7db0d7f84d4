import pytest

from tests.fixtures.application import create_client, wait_until

LIGHT_ON = {"lightOn": True}
LISTENER_BACKENDS = """
    FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'vitrine-listener'
"""


async def test_command_wakes_a_poll_on_another_worker(
    cabinet, device, start_worker, start_long_poll
):
    device.client = create_client(await start_worker(), device.secret)
    poll = await start_long_poll(device.poll_commands(timeoutSeconds=55))

    await cabinet.send_command("light", LIGHT_ON)

    assert [command["payload"] for command in (await poll).json()] == [LIGHT_ON]


async def test_acknowledgement_wakes_the_apps_poll(cabinet, owner, device, start_long_poll):
    command = (await cabinet.send_command("light", LIGHT_ON)).json()
    poll = await start_long_poll(owner.get(f"/commands/{command['id']}?timeoutSeconds=8"))

    await device.acknowledge_command(command)

    assert (await poll).json()["status"] == "acked"


async def test_device_poll_ends_empty_at_its_timeout(cabinet, device, clock, start_long_poll):
    poll = await start_long_poll(device.poll_commands(timeoutSeconds=55))

    clock.advance(seconds=55)

    assert (await poll).json() == []


@pytest.mark.parametrize(("command_age", "expected"), [(0, "sent"), (10, "timeout")])
async def test_apps_poll_ends_with_the_current_status(
    cabinet, owner, clock, start_long_poll, command_age, expected
):
    command = (await cabinet.send_command("light", LIGHT_ON)).json()
    clock.advance(seconds=command_age)
    poll = await start_long_poll(owner.get(f"/commands/{command['id']}?timeoutSeconds=8"))

    clock.advance(seconds=8)

    assert (await poll).json()["status"] == expected


async def test_waiting_polls_hold_no_connection(cabinet, owner, device, context, start_long_poll):
    command = (await cabinet.send_command("light", LIGHT_ON)).json()
    polls = [
        await start_long_poll(owner.get(f"/commands/{command['id']}?timeoutSeconds=8")),
        await start_long_poll(device.poll_commands(timeoutSeconds=55, afterSequence=2**40)),
    ]

    assert context.engine.pool.checkedout() == 0
    for poll in polls:
        poll.cancel()


async def test_command_sent_while_listen_is_down_arrives(
    cabinet, device, database, start_long_poll
):
    poll = await start_long_poll(device.poll_commands(timeoutSeconds=55))
    terminated = await database.fetch(f"SELECT pg_terminate_backend(pid, 5000) {LISTENER_BACKENDS}")
    assert terminated

    await cabinet.send_command("light", LIGHT_ON)

    assert len((await poll).json()) == 1


async def test_notifications_resume_after_listen_reconnects(
    cabinet, device, database, context, start_long_poll
):
    [old] = await database.fetch(f"SELECT pid, pg_terminate_backend(pid) {LISTENER_BACKENDS}")

    async def has_reconnected():
        new_pid = await database.fetchval(f"SELECT pid {LISTENER_BACKENDS} AND pid <> $1", old[0])
        return new_pid and context.listener.connected.is_set()

    await wait_until(has_reconnected)
    poll = await start_long_poll(device.poll_commands(timeoutSeconds=55))

    await cabinet.send_command("light", LIGHT_ON)

    assert len((await poll).json()) == 1


async def test_timeout_above_the_limit_is_refused(cabinet, device):
    response = await device.poll_commands(timeoutSeconds=56)

    assert list(response.json()["fieldErrors"]) == ["timeoutSeconds"]
