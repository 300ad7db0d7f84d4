import asyncio

import pytest

from dev import prepare_database
from dev.demo import DEMO_EMAIL
from dev.seed import seed_demo_account
from vitrine.database import connect_to_database


async def test_second_seed_only_tops_up_the_history(context, clock, sign_in):
    await seed_demo_account(context)
    clock.advance(days=2)

    await seed_demo_account(context)

    demo = await sign_in(DEMO_EMAIL)
    cabinets = (await demo.get("/cabinets")).json()
    chart = (await demo.get(f"/cabinets/{cabinets[0]['id']}/readings?range=30d")).json()
    assert [cabinet["name"] for cabinet in cabinets] == ["Study humidor", "Cellar", "Watch case"]
    assert all(62 < point["humidity"] < 75 for point in chart["dataPoints"])


async def test_missing_database_is_created_and_migrated(unused_database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", unused_database_url)
    monkeypatch.setattr("sys.argv", ["prepare_database", "--no-seed"])

    await asyncio.to_thread(prepare_database.main)

    connection = await connect_to_database(unused_database_url)
    assert await connection.fetchval("SELECT count(*) FROM users") == 0
    await connection.close()


def test_unreachable_database_gives_one_line(closed_port, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://user:secret@127.0.0.1:{closed_port}/vitrine")
    monkeypatch.setattr("sys.argv", ["prepare_database"])

    with pytest.raises(SystemExit, match=r"^Cannot use PostgreSQL at 127.*set DATABASE_URL.*$"):
        prepare_database.main()
