import asyncio

import pytest

from tests.fixtures.application import get_error
from tests.fixtures.collection import get_json, get_points
from tests.imports.support import get_values, import_file, post_file, preview_file
from vitrine.items import service as items_service

FILE = "Name,Quantity,Price\nSiglo VI,2,68\nSerie V,8,14\nOpus,many,30\n"
URLS = ["/imports/preview", "/imports"]


async def list_names(user):
    return sorted(item["name"] for item in await get_json(user, "/items"))


async def test_preview_stores_nothing(owner):
    preview = await preview_file(owner, FILE)

    assert (len(preview["items"]), await list_names(owner)) == (2, [])


async def test_import_adds_the_valid_rows(owner):
    result = await import_file(owner, FILE)

    assert result == {"addedCount": 2, "existingCount": 0, "errorCount": 1}
    assert (await list_names(owner), await get_points(owner)) == (["Serie V", "Siglo VI"], 10)


async def test_import_enters_the_value_log(owner):
    await import_file(owner, FILE)

    report = await get_json(owner, "/reports/2027-03")
    assert report["valueAtEnd"] == [{"currency": "USD", "amount": "248.00"}]


async def test_second_import_adds_nothing(owner):
    await import_file(owner, FILE)

    result = await import_file(owner, FILE, category="tea")

    assert (result["addedCount"], result["existingCount"]) == (0, 2)


async def test_concurrent_imports_add_each_row_once(owner):
    results = await asyncio.gather(import_file(owner, FILE), import_file(owner, FILE))

    assert sorted(result["addedCount"] for result in results) == [0, 2]


async def test_deleted_row_can_be_imported_repeatedly(owner):
    await import_file(owner, FILE)
    for _ in range(3):
        await owner.delete(f"/items/{(await get_json(owner, '/items'))[-1]['id']}")

        assert (await import_file(owner, FILE))["addedCount"] == 1
    assert await list_names(owner) == ["Serie V", "Siglo VI"]


async def test_two_accounts_import_the_same_file(owner, other_user):
    await import_file(owner, FILE)

    assert (await import_file(other_user, FILE))["addedCount"] == 2


async def test_cabinet_is_matched_by_name(owner, cabinet):
    name = (await cabinet.get_record())["name"].upper()

    preview = await preview_file(owner, f"Name,Location\nA,{name}\nB,Garage\n")

    assert get_values(preview, "cabinetId") == [cabinet.id, None]
    assert preview["unknownCabinets"] == ["Garage"]


async def test_default_cabinet_is_applied(owner, cabinet):
    await import_file(owner, FILE, cabinetId=cabinet.id)

    assert {item["cabinetId"] for item in await get_json(owner, "/items")} == {cabinet.id}


async def test_default_cabinet_of_another_account_is_not_found(other_user, cabinet):
    response = await post_file(other_user, "/imports", FILE, cabinetId=cabinet.id)

    assert get_error(response) == (404, "NOT_FOUND")


async def test_open_question_blocks_the_import(owner):
    response = await post_file(owner, "/imports", "Name,Date\nA,03/04/2026\nB,\n")

    assert (get_error(response), await list_names(owner)) == ((422, "IMPORT_QUESTION_OPEN"), [])


@pytest.mark.parametrize(
    "choices",
    [
        {"columns": ["name"]},
        {"columns": ["name", "name", None]},
        {"columns": [None, None, None]},
        {"storedAt": "2030-01-01"},
        {"quantity": -1},
    ],
)
async def test_invalid_choices_are_refused(owner, choices):
    response = await post_file(owner, "/imports", FILE, **choices)

    assert get_error(response) == (422, "VALIDATION_FAILED")


@pytest.mark.parametrize("url", URLS)
async def test_item_limit_refuses_the_whole_file(owner, item, url, monkeypatch):
    monkeypatch.setattr(items_service, "MAX_ITEM_COUNT", 2)

    response = await post_file(owner, url, FILE)

    assert get_error(response) == (409, "ITEM_LIMIT_REACHED")
    assert await list_names(owner) == [item["name"]]


@pytest.mark.parametrize("url", URLS)
@pytest.mark.parametrize("byte_count", [10_000_001, 11_000_000])
async def test_oversized_file_is_refused(owner, url, byte_count):
    response = await post_file(owner, url, b"a" * byte_count)

    assert get_error(response) == (413, "IMPORT_FILE_TOO_LARGE")


async def test_file_above_the_json_body_limit_is_accepted(owner):
    preview = await preview_file(owner, "Name,Notes\n" + f"A,{'note ' * 900}\n" * 300)

    assert len(preview["items"]) == 300
