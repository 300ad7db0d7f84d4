import pytest

from tests.fixtures.cabinets import pair_device
from tests.fixtures.collection import get_json
from vitrine.care.service import calculate_critical_humidity


async def report_hours(cabinet, hours_ago, **values):
    readings = [cabinet.device.build_reading(hours=age, **values) for age in hours_ago]
    (await cabinet.device.report_readings(*readings)).raise_for_status()


async def get_care(cabinet):
    return await get_json(cabinet.owner, f"{cabinet.url}/care")


@pytest.mark.parametrize(("temp_c", "expected"), [(21, 75.3), (13, 79.1)])
def test_critical_humidity_follows_the_curve(temp_c, expected):
    assert calculate_critical_humidity(temp_c) == pytest.approx(expected, abs=0.05)


async def test_cabinet_without_readings_has_not_enough_data(new_cabinet):
    risk = {"level": "notEnoughData", "exposureHours": 0}

    expected = {"measuredHours": 0, "timeInRangePercent": None, "mold": risk, "beetle": risk}
    assert await get_care(new_cabinet) == expected


@pytest.mark.parametrize(
    ("risk", "values"), [("mold", {"humidity": 80}), ("beetle", {"temp_c": 22.9})]
)
@pytest.mark.parametrize(
    ("hours", "level"), [(11, "low"), (12, "elevated"), (71, "elevated"), (72, "high")]
)
async def test_level_follows_the_hours_of_exposure(new_cabinet, risk, values, hours, level):
    await report_hours(new_cabinet, range(hours), **values)
    await report_hours(new_cabinet, range(hours, 168))

    assert (await get_care(new_cabinet))[risk] == {"level": level, "exposureHours": hours}


@pytest.mark.parametrize(("measured_hours", "level"), [(157, "low"), (156, "notEnoughData")])
async def test_missing_hours_never_count_as_low_risk(new_cabinet, measured_hours, level):
    await report_hours(new_cabinet, range(measured_hours))

    assert (await get_care(new_cabinet))["mold"]["level"] == level


async def test_measured_exposure_shows_despite_missing_hours(new_cabinet):
    await report_hours(new_cabinet, range(12), humidity=85)

    assert (await get_care(new_cabinet))["mold"]["level"] == "elevated"


@pytest.mark.parametrize(("temp_c", "expected"), [(21, 1), (13, 0)])
async def test_mold_exposure_depends_on_the_temperature(new_cabinet, temp_c, expected):
    await report_hours(new_cabinet, [0], temp_c=temp_c, humidity=77)

    assert (await get_care(new_cabinet))["mold"]["exposureHours"] == expected


async def test_hour_exactly_at_the_beetle_limit_is_no_exposure(new_cabinet, device):
    for age in range(30):
        await device.report_readings(device.build_reading(temp_c=22.8, minutes=age))

    assert (await get_care(new_cabinet))["beetle"]["exposureHours"] == 0


async def test_time_in_range_is_a_share_of_the_measured_hours_of_seven_days(new_cabinet):
    await report_hours(new_cabinet, range(30))
    await report_hours(new_cabinet, range(158, 200), temp_c=10)

    assert (await get_care(new_cabinet))["timeInRangePercent"] == 75


async def test_only_a_cigar_cabinet_has_a_beetle_risk(owner, device):
    cellar = await pair_device(owner, device, name="Cellar", category="wine")

    assert (await get_care(cellar))["beetle"] is None


async def test_cabinet_of_another_account_is_not_found(other_user, cabinet):
    assert (await other_user.get(f"{cabinet.url}/care")).status_code == 404
