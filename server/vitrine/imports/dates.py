"""Lists what a date cell means under each order of day, month and year."""

import re
import unicodedata
from contextlib import suppress
from datetime import date, timedelta

from babel.dates import get_day_names, get_month_names

from vitrine.imports.vocabulary import NO_VINTAGE_MARKERS, normalize_word

MONTH_FIRST = "monthFirst"
# The indexes of the year, the month and the day among a date's three parts.
DATE_FORMATS = {"dayFirst": (2, 1, 0), MONTH_FIRST: (2, 0, 1), "yearFirst": (0, 1, 2)}

MAX_CELL_LENGTH = 60
LANGUAGES = ("en", "fr", "de")
MONTHS_BY_NAME = {
    normalize_word(name): month
    for language in LANGUAGES
    for names in (
        get_month_names("wide", locale=language),
        get_month_names("abbreviated", locale=language),
        get_month_names("abbreviated", "stand-alone", language),
    )
    for month, name in names.items()
} | {"mrz": 3}
IGNORED_WORDS = {
    normalize_word(name)
    for language in LANGUAGES
    for names in (get_day_names("wide", locale=language), get_day_names("abbreviated", locale="en"))
    for name in names.values()
} | {"st", "nd", "rd", "th", "er", "of", "年", "月", "日", "号"}

TIME_SUFFIX = re.compile(r"[T ]\d{1,2}:\d\d.*")
# Excel's day number, which a date shows once it has lost its format. A year has fewer digits.
SERIAL_DATE = re.compile(r"[1-9][0-9]{4}(\.[0-9]+)?")
EXCEL_EPOCH = date(1899, 12, 30)
COMPACT_DATE = re.compile(r"(\d{4})(\d\d)(\d\d)")
# A year that a spreadsheet has formatted as a number, such as "2,011" or "2011.0".
FORMATTED_YEAR = re.compile(r"(\d)[\s.,'’]?(\d{3})(?:[.,]0+)?")
PART = re.compile(r"[0-9]+|[^\W\d_]+")


def interpret_date(cell: str, current_year: int) -> dict[str, date]:
    """Return the value of `cell` in each format in which it is valid."""
    if len(cell) > MAX_CELL_LENGTH:
        return {}
    text = TIME_SUFFIX.sub("", unicodedata.normalize("NFKC", cell).strip())
    if SERIAL_DATE.fullmatch(text):
        return dict.fromkeys(DATE_FORMATS, EXCEL_EPOCH + timedelta(days=int(text[:5])))
    tokens = PART.findall(COMPACT_DATE.sub(r"\1-\2-\3", text))
    words = (token if token.isdigit() else normalize_word(token) for token in tokens)
    parts = [word for word in words if word not in IGNORED_WORDS]
    if len(parts) != 3:
        return {}
    has_month_name = any(part in MONTHS_BY_NAME for part in parts)
    values = {}
    for format_name, indexes in DATE_FORMATS.items():
        year, month, day = (parts[index] for index in indexes)
        # "04-Mar-26" is Excel's default format, which never starts with a two-digit year.
        if not (has_month_name and format_name == "yearFirst" and len(year) == 2):
            with suppress(ValueError, OverflowError):
                month_number = MONTHS_BY_NAME.get(month) or int(month)
                values[format_name] = date(_parse_year(year, current_year), month_number, int(day))
    # Such a date is the same in any column, so it says nothing about the others.
    if values and (has_month_name or len(parts[0]) == 4):
        return dict.fromkeys(DATE_FORMATS, next(iter(values.values())))
    return values


def parse_vintage(cell: str) -> str:
    """Return a year's four digits, other text such as "NV" unchanged, or "" for no vintage."""
    match = FORMATTED_YEAR.fullmatch(cell.strip())
    vintage = "".join(match.groups()) if match else cell.strip()
    return "" if vintage.casefold() in NO_VINTAGE_MARKERS else vintage


def _parse_year(text: str, current_year: int) -> int:
    """A two-digit year is the latest one up to next year, so a future date is still an error."""
    if len(text) == 4:
        return int(text)
    if len(text) != 2:
        raise ValueError(f"year must have 2 or 4 digits, got {text!r}")
    latest_year = current_year + 1
    return latest_year - (latest_year - int(text)) % 100
