import asyncio
from uuid import UUID, uuid4

import pytest

from tests.fixtures.application import get_error
from tests.fixtures.collection import (
    build_item,
    create_item,
    get_json,
    get_points,
    patch_json,
    post_json,
)
from vitrine.items.schemas import ItemCreate
from vitrine.items.service import MAX_ITEM_COUNT, insert_items


async def test_created_item_is_listed_as_it_was_sent(owner, cabinet):
    body = build_item(cabinetId=cabinet.id, unitPrice="15.00", notes="Line one\n雪茄")

    created = await post_json(owner, "/items", body)

    assert created.items() >= body.items()
    assert await get_json(owner, "/items") == [created]


async def test_items_are_ordered_by_creation_time_then_id(owner, clock):
    low_id, middle_id, high_id = sorted(str(uuid4()) for _ in range(3))
    await create_item(owner, id=high_id)
    await create_item(owner, id=middle_id)
    clock.advance(seconds=1)
    await create_item(owner, id=low_id)

    items = await get_json(owner, "/items")

    assert [item["id"] for item in items] == [middle_id, high_id, low_id]


@pytest.mark.parametrize(
    ("currency", "sent", "expected"),
    [
        ("USD", "1000000", "1000000.00"),
        ("EUR", "0", "0.00"),
        ("JPY", "1200.00", "1200"),
        ("KWD", "1.234", "1.234"),
        # CLDR gives these two currencies no fraction digits.
        ("IQD", "1.234", "1.234"),
        ("MGA", "1.25", "1.25"),
    ],
)
async def test_price_has_the_iso_digits_of_its_currency(owner, currency, sent, expected):
    item = await create_item(owner, currency=currency, unitPrice=sent)

    assert item["unitPrice"] == expected


@pytest.mark.parametrize(
    "changes",
    [
        {"quantity": -1},
        {"quantity": 10_000},
        {"quantity": 1.5},
        {"unitPrice": "1000000.01"},
        {"unitPrice": "-1"},
        {"unitPrice": "1.005"},
        {"unitPrice": "NaN"},
        {"unitPrice": 15.5},
        {"currency": "ZZZ"},
        {"name": "  "},
        {"name": "x" * 201},
        {"brand": "x" * 201},
        {"notes": "x" * 5001},
        {"notes": "\x00"},
        {"storedAt": "2027-03-12"},
        {"storedAt": "0001-01-01"},
    ],
    ids=lambda changes: str(changes)[:30],
)
async def test_invalid_field_is_named_and_changes_nothing(owner, item, changes):
    responses = [
        await owner.post("/items", json=build_item(**changes)),
        await owner.patch(f"/items/{item['id']}", json=changes),
    ]

    assert [response.json()["fieldErrors"].keys() for response in responses] == [changes.keys()] * 2
    assert await get_json(owner, "/items") == [item]


async def test_date_that_has_begun_only_at_utc_plus_14_is_accepted(owner):
    assert (await create_item(owner, storedAt="2027-03-11"))["storedAt"] == "2027-03-11"


@pytest.mark.parametrize("time_zone", ["Pacific/Auckland", "America/Los_Angeles"])
async def test_stored_date_is_the_same_in_every_time_zone(sign_in, time_zone):
    user = await sign_in(timeZone=time_zone)

    assert (await create_item(user, storedAt="2026-04-17"))["storedAt"] == "2026-04-17"


async def test_currency_change_adjusts_the_digits(owner, item):
    assert (await patch_json(owner, f"/items/{item['id']}", currency="JPY"))["unitPrice"] == "15"


async def test_currency_change_that_would_round_the_price_is_refused(owner):
    item = await create_item(owner, unitPrice="15.50")

    response = await owner.patch(f"/items/{item['id']}", json={"currency": "JPY"})

    assert response.json()["fieldErrors"].keys() == {"unitPrice"}


async def test_last_write_wins_for_each_field(owner, item):
    url = f"/items/{item['id']}"

    await patch_json(owner, url, quantity=5, name="First")
    await patch_json(owner, url, name="Second")

    assert await get_json(owner, "/items") == [item | {"quantity": 5, "name": "Second"}]


async def test_item_with_quantity_zero_stays(owner, item):
    await patch_json(owner, f"/items/{item['id']}", quantity=0)

    assert await get_json(owner, "/items") == [item | {"quantity": 0}]


async def test_repeated_creation_keeps_later_edits(owner, item):
    edited = await patch_json(owner, f"/items/{item['id']}", quantity=3)

    assert await create_item(owner, id=item["id"]) == edited


async def test_concurrent_repeats_create_one_item(owner):
    body = build_item()

    await asyncio.gather(*(post_json(owner, "/items", body) for _ in range(5)))

    assert await get_points(owner) == 5


async def test_repeated_creation_does_not_restore_a_deleted_item(owner, item):
    await owner.delete(f"/items/{item['id']}")

    response = await owner.post("/items", json=build_item(id=item["id"]))

    assert get_error(response) == (404, "NOT_FOUND")
    assert await get_json(owner, "/items") == []


async def test_deletion_beats_a_later_edit(owner, item):
    await owner.delete(f"/items/{item['id']}")

    response = await owner.patch(f"/items/{item['id']}", json={"quantity": 1})

    assert get_error(response) == (404, "NOT_FOUND")


async def test_repeated_deletion_succeeds_and_removes_the_value_once(owner, item, database):
    responses = [await owner.delete(f"/items/{item['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await database.fetchval("SELECT sum(amount) FROM value_changes") == 0


async def test_deletion_erases_the_notes(owner, database):
    item = await create_item(owner, notes="In the safe")

    await owner.delete(f"/items/{item['id']}")

    assert await database.fetchval("SELECT count(notes) FROM items") == 0


async def test_deletion_removes_the_points(owner, item):
    await owner.delete(f"/items/{item['id']}")

    assert await get_points(owner) == 0


async def test_items_outlive_their_cabinet(owner, cabinet):
    item = await create_item(owner, cabinetId=cabinet.id)

    await owner.delete(cabinet.url)

    assert await get_json(owner, "/items") == [item | {"cabinetId": None}]


async def test_removed_cabinet_in_a_queued_edit_becomes_none(owner, cabinet, item):
    await owner.delete(cabinet.url)

    created = await create_item(owner, cabinetId=cabinet.id)
    updated = await patch_json(owner, f"/items/{item['id']}", cabinetId=cabinet.id)

    assert (created["cabinetId"], updated["cabinetId"]) == (None, None)


async def test_cabinet_of_another_account_is_not_found(other_user, cabinet):
    item = await create_item(other_user)

    responses = [
        await other_user.post("/items", json=build_item(cabinetId=cabinet.id)),
        await other_user.patch(f"/items/{item['id']}", json={"cabinetId": cabinet.id}),
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_item_of_another_account_is_not_found(other_user, item):
    responses = [
        await other_user.post("/items", json=build_item(id=item["id"])),
        await other_user.patch(f"/items/{item['id']}", json={"quantity": 1}),
        await other_user.delete(f"/items/{item['id']}"),
    ]

    assert [response.status_code for response in responses] == [404] * 3
    assert await get_json(other_user, "/items") == []


async def test_concurrent_creations_stop_at_the_item_limit(owner, item, context, clock):
    requests = [ItemCreate(**build_item()) for _ in range(MAX_ITEM_COUNT - 2)]
    async with context.create_session.begin() as session:
        await insert_items(session, UUID(item["ownerId"]), requests, clock())

    responses = await asyncio.gather(*(owner.post("/items", json=build_item()) for _ in range(3)))

    refusals = [get_error(response) for response in responses if response.is_error]
    assert refusals == [(409, "ITEM_LIMIT_REACHED")] * 2
    assert len(await get_json(owner, "/items")) == 10_000
