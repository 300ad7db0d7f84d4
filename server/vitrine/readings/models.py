from datetime import datetime, timedelta

from sqlalchemy.orm import Mapped, mapped_column

from vitrine.cabinets.models import CabinetId
from vitrine.database import Base

RETENTION = timedelta(days=30)
# A longer interval between two readings is a gap in the data.
MAX_READING_INTERVAL = timedelta(minutes=5)


class ReadingRow(Base):
    __tablename__ = "readings"

    cabinet_id: Mapped[CabinetId] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    temp_c: Mapped[float]
    humidity: Mapped[float]


class HourlyReadingRow(Base):
    """The aggregate of one cabinet's readings in one UTC hour. Ingest keeps it current."""

    __tablename__ = "hourly_readings"

    cabinet_id: Mapped[CabinetId] = mapped_column(primary_key=True)
    hour: Mapped[datetime] = mapped_column(primary_key=True)
    reading_count: Mapped[int]
    temp_sum: Mapped[float]
    temp_min: Mapped[float]
    temp_max: Mapped[float]
    humidity_sum: Mapped[float]
    humidity_min: Mapped[float]
    humidity_max: Mapped[float]
