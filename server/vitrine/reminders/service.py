from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.cabinets.models import CabinetRow
from vitrine.cabinets.service import get_cabinet
from vitrine.dates import check_not_in_future
from vitrine.errors import ApiError, ErrorCode, InvalidFieldsError, NotFoundError
from vitrine.reminders.models import CompletionRow, ReminderKind, ReminderRow
from vitrine.reminders.schemas import CompletionCreate, ReminderCreate, ReminderUpdate
from vitrine.users.models import Locale
from vitrine.users.service import get_user

MAX_REMINDER_COUNT = 500
DEFAULT_INTERVAL_DAYS = 7
POINTS_PER_INSPECTION = 2

DEFAULT_INSPECTION_TITLES = {
    Locale.EN: "Routine inspection",
    Locale.FR: "Inspection de routine",
    Locale.DE: "Routinekontrolle",
    Locale.ZH: "例行检查",
}


async def list_reminders(session: AsyncSession, owner_id: UUID) -> Sequence[ReminderRow]:
    order = (ReminderRow.done, ReminderRow.due_at, ReminderRow.time_of_day, ReminderRow.id)
    query = select(ReminderRow).where(ReminderRow.owner_id == owner_id).order_by(*order)
    return (await session.scalars(query)).all()


async def count_inspection_points(session: AsyncSession, owner_id: UUID) -> int:
    query = select(func.count()).where(
        CompletionRow.owner_id == owner_id, CompletionRow.kind == ReminderKind.INSPECTION
    )
    return POINTS_PER_INSPECTION * (await session.execute(query)).scalar_one()


async def create_default_inspection(session: AsyncSession, cabinet_id: UUID, now: datetime) -> None:
    """This ignores the reminder limit, which must not block pairing."""
    cabinet = await session.get_one(CabinetRow, cabinet_id)
    user = await get_user(session, cabinet.owner_id)
    reminder = ReminderRow(
        owner_id=user.id,
        cabinet_id=cabinet_id,
        kind=ReminderKind.INSPECTION,
        title=DEFAULT_INSPECTION_TITLES[user.locale],
        created_at=now,
    )
    _normalize_schedule(reminder, now)
    session.add(reminder)


async def create_reminder(
    session: AsyncSession, owner_id: UUID, request: ReminderCreate, now: datetime
) -> ReminderRow:
    await get_user(session, owner_id, lock=True)
    if await session.get(ReminderRow, request.id):
        return await _lock_reminder(session, owner_id, request.id)
    reminder_count = await session.execute(
        select(func.count()).where(ReminderRow.owner_id == owner_id)
    )
    if reminder_count.scalar_one() >= MAX_REMINDER_COUNT:
        message = f"an account holds at most {MAX_REMINDER_COUNT} reminders"
        raise ApiError(409, ErrorCode.REMINDER_LIMIT_REACHED, message)
    if request.cabinet_id:
        await get_cabinet(session, owner_id, request.cabinet_id, lock=True)
    reminder = ReminderRow(owner_id=owner_id, created_at=now, **request.model_dump())
    _normalize_schedule(reminder, now)
    session.add(reminder)
    return await _commit_reminder(session, reminder)


async def update_reminder(
    session: AsyncSession, owner_id: UUID, reminder_id: UUID, changes: ReminderUpdate, now: datetime
) -> ReminderRow:
    await get_user(session, owner_id, lock=True)
    if changes.cabinet_id:
        await get_cabinet(session, owner_id, changes.cabinet_id, lock=True)
    reminder = await _lock_reminder(session, owner_id, reminder_id)
    old_schedule = (reminder.kind, reminder.due_at)
    changes.copy_to(reminder)
    if (reminder.kind, reminder.due_at) != old_schedule:
        reminder.done = False
    if changes.done is False and reminder.kind is not ReminderKind.INSPECTION:
        reminder.last_completed_on = None
    _normalize_schedule(reminder, now)
    return await _commit_reminder(session, reminder)


async def delete_reminder(session: AsyncSession, owner_id: UUID, reminder_id: UUID) -> None:
    await session.delete(await _lock_reminder(session, owner_id, reminder_id))
    await session.commit()


async def complete_reminder(
    session: AsyncSession,
    owner_id: UUID,
    reminder_id: UUID,
    request: CompletionCreate,
    now: datetime,
) -> ReminderRow:
    user = await get_user(session, owner_id, lock=True)
    reminder = await _lock_reminder(session, owner_id, reminder_id)
    if completion := await session.get(CompletionRow, request.id):
        if completion.owner_id != owner_id:
            raise NotFoundError("completion", request.id)
        return reminder

    completed_on = request.completed_on or now.astimezone(ZoneInfo(user.time_zone)).date()
    check_not_in_future("completedOn", completed_on, now)
    session.add(CompletionRow(id=request.id, owner_id=owner_id, kind=reminder.kind, created_at=now))
    reminder.last_completed_on = completed_on
    reminder.done = reminder.kind is ReminderKind.SCHEDULED
    if reminder.interval_days is not None:
        reminder.due_at = now + timedelta(days=reminder.interval_days)
    return await _commit_reminder(session, reminder)


def _normalize_schedule(reminder: ReminderRow, now: datetime) -> None:
    """Require or default the fields that the reminder's kind uses, and clear the others."""
    match reminder.kind:
        case ReminderKind.INSPECTION:
            reminder.interval_days = reminder.interval_days or DEFAULT_INTERVAL_DAYS
            reminder.due_at = reminder.due_at or now + timedelta(days=reminder.interval_days)
            reminder.time_of_day, reminder.done = None, False
        case ReminderKind.SCHEDULED:
            if reminder.due_at is None:
                raise InvalidFieldsError({"dueAt": "is required when kind is scheduled"})
            reminder.interval_days, reminder.time_of_day = None, None
        case ReminderKind.DAILY:
            if reminder.time_of_day is None:
                raise InvalidFieldsError({"timeOfDay": "is required when kind is daily"})
            reminder.interval_days, reminder.due_at, reminder.done = None, None, False


async def _lock_reminder(session: AsyncSession, owner_id: UUID, reminder_id: UUID) -> ReminderRow:
    reminder = await session.get(ReminderRow, reminder_id, with_for_update=True)
    if reminder is None or reminder.owner_id != owner_id:
        raise NotFoundError("reminder", reminder_id)
    return reminder


async def _commit_reminder(session: AsyncSession, reminder: ReminderRow) -> ReminderRow:
    """Read the row back, so that `due_at` is in UTC whatever offset the request used."""
    await session.flush()
    await session.refresh(reminder)
    await session.commit()
    return reminder
