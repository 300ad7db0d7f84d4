from datetime import datetime, timedelta

from vitrine.clock import get_system_time


class OffsetClock:
    """Runs at the system clock's rate, `offset` ahead of it."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def __call__(self) -> datetime:
        return get_system_time() + self.offset
