"""The figures of many intervals at once, so that no query count depends on an account's age."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    Text,
    cast,
    func,
    literal,
    or_,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.items.models import ItemRow, ValueChangeRow
from vitrine.items.service import PHOTO_URL
from vitrine.money import round_amount
from vitrine.reports.models import Totals
from vitrine.reports.schemas import ReportAddition
from vitrine.tastings.models import TastingRow
from vitrine.tastings.schemas import Tasting
from vitrine.tastings.service import NEWEST_FIRST, SELECT_TASTINGS

MAX_ADDITION_COUNT = 50
MAX_BEST_TASTING_COUNT = 5


async def calculate_totals(
    session: AsyncSession, owner_id: UUID, boundaries: Sequence[datetime]
) -> list[Totals]:
    """Return the collection's value just before each of `boundaries`, which are ascending."""
    index = _find_interval(ValueChangeRow.at, boundaries).label("interval_index")
    rows = await session.execute(
        select(index, ValueChangeRow.currency, func.sum(ValueChangeRow.amount))
        .where(ValueChangeRow.owner_id == owner_id, ValueChangeRow.at < boundaries[-1])
        .group_by(index, ValueChangeRow.currency)
    )
    changes: list[dict[str, Decimal]] = [{} for _ in boundaries]
    for interval_index, currency, amount in rows:
        changes[interval_index][currency] = amount

    running: dict[str, Decimal] = defaultdict(Decimal)
    totals = []
    for interval_changes in changes:
        for currency, amount in interval_changes.items():
            running[currency] += amount
        totals.append(
            {code: str(round_amount(total, code)) for code, total in running.items() if total}
        )
    return totals


async def count_additions(
    session: AsyncSession, owner_id: UUID, month_boundaries: Sequence[datetime]
) -> list[int]:
    """Return the number of items added between each two of `month_boundaries`."""
    index = _find_interval(ItemRow.created_at, month_boundaries).label("interval_index")
    rows = await session.execute(
        select(index, func.count())
        .where(*_build_addition_conditions(owner_id, month_boundaries))
        .group_by(index)
    )
    counts = dict(rows.all())
    return [counts.get(interval_index, 0) for interval_index in range(1, len(month_boundaries))]


async def list_additions(
    session: AsyncSession, owner_id: UUID, month_boundaries: Sequence[datetime]
) -> list[ReportAddition]:
    stock = (
        select(
            ValueChangeRow.quantity,
            cast(ValueChangeRow.unit_price, Text).label("unit_price"),
            ValueChangeRow.currency,
        )
        .where(
            ValueChangeRow.item_id == ItemRow.id,
            _find_interval(ValueChangeRow.at, month_boundaries)
            <= _find_interval(ItemRow.created_at, month_boundaries),
        )
        .order_by(ValueChangeRow.id.desc())
        .limit(1)
        .lateral()
    )
    newest_first = (ItemRow.created_at.desc(), ItemRow.id)
    newest_ids = (
        select(ItemRow.id)
        .where(*_build_addition_conditions(owner_id, month_boundaries))
        .order_by(*newest_first)
        .limit(MAX_ADDITION_COUNT)
    )
    query = (
        select(ItemRow.id, ItemRow.name, ItemRow.brand, ItemRow.category, ItemRow.stored_at)
        .add_columns(ItemRow.created_at, ItemRow.deleted_at.is_not(None).label("deleted"))
        .add_columns(PHOTO_URL, stock)
        .join_from(ItemRow, stock, true())
        .where(ItemRow.id.in_(newest_ids.correlate(None)))
        .order_by(*newest_first)
    )
    return ReportAddition.from_result(await session.execute(query))


async def count_tastings_by_month(session: AsyncSession, owner_id: UUID) -> dict[str, int]:
    month = func.to_char(TastingRow.at, "YYYY-MM").label("month")
    rows = await session.execute(
        select(month, func.count())
        .where(TastingRow.owner_id == owner_id, TastingRow.deleted_at.is_(None))
        .group_by(month)
    )
    return dict(rows.all())


async def list_best_tastings(
    session: AsyncSession, owner_id: UUID, start_date: date, end_date: date
) -> list[Tasting]:
    """`end_date` is exclusive."""
    query = (
        SELECT_TASTINGS.where(TastingRow.owner_id == owner_id)
        .where(TastingRow.at >= start_date, TastingRow.at < end_date)
        .order_by(TastingRow.rating.desc(), *NEWEST_FIRST)
        .limit(MAX_BEST_TASTING_COUNT)
    )
    return Tasting.from_result(await session.execute(query))


def _find_interval(
    instant: SQLColumnExpression[datetime | None], boundaries: Sequence[datetime]
) -> ColumnElement[int]:
    """The number of `boundaries` that are at or before `instant`."""
    return func.width_bucket(instant, literal(list(boundaries), ARRAY(DateTime(timezone=True))))


def _build_addition_conditions(
    owner_id: UUID, month_boundaries: Sequence[datetime]
) -> list[ColumnElement[bool]]:
    """An item that was deleted in the month of its creation is no addition."""
    deletion_month = _find_interval(ItemRow.deleted_at, month_boundaries)
    creation_month = _find_interval(ItemRow.created_at, month_boundaries)
    return [
        ItemRow.owner_id == owner_id,
        ItemRow.created_at >= month_boundaries[0],
        ItemRow.created_at < month_boundaries[-1],
        or_(ItemRow.deleted_at.is_(None), deletion_month > creation_month),
    ]
