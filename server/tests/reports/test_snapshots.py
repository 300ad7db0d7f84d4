import asyncio
from datetime import datetime

import pytest

from tests.fixtures.collection import create_item, get_json, patch_json
from vitrine.reports.snapshots import generate_reports


@pytest.fixture
def list_stored_periods(context, database):
    async def run_job_and_list_periods():
        await generate_reports(context)
        return sorted(row[0] for row in await database.fetch("SELECT period FROM report_snapshots"))

    return run_job_and_list_periods


async def count_additions_by_month(user):
    reports = await get_json(user, "/reports")
    return {row["period"]: row["itemsAdded"] for row in reports if row["kind"] == "month"}


async def test_month_closes_at_midnight_in_the_users_time_zone(sign_in, clock, list_stored_periods):
    await sign_in(timeZone="America/Los_Angeles")
    clock.now = datetime.fromisoformat("2027-04-01T06:59:59Z")
    assert await list_stored_periods() == []

    clock.advance(seconds=1)

    assert await list_stored_periods() == ["2027-03"]


async def test_job_catches_up_on_months_and_years(owner, clock, list_stored_periods):
    clock.now = datetime.fromisoformat("2028-02-03T00:00:00Z")

    months = [f"2027-{month:02}" for month in range(3, 13)]
    assert await list_stored_periods() == ["2027", *months, "2028-01"]


async def test_job_continues_after_a_closed_year(owner, clock, list_stored_periods):
    clock.now = datetime.fromisoformat("2028-01-01T00:00:00Z")
    await list_stored_periods()

    clock.advance(days=31)

    assert (await list_stored_periods())[-1] == "2028-01"


async def test_workers_and_requests_store_each_period_once(
    owner, context, clock, start_worker, list_stored_periods
):
    other_context = (await start_worker()).state.context
    clock.advance(days=31)

    await asyncio.gather(
        generate_reports(context), generate_reports(other_context), get_json(owner, "/reports")
    )

    assert await list_stored_periods() == ["2027-03"]


async def test_item_added_late_on_31_january_in_los_angeles_counts_in_january(sign_in, clock):
    clock.now = datetime.fromisoformat("2027-02-01T07:30:00Z")
    user = await sign_in(timeZone="America/Los_Angeles")
    await create_item(user)

    clock.advance(days=1)

    assert await count_additions_by_month(user) == {"2027-02": 0, "2027-01": 1}


async def test_item_added_at_midnight_counts_in_the_new_month(owner, clock):
    clock.now = datetime.fromisoformat("2027-04-01T00:00:00Z")

    await create_item(owner)

    assert await count_additions_by_month(owner) == {"2027-04": 1, "2027-03": 0}


@pytest.mark.parametrize(
    ("old_zone", "new_zone", "changed_at", "expected"),
    [
        ("Pacific/Auckland", "America/Los_Angeles", "2027-03-31T21:00:00Z", (0, 1)),
        ("America/Los_Angeles", "Pacific/Auckland", "2027-04-01T08:00:00Z", (1, 0)),
    ],
)
async def test_change_of_time_zone_counts_each_item_once(
    sign_in, context, clock, old_zone, new_zone, changed_at, expected
):
    user = await sign_in(timeZone=old_zone)
    clock.now = datetime.fromisoformat("2027-03-31T20:00:00Z")
    await create_item(user)
    clock.now = datetime.fromisoformat(changed_at)
    await generate_reports(context)

    await patch_json(user, "/me", timeZone=new_zone)

    counts = await count_additions_by_month(user)
    assert (counts["2027-03"], counts["2027-04"]) == expected
    assert (await get_json(user, "/reports/2027-04"))["valueTrend"][0]["date"] == "2027-04-01"
