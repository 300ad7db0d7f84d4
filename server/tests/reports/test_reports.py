import pytest

from tests.fixtures.collection import create_item, create_tasting, get_json, patch_json


def build_totals(**amounts):
    return [{"currency": currency, "amount": amount} for currency, amount in amounts.items()]


async def test_new_account_has_the_current_periods_with_zeros(owner):
    zeros = {"itemsAdded": 0, "tastings": 0, "valueAtEnd": []}
    in_progress = {"inProgress": True, "generatedAt": None}

    assert await get_json(owner, "/reports") == [
        {"period": "2027", "kind": "year"} | in_progress | zeros,
        {"period": "2027-03", "kind": "month"} | in_progress | zeros,
    ]


async def test_idle_month_has_zeros_and_carries_the_value(owner, item, clock):
    clock.advance(days=60)

    report = await get_json(owner, "/reports/2027-04")

    assert (report["itemsAdded"], report["tastings"], report["inProgress"]) == (0, 0, False)
    assert report["valueAtStart"] == report["valueAtEnd"] == build_totals(USD="180.00")


async def test_each_currency_has_its_own_exact_total(owner):
    await create_item(owner, quantity=9999, unitPrice="1000000")
    await create_item(owner, quantity=3, unitPrice="0.10")
    await create_item(owner, currency="JPY", unitPrice="100")
    await create_item(owner, currency="KWD", unitPrice="0.001")

    report = await get_json(owner, "/reports/2027-03")

    assert report["valueAtEnd"] == build_totals(JPY="1200", KWD="0.012", USD="9999000000.30")


async def test_currency_change_moves_the_value(owner, item):
    await patch_json(owner, f"/items/{item['id']}", currency="EUR", quantity=2)

    report = await get_json(owner, "/reports/2027-03")

    assert report["valueAtEnd"] == build_totals(EUR="30.00")
    assert report["additions"][0].items() >= {"currency": "EUR", "quantity": 2}.items()


async def test_later_price_edit_leaves_a_closed_month_as_it_was(owner, item, clock):
    clock.advance(days=31)
    expected = await get_json(owner, "/reports/2027-03")

    await patch_json(owner, f"/items/{item['id']}", unitPrice="20")

    assert await get_json(owner, "/reports/2027-03") == expected
    assert (await get_json(owner, "/reports/2027-04"))["valueAtEnd"] == build_totals(USD="240.00")


async def test_later_deletion_leaves_a_month_that_the_job_has_not_closed_yet(owner, item, clock):
    clock.advance(days=31)

    await owner.delete(f"/items/{item['id']}")

    report = await get_json(owner, "/reports/2027-03")
    assert (report["itemsAdded"], report["valueAtEnd"]) == (1, build_totals(USD="180.00"))
    assert report["additions"][0].items() >= {"quantity": 12, "deleted": True}.items()


async def test_item_deleted_in_its_first_month_is_no_addition(owner, item):
    await owner.delete(f"/items/{item['id']}")

    report = await get_json(owner, "/reports/2027")

    assert (report["itemsAdded"], report["additions"], report["valueAtEnd"]) == (0, [], [])


async def test_addition_counts_on_receipt_and_not_on_its_stored_date(owner):
    await create_item(owner, storedAt="2026-04-17")

    reports = [await get_json(owner, f"/reports/{period}") for period in ("2026-04", "2027-03")]

    assert [report["itemsAdded"] for report in reports] == [0, 1]


async def test_additions_are_the_newest_fifty(owner, clock):
    for index in range(51):
        clock.advance(seconds=1)
        await create_item(owner, name=str(index))

    report = await get_json(owner, "/reports/2027-03")

    assert report["itemsAdded"] == 51
    assert [int(addition["name"]) for addition in report["additions"]] == [*range(50, 0, -1)]


async def test_backdated_tasting_updates_a_closed_month(owner, item, clock):
    clock.advance(days=31)
    await get_json(owner, "/reports")

    await create_tasting(owner, item, at="2027-03-31")

    reports = await get_json(owner, "/reports")
    counts = {report["period"]: report["tastings"] for report in reports}
    assert counts == {"2027": 1, "2027-04": 0, "2027-03": 1}


async def test_tasting_from_before_sign_up_adds_its_periods(owner, item):
    await create_tasting(owner, item, at="2019-06-01")

    reports = await get_json(owner, "/reports")

    assert [report["period"] for report in reports] == ["2027", "2027-03", "2019", "2019-06"]


async def test_deleted_tasting_is_not_counted(owner, item):
    await owner.delete(f"/tastings/{(await create_tasting(owner, item))['id']}")

    report = await get_json(owner, "/reports/2027-03")

    assert (report["tastings"], report["bestTastings"]) == (0, [])


@pytest.mark.parametrize(
    ("period", "first_month", "expected"),
    [
        ("2027-03", "2026-04", [1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]),
        ("2027", "2027-01", [0, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0]),
    ],
)
async def test_tastings_by_month_cover_twelve_months(owner, item, period, first_month, expected):
    for at in ("2026-03-31", "2026-04-01", "2027-03-01", "2027-03-02"):
        await create_tasting(owner, item, at=at)

    months = (await get_json(owner, f"/reports/{period}"))["tastingsByMonth"]

    assert (months[0]["month"], [month["count"] for month in months]) == (first_month, expected)


async def test_best_tastings_are_the_top_five_of_the_period(owner, item):
    await create_tasting(owner, item, at="2027-02-28", rating=5)
    for rating in (1, 4, 2, 5, 3, 4):
        await create_tasting(owner, item, rating=rating)

    report = await get_json(owner, "/reports/2027-03")

    assert [tasting["rating"] for tasting in report["bestTastings"]] == [5, 4, 4, 3, 2]


async def test_month_has_a_daily_trend_up_to_today(owner, item, clock):
    clock.advance(days=1)
    await create_tasting(owner, item, reduceQuantity=True)

    trend = (await get_json(owner, "/reports/2027-03"))["valueTrend"]

    assert trend[8:] == [
        {"date": "2027-03-09", "totals": []},
        {"date": "2027-03-10", "totals": build_totals(USD="180.00")},
        {"date": "2027-03-11", "totals": build_totals(USD="165.00")},
    ]


async def test_year_has_a_monthly_trend_up_to_today(owner, item, clock):
    clock.advance(days=31)
    await create_item(owner)

    assert (await get_json(owner, "/reports/2027"))["valueTrend"] == [
        {"date": "2027-01-31", "totals": []},
        {"date": "2027-02-28", "totals": []},
        {"date": "2027-03-31", "totals": build_totals(USD="180.00")},
        {"date": "2027-04-10", "totals": build_totals(USD="360.00")},
    ]


async def test_closed_year_sums_its_months(owner, item, clock):
    clock.advance(days=100)
    await create_item(owner)
    clock.advance(days=200)
    await create_item(owner)

    report = await get_json(owner, "/reports/2027")

    assert (report["inProgress"], report["itemsAdded"], len(report["additions"])) == (False, 2, 2)
    assert report["valueAtEnd"] == build_totals(USD="360.00")


@pytest.mark.parametrize(
    ("period", "status_code"),
    [("1900-01", 200), ("2027-04", 404), ("2028", 404), ("2027-13", 422), ("0000", 422)],
)
async def test_only_a_period_that_has_begun_exists(owner, period, status_code):
    assert (await owner.get(f"/reports/{period}")).status_code == status_code


async def test_report_has_nothing_of_another_account(owner, other_user, item):
    expected = await get_json(other_user, "/reports/2027")
    await create_tasting(owner, await create_item(owner))

    assert await get_json(other_user, "/reports/2027") == expected
