"""Appends each change of an item's value to the log that reports read."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from decimal import Decimal
from typing import Any, NamedTuple, Self
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.items.models import ItemRow, ValueChangeRow


class Stock(NamedTuple):
    quantity: int
    unit_price: Decimal
    currency: str

    @classmethod
    def from_item(cls, item: ItemRow) -> Self:
        return cls(0 if item.deleted_at else item.quantity, item.unit_price, item.currency)

    @property
    def value(self) -> Decimal:
        return self.quantity * self.unit_price


def build_log_entry(
    owner_id: UUID, item_id: UUID, before: Stock | None, after: Stock, now: datetime
) -> dict[str, Any]:
    """Return the columns of a ValueChangeRow. `before` is None or has the currency of `after`."""
    amount = after.value - before.value if before else after.value
    return {"owner_id": owner_id, "item_id": item_id, "at": now, "amount": amount} | after._asdict()


@contextmanager
def log_value_change(session: AsyncSession, item: ItemRow, now: datetime) -> Iterator[None]:
    """Log the change that the `with` block makes to the value of `item`, if any."""
    before = Stock.from_item(item)
    yield
    after = Stock.from_item(item)
    if after == before:
        return
    steps: list[tuple[Stock | None, Stock]] = [(before, after)]
    if after.currency != before.currency:
        steps = [(before, before._replace(quantity=0)), (None, after)]
    for old, new in steps:
        session.add(ValueChangeRow(**build_log_entry(item.owner_id, item.id, old, new, now)))
