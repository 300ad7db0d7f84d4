"""Closes each month and year once it has ended in its account's time zone."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import AppContext
from vitrine.reports.models import ReportSnapshotRow
from vitrine.reports.periods import (
    add_months,
    format_month,
    get_local_date,
    get_start_of_day,
    is_year,
    parse_month,
)
from vitrine.reports.queries import calculate_totals, count_additions
from vitrine.users.models import UserRow


async def generate_reports(context: AppContext) -> None:
    last_period = (
        select(func.max(ReportSnapshotRow.period))
        .where(ReportSnapshotRow.owner_id == UserRow.id, ReportSnapshotRow.period.contains("-"))
        .scalar_subquery()
    )
    async with context.create_session() as session:
        query = select(UserRow.id, UserRow.time_zone, UserRow.created_at, last_period)
        users = (await session.execute(query)).all()
    now = context.clock()
    for user_id, time_zone, created_at, period in users:
        month = _get_first_open_month(period, created_at, time_zone)
        if get_start_of_day(add_months(month, 1), time_zone) <= now:
            async with context.create_session.begin() as session:
                await close_periods(session, user_id, now)


async def close_periods(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Store a snapshot of each period that has ended and has none. The caller commits."""
    # The lock waits for item changes that are in progress, and for another worker's snapshots.
    lock = {"key_share": True}
    user = await session.get(UserRow, user_id, with_for_update=lock, populate_existing=True)
    if user is None:
        return
    stored = await list_snapshots(session, user_id)
    months = [snapshot for snapshot in stored if not is_year(snapshot.period)]
    *ended_months, _ = await build_open_months(session, user, months, now)
    for month in ended_months:
        months.append(month)
        month.generated_at = now
        session.add(month)
        if parse_month(month.period).month == 12:
            year = summarize_year([row for row in months if row.period[:4] == month.period[:4]])
            year.generated_at = now
            session.add(year)


async def list_snapshots(session: AsyncSession, owner_id: UUID) -> Sequence[ReportSnapshotRow]:
    query = select(ReportSnapshotRow).where(ReportSnapshotRow.owner_id == owner_id)
    return (await session.scalars(query.order_by(ReportSnapshotRow.end_at))).all()


async def build_open_months(
    session: AsyncSession, user: UserRow, closed_months: Sequence[ReportSnapshotRow], now: datetime
) -> list[ReportSnapshotRow]:
    """Return unsaved rows for the months after `closed_months`. The last is the current month."""
    last = closed_months[-1] if closed_months else None
    first_month = _get_first_open_month(
        last.period if last else None, user.created_at, user.time_zone
    )
    boundaries = [last.end_at if last else get_start_of_day(first_month, user.time_zone)]
    while len(boundaries) == 1 or boundaries[-1] <= now:
        next_month = add_months(first_month, len(boundaries))
        boundaries.append(get_start_of_day(next_month, user.time_zone))

    addition_counts = await count_additions(session, user.id, boundaries)
    totals = await calculate_totals(session, user.id, boundaries)
    return [
        ReportSnapshotRow(
            owner_id=user.id,
            period=format_month(add_months(first_month, index)),
            start_at=boundaries[index],
            end_at=boundaries[index + 1],
            time_zone=user.time_zone,
            items_added=addition_count,
            value_at_end=totals[index + 1],
        )
        for index, addition_count in enumerate(addition_counts)
    ]


def summarize_year(months: Sequence[ReportSnapshotRow]) -> ReportSnapshotRow:
    """Return an unsaved row for the year to which all of `months` belong."""
    return ReportSnapshotRow(
        owner_id=months[0].owner_id,
        period=months[0].period[:4],
        start_at=months[0].start_at,
        end_at=months[-1].end_at,
        time_zone=months[-1].time_zone,
        items_added=sum(month.items_added for month in months),
        value_at_end=months[-1].value_at_end,
    )


def _get_first_open_month(last_period: str | None, created_at: datetime, time_zone: str) -> date:
    if last_period is None:
        return get_local_date(created_at, time_zone).replace(day=1)
    return add_months(parse_month(last_period), 1)
