"""The procedures of docs/operations.md."""

import pytest

from dev.databases import create_database_if_missing
from tests.fixtures.application import create_client
from tests.fixtures.database import dump_tables
from tests.fixtures.processes import find_postgresql_program, run_command
from vitrine.database import connect_to_database


@pytest.fixture
async def server(start_server):
    return await start_server(SCHEDULER_ENABLED="false")


async def test_restored_backup_serves_the_same_account(
    create_account, start_server, database, database_url, unused_database_url, tmp_path
):
    account, dump_path = await create_account(), tmp_path / "vitrine.dump"
    photo = await account.user.get(f"/media/{account.ids['media']}")
    await create_database_if_missing(unused_database_url)

    pg_dump, pg_restore = map(find_postgresql_program, ("pg_dump", "pg_restore"))
    await run_command(pg_dump, "--format=custom", f"--file={dump_path}", database_url)
    await run_command(
        pg_restore,
        "--no-owner",
        "--single-transaction",
        f"--dbname={unused_database_url}",
        dump_path,
    )

    restored_database = await connect_to_database(unused_database_url)
    assert await dump_tables(restored_database) == await dump_tables(database)
    await restored_database.close()
    restored_server = await start_server(DATABASE_URL=unused_database_url)
    account.user.base_url = account.device.client.base_url = restored_server.url
    assert (await account.user.get(photo.url.path)).content == photo.content
    assert (await account.device.report_readings(account.device.build_reading())).is_success


@pytest.mark.parametrize(
    ("trusted_proxy", "expected_statuses"),
    [("127.0.0.1", [204, 204, 429]), ("192.0.2.1", [204, 429, 429])],
)
async def test_forwarded_client_ip_counts_only_from_a_trusted_proxy(
    start_server, trusted_proxy, expected_statuses
):
    server = await start_server(FORWARDED_ALLOW_IPS=trusted_proxy, HOURLY_CODES_PER_IP="1")
    client, body = create_client(server.url), {"email": "new@vitrine.example"}

    responses = [
        await client.post("/auth/code", json=body, headers={"X-Forwarded-For": client_ip})
        for client_ip in ("198.51.100.1", "198.51.100.2", "198.51.100.1")
    ]

    assert [response.status_code for response in responses] == expected_statuses
