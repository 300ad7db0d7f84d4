import jwt
import pytest

from tests.fixtures.application import create_client, get_error


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


async def test_missing_token_is_refused(client):
    assert get_error(await client.get("/me")) == (401, "UNAUTHORIZED")


@pytest.mark.parametrize(("age_days", "expected_status"), [(364, 200), (365, 401)])
async def test_token_lasts_a_year(owner, clock, age_days, expected_status):
    clock.advance(days=age_days)

    assert (await owner.get("/me")).status_code == expected_status


async def test_sign_out_revokes_only_that_token(owner, sign_in):
    second_phone = await sign_in()

    await owner.post("/auth/logout")

    assert (await owner.get("/me")).status_code == 401
    assert (await second_phone.get("/me")).status_code == 200


async def test_token_signed_with_another_key_is_refused(app, owner):
    claims = jwt.decode(get_token(owner), options={"verify_signature": False})
    other_key = jwt.Key.from_secret("another-secret-of-32-characters!", "HS256")
    client = create_client(app, jwt.encode(claims, other_key, "HS256"))

    assert (await client.get("/me")).status_code == 401


async def test_device_secret_is_not_a_user_token(cabinet):
    assert (await cabinet.device.client.get("/cabinets")).status_code == 401


async def test_user_token_is_not_a_device_secret(cabinet):
    assert (await cabinet.owner.get("/device/commands")).status_code == 401


async def test_token_of_a_deleted_account_names_the_deletion(owner, sign_in):
    second_phone = await sign_in()

    await owner.delete("/me")

    assert get_error(await second_phone.get("/me")) == (401, "ACCOUNT_DELETED")


async def test_revoked_token_does_not_claim_a_deletion(owner):
    await owner.post("/auth/logout")

    assert get_error(await owner.get("/me")) == (401, "UNAUTHORIZED")
