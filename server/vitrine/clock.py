"""The source of the current time. Queries take the time from it, never from SQL's `now()`."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)
