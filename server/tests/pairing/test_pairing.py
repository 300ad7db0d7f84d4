import asyncio
from dataclasses import replace

import pytest

from tests.fixtures.application import get_error
from tests.fixtures.cabinets import FakeDevice, get_pairing_result, pair_device, start_pairing
from tests.fixtures.database import wait_for_blocked_query

SETTING_NAMES = (
    "targetTempC",
    "targetHumidity",
    "tempAlertMin",
    "tempAlertMax",
    "humAlertMin",
    "humAlertMax",
)


@pytest.mark.parametrize(
    ("category", "expected"),
    [
        ("cigar", [18, 69, 15, 21, 62, 75]),
        ("wine", [13, 65, 10, 16, 50, 78]),
        ("watch", [20, 50, 15, 25, 35, 60]),
        ("tea", [20, 55, 15, 26, 40, 70]),
    ],
)
async def test_new_cabinet_starts_with_its_preset(owner, device, category, expected):
    cabinet = await pair_device(owner, device, name="New", category=category)

    record = await cabinet.get_record()

    assert [record[name] for name in SETTING_NAMES] == expected


async def test_first_claim_returns_the_initial_targets(owner, device):
    response = await device.claim_token((await start_pairing(owner))["pairingToken"])

    assert response.json()["initialTargets"] == {"targetTempC": 18, "targetHumidity": 69}


async def test_status_is_pending_before_the_claim(owner):
    response = await owner.post(f"/pairing/{(await start_pairing(owner))['id']}/status")

    assert response.json() == {"status": "pending", "errorCode": None, "cabinetId": None}


@pytest.mark.parametrize("error_code", ["WIFI_AUTH", "NO_HOTSPOT", "CLOUD_TIMEOUT", "UNKNOWN"])
async def test_observed_failure_is_kept(owner, error_code):
    pairing = await start_pairing(owner)
    await get_pairing_result(owner, pairing, errorCode=error_code)

    result = await get_pairing_result(owner, pairing)

    assert result == {"status": "failed", "errorCode": error_code, "cabinetId": None}


async def test_late_claim_overrides_the_timeout(owner, device, clock):
    pairing = await start_pairing(owner)
    clock.advance(seconds=120)
    await get_pairing_result(owner, pairing, errorCode="CLOUD_TIMEOUT")

    await device.claim_token(pairing["pairingToken"])

    assert (await get_pairing_result(owner, pairing))["status"] == "paired"


async def test_late_claim_and_retry_create_one_cabinet(owner, device, clock):
    first_pairing = await start_pairing(owner)
    clock.advance(seconds=120)
    retry_pairing = await start_pairing(owner)

    await asyncio.gather(
        device.claim_token(first_pairing["pairingToken"]),
        device.claim_token(retry_pairing["pairingToken"]),
    )

    assert len((await owner.get("/cabinets")).json()) == 1


async def test_repeated_claim_gets_the_same_response(owner, device):
    token = (await start_pairing(owner))["pairingToken"]

    first, second = await asyncio.gather(device.claim_token(token), device.claim_token(token))

    assert first.status_code == 200
    assert first.json() == second.json()


async def test_token_binds_only_one_device(owner, device, app, clock):
    token = (await start_pairing(owner))["pairingToken"]

    responses = await asyncio.gather(
        device.claim_token(token), FakeDevice(app, clock).claim_token(token)
    )

    assert sorted(response.status_code for response in responses) == [200, 401]


async def test_token_expires_after_ten_minutes(owner, device, clock):
    pairing = await start_pairing(owner)
    clock.advance(minutes=10)

    response = await device.claim_token(pairing["pairingToken"])

    assert get_error(response) == (401, "PAIRING_TOKEN_INVALID")
    assert (await get_pairing_result(owner, pairing))["errorCode"] == "UNKNOWN"


async def test_other_account_cannot_read_the_status(owner, other_user):
    result = await get_pairing_result(other_user, await start_pairing(owner))

    assert result["code"] == "NOT_FOUND"


async def test_device_secret_is_not_stored(cabinet, database):
    row_text = await database.fetchval("SELECT cabinets::text FROM cabinets")

    assert cabinet.device.secret not in row_text


async def test_cabinet_limit_refuses_a_new_pairing(cabinet, owner, monkeypatch):
    monkeypatch.setattr("vitrine.pairing.service.MAX_CABINET_COUNT", 1)

    response = await owner.post("/pairing", json={"name": "Second", "category": "tea"})

    assert get_error(response) == (409, "CABINET_LIMIT_REACHED")


async def test_cabinet_limit_holds_under_concurrent_claims(owner, app, clock, monkeypatch):
    monkeypatch.setattr("vitrine.pairing.service.MAX_CABINET_COUNT", 1)
    tokens = [(await start_pairing(owner))["pairingToken"] for _ in range(3)]

    await asyncio.gather(*(FakeDevice(app, clock).claim_token(token) for token in tokens))

    assert len((await owner.get("/cabinets")).json()) == 1


async def test_creation_hook_runs_once_per_cabinet(owner, device, context):
    created_ids = []

    async def record_creation(_session, cabinet_id, _now):
        created_ids.append(str(cabinet_id))

    context.hooks = replace(context.hooks, on_cabinet_created=[record_creation])

    cabinet = await pair_device(owner, device)
    await pair_device(owner, device)

    assert created_ids == [cabinet.id]


async def test_pairing_during_account_deletion_is_refused(owner, database):
    async with database.transaction():
        await database.execute("DELETE FROM users")
        request = asyncio.create_task(owner.post("/pairing", json={"name": "A", "category": "tea"}))
        await wait_for_blocked_query(database)

    assert get_error(await request) == (401, "UNAUTHORIZED")
