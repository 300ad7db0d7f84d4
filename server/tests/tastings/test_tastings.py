import asyncio

import pytest

from tests.fixtures.application import get_error
from tests.fixtures.collection import (
    build_tasting,
    create_item,
    create_tasting,
    get_json,
    get_points,
    patch_json,
    post_json,
)


async def get_quantity(user):
    [item] = await get_json(user, "/items")
    return item["quantity"]


async def test_tasting_leaves_the_stock_by_default(owner, item):
    await create_tasting(owner, item)

    assert await get_quantity(owner) == 12


async def test_replayed_tasting_counts_once(owner, item):
    body = build_tasting(item, reduceQuantity=True)

    first, *repeats = await asyncio.gather(*(post_json(owner, "/tastings", body) for _ in range(3)))

    assert repeats == [first, first]
    assert await get_json(owner, "/tastings") == [first]
    assert (await get_quantity(owner), await get_points(owner)) == (11, 5 + 10)


async def test_replay_after_deletion_takes_no_second_piece(owner, item):
    body = build_tasting(item, reduceQuantity=True)
    await post_json(owner, "/tastings", body)
    await owner.delete(f"/tastings/{body['id']}")

    response = await owner.post("/tastings", json=body)

    assert get_error(response) == (404, "NOT_FOUND")
    assert await get_quantity(owner) == 11


async def test_two_phones_take_the_last_piece(owner, sign_in):
    item = await create_item(owner, quantity=1)
    phones = [owner, await sign_in()]

    await asyncio.gather(*(create_tasting(phone, item, reduceQuantity=True) for phone in phones))

    assert (len(await get_json(owner, "/tastings")), await get_quantity(owner)) == (2, 0)


async def test_edit_changes_only_the_given_fields_and_no_stock(owner, item):
    tasting = await create_tasting(owner, item, reduceQuantity=True, notes="Cedar")

    updated = await patch_json(owner, f"/tastings/{tasting['id']}", rating=2, notes=None)

    assert updated == tasting | {"rating": 2, "notes": None}
    assert await get_quantity(owner) == 11


async def test_deletion_removes_the_points_and_restores_no_stock(owner, item):
    tasting = await create_tasting(owner, item, reduceQuantity=True)

    responses = [await owner.delete(f"/tastings/{tasting['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert (await get_quantity(owner), await get_points(owner)) == (11, 5)


async def test_deleted_tasting_keeps_no_notes_even_after_an_edit(owner, item, database):
    url = f"/tastings/{(await create_tasting(owner, item, notes='Cedar'))['id']}"
    await owner.delete(url)

    response = await owner.patch(url, json={"notes": "Cocoa"})

    assert get_error(response) == (404, "NOT_FOUND")
    assert await database.fetchval("SELECT count(notes) FROM tastings") == 0


async def test_tasting_keeps_the_last_name_of_its_deleted_item(owner, item):
    tasting = await create_tasting(owner, item)

    await patch_json(owner, f"/items/{item['id']}", name="Renamed")
    await owner.delete(f"/items/{item['id']}")

    assert await get_json(owner, "/tastings") == [tasting | {"itemName": "Renamed"}]


async def test_tasting_of_a_deleted_item_is_accepted_and_changes_no_value(owner, item, database):
    await owner.delete(f"/items/{item['id']}")

    tasting = await create_tasting(owner, item, reduceQuantity=True)

    assert tasting["itemName"] == item["name"]
    assert await database.fetchval("SELECT sum(amount) FROM value_changes") == 0


async def test_tasting_raises_95_points_to_105(owner):
    items = [await create_item(owner) for _ in range(19)]
    assert await get_points(owner) == 95

    await create_tasting(owner, items[0])

    assert await get_points(owner) == 105


@pytest.mark.parametrize("changes", [{"rating": 0}, {"rating": 6}, {"at": "2027-03-12"}])
async def test_invalid_field_is_named(owner, item, changes):
    tasting = await create_tasting(owner, item)

    responses = [
        await owner.post("/tastings", json=build_tasting(item, **changes)),
        await owner.patch(f"/tastings/{tasting['id']}", json=changes),
    ]

    assert [response.json()["fieldErrors"].keys() for response in responses] == [changes.keys()] * 2


async def test_tasting_past_the_limit_takes_no_piece(owner, item, database):
    await create_tasting(owner, item)
    await database.execute("""
        INSERT INTO tastings (id, owner_id, item_id, at, rating, created_at)
        SELECT gen_random_uuid(), owner_id, item_id, at, rating, created_at
        FROM tastings, generate_series(3, 20000)
    """)
    await create_tasting(owner, item)

    response = await owner.post("/tastings", json=build_tasting(item, reduceQuantity=True))

    assert get_error(response) == (409, "TASTING_LIMIT_REACHED")
    assert await get_quantity(owner) == 12


async def test_records_of_another_account_are_not_found(owner, other_user, item):
    tasting = await create_tasting(owner, item)
    own_item = await create_item(other_user)

    responses = [
        await other_user.post("/tastings", json=build_tasting(item)),
        await other_user.post("/tastings", json=build_tasting(own_item, id=tasting["id"])),
        await other_user.patch(f"/tastings/{tasting['id']}", json={"rating": 1}),
        await other_user.delete(f"/tastings/{tasting['id']}"),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert await get_json(other_user, "/tastings") == []
