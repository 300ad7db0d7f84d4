from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictInt, StringConstraints

from vitrine.cabinets.models import Category
from vitrine.money import Currency
from vitrine.schemas import (
    MAX_NAME_LENGTH,
    ApiModel,
    CalendarDate,
    Name,
    Notes,
    Omittable,
    RequestModel,
    reject_nul,
)

MAX_QUANTITY = 9999
MAX_UNIT_PRICE = 1_000_000


def validate_unit_price(unit_price: str) -> str:
    if Decimal(unit_price) > MAX_UNIT_PRICE:
        raise ValueError(f"unitPrice must be in 0..{MAX_UNIT_PRICE}, got {unit_price}")
    return unit_price


Brand = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_nul),
]
Quantity = Annotated[StrictInt, Field(ge=0, le=MAX_QUANTITY)]
UnitPrice = Annotated[
    str,
    Field(pattern=r"^[0-9]{1,7}(\.[0-9]{1,4})?$", json_schema_extra={"x-maximum": MAX_UNIT_PRICE}),
    AfterValidator(validate_unit_price),
]


class Item(ApiModel):
    id: UUID
    owner_id: UUID
    cabinet_id: UUID | None
    name: str
    brand: str = Field(description="May be empty")
    category: Category
    quantity: int
    unit_price: str = Field(description="A decimal with the currency's ISO 4217 fraction digits")
    currency: str
    stored_at: date
    photo_url: str | None = Field(description="A path such as /media/{id}")
    notes: str | None
    created_at: datetime


class ItemCreate(RequestModel):
    """`unitPrice` must fit the currency's fraction digits. A removed cabinet becomes null."""

    id: UUID
    cabinet_id: UUID | None = None
    name: Name
    brand: Brand = ""
    category: Category
    quantity: Quantity
    unit_price: UnitPrice
    currency: Currency
    stored_at: CalendarDate
    notes: Notes | None = None


class ItemUpdate(RequestModel):
    cabinet_id: UUID | None = None
    name: Omittable[Name] = None
    brand: Omittable[Brand] = None
    category: Omittable[Category] = None
    quantity: Omittable[Quantity] = None
    unit_price: Omittable[UnitPrice] = None
    currency: Omittable[Currency] = None
    stored_at: Omittable[CalendarDate] = None
    notes: Notes | None = None
