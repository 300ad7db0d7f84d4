from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.cabinets import get_cabinets_by_category
from vitrine.cabinets.models import Category
from vitrine.context import AppContext
from vitrine.reminders.models import CompletionRow, ReminderKind, ReminderRow
from vitrine.users.models import UserRow

COMPLETED_INSPECTION_COUNT = 55

# (cabinet, title, days until due, interval in days)
INSPECTIONS = [
    (Category.CIGAR, "Check for mold and beetles", 3, 7),
    (Category.WINE, "Check corks and fill levels", -1, 30),
    (Category.WATCH, "Look for condensation", 18, 30),
]
# (cabinet, title, days until due, done)
SCHEDULED = [
    (Category.CIGAR, "Rotate the top shelf", 14, False),
    (Category.WATCH, "Book the Speedmaster’s pressure test", 40, False),
    (Category.WINE, "Replace the carbon filter", -9, True),
]
# (cabinet, title, time of day)
DAILY = [
    (Category.WATCH, "Wind the Tangente", "08:00"),
    (Category.CIGAR, "Top up the reservoir", "20:00"),
]


async def seed_reminders(context: AppContext, session: AsyncSession, user: UserRow) -> None:
    cabinets = await get_cabinets_by_category(session, user)
    now = context.clock()
    local_time = now.astimezone(ZoneInfo(user.time_zone))
    morning = local_time.replace(hour=10, minute=0, second=0, microsecond=0)

    def add_reminder(kind: ReminderKind, category: Category, title: str, **fields: object) -> None:
        fields |= {"owner_id": user.id, "cabinet_id": cabinets[category].id, "created_at": now}
        session.add(ReminderRow(kind=kind, title=title, **fields))

    for category, title, days, interval in INSPECTIONS:
        due_at = morning + timedelta(days=days)
        add_reminder(
            ReminderKind.INSPECTION, category, title, due_at=due_at, interval_days=interval
        )
    for category, title, days, done in SCHEDULED:
        due_at = morning + timedelta(days=days)
        add_reminder(ReminderKind.SCHEDULED, category, title, due_at=due_at, done=done)
    for category, title, time_of_day in DAILY:
        add_reminder(ReminderKind.DAILY, category, title, time_of_day=time_of_day)
    for week_index in range(COMPLETED_INSPECTION_COUNT):
        at = now - timedelta(weeks=week_index, days=4)
        session.add(CompletionRow(owner_id=user.id, kind=ReminderKind.INSPECTION, created_at=at))
