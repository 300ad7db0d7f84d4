from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base, OwnerId, PrimaryKey


class ReminderKind(StrEnum):
    INSPECTION = "inspection"
    SCHEDULED = "scheduled"
    DAILY = "daily"


class ReminderRow(Base):
    __tablename__ = "reminders"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[OwnerId]
    cabinet_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cabinets.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[ReminderKind]
    title: Mapped[str]
    due_at: Mapped[datetime | None]
    interval_days: Mapped[int | None]
    time_of_day: Mapped[str | None]
    done: Mapped[bool] = mapped_column(default=False)
    last_completed_on: Mapped[date | None]
    created_at: Mapped[datetime]


class CompletionRow(Base):
    """It has no reference to its reminder, because its points outlive the reminder."""

    __tablename__ = "reminder_completions"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[OwnerId]
    kind: Mapped[ReminderKind]
    created_at: Mapped[datetime]
