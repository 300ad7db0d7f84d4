from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StrictBool, StrictInt

from vitrine.reminders.models import ReminderKind
from vitrine.schemas import ApiModel, CalendarDate, Name, Omittable, RequestModel

DueAt = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
IntervalDays = Annotated[StrictInt, Field(ge=1, le=365)]
TimeOfDay = Annotated[str, Field(pattern="^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class Reminder(ApiModel):
    id: UUID
    owner_id: UUID
    cabinet_id: UUID | None
    kind: ReminderKind
    title: str
    due_at: datetime | None = Field(description="Null for `daily`, which follows the phone's clock")
    interval_days: int | None = Field(description="Only for `inspection`")
    time_of_day: str | None = Field(description="HH:MM on the phone's clock. Only for `daily`")
    done: bool = Field(description="Only a `scheduled` reminder is ever done")
    last_completed_on: date | None = Field(
        description="A `daily` reminder is done while this is the phone's current date"
    )
    created_at: datetime


class ReminderCreate(RequestModel):
    """Fields that do not apply to `kind` are stored as null."""

    id: UUID
    cabinet_id: UUID | None = None
    kind: ReminderKind
    title: Name
    due_at: DueAt | None = Field(
        None, description="Required for `scheduled`. An inspection's default is one interval away"
    )
    interval_days: IntervalDays | None = Field(None, description="An inspection's default is 7")
    time_of_day: TimeOfDay | None = Field(None, description="Required for `daily`")


class ReminderUpdate(RequestModel):
    """The result follows the rules of ReminderCreate. A new `dueAt` or `kind` clears `done`."""

    cabinet_id: UUID | None = None
    kind: Omittable[ReminderKind] = None
    title: Omittable[Name] = None
    due_at: DueAt | None = None
    interval_days: IntervalDays | None = None
    time_of_day: TimeOfDay | None = None
    done: Omittable[StrictBool] = Field(
        None, description="False undoes the completion of a `scheduled` or `daily` reminder"
    )


class CompletionCreate(RequestModel):
    id: UUID
    completed_on: Omittable[CalendarDate] = Field(
        None, description="The phone's current date. The default is that of the account's time zone"
    )
