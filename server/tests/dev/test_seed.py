from decimal import Decimal
from uuid import UUID

import pytest

from dev.seed import seed_account


@pytest.fixture
async def seeded_owner(owner, context):
    await seed_account(context, UUID((await owner.get("/me")).json()["id"]))
    return owner


async def test_seeded_account_is_at_level_four(seeded_owner):
    assert 800 <= (await seeded_owner.get("/me")).json()["points"] < 2000


async def test_seeded_account_has_over_a_year_of_reports(seeded_owner):
    reports = (await seeded_owner.get("/reports")).json()

    values = [r["valueAtEnd"][0]["amount"] for r in reports if r["kind"] == "month"]
    assert len(set(values)) > 12


async def test_seeded_report_agrees_with_the_items(seeded_owner):
    items = (await seeded_owner.get("/items")).json()

    report = (await seeded_owner.get("/reports/2027")).json()

    total = sum(item["quantity"] * Decimal(item["unitPrice"]) for item in items)
    assert report["valueAtEnd"] == [{"currency": "USD", "amount": str(total)}]
