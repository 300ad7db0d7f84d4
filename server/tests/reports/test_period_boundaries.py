from datetime import UTC, datetime

import pytest

from tests.fixtures.collection import create_item, get_json


@pytest.mark.parametrize(
    ("time_zone", "sign_up_at", "expected"),
    [
        ("America/Los_Angeles", datetime(2027, 4, 1, 2, tzinfo=UTC), "2027-03"),
        ("Pacific/Auckland", datetime(2027, 3, 31, 20, tzinfo=UTC), "2027-04"),
    ],
)
async def test_first_month_is_that_of_the_local_sign_up_date(
    sign_in, clock, time_zone, sign_up_at, expected
):
    clock.now = sign_up_at
    user = await sign_in(timeZone=time_zone)
    await create_item(user)

    reports = await get_json(user, "/reports")

    months = [report for report in reports if report["kind"] == "month"]
    assert [(month["period"], month["itemsAdded"]) for month in months] == [(expected, 1)]


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2028-01-01T07:59:59Z", 0), ("2028-01-01T08:00:00Z", 1)]
)
async def test_year_closes_at_local_midnight_on_1_january(
    sign_in, clock, run_jobs, database, now, expected_count
):
    await sign_in(timeZone="America/Los_Angeles")
    clock.now = datetime.fromisoformat(now)

    await run_jobs()

    query = "SELECT count(*) FROM report_snapshots WHERE period = '2027'"
    assert await database.fetchval(query) == expected_count
