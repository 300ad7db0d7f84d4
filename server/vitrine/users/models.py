from datetime import datetime
from enum import StrEnum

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


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    unit: Mapped[Unit] = mapped_column(default=Unit.CELSIUS)
    currency: Mapped[str] = mapped_column(default="USD")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    created_at: Mapped[datetime]
