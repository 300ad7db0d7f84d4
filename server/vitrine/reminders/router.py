from uuid import UUID

from fastapi import APIRouter

from vitrine.context import Now, Session
from vitrine.reminders import service
from vitrine.reminders.schemas import CompletionCreate, Reminder, ReminderCreate, ReminderUpdate
from vitrine.tokens.dependencies import UserId

router = APIRouter(prefix="/reminders", tags=["reminders"])


@router.get("")
async def list_reminders(session: Session, user_id: UserId) -> list[Reminder]:
    """By `dueAt`, then the daily ones by `timeOfDay`, then those that are done."""
    return [Reminder.from_row(row) for row in await service.list_reminders(session, user_id)]


@router.post("", status_code=201)
async def create_reminder(
    body: ReminderCreate, session: Session, user_id: UserId, now: Now
) -> Reminder:
    """Repeating an id returns that reminder unchanged. An account holds up to 500."""
    return Reminder.from_row(await service.create_reminder(session, user_id, body, now))


@router.patch("/{id}")
async def update_reminder(
    id: UUID, body: ReminderUpdate, session: Session, user_id: UserId, now: Now
) -> Reminder:
    return Reminder.from_row(await service.update_reminder(session, user_id, id, body, now))


@router.delete("/{id}", status_code=204)
async def delete_reminder(id: UUID, session: Session, user_id: UserId) -> None:
    await service.delete_reminder(session, user_id, id)


@router.post("/{id}/completions", status_code=201)
async def complete_reminder(
    id: UUID, body: CompletionCreate, session: Session, user_id: UserId, now: Now
) -> Reminder:
    """Sets `lastCompletedOn`. Repeating the body's id changes nothing.

    An inspection gives 2 points and is next due in `intervalDays`. A scheduled reminder is done.
    """
    return Reminder.from_row(await service.complete_reminder(session, user_id, id, body, now))
