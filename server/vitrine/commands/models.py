from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import BigInteger, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.cabinets.models import CabinetId
from vitrine.database import Base, PrimaryKey


class CommandType(StrEnum):
    POWER = "power"
    LIGHT = "light"
    SET_TARGETS = "setTargets"


class CommandStatus(StrEnum):
    SENT = "sent"
    ACKED = "acked"
    FAILED = "failed"
    TIMEOUT = "timeout"


class CommandRow(Base):
    __tablename__ = "commands"

    id: Mapped[PrimaryKey]
    cabinet_id: Mapped[CabinetId] = mapped_column(index=True)
    # Assigned under the cabinet's row lock, so one cabinet's commands commit in this order.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    type: Mapped[CommandType]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    status: Mapped[CommandStatus]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    ack_at: Mapped[datetime | None]
