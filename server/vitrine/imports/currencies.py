"""Maps the currency labels in cells and headers to ISO 4217 codes."""

import re
import unicodedata

from vitrine.money import CURRENCIES

DOLLARS = ("USD", "CAD", "AUD", "NZD", "HKD", "SGD", "TWD", "MXN")
CURRENCIES_BY_LABEL = {
    **dict.fromkeys(("$", "DOLLAR", "DOLLARS"), DOLLARS),
    **dict.fromkeys(("€", "EURO", "EUROS", "欧元"), ("EUR",)),
    **dict.fromkeys(("US$", "$US", "美元"), ("USD",)),
    **dict.fromkeys(("C$", "CA$", "$CA"), ("CAD",)),
    **dict.fromkeys(("A$", "AU$", "$AU"), ("AUD",)),
    **dict.fromkeys(("HK$", "港币", "港元"), ("HKD",)),
    **dict.fromkeys(("元", "RMB", "CN¥", "人民币"), ("CNY",)),
    **dict.fromkeys(("円", "JP¥", "日元"), ("JPY",)),
    **dict.fromkeys(("FR", "SFR"), ("CHF",)),
    "¥": ("CNY", "JPY"),
    "KR": ("SEK", "NOK", "DKK", "ISK"),
    "£": ("GBP",),
    "NZ$": ("NZD",),
    "S$": ("SGD",),
    "NT$": ("TWD",),
    "R$": ("BRL",),
    "₹": ("INR",),
    "₩": ("KRW",),
    "ZŁ": ("PLN",),
    "KČ": ("CZK",),
}


def normalize_label(label: str) -> str:
    return unicodedata.normalize("NFKC", label).strip().removesuffix(".").upper()


def get_currencies(label: str) -> tuple[str, ...]:
    """Return each currency that `label` may stand for: none if it is unknown."""
    label = normalize_label(label)
    return (label,) if label in CURRENCIES else CURRENCIES_BY_LABEL.get(label, ())


def find_currency_label(header: str) -> str:
    """Return the label after the first word of a header such as "Price (EUR)", or ""."""
    words = re.split(r"[\s_/,()\[\]（）]+", header)[1:]
    return next((word for word in words if get_currencies(word)), "")
