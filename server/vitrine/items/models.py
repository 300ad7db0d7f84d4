from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.cabinets.models import Category
from vitrine.database import Base, OwnerId, PrimaryKey

ItemId = Annotated[UUID, mapped_column(ForeignKey("items.id", ondelete="CASCADE"), index=True)]


class ItemRow(Base):
    """A deleted item keeps its row: tastings and reports name it, and a replay must find it."""

    __tablename__ = "items"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[OwnerId]
    cabinet_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cabinets.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    brand: Mapped[str]
    category: Mapped[Category]
    quantity: Mapped[int]
    # The column has no fixed scale, so each value keeps its currency's number of digits.
    unit_price: Mapped[Decimal]
    currency: Mapped[str]
    stored_at: Mapped[date]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), unique=True
    )
    notes: Mapped[str | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class ValueChangeRow(Base):
    """The append-only value log. The sum of `amount` up to an instant is the value at that time."""

    __tablename__ = "value_changes"
    __table_args__ = (Index(None, "owner_id", "at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    item_id: Mapped[ItemId]
    at: Mapped[datetime]
    currency: Mapped[str]
    amount: Mapped[Decimal]
    # The item's state after the change.
    quantity: Mapped[int]
    unit_price: Mapped[Decimal]
