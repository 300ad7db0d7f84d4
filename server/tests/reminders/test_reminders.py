import asyncio
from uuid import uuid4

import pytest

from tests.fixtures.application import get_error
from tests.fixtures.cabinets import pair_device
from tests.fixtures.collection import (
    build_reminder,
    complete_reminder,
    create_reminder,
    get_json,
    get_points,
    patch_json,
)

DAILY = {"kind": "daily", "timeOfDay": "08:00"}
SCHEDULED = {"kind": "scheduled", "dueAt": "2027-04-01T10:00:00Z"}


async def test_new_cabinet_gets_a_weekly_inspection_in_the_users_language(sign_in, device):
    user = await sign_in(locale="fr")

    cabinet = await pair_device(user, device)

    [reminder] = await get_json(user, "/reminders")
    expected = {
        "cabinetId": cabinet.id,
        "kind": "inspection",
        "title": "Inspection de routine",
        "intervalDays": 7,
        "dueAt": "2027-03-17T12:30:00Z",
    }
    assert reminder.items() >= expected.items()


async def test_pairing_again_adds_no_inspection(owner, cabinet):
    await pair_device(owner, cabinet.device, cabinetId=cabinet.id)

    assert len(await get_json(owner, "/reminders")) == 1


async def test_completing_an_inspection_counts_its_interval_from_now(owner, clock):
    reminder = await create_reminder(owner, intervalDays=3)
    clock.advance(days=10)

    completed = await complete_reminder(owner, reminder)

    assert (completed["dueAt"], completed["done"]) == ("2027-03-23T12:30:00Z", False)


async def test_repeated_completion_gives_two_points_once(owner):
    reminder, completion_id = await create_reminder(owner), str(uuid4())

    await asyncio.gather(*(complete_reminder(owner, reminder, id=completion_id) for _ in range(3)))

    assert await get_points(owner) == 2


async def test_repeated_completion_keeps_the_due_date(owner, clock):
    reminder, completion_id = await create_reminder(owner), str(uuid4())
    completed = await complete_reminder(owner, reminder, id=completion_id)
    clock.advance(days=1)

    assert await complete_reminder(owner, reminder, id=completion_id) == completed


@pytest.mark.parametrize("url", ["/reminders/{id}", "/cabinets/{cabinetId}"])
async def test_points_outlive_the_reminder(owner, cabinet, url):
    [reminder] = await get_json(owner, "/reminders")
    await complete_reminder(owner, reminder)

    await owner.delete(url.format(**reminder))

    assert (await get_json(owner, "/reminders"), await get_points(owner)) == ([], 2)


@pytest.mark.parametrize("schedule", [DAILY, SCHEDULED])
async def test_only_an_inspection_gives_points(owner, schedule):
    await complete_reminder(owner, await create_reminder(owner, **schedule))

    assert await get_points(owner) == 0


async def test_daily_reminder_has_a_time_of_day_and_no_instant(owner):
    reminder = await create_reminder(owner, **SCHEDULED | DAILY)

    assert (reminder["timeOfDay"], reminder["dueAt"]) == ("08:00", None)


async def test_daily_completion_keeps_the_date_of_the_phone(owner):
    reminder = await create_reminder(owner, **DAILY)

    completed = await complete_reminder(owner, reminder, completedOn="2027-03-11")

    assert completed == reminder | {"lastCompletedOn": "2027-03-11"}


async def test_completion_without_a_date_uses_the_account_time_zone(sign_in):
    user = await sign_in(timeZone="Pacific/Auckland")

    completed = await complete_reminder(user, await create_reminder(user, **DAILY))

    assert completed["lastCompletedOn"] == "2027-03-11"


async def test_completing_a_scheduled_reminder_marks_it_done(owner):
    assert (await complete_reminder(owner, await create_reminder(owner, **SCHEDULED)))["done"]


@pytest.mark.parametrize(
    ("changes", "expected"), [({"dueAt": "2027-05-01T10:00:00Z"}, False), ({"title": "New"}, True)]
)
async def test_only_a_new_date_reopens_a_done_reminder(owner, changes, expected):
    reminder = await complete_reminder(owner, await create_reminder(owner, **SCHEDULED))

    assert (await patch_json(owner, f"/reminders/{reminder['id']}", **changes))["done"] is expected


@pytest.mark.parametrize("schedule", [DAILY, SCHEDULED])
async def test_completion_can_be_undone(owner, schedule):
    reminder = await create_reminder(owner, **schedule)
    await complete_reminder(owner, reminder)

    assert await patch_json(owner, f"/reminders/{reminder['id']}", done=False) == reminder


async def test_change_of_kind_clears_the_old_schedule(owner):
    reminder = await create_reminder(owner)

    updated = await patch_json(owner, f"/reminders/{reminder['id']}", **DAILY)

    assert updated == reminder | DAILY | {"dueAt": None, "intervalDays": None}


async def test_due_time_is_returned_in_utc(owner):
    reminder = await create_reminder(owner, kind="scheduled", dueAt="2027-04-01T10:00:00+02:00")

    assert reminder["dueAt"] == "2027-04-01T08:00:00Z"


async def test_overdue_reminder_sorts_first(owner):
    upcoming = await create_reminder(owner)
    daily = await create_reminder(owner, **DAILY)
    overdue = await create_reminder(owner, dueAt="2027-03-01T10:00:00Z")

    assert await get_json(owner, "/reminders") == [overdue, upcoming, daily]


async def test_repeated_creation_returns_the_same_reminder(owner):
    reminder = await create_reminder(owner)

    assert await create_reminder(owner, id=reminder["id"], title="Other") == reminder


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"kind": "daily"}, "timeOfDay"),
        ({"kind": "daily", "timeOfDay": "24:00"}, "timeOfDay"),
        ({"kind": "scheduled"}, "dueAt"),
        ({"dueAt": "2027-04-01T10:00:00"}, "dueAt"),
        ({"dueAt": "0001-01-01T00:00:00+14:00"}, "dueAt"),
        ({"intervalDays": 0}, "intervalDays"),
        ({"title": ""}, "title"),
    ],
)
async def test_invalid_field_is_named(owner, changes, field):
    response = await owner.post("/reminders", json=build_reminder(**changes))

    assert response.json()["fieldErrors"].keys() == {field}


async def test_reminder_past_the_limit_is_refused(owner, database):
    await create_reminder(owner)
    await database.execute("""
        INSERT INTO reminders (id, owner_id, kind, title, done, created_at)
        SELECT gen_random_uuid(), owner_id, kind, title, done, created_at
        FROM reminders, generate_series(3, 500)
    """)
    await create_reminder(owner)

    response = await owner.post("/reminders", json=build_reminder())

    assert get_error(response) == (409, "REMINDER_LIMIT_REACHED")


async def test_records_of_another_account_are_not_found(owner, other_user, cabinet):
    [reminder] = await get_json(owner, "/reminders")
    url = f"/reminders/{reminder['id']}"
    own_url = f"/reminders/{(await create_reminder(other_user))['id']}"

    responses = [
        await other_user.post("/reminders", json=build_reminder(id=reminder["id"])),
        await other_user.post("/reminders", json=build_reminder(cabinetId=cabinet.id)),
        await other_user.patch(own_url, json={"cabinetId": cabinet.id}),
        await other_user.patch(url, json={"title": "Mine"}),
        await other_user.post(f"{url}/completions", json={"id": str(uuid4())}),
        await other_user.delete(url),
    ]

    assert [response.status_code for response in responses] == [404] * 6


async def test_removing_a_cabinet_deletes_only_its_reminders(owner, cabinet):
    await create_reminder(owner, cabinetId=cabinet.id)
    unrelated = await create_reminder(owner)

    await owner.delete(cabinet.url)

    assert await get_json(owner, "/reminders") == [unrelated]
