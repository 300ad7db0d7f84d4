import pytest

from tests.fixtures.cabinets import FakeDevice, pair_device
from tests.fixtures.collection import (
    complete_reminder,
    create_item,
    create_reminder,
    create_tasting,
    get_json,
    upload_photo,
)

# The schema version, the server's uptime, and the keyed hashes that rate limits keep for an hour.
TABLES_WITHOUT_ACCOUNT_DATA = {"alembic_version", "heartbeats", "sign_in_codes"}


async def count_rows_by_table(database):
    tables = await database.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    names = {name for (name,) in tables} - TABLES_WITHOUT_ACCOUNT_DATA
    return {name: await database.fetchval(f'SELECT count(*) FROM "{name}"') for name in names}


@pytest.fixture
def fill_account(app, clock):
    """Give a user a row in every table. Extend this when the schema gains a table."""

    async def create_records(user):
        device = FakeDevice(app, clock)
        cabinet = await pair_device(user, device)
        readings = [device.build_reading(humidity=85, minutes=age) for age in range(3)]
        await device.report_readings(*readings)
        await cabinet.send_command("light", {"lightOn": True})
        item = await create_item(user, cabinetId=cabinet.id)
        await upload_photo(user, item)
        await create_tasting(user, item)
        await complete_reminder(user, await create_reminder(user))
        await user.delete(f"/items/{(await create_item(user))['id']}")
        clock.advance(days=31)
        await get_json(user, "/reports")

    return create_records


async def test_deletion_empties_every_table(owner, fill_account, database):
    await fill_account(owner)
    row_counts = await count_rows_by_table(database)
    assert [table for table, count in row_counts.items() if count == 0] == [], "not filled"

    await owner.delete("/me")

    assert await count_rows_by_table(database) == dict.fromkeys(row_counts, 0)


async def test_deletion_keeps_the_rows_of_other_accounts(sign_in, fill_account, database):
    await fill_account(await sign_in("other@vitrine.example"))
    expected = await count_rows_by_table(database)
    owner = await sign_in()
    await fill_account(owner)

    await owner.delete("/me")

    assert await count_rows_by_table(database) == expected


async def test_same_address_signs_up_again_and_finds_nothing(owner, fill_account, sign_in):
    await fill_account(owner)
    await owner.delete("/me")

    user = await sign_in()

    for url in ("/items", "/tastings", "/reminders", "/alerts"):
        assert await get_json(user, url) == []
    assert (await get_json(user, "/me"))["points"] == 0
