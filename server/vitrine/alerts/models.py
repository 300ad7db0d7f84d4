from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.cabinets.models import CabinetId
from vitrine.database import Base, PrimaryKey


class AlertType(StrEnum):
    TEMP_HIGH = "tempHigh"
    TEMP_LOW = "tempLow"
    HUM_HIGH = "humHigh"
    HUM_LOW = "humLow"
    OFFLINE = "offline"


class AlertRow(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "owner_id", "sequence"),
        Index("ix_alerts_unread", "owner_id", postgresql_where=text("NOT read")),
        Index(None, "cabinet_id", "type", "at"),
        UniqueConstraint("cabinet_id", "offline_since"),
    )

    id: Mapped[PrimaryKey]
    # A copy of the cabinet's owner. A foreign key would lock the user after the cabinet, which
    # is the reverse of account deletion's order, and the two could deadlock.
    owner_id: Mapped[UUID]
    cabinet_id: Mapped[CabinetId]
    # Assigned under the owner's alert lock, so one account's alerts commit in this order.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    type: Mapped[AlertType]
    value: Mapped[float | None]
    limit: Mapped[float | None]
    # For an offline alert, when the cabinet was last seen. It identifies the outage.
    offline_since: Mapped[datetime | None]
    at: Mapped[datetime]
    read: Mapped[bool] = mapped_column(default=False)


class AlertMailRow(Base):
    """The outbox. A row remains after delivery, to space out a continuing breach's e-mails."""

    __tablename__ = "alert_mails"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey("alerts.id", ondelete="CASCADE"), primary_key=True
    )
    # NULL once no further attempt is needed.
    next_attempt_at: Mapped[datetime | None]


class HeartbeatRow(Base):
    """The single row in which the offline job records that the server is running."""

    __tablename__ = "heartbeats"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    running_since: Mapped[datetime]
    last_run_at: Mapped[datetime]
