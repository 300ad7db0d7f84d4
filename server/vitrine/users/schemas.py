import zoneinfo
from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from vitrine.money import Currency
from vitrine.schemas import ApiModel, CalendarDate, Omittable, RequestModel
from vitrine.users.models import Appearance, Locale, Unit

MAX_EXCHANGE_RATE_COUNT = 200
TIME_ZONES = frozenset(zoneinfo.available_timezones() - {"localtime", "Factory"})


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError(f"timeZone must be an IANA time zone, got {time_zone!r}")
    return time_zone


def validate_rate(rate: str) -> str:
    if Decimal(rate) == 0:
        raise ValueError(f"rate must be positive, got {rate}")
    return rate


TimeZone = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]


class ExchangeRate(RequestModel):
    """One unit of `fromCurrency` is worth `rate` units of `toCurrency`."""

    from_currency: Currency
    to_currency: Currency
    rate: Annotated[
        str, Field(pattern=r"^[0-9]{1,12}(\.[0-9]{1,12})?$"), AfterValidator(validate_rate)
    ]
    date: CalendarDate


def validate_currency_pairs(rates: list[ExchangeRate]) -> list[ExchangeRate]:
    pairs = [(rate.from_currency, rate.to_currency) for rate in rates]
    for pair in pairs:
        if pair[0] == pair[1] or pairs.count(pair) > 1:
            raise ValueError(f"each pair must be unique and have two currencies, got {pair}")
    return rates


ExchangeRates = Annotated[
    list[ExchangeRate],
    Field(max_length=MAX_EXCHANGE_RATE_COUNT),
    AfterValidator(validate_currency_pairs),
]


class User(ApiModel):
    id: UUID
    email: str
    locale: Locale
    unit: Unit
    currency: str = Field(description="The default for new items")
    display_currency: str | None
    exchange_rates: list[ExchangeRate]
    appearance: Appearance
    alert_emails_enabled: bool
    time_zone: str
    points: int
    created_at: datetime


class UserUpdate(RequestModel):
    locale: Omittable[Locale] = None
    unit: Omittable[Unit] = None
    currency: Omittable[Currency] = None
    display_currency: Currency | None = None
    exchange_rates: Omittable[ExchangeRates] = Field(None, description="Replaces the whole list")
    appearance: Omittable[Appearance] = None
    alert_emails_enabled: Omittable[StrictBool] = None
    time_zone: Omittable[TimeZone] = None


class SignUpDefaults(RequestModel):
    """The phone's settings. They apply only to a new account."""

    locale: Omittable[Locale] = None
    unit: Omittable[Unit] = None
    currency: Omittable[Annotated[str, Field(max_length=64)]] = None
    time_zone: Omittable[Annotated[str, Field(max_length=64)]] = None
