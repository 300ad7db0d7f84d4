"""Lists what a numeric cell means under each decimal separator."""

import re
import unicodedata
from contextlib import suppress
from decimal import Decimal
from functools import lru_cache

from babel import Locale
from babel.numbers import NumberFormatError, parse_decimal

from vitrine.imports.tables import NumberCell

DECIMAL_POINT = "decimalPoint"
DECIMAL_COMMA = "decimalComma"
# The locale and its group separator, which also stands in for spaces and apostrophes.
NUMBER_FORMATS = {DECIMAL_POINT: (Locale("en"), ","), DECIMAL_COMMA: (Locale("de"), ".")}

MAX_CELL_LENGTH = 40
# A number between optional labels. The final dash of "12,-" means no fraction.
LABELED_NUMBER = re.compile(
    r"(?P<prefix>[^\d.,]*(?:(?<=[^\W\d])\.)?\s*)"
    r"(?P<number>[.,]?\d(?:[\d.,'’ ]{0,22}\d)?)(?:[.,][-–]{1,2})?(?P<suffix>\D*)"
)


def split_label(cell: str) -> tuple[str, str]:
    """Split "$1,200.00" into its number and its label. The number is "" if there is none."""
    if isinstance(cell, NumberCell):
        return cell, cell.label
    text = cell.strip()
    return _split_text(text) if len(text) <= MAX_CELL_LENGTH else ("", "")


@lru_cache(maxsize=4096)
def _split_text(text: str) -> tuple[str, str]:
    match = LABELED_NUMBER.fullmatch(unicodedata.normalize("NFKC", text).removeprefix("'"))
    if match is None:
        return "", ""
    label = f"{match['prefix']} {match['suffix']}"
    # Accountants write a negative amount in parentheses.
    unsigned_label = re.sub(r"[-−()]", "", label)
    sign = "-" if unsigned_label != label else ""
    return sign + match["number"], unsigned_label.strip()


def interpret_number(number: str) -> dict[str, Decimal]:
    """Return the value of `number` in each format in which it is valid."""
    values = {}
    for format_name, (locale, group_separator) in NUMBER_FORMATS.items():
        with suppress(NumberFormatError):
            text = re.sub(r"['’ ]", group_separator, number)
            values[format_name] = parse_decimal(text, locale, strict=True)
    return values
