"""Currencies and exact amounts. An amount is a Decimal in code and a decimal string in JSON."""

from decimal import Decimal
from typing import Annotated

from babel.numbers import list_currencies
from pydantic import AfterValidator, Field

CURRENCIES = frozenset(list_currencies())

# ISO 4217's minor units. Babel's come from CLDR, which differs for IQD, RSD and a dozen others.
DEFAULT_DIGIT_COUNT = 2
DIGIT_COUNTS = {
    **dict.fromkeys(("BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG"), 0),
    **dict.fromkeys(("RWF", "UGX", "UYI", "VND", "VUV", "XAF", "XOF", "XPF"), 0),
    **dict.fromkeys(("BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"), 3),
    **dict.fromkeys(("CLF", "UYW"), 4),
}


def get_digit_count(currency: str) -> int:
    return DIGIT_COUNTS.get(currency, DEFAULT_DIGIT_COUNT)


def round_amount(amount: Decimal, currency: str) -> Decimal:
    """Return `amount` with exactly the number of fraction digits that `currency` has."""
    return amount.quantize(Decimal(1).scaleb(-get_digit_count(currency)), "ROUND_HALF_UP")


def validate_currency(currency: str) -> str:
    if currency not in CURRENCIES:
        raise ValueError(f"currency must be an ISO 4217 code, got {currency!r}")
    return currency


Currency = Annotated[str, Field(pattern="^[A-Z]{3}$"), AfterValidator(validate_currency)]
