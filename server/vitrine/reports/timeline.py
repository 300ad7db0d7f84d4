"""All of one account's periods: the stored snapshots, and the month and year in progress."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.reports.models import ReportSnapshotRow
from vitrine.reports.periods import format_month, is_year, list_twelve_months
from vitrine.reports.queries import count_tastings_by_month
from vitrine.reports.snapshots import (
    build_open_months,
    close_periods,
    list_snapshots,
    summarize_year,
)
from vitrine.users.service import get_user


@dataclass(frozen=True)
class Timeline:
    snapshots: dict[str, ReportSnapshotRow]
    current_month: ReportSnapshotRow
    tasting_counts: dict[str, int]

    def list_periods(self) -> list[str]:
        """Newest first, each year before its months. Backdated tastings add earlier periods."""
        months = {period for period in self.snapshots if not is_year(period)}
        months |= {month for month in self.tasting_counts if month < self.current_month.period}
        months.add(self.current_month.period)
        periods = months | {month[:4] for month in months}
        return sorted(periods, key=lambda name: (name[:4], is_year(name), name), reverse=True)

    def list_months(self, period: str) -> list[ReportSnapshotRow]:
        """Return the months of `period` that have begun."""
        names = [period]
        if is_year(period):
            names = [format_month(month) for month in list_twelve_months(date(int(period), 12, 1))]
        return [self._get_month(name) for name in names if name <= self.current_month.period]

    def get_period(self, period: str) -> ReportSnapshotRow:
        if not is_year(period):
            return self._get_month(period)
        return self.snapshots.get(period) or summarize_year(self.list_months(period))

    def is_in_progress(self, period: str) -> bool:
        return self.current_month.period.startswith(period)

    def count_tastings(self, period: str) -> int:
        return sum(self.tasting_counts.get(month.period, 0) for month in self.list_months(period))

    def _get_month(self, period: str) -> ReportSnapshotRow:
        if period == self.current_month.period:
            return self.current_month
        if period in self.snapshots:
            return self.snapshots[period]
        # A month before the account existed is an empty interval.
        first = next(iter(self.snapshots.values()), self.current_month)
        return ReportSnapshotRow(
            owner_id=first.owner_id,
            period=period,
            start_at=first.start_at,
            end_at=first.start_at,
            time_zone=first.time_zone,
            items_added=0,
            value_at_end={},
        )


async def load_timeline(session: AsyncSession, owner_id: UUID, now: datetime) -> Timeline:
    user = await get_user(session, owner_id)
    snapshots = await list_snapshots(session, owner_id)
    closed_months = [snapshot for snapshot in snapshots if not is_year(snapshot.period)]
    *ended_months, current_month = await build_open_months(session, user, closed_months, now)
    if ended_months:
        # A month has ended since the job last ran.
        await close_periods(session, owner_id, now)
        await session.commit()
        return await load_timeline(session, owner_id, now)
    return Timeline(
        snapshots={snapshot.period: snapshot for snapshot in snapshots},
        current_month=current_month,
        tasting_counts=await count_tastings_by_month(session, owner_id),
    )
