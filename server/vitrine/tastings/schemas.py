from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StrictInt

from vitrine.cabinets.models import Category
from vitrine.schemas import ApiModel, CalendarDate, Notes, Omittable, RequestModel

Rating = Annotated[StrictInt, Field(ge=1, le=5)]


class Tasting(ApiModel):
    """`itemName`, `itemBrand` and `category` follow the item, and remain after its deletion."""

    id: UUID
    owner_id: UUID
    item_id: UUID
    item_name: str
    item_brand: str
    category: Category
    at: date
    rating: int
    notes: str | None
    created_at: datetime


class TastingCreate(RequestModel):
    id: UUID
    item_id: UUID = Field(description="May name a deleted item")
    at: CalendarDate
    rating: Rating
    notes: Notes | None = None
    reduce_quantity: StrictBool = Field(False, description="Take one piece, if any is left")


class TastingUpdate(RequestModel):
    at: Omittable[CalendarDate] = None
    rating: Omittable[Rating] = None
    notes: Notes | None = None
