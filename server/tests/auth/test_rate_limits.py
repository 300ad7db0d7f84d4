import asyncio

from tests.fixtures.accounts import EMAIL
from tests.fixtures.application import create_client, get_error


async def post_code_request(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def test_sixth_code_in_an_hour_is_refused_with_retry_after(client, clock):
    for _ in range(5):
        await post_code_request(client)
        clock.advance(minutes=1)

    response = await post_code_request(client)

    assert get_error(response) == (429, "RATE_LIMITED")
    assert response.headers["Retry-After"] == str(55 * 60)


async def test_limit_ends_after_an_hour(client, clock):
    for _ in range(5):
        await post_code_request(client)
    clock.advance(hours=1)

    assert (await post_code_request(client)).status_code == 204


async def test_cleanup_job_does_not_reset_the_limit(client, clock, run_jobs):
    for _ in range(5):
        await post_code_request(client)
    clock.advance(minutes=59)
    await run_jobs()

    assert (await post_code_request(client)).status_code == 429


async def test_address_limit_holds_across_workers_under_concurrency(app, start_worker, inbox):
    workers = [app, await start_worker()] * 4
    clients = [
        create_client(worker, client_ip=f"192.0.2.{index}") for index, worker in enumerate(workers)
    ]

    await asyncio.gather(*(post_code_request(client) for client in clients))

    assert len(inbox.mails) == 5


async def test_ip_limit_holds_across_addresses_under_concurrency(start_worker, inbox):
    client = create_client(await start_worker(hourly_codes_per_ip=3))

    await asyncio.gather(
        *(post_code_request(client, f"user{index}@vitrine.example") for index in range(6))
    )

    assert len(inbox.mails) == 3


async def test_ip_limit_does_not_affect_another_ip(start_worker):
    app = await start_worker(hourly_codes_per_ip=1)
    await post_code_request(create_client(app))

    response = await post_code_request(create_client(app, client_ip="192.0.2.2"))

    assert response.status_code == 204
