"""Calendar arithmetic for reports. A month is represented by its first day."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

MONTHS_PER_YEAR = 12


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(
        month.year * MONTHS_PER_YEAR + month.month - 1 + month_count, MONTHS_PER_YEAR
    )
    return date(year, month_index + 1, 1)


def list_twelve_months(last_month: date) -> list[date]:
    return [add_months(last_month, offset) for offset in range(1 - MONTHS_PER_YEAR, 1)]


def format_month(month: date) -> str:
    return f"{month:%Y-%m}"


def parse_month(period: str) -> date:
    return date.fromisoformat(f"{period}-01")


def is_year(period: str) -> bool:
    return "-" not in period


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_start_of_day(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time(), ZoneInfo(time_zone)).astimezone(UTC)
