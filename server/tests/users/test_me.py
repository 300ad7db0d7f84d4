from dataclasses import replace

import pytest

PHONE_SETTINGS = {"locale": "de", "unit": "F", "currency": "EUR", "timeZone": "Europe/Berlin"}


async def test_sign_up_stores_the_phone_settings(sign_in):
    user = await sign_in(**PHONE_SETTINGS)

    assert (await user.get("/me")).json().items() >= PHONE_SETTINGS.items()


async def test_sign_in_from_another_time_zone_changes_nothing(sign_in):
    await sign_in(**PHONE_SETTINGS)

    user = await sign_in(timeZone="Asia/Tokyo", currency="JPY")

    assert (await user.get("/me")).json().items() >= PHONE_SETTINGS.items()


async def test_unknown_phone_settings_do_not_block_sign_up(sign_in):
    user = await sign_in(timeZone="GMT+01:00", currency="ZZZ")

    assert (await user.get("/me")).json().items() >= {"timeZone": "UTC", "currency": "USD"}.items()


async def test_update_changes_only_the_given_fields(owner):
    before = (await owner.get("/me")).json()

    await owner.patch("/me", json={"timeZone": "Pacific/Auckland"})

    assert (await owner.get("/me")).json() == before | {"timeZone": "Pacific/Auckland"}


@pytest.mark.parametrize(
    "changes",
    [{"timeZone": "Mars/Base"}, {"currency": "ZZZ"}, {"locale": "xx"}, {"unit": None}, {"x": 1}],
)
async def test_invalid_update_names_the_field(owner, changes):
    response = await owner.patch("/me", json=changes)

    assert response.status_code == 422
    assert response.json()["fieldErrors"].keys() == changes.keys()


async def test_points_are_the_sum_of_the_registered_counters(owner, context):
    async def count_seven_points(_session, _user_id):
        return 7

    context.hooks = replace(context.hooks, count_points=[count_seven_points] * 2)

    assert (await owner.get("/me")).json()["points"] == 14


async def test_deletion_revokes_every_token(owner, sign_in):
    second_phone = await sign_in()

    await owner.delete("/me")

    assert (await second_phone.get("/cabinets")).status_code == 401


async def test_deletion_unbinds_devices(cabinet):
    await cabinet.owner.delete("/me")

    assert (await cabinet.device.report_readings()).status_code == 401


async def test_deleted_address_signs_up_to_an_empty_account(cabinet, sign_in):
    await cabinet.owner.delete("/me")

    user = await sign_in()

    assert (await user.get("/cabinets")).json() == []
