from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base, OwnerId

# A decimal string for each currency whose total is not zero.
Totals = dict[str, str]


class ReportSnapshotRow(Base):
    """A closed month or year. Tastings are counted on each read, since they can be backdated."""

    __tablename__ = "report_snapshots"

    owner_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=False)
    period: Mapped[str] = mapped_column(primary_key=True)
    # A month starts where the previous one ended, even if the time zone has changed since.
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    time_zone: Mapped[str]
    items_added: Mapped[int]
    value_at_end: Mapped[Totals] = mapped_column(JSONB)
    # Set on each stored row. Rows that are built for a single request have none.
    generated_at: Mapped[datetime | None] = mapped_column(nullable=False)
