from uuid import UUID

from sqlalchemy import event

from dev.seed import seed_account
from tests.fixtures.collection import get_json

URLS = [
    "/me",
    "/cabinets",
    "/exports/items",
    "/exports/tastings",
    "/items",
    "/tastings",
    "/reminders",
    "/alerts",
    "/alerts/updates?afterSequence=0",
    "/reports",
    "/reports/2026",
    "/reports/2027-03",
]


async def test_query_counts_are_independent_of_the_row_count(owner, other_user, context):
    await seed_account(context, UUID((await get_json(owner, "/me"))["id"]))
    statements = []
    event.listen(
        context.engine.sync_engine, "before_cursor_execute", lambda *args: statements.append(args)
    )

    async def count_queries(user, url):
        statements.clear()
        (await user.get(url)).raise_for_status()
        return len(statements)

    empty_counts = {url: await count_queries(other_user, url) for url in URLS}
    seeded_counts = {url: await count_queries(owner, url) for url in URLS}

    assert all(empty_counts.values())
    assert seeded_counts == empty_counts
