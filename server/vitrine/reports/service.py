from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.errors import NotFoundError
from vitrine.reports import queries
from vitrine.reports.models import ReportSnapshotRow, Totals
from vitrine.reports.periods import (
    add_months,
    format_month,
    get_local_date,
    get_start_of_day,
    is_year,
    list_twelve_months,
    parse_month,
)
from vitrine.reports.schemas import (
    CurrencyTotal,
    MonthlyTastings,
    Report,
    ReportKind,
    ReportSummary,
    ValuePoint,
)
from vitrine.reports.timeline import Timeline, load_timeline

DAY = timedelta(days=1)


async def list_reports(session: AsyncSession, owner_id: UUID, now: datetime) -> list[ReportSummary]:
    timeline = await load_timeline(session, owner_id, now)
    return [_summarize_period(timeline, period) for period in timeline.list_periods()]


async def get_report(session: AsyncSession, owner_id: UUID, period: str, now: datetime) -> Report:
    timeline = await load_timeline(session, owner_id, now)
    months = timeline.list_months(period)
    if not months:
        raise NotFoundError("report", period)
    start_at = months[0].start_at
    start_date = parse_month(months[0].period)
    last_month = parse_month(months[-1].period)

    if is_year(period):
        points = [_list_day_ends(month, now)[-1] for month in months]
    else:
        points = _list_day_ends(months[0], now)
    start_totals, *trend_totals = await queries.calculate_totals(
        session, owner_id, [start_at, *(end_at for _, end_at in points)]
    )
    chart_months = list_twelve_months(
        last_month.replace(month=12) if is_year(period) else last_month
    )
    return Report(
        **dict(_summarize_period(timeline, period)),
        value_at_start=_serialize_totals(start_totals),
        value_trend=[
            ValuePoint(date=day, totals=_serialize_totals(totals))
            for (day, _), totals in zip(points, trend_totals, strict=True)
        ],
        tastings_by_month=_list_monthly_tastings(timeline, chart_months),
        additions=await queries.list_additions(
            session, owner_id, [start_at, *(month.end_at for month in months)]
        ),
        best_tastings=await queries.list_best_tastings(
            session, owner_id, start_date, add_months(last_month, 1)
        ),
    )


def _summarize_period(timeline: Timeline, period: str) -> ReportSummary:
    snapshot = timeline.get_period(period)
    return ReportSummary.from_row(
        snapshot,
        kind=ReportKind.YEAR if is_year(period) else ReportKind.MONTH,
        in_progress=timeline.is_in_progress(period),
        tastings=timeline.count_tastings(period),
        value_at_end=_serialize_totals(snapshot.value_at_end),
    )


def _list_day_ends(month: ReportSnapshotRow, now: datetime) -> list[tuple[date, datetime]]:
    """Pair each day that has begun with the instant at which it ends, kept within `month`."""
    first_day = parse_month(month.period)
    last_day = add_months(first_day, 1) - DAY
    last_day = max(first_day, min(last_day, get_local_date(now, month.time_zone)))
    points = []
    for day_index in range((last_day - first_day).days):
        day = first_day + DAY * day_index
        end_at = get_start_of_day(day + DAY, month.time_zone)
        points.append((day, max(month.start_at, min(end_at, month.end_at))))
    return [*points, (last_day, month.end_at)]


def _list_monthly_tastings(timeline: Timeline, months: Sequence[date]) -> list[MonthlyTastings]:
    periods = [format_month(month) for month in months]
    return [MonthlyTastings(month=name, count=timeline.count_tastings(name)) for name in periods]


def _serialize_totals(totals: Totals) -> list[CurrencyTotal]:
    return [CurrencyTotal(currency=code, amount=totals[code]) for code in sorted(totals)]
