import asyncio
from uuid import uuid4

import pytest

from tests.fixtures.application import create_client, get_error
from tests.fixtures.cabinets import FakeDevice, pair_device

LIGHT_ON = {"lightOn": True}
TARGETS = {"targetTempC": 19.44, "targetHumidity": 70}


async def get_command(owner, command):
    return (await owner.get(f"/commands/{command['id']}")).json()


@pytest.mark.parametrize(
    ("command_type", "payload"),
    [("light", LIGHT_ON), ("power", {"powerOn": False}), ("setTargets", TARGETS)],
)
async def test_acknowledged_command_carries_the_new_state(cabinet, device, command_type, payload):
    await cabinet.send_command(command_type, payload)
    [delivered] = (await device.poll_commands()).json()

    await device.acknowledge_command(delivered)

    command = await get_command(cabinet.owner, delivered)
    assert command["status"] == "acked"
    assert command["cabinet"].items() >= (payload | {"settingsState": "synced"}).items()


async def test_light_works_while_power_is_off(cabinet, device):
    device.change_state(powerOn=False)
    await device.report_readings()

    await device.acknowledge_command((await cabinet.send_command("light", LIGHT_ON)).json())

    assert (await cabinet.get_record()).items() >= {"powerOn": False, "lightOn": True}.items()


async def test_set_targets_is_pending_and_keeps_the_synced_values(cabinet):
    command = (await cabinet.send_command("setTargets", TARGETS)).json()

    expected = {"settingsState": "pending", "pendingCommandId": command["id"], "targetHumidity": 69}
    assert (await cabinet.get_record()).items() >= expected.items()


async def test_light_command_does_not_drive_the_settings_state(cabinet, clock):
    command = (await cabinet.send_command("light", LIGHT_ON)).json()
    clock.advance(seconds=15)

    assert command["cabinet"]["settingsState"] == "synced"
    assert (await cabinet.get_record())["settingsState"] == "synced"


@pytest.mark.parametrize(("seconds", "expected"), [(14.9, "sent"), (15, "timeout")])
async def test_command_times_out_after_15_seconds(cabinet, clock, seconds, expected):
    command = (await cabinet.send_command("light", LIGHT_ON)).json()
    clock.advance(seconds=seconds)

    assert (await get_command(cabinet.owner, command))["status"] == expected


async def test_timeout_keeps_the_synced_targets(cabinet, clock):
    await cabinet.send_command("setTargets", TARGETS)
    clock.advance(seconds=15)

    expected = {"settingsState": "failed", "pendingCommandId": None, "targetHumidity": 69}
    assert (await cabinet.get_record()).items() >= expected.items()


async def test_timeout_survives_a_restart(cabinet, clock, start_worker):
    command = (await cabinet.send_command("light", LIGHT_ON)).json()
    clock.advance(seconds=15)
    restarted = create_client(await start_worker())
    restarted.headers = cabinet.owner.headers

    assert (await get_command(restarted, command))["status"] == "timeout"


async def test_late_acknowledgement_shows_the_state_but_stays_timeout(cabinet, device, clock):
    command = (await cabinet.send_command("light", LIGHT_ON)).json()
    clock.advance(seconds=16)

    await device.acknowledge_command(command)

    result = await get_command(cabinet.owner, command)
    assert (result["status"], result["cabinet"]["lightOn"]) == ("timeout", True)


async def test_late_acknowledgement_leaves_a_newer_command_pending(cabinet, device, clock):
    expired = (await cabinet.send_command("setTargets", TARGETS)).json()
    clock.advance(seconds=16)
    newer = (await cabinet.send_command("setTargets", TARGETS)).json()

    await device.acknowledge_command(expired)

    assert (await cabinet.get_record())["pendingCommandId"] == newer["id"]


async def test_failed_command_says_so(cabinet, device):
    command = (await cabinet.send_command("setTargets", TARGETS)).json()

    await device.acknowledge_command(command, "failed")

    result = await get_command(cabinet.owner, command)
    assert (result["status"], result["cabinet"]["settingsState"]) == ("failed", "failed")


async def test_expired_command_is_never_delivered(cabinet, device, clock):
    await cabinet.send_command("light", LIGHT_ON)
    clock.advance(seconds=15)

    assert (await device.poll_commands()).json() == []


async def test_delivery_gives_the_remaining_time(cabinet, device, clock):
    await cabinet.send_command("light", LIGHT_ON)
    clock.advance(seconds=4)

    assert (await device.poll_commands()).json()[0]["expiresInMs"] == 11_000


async def test_after_sequence_skips_delivered_commands(cabinet, device):
    await cabinet.send_command("light", LIGHT_ON)
    await cabinet.send_command("power", {"powerOn": False})
    first, second = (await device.poll_commands()).json()

    assert (await device.poll_commands(afterSequence=first["sequence"])).json() == [second]


async def test_only_one_command_of_a_type_may_be_pending(cabinet):
    responses = await asyncio.gather(*(cabinet.send_command("light", LIGHT_ON) for _ in range(2)))

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert accepted.status_code == 202
    assert get_error(refused) == (409, "COMMAND_PENDING")


async def test_repeated_id_returns_the_same_command(cabinet, device):
    command_id = str(uuid4())

    first, second = await asyncio.gather(
        *(cabinet.send_command("light", LIGHT_ON, command_id) for _ in range(2))
    )

    assert first.json() == second.json()
    assert len((await device.poll_commands()).json()) == 1


async def test_offline_cabinet_queues_no_command(cabinet, device, clock):
    clock.advance(minutes=6)

    response = await cabinet.send_command("light", LIGHT_ON)

    assert get_error(response) == (409, "CABINET_OFFLINE")
    assert (await device.poll_commands()).json() == []


@pytest.mark.parametrize(
    ("command_type", "payload"),
    [
        ("setTargets", TARGETS | {"targetTempC": 9.99}),
        ("setTargets", TARGETS | {"targetTempC": 25.01}),
        ("setTargets", TARGETS | {"targetHumidity": 49.9}),
        ("setTargets", TARGETS | {"targetHumidity": 80.1}),
        ("light", {"powerOn": True}),
        ("light", {"lightOn": "yes"}),
        ("reboot", {}),
    ],
)
async def test_invalid_command_is_refused(cabinet, command_type, payload):
    response = await cabinet.send_command(command_type, payload)

    assert get_error(response) == (422, "VALIDATION_FAILED")


async def test_other_account_cannot_send_or_read_a_command(cabinet, other_user):
    command = (await cabinet.send_command("light", LIGHT_ON)).json()
    cabinet.owner = other_user

    assert (await cabinet.send_command("power", {"powerOn": False})).status_code == 404
    assert (await get_command(other_user, command))["code"] == "NOT_FOUND"


async def test_other_cabinet_cannot_use_a_command_id(cabinet, other_user, app, clock):
    command = (await cabinet.send_command("light", LIGHT_ON)).json()
    other_cabinet = await pair_device(other_user, FakeDevice(app, clock))

    assert (await other_cabinet.send_command("light", LIGHT_ON, command["id"])).status_code == 404
    assert (await other_cabinet.device.acknowledge_command(command)).status_code == 404
