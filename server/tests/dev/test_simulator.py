from datetime import UTC, datetime

import pytest

from dev.simulator.app import create_simulator_app
from dev.simulator.fleet import Fleet
from tests.fixtures.application import create_client, wait_until
from tests.fixtures.cabinets import PairedCabinet, get_pairing_result, start_pairing

URL = "/cabinets/ABCD1234EFGH5678"
PASSWORD = 'a+b&c%20"d '


@pytest.fixture
def clock(clock):
    """The simulator's clock runs, so the server's starts at the same time."""
    clock.now = datetime.now(UTC)
    return clock


@pytest.fixture
async def simulator(app):
    fleet = Fleet(create_client(app), demo=False, state_path=None)
    yield create_client(create_simulator_app(fleet))
    await fleet.shut_down()


async def post_setup(simulator, pairing):
    body = {"ssid": "Café", "password": PASSWORD, "serverUrl": "https://api.vitrine.example"}
    await simulator.post(f"{URL}/setup", json=body | {"pairingToken": pairing["pairingToken"]})


@pytest.fixture
async def simulated_cabinet(simulator, owner):
    pairing = await start_pairing(owner)
    await post_setup(simulator, pairing)

    async def is_online():
        return any(cabinet["online"] for cabinet in (await owner.get("/cabinets")).json())

    await wait_until(is_online)
    return PairedCabinet((await get_pairing_result(owner, pairing))["cabinetId"], owner, None)


async def switch_light_on(cabinet):
    command = (await cabinet.send_command("light", {"lightOn": True})).json()
    return f"/commands/{command['id']}"


async def test_setup_receives_the_credentials_unchanged(simulator, simulated_cabinet):
    description = (await simulator.get(URL)).json()

    assert (description["ssid"], description["password"]) == ("Café", PASSWORD)


@pytest.mark.parametrize(
    ("fault", "expected"),
    [
        ("rejectPassword", "authFailed"),
        ("networkMissing", "networkNotFound"),
        ("cloudUnreachable", "connected"),
    ],
)
async def test_setup_fault_sets_the_status(simulator, owner, fault, expected):
    await simulator.patch(URL, json={fault: True})

    await post_setup(simulator, await start_pairing(owner))

    assert (await simulator.get(f"{URL}/setup/status")).json() == {"status": expected}


@pytest.mark.parametrize(("fails", "expected"), [(False, "acked"), (True, "failed")])
async def test_command_is_acknowledged(simulator, simulated_cabinet, owner, fails, expected):
    await simulator.patch(URL, json={"failCommands": fails})

    command_url = await switch_light_on(simulated_cabinet)

    command = (await owner.get(command_url, params={"timeoutSeconds": 8})).json()
    assert (command["status"], command["cabinet"]["lightOn"]) == (expected, not fails)


async def test_held_acknowledgement_is_sent_on_release(simulator, simulated_cabinet, owner):
    await simulator.patch(URL, json={"holdAcks": True})
    command_url = await switch_light_on(simulated_cabinet)

    async def has_received_command():
        return (await simulator.get(URL)).json()["commands"]

    await wait_until(has_received_command)
    assert (await owner.get(command_url)).json()["status"] == "sent"

    await simulator.patch(URL, json={"holdAcks": False})

    assert (await owner.get(command_url)).json()["status"] == "acked"


async def test_panel_change_is_reported(simulator, simulated_cabinet):
    await simulator.post(f"{URL}/panel", json={"targetHumidity": 72})

    assert (await simulated_cabinet.get_record())["targetHumidity"] == 72


async def test_reading_follows_the_servers_clock(simulator, simulated_cabinet, clock):
    clock.advance(hours=3)

    await simulator.post(f"{URL}/readings", json={"tempC": 19, "humidity": 85})

    assert (await simulated_cabinet.get_record())["online"] is True


async def test_readings_are_buffered_while_offline(simulator, simulated_cabinet, database):
    async def has_stored_reading():
        return await database.fetchval("SELECT true FROM readings WHERE humidity = 85")

    await simulator.patch(URL, json={"offline": True})
    await simulator.post(f"{URL}/readings", json={"tempC": 19, "humidity": 85})
    assert not await has_stored_reading()

    await simulator.patch(URL, json={"offline": False})

    await wait_until(has_stored_reading)
