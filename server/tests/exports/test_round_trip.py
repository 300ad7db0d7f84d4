from datetime import date
from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from tests.fixtures.collection import create_item, get_json, patch_json
from tests.imports.support import get_row_errors, import_file, preview_file
from vitrine.money import get_digit_count

FIELDS = (
    *("name", "brand", "category", "quantity", "unitPrice", "currency", "storedAt"),
    *("cabinetId", "notes"),
)
FRAGMENTS = [*"=+-@'\"\t\r\n ,;|\\", "\r\n", "é", "茶", "🍷", "Total", "n/a", "name", "1,200"]
TEXT = st.lists(
    st.sampled_from(FRAGMENTS) | st.characters(codec="utf-8", exclude_characters="\x00"),
    max_size=8,
).map("".join)


@st.composite
def generate_item(draw):
    currency = draw(st.sampled_from(["USD", "JPY", "KWD"]))
    unit_price = draw(st.decimals(0, Decimal(1_000_000), places=get_digit_count(currency)))
    return {
        "name": draw(TEXT.filter(str.strip)),
        "brand": draw(TEXT),
        "category": draw(st.sampled_from(["cigar", "wine", "watch", "tea"])),
        "quantity": draw(st.integers(0, 9999)),
        "unitPrice": f"{unit_price:f}",
        "currency": currency,
        "storedAt": str(draw(st.dates(date(1900, 1, 1), date(2027, 3, 10)))),
        "notes": draw(TEXT) or None,
    }


async def list_values(user):
    items = await get_json(user, "/items")
    return sorted(([item[field] for field in FIELDS] for item in items), key=repr)


async def download_items(user):
    return (await user.get("/exports/items")).raise_for_status().content


async def delete_items(user):
    for item in await get_json(user, "/items"):
        await user.delete(f"/items/{item['id']}")


@pytest.mark.parametrize("locale", ["en", "de"])
@seed(7)
@settings(
    max_examples=40,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(st.lists(st.tuples(generate_item(), st.booleans()), min_size=1, max_size=4))
async def test_exported_items_import_back_unchanged(owner, cabinet, locale, entries):
    await delete_items(owner)
    await patch_json(owner, "/me", locale=locale)
    for values, has_cabinet in entries:
        await create_item(owner, **values, cabinetId=cabinet.id if has_cabinet else None)
    expected, content = await list_values(owner), await download_items(owner)
    await delete_items(owner)

    await import_file(owner, content)

    assert await list_values(owner) == expected


async def test_export_adds_no_duplicates_to_its_own_account(owner, item):
    result = await import_file(owner, await download_items(owner))

    assert (result["addedCount"], result["existingCount"]) == (0, 1)


async def test_restored_item_is_not_restored_twice(owner, item):
    content = await download_items(owner)
    await delete_items(owner)
    await import_file(owner, content)

    assert (await import_file(owner, content + b"\r\n"))["addedCount"] == 0


async def test_another_account_gets_its_own_ids(owner, other_user, cabinet):
    item = await create_item(owner, cabinetId=cabinet.id)

    await import_file(other_user, await download_items(owner))

    (copy,) = await get_json(other_user, "/items")
    assert (copy["name"], copy["cabinetId"]) == (item["name"], None)
    assert copy["id"] != item["id"]
    assert await get_json(owner, "/items") == [item]


async def test_copied_row_is_reported(owner, item):
    content = await download_items(owner)

    preview = await preview_file(owner, content + content.splitlines()[1])

    assert get_row_errors(preview) == [(3, "DUPLICATE_ID")]
