from datetime import date, datetime

from sqlalchemy.orm import Mapped

from vitrine.database import Base, OwnerId, PrimaryKey
from vitrine.items.models import ItemId


class TastingRow(Base):
    """A deleted tasting keeps its row, so that a replayed request cannot create it again."""

    __tablename__ = "tastings"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[OwnerId]
    item_id: Mapped[ItemId]
    at: Mapped[date]
    rating: Mapped[int]
    notes: Mapped[str | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
