import zoneinfo
from datetime import datetime
from typing import Annotated
from uuid import UUID

from babel.numbers import list_currencies
from pydantic import AfterValidator, Field

from vitrine.schemas import ApiModel, Omittable, RequestModel
from vitrine.users.models import Locale, Unit

CURRENCIES = frozenset(list_currencies())
TIME_ZONES = frozenset(zoneinfo.available_timezones() - {"localtime", "Factory"})


def validate_currency(currency: str) -> str:
    if currency not in CURRENCIES:
        raise ValueError(f"currency must be an ISO 4217 code, got {currency!r}")
    return currency


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError(f"timeZone must be an IANA time zone, got {time_zone!r}")
    return time_zone


Currency = Annotated[str, Field(pattern="^[A-Z]{3}$"), AfterValidator(validate_currency)]
TimeZone = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]


class User(ApiModel):
    id: UUID
    email: str
    locale: Locale
    unit: Unit
    currency: str
    time_zone: str
    points: int
    created_at: datetime


class UserUpdate(RequestModel):
    locale: Omittable[Locale] = None
    unit: Omittable[Unit] = None
    currency: Omittable[Currency] = None
    time_zone: Omittable[TimeZone] = None


class SignUpDefaults(RequestModel):
    """The phone's settings. They apply only to a new account."""

    locale: Omittable[Locale] = None
    unit: Omittable[Unit] = None
    currency: Omittable[Annotated[str, Field(max_length=64)]] = None
    time_zone: Omittable[Annotated[str, Field(max_length=64)]] = None
