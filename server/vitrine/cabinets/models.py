from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base, OwnerId, PrimaryKey

OFFLINE_AFTER = timedelta(minutes=5)

CabinetId = Annotated[UUID, mapped_column(ForeignKey("cabinets.id", ondelete="CASCADE"))]


class Category(StrEnum):
    CIGAR = "cigar"
    WINE = "wine"
    WATCH = "watch"
    TEA = "tea"


class SettingsState(StrEnum):
    SYNCED = "synced"
    PENDING = "pending"
    FAILED = "failed"


class CabinetRow(Base):
    __tablename__ = "cabinets"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[OwnerId]
    device_id: Mapped[str]
    # NULL once another account has paired the device.
    device_secret_hash: Mapped[bytes | None] = mapped_column(unique=True)
    name: Mapped[str]
    category: Mapped[Category]
    created_at: Mapped[datetime]

    temp_alert_min: Mapped[float]
    temp_alert_max: Mapped[float]
    hum_alert_min: Mapped[float]
    hum_alert_max: Mapped[float]

    # The state with the highest version that the device has reported.
    state_version: Mapped[int] = mapped_column(BigInteger)
    power_on: Mapped[bool]
    light_on: Mapped[bool]
    target_temp_c: Mapped[float]
    target_humidity: Mapped[float]

    # Ingest rewrites these every minute. An index on one would prevent heap-only updates.
    last_temp_c: Mapped[float | None]
    last_humidity: Mapped[float | None]
    last_reading_at: Mapped[datetime | None]
    last_seen_at: Mapped[datetime | None]

    # The latest setTargets command, until the device acknowledges that it applied it.
    settings_command_id: Mapped[UUID | None]
    settings_deadline: Mapped[datetime | None]

    @property
    def paired(self) -> bool:
        return self.device_secret_hash is not None

    def is_online(self, now: datetime) -> bool:
        if not self.paired or self.last_seen_at is None:
            return False
        return now - self.last_seen_at <= OFFLINE_AFTER

    def get_settings_state(self, now: datetime) -> SettingsState:
        if self.settings_command_id is None:
            return SettingsState.SYNCED
        if self.settings_deadline is not None and now < self.settings_deadline:
            return SettingsState.PENDING
        return SettingsState.FAILED
