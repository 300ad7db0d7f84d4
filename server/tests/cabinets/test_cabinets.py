import pytest

from tests.fixtures.application import get_error
from vitrine.cabinets.schemas import Targets


async def test_account_lists_only_its_own_cabinets(cabinet, other_user):
    assert (await other_user.get("/cabinets")).json() == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("GET", "/readings?range=7d")]
)
async def test_another_accounts_cabinet_is_not_found(cabinet, other_user, method, suffix):
    response = await other_user.request(method, cabinet.url + suffix, json={})

    assert get_error(response) == (404, "NOT_FOUND")


@pytest.mark.parametrize(("silent_seconds", "expected"), [(300, True), (301, False)])
async def test_cabinet_is_offline_after_five_minutes(cabinet, clock, silent_seconds, expected):
    clock.advance(seconds=silent_seconds)

    assert (await cabinet.get_record())["online"] is expected


async def test_name_and_thresholds_save_while_offline(cabinet, owner, clock):
    clock.advance(hours=1)
    changes = {"name": "Étagère 雪茄", "tempAlertMin": 12.5, "humAlertMax": 74}

    await owner.patch(cabinet.url, json=changes)

    expected = changes | {"online": False, "settingsState": "synced"}
    assert (await cabinet.get_record()).items() >= expected.items()


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"tempAlertMin": 21}, "tempAlertMin"),
        ({"humAlertMax": 61}, "humAlertMin"),
        ({"humAlertMax": 101}, "humAlertMax"),
        ({"name": "   "}, "name"),
        ({"name": "x" * 201}, "name"),
        ({"name": "a\0b"}, "name"),
        ({"name": None}, "name"),
        ({"targetTempC": 20}, "targetTempC"),
    ],
)
async def test_invalid_update_saves_nothing(cabinet, owner, changes, expected_field):
    record = await cabinet.get_record()

    response = await owner.patch(cabinet.url, json={"name": "Valid"} | changes)

    assert list(response.json()["fieldErrors"]) == [expected_field]
    assert await cabinet.get_record() == record


async def test_removal_unbinds_the_device(cabinet, owner, device):
    await owner.delete(cabinet.url)

    assert get_error(await device.report_readings()) == (401, "UNAUTHORIZED")
    assert get_error(await device.poll_commands()) == (401, "UNAUTHORIZED")


@pytest.mark.parametrize("table", ["cabinets", "readings", "hourly_readings", "commands"])
async def test_removal_deletes_the_cabinets_rows(cabinet, owner, database, table):
    await cabinet.send_command("light", {"lightOn": True})

    await owner.delete(cabinet.url)

    assert await database.fetchval(f"SELECT count(*) FROM {table}") == 0


async def test_panel_change_reaches_the_app(cabinet, device):
    device.change_state(lightOn=True, targetHumidity=72)

    await device.report_readings()

    assert (await cabinet.get_record()).items() >= {"lightOn": True, "targetHumidity": 72}.items()


async def test_delayed_report_undoes_nothing(cabinet, device):
    old_state = device.state
    device.change_state(lightOn=True)
    await device.report_readings()

    device.state = old_state
    await device.report_readings()

    assert (await cabinet.get_record())["lightOn"] is True


def test_every_fahrenheit_step_reads_back_as_typed():
    typed_values = [tenths / 10 for tenths in range(500, 771)]

    stored_values = [
        Targets(target_temp_c=(value - 32) * 5 / 9, target_humidity=70).target_temp_c
        for value in typed_values
    ]

    assert [round(value * 9 / 5 + 32, 1) for value in stored_values] == typed_values
