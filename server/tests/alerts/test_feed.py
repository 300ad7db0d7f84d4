import asyncio
from uuid import UUID

import pytest

from tests.fixtures.application import wait_until
from tests.fixtures.collection import get_json, patch_json
from vitrine.alerts.models import AlertRow, AlertType
from vitrine.alerts.service import insert_alert, lock_alerts


@pytest.fixture
async def alerts(owner, new_cabinet, report_each_minute):
    """Three unread alerts, oldest first."""
    await report_each_minute(3, humidity=85, temp_c=30)
    await report_each_minute(3, humidity=40)
    return (await get_json(owner, "/alerts"))[::-1]


async def get_unread_count(user):
    return (await get_json(user, "/alerts/updates"))["unreadCount"]


async def test_pages_run_from_newest_to_oldest(owner, alerts):
    first = await get_json(owner, "/alerts", limit=2)
    second = await get_json(owner, "/alerts", limit=2, beforeSequence=first[-1]["sequence"])

    assert [alert["type"] for alert in first + second] == ["humLow", "humHigh", "tempHigh"]


async def test_first_poll_returns_a_cursor_and_no_history(owner, alerts):
    expected = {"unreadCount": 3, "alerts": [], "cursor": alerts[-1]["sequence"]}

    assert await get_json(owner, "/alerts/updates") == expected


async def test_polling_returns_each_alert_once(owner, alerts):
    first = await get_json(owner, "/alerts/updates", afterSequence=alerts[0]["sequence"])
    second = await get_json(owner, "/alerts/updates", afterSequence=first["cursor"])

    assert (first["alerts"], second["alerts"]) == (alerts[1:], [])
    assert second["cursor"] == first["cursor"]


async def test_alert_waits_for_the_commit_of_an_earlier_sequence(
    owner, new_cabinet, context, clock, database, report_each_minute
):
    owner_id, cabinet_id = UUID((await get_json(owner, "/me"))["id"]), UUID(new_cabinet.id)
    slow = AlertRow(owner_id=owner_id, cabinet_id=cabinet_id, type=AlertType.OFFLINE, at=clock())

    async def is_ingest_blocked():
        return await database.fetchval("""
            SELECT count(*) FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event = 'advisory'
        """)

    async with context.create_session.begin() as session:
        await lock_alerts(session, owner_id)
        await insert_alert(session, slow, clock(), send_mail=False)
        ingest = asyncio.create_task(report_each_minute(3, humidity=85))
        await wait_until(is_ingest_blocked)
        cursor = (await get_json(owner, "/alerts/updates", afterSequence=0))["cursor"]
    await ingest

    updates = await get_json(owner, "/alerts/updates", afterSequence=cursor)
    assert [alert["type"] for alert in updates["alerts"]] == ["offline", "humHigh"]


async def test_marking_one_alert_leaves_the_others_unread(owner, alerts):
    updated = await patch_json(owner, f"/alerts/{alerts[0]['id']}", read=True)

    assert updated == alerts[0] | {"read": True}
    assert await get_unread_count(owner) == 2


async def test_marking_all_alerts(owner, alerts):
    await owner.post("/alerts/read", json={})

    assert await get_unread_count(owner) == 0


async def test_marking_all_leaves_an_alert_that_arrived_later(owner, alerts):
    await owner.post("/alerts/read", json={"throughSequence": alerts[1]["sequence"]})

    assert [alert["read"] for alert in await get_json(owner, "/alerts")] == [False, True, True]


async def test_alert_keeps_its_limit_after_a_threshold_change(owner, new_cabinet, alerts):
    await patch_json(owner, new_cabinet.url, humAlertMax=90)

    assert await get_json(owner, "/alerts") == alerts[::-1]


async def test_removing_a_cabinet_deletes_its_alerts(owner, new_cabinet, alerts):
    await owner.delete(new_cabinet.url)

    assert await get_unread_count(owner) == 0


async def test_another_account_neither_sees_nor_marks_the_alerts(owner, other_user, alerts):
    response = await other_user.patch(f"/alerts/{alerts[0]['id']}", json={"read": True})
    await other_user.post("/alerts/read", json={})

    assert response.status_code == 404
    assert await get_json(other_user, "/alerts") == []
    assert (await get_json(other_user, "/alerts/updates", afterSequence=0))["alerts"] == []
    assert await get_unread_count(owner) == 3
