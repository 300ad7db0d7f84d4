"""The value exactly at a limit is accepted. Each domain's tests cover the refusals."""

import json
from datetime import datetime

import pytest

from tests.fixtures.accounts import EMAIL
from tests.fixtures.application import get_error
from tests.fixtures.cabinets import FakeDevice, pair_device
from tests.fixtures.collection import (
    build_item,
    create_item,
    create_tasting,
    encode_image,
    upload_photo,
)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("quantity", 0),
        ("quantity", 9999),
        ("unitPrice", "0.00"),
        ("unitPrice", "1000000.00"),
    ],
)
async def test_item_amount_at_its_limit_is_accepted(owner, field, value):
    assert (await create_item(owner, **{field: value}))[field] == value


@pytest.mark.parametrize(("field", "length"), [("name", 200), ("brand", 200), ("notes", 5000)])
async def test_item_text_of_the_maximum_length_is_accepted(owner, field, length):
    text = "é" * length

    assert (await create_item(owner, **{field: text}))[field] == text


@pytest.mark.parametrize("rating", [1, 5])
async def test_rating_at_its_limit_is_accepted(owner, item, rating):
    assert (await create_tasting(owner, item, rating=rating))["rating"] == rating


@pytest.mark.parametrize(("temp_c", "humidity"), [(10, 50), (25, 80)])
async def test_targets_at_their_limits_are_accepted(cabinet, temp_c, humidity):
    payload = {"targetTempC": temp_c, "targetHumidity": humidity}

    response = await cabinet.send_command("setTargets", payload)

    assert response.status_code == 202


async def test_image_of_50_megapixels_is_accepted(owner, item):
    content = encode_image((10_000, 5000), "PNG", mode="1", color=0)

    assert (await upload_photo(owner, item, content)).status_code == 201


async def test_json_body_of_one_megabyte_is_accepted(client):
    content = json.dumps({"email": EMAIL}).ljust(1_000_000)
    headers = {"Content-Type": "application/json"}

    assert (await client.post("/auth/code", content=content, headers=headers)).is_success


async def test_account_holds_exactly_100_cabinets(owner, app, clock):
    for _ in range(100):
        await pair_device(owner, FakeDevice(app, clock))

    response = await owner.post("/pairing", json={"name": "Cellar", "category": "wine"})

    assert get_error(response) == (409, "CABINET_LIMIT_REACHED")


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-03-10T09:59:59Z", 422), ("2027-03-10T10:00:00Z", 201)],
)
async def test_date_is_accepted_from_its_midnight_at_utc_plus_14(
    owner, clock, now, expected_status
):
    clock.now = datetime.fromisoformat(now)

    response = await owner.post("/items", json=build_item(storedAt="2027-03-11"))

    assert response.status_code == expected_status
