"""Rules for calendar dates, which have no time zone."""

from datetime import date, datetime, timedelta, timezone

from vitrine.errors import InvalidFieldsError

EARLIEST_TIME_ZONE = timezone(timedelta(hours=14))


def check_not_in_future(field: str, value: date, now: datetime) -> None:
    """Accept any date that has begun somewhere, since the phone may be in any time zone."""
    latest_date = now.astimezone(EARLIEST_TIME_ZONE).date()
    if value > latest_date:
        raise InvalidFieldsError({field: f"must not be after {latest_date}, got {value}"})
