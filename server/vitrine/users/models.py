from datetime import datetime
from enum import StrEnum

from sqlalchemy import true
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base, PrimaryKey


class Locale(StrEnum):
    EN = "en"
    FR = "fr"
    DE = "de"
    ZH = "zh"


class Unit(StrEnum):
    CELSIUS = "C"
    FAHRENHEIT = "F"


class Appearance(StrEnum):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    unit: Mapped[Unit] = mapped_column(default=Unit.CELSIUS)
    currency: Mapped[str] = mapped_column(default="USD")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    display_currency: Mapped[str | None]
    # Serialized `ExchangeRate` objects.
    exchange_rates: Mapped[list[dict[str, str]]] = mapped_column(
        JSONB, default=list, server_default="[]"
    )
    appearance: Mapped[Appearance] = mapped_column(
        default=Appearance.SYSTEM, server_default=Appearance.SYSTEM.value
    )
    alert_emails_enabled: Mapped[bool] = mapped_column(default=True, server_default=true())
    created_at: Mapped[datetime]
