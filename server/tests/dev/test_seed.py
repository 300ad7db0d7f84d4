from decimal import Decimal
from uuid import UUID

import pytest

from dev.seed import seed_account


@pytest.fixture
async def seeded(owner, context):
    await seed_account(context, UUID((await owner.get("/me")).json()["id"]))
    return owner


async def test_seeded_account_is_at_level_four(seeded):
    assert 800 <= (await seeded.get("/me")).json()["points"] < 2000


async def test_seeded_account_has_over_a_year_of_reports(seeded):
    reports = (await seeded.get("/reports")).json()

    values = [r["valueAtEnd"][0]["amount"] for r in reports if r["kind"] == "month"]
    assert len(set(values)) > 12


async def test_seeded_report_agrees_with_the_items(seeded):
    items = (await seeded.get("/items")).json()

    report = (await seeded.get("/reports/2027")).json()

    total = sum(item["quantity"] * Decimal(item["unitPrice"]) for item in items)
    assert report["valueAtEnd"] == [{"currency": "USD", "amount": str(total)}]
