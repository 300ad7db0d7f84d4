from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vitrine.cabinets.models import Category
from vitrine.schemas import ApiModel
from vitrine.tastings.schemas import Tasting


class ReportKind(StrEnum):
    MONTH = "month"
    YEAR = "year"


class CurrencyTotal(ApiModel):
    currency: str
    amount: str = Field(description="A decimal with the currency's ISO 4217 fraction digits")


CurrencyTotals = Annotated[
    list[CurrencyTotal], Field(description="By currency code. A total of zero is left out")
]


class ReportSummary(ApiModel):
    period: str = Field(description="YYYY-MM or YYYY")
    kind: ReportKind
    in_progress: bool = Field(description="True for the current month and year, shown as 'so far'")
    items_added: int = Field(description="Items, not pieces")
    tastings: int
    value_at_end: CurrencyTotals
    generated_at: datetime | None = Field(
        description="Null while in progress, and for a period before the account existed"
    )


class ReportAddition(ApiModel):
    """`quantity`, `unitPrice` and `currency` are those at the end of the item's first month."""

    id: UUID
    name: str
    brand: str
    category: Category
    quantity: int
    unit_price: str
    currency: str
    stored_at: date
    photo_url: str | None
    created_at: datetime
    deleted: bool = Field(description="The item has since been deleted, so it cannot be opened")


class MonthlyTastings(ApiModel):
    month: str = Field(description="YYYY-MM")
    count: int


class ValuePoint(ApiModel):
    """The value at the end of `date`, or the current value if that day has not ended."""

    date: date
    totals: CurrencyTotals


class Report(ReportSummary):
    value_at_start: CurrencyTotals
    value_trend: list[ValuePoint] = Field(
        description="A point for each day of a month, or each month of a year, up to today"
    )
    tastings_by_month: list[MonthlyTastings] = Field(
        description="January to December for a year; for a month, the 12 months that end with it"
    )
    additions: list[ReportAddition] = Field(description="The newest 50 of `itemsAdded`")
    best_tastings: list[Tasting] = Field(description="Up to 5, by rating and then newest first")
