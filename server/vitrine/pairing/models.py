from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.cabinets.models import Category
from vitrine.database import Base, OwnerId, PrimaryKey


class PairingErrorCode(StrEnum):
    WIFI_AUTH = "WIFI_AUTH"
    NO_HOTSPOT = "NO_HOTSPOT"
    CLOUD_TIMEOUT = "CLOUD_TIMEOUT"
    UNKNOWN = "UNKNOWN"


class PairingRow(Base):
    __tablename__ = "pairings"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[OwnerId]
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    name: Mapped[str]
    category: Mapped[Category]
    # Before the claim, the cabinet whose Wi-Fi changes, if any. After it, the bound cabinet.
    cabinet_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("cabinets.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
    claimed_at: Mapped[datetime | None]
    # Whether the claim bound the device to a record that it was not bound to before.
    is_new_binding: Mapped[bool] = mapped_column(default=False)
    error_code: Mapped[PairingErrorCode | None]
