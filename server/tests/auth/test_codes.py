import asyncio

import pytest

from tests.fixtures.accounts import EMAIL
from tests.fixtures.application import create_client, get_error


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_mailed_code_signs_up(client, request_code):
    response = await verify_code(client, await request_code())

    assert response.status_code == 200
    assert response.json()["user"]["email"] == EMAIL


async def test_address_is_trimmed_and_lower_cased(owner, sign_in, inbox):
    same_account = await sign_in("  Collector@Vitrine.EXAMPLE ")

    assert inbox.mails[-1].to == EMAIL
    assert (await same_account.get("/me")).json() == (await owner.get("/me")).json()


async def test_response_is_the_same_for_known_and_unknown_addresses(owner, client):
    known = await client.post("/auth/code", json={"email": EMAIL})
    unknown = await client.post("/auth/code", json={"email": "unknown@vitrine.example"})

    assert known.status_code == unknown.status_code == 204
    assert known.headers == unknown.headers


@pytest.mark.parametrize("email", ["", "no-at-sign", "a@b.example\r\nBcc: c@d.example", "a\0@b.c"])
async def test_invalid_address_is_refused(client, inbox, email):
    response = await client.post("/auth/code", json={"email": email})

    assert list(response.json()["fieldErrors"]) == ["email"]
    assert inbox.mails == []


@pytest.mark.parametrize(
    ("locale", "expected"),
    [("en", "your Vitrine code"), ("fr", "votre code"), ("de", "dein"), ("zh", "验证码")],
)
async def test_mail_uses_the_requested_language(client, inbox, locale, expected):
    await client.post("/auth/code", json={"email": EMAIL, "locale": locale})

    assert expected in inbox.mails[0].subject


async def test_smtp_failure_is_reported(start_worker, closed_port):
    client = create_client(await start_worker(smtp_url=f"smtp://127.0.0.1:{closed_port}"))

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (503, "MAIL_NOT_SENT")


async def test_smtp_failures_do_not_use_up_the_hourly_limit(client, start_worker, closed_port):
    failing_client = create_client(await start_worker(smtp_url=f"smtp://127.0.0.1:{closed_port}"))
    for _ in range(5):
        await failing_client.post("/auth/code", json={"email": EMAIL})

    assert (await client.post("/auth/code", json={"email": EMAIL})).status_code == 204


async def test_stored_code_is_useless_without_the_server_key(request_code, start_worker):
    code = await request_code()
    client = create_client(await start_worker(jwt_secret="another-secret-of-32-characters!"))

    assert (await verify_code(client, code)).status_code == 401


async def test_neither_code_nor_address_is_stored(request_code, database):
    code = await request_code()

    row = await database.fetchrow("SELECT * FROM sign_in_codes")

    stored = b" ".join(value for value in row.values() if isinstance(value, bytes))
    assert code.encode() not in stored
    assert EMAIL.encode() not in stored


async def test_wrong_code_gives_code_incorrect(client, request_code):
    response = await verify_code(client, get_wrong_code(await request_code()))

    assert get_error(response) == (401, "CODE_INCORRECT")


async def test_code_does_not_sign_in_another_address(client, request_code):
    response = await verify_code(client, await request_code(), "other@vitrine.example")

    assert response.status_code == 401


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_lasts_ten_minutes(client, request_code, clock, age_seconds, expected_status):
    code = await request_code()
    clock.advance(seconds=age_seconds)

    assert (await verify_code(client, code)).status_code == expected_status


async def test_code_works_once_under_concurrent_requests(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(client, request_code, wrong_count, expected_status):
    code = await request_code()
    for _ in range(wrong_count):
        await verify_code(client, get_wrong_code(code))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_attempt_limit_holds_under_concurrent_requests(client, request_code):
    wrong_code = get_wrong_code(await request_code())

    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(8)))

    codes = sorted(response.json()["code"] for response in responses)
    assert codes == ["CODE_EXPIRED"] * 3 + ["CODE_INCORRECT"] * 5


async def test_first_code_still_works_after_a_resend(client, request_code):
    first_code = await request_code()
    await request_code()

    assert (await verify_code(client, first_code)).status_code == 200
