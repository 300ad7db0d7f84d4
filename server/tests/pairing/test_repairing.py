from tests.fixtures.application import get_error
from tests.fixtures.cabinets import FakeDevice, pair_device, start_pairing


async def test_change_wifi_keeps_record_settings_and_history(cabinet, owner, device):
    await owner.patch(cabinet.url, json={"name": "Renamed", "humAlertMax": 72})
    record, chart = await cabinet.get_record(), await cabinet.get_chart("24h")

    await pair_device(owner, device, cabinetId=cabinet.id)

    assert (await owner.get("/cabinets")).json() == [record]
    assert await cabinet.get_chart("24h") == chart


async def test_change_wifi_returns_no_initial_targets(cabinet, owner, device):
    pairing = await start_pairing(owner, cabinetId=cabinet.id)

    response = await device.claim_token(pairing["pairingToken"])

    assert response.json()["initialTargets"] is None


async def test_adding_an_owned_device_again_keeps_its_record(cabinet, owner, device):
    record = await cabinet.get_record()

    await pair_device(owner, device, name="Another name", category="wine")

    assert (await owner.get("/cabinets")).json() == [record]


async def test_change_wifi_moves_the_record_to_a_new_secret(cabinet, owner, app, clock):
    reset_device = FakeDevice(app, clock)

    paired_again = await pair_device(owner, reset_device, cabinetId=cabinet.id)

    assert paired_again.id == cabinet.id
    assert (await reset_device.report_readings()).status_code == 200
    assert (await cabinet.device.report_readings()).status_code == 401


async def test_change_wifi_of_another_accounts_cabinet_is_not_found(cabinet, other_user):
    response = await other_user.post("/pairing", json={"cabinetId": cabinet.id})

    assert get_error(response) == (404, "NOT_FOUND")


async def test_old_owner_keeps_an_unpaired_record(cabinet, other_user, device):
    new_record = await pair_device(other_user, device)

    assert new_record.id != cabinet.id
    assert (await cabinet.get_record()).items() >= {"paired": False, "online": False}.items()


async def test_owners_do_not_see_each_others_readings(cabinet, other_user, device, clock):
    new_record = await pair_device(other_user, device)
    clock.advance(minutes=1)

    await device.report_readings(device.build_reading(temp_c=20))

    assert [point["tempC"] for point in (await cabinet.get_chart("24h"))["dataPoints"]] == [18]
    assert [point["tempC"] for point in (await new_record.get_chart("24h"))["dataPoints"]] == [20]


async def test_old_owner_cannot_command_the_device(cabinet, other_user, device):
    await pair_device(other_user, device)

    response = await cabinet.send_command("light", {"lightOn": True})

    assert get_error(response) == (409, "CABINET_UNPAIRED")


async def test_old_owners_pending_command_is_not_delivered(cabinet, other_user, device):
    await cabinet.send_command("power", {"powerOn": False})

    await pair_device(other_user, device)

    assert (await device.poll_commands()).json() == []


async def test_repeated_old_claim_does_not_take_the_device_back(owner, other_user, device):
    old_token = (await start_pairing(owner))["pairingToken"]
    await device.claim_token(old_token)
    await pair_device(other_user, device)

    assert get_error(await device.claim_token(old_token)) == (401, "PAIRING_TOKEN_INVALID")


async def test_returning_device_gets_its_old_record_and_targets(cabinet, owner, other_user, device):
    await pair_device(other_user, device, name="Cellar", category="wine")

    response = await device.claim_token((await start_pairing(owner))["pairingToken"])

    assert response.json()["initialTargets"] == {"targetTempC": 18, "targetHumidity": 69}
    assert (await cabinet.get_record())["paired"] is True
