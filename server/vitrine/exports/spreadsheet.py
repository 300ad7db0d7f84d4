"""Writes CSV files that Excel opens correctly and that the importer reads back unchanged."""

import csv
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal
from io import StringIO

from vitrine.users.models import Locale

# Excel in these languages splits a CSV file at semicolons and expects decimal commas.
DECIMAL_COMMA_LOCALES = {Locale.DE, Locale.FR}

# Text that already starts with apostrophes gets one more, which makes the escape reversible.
FORMULA_START = re.compile(r"'*(\s*[=+\-@]|[\t\r\n])")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_START.match(text) else text


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[object]], locale: Locale) -> bytes:
    delimiter, decimal_separator = (";", ",") if locale in DECIMAL_COMMA_LOCALES else (",", ".")

    def format_cell(value: object) -> object:
        if isinstance(value, (Decimal, float)):
            return str(value).replace(".", decimal_separator)
        return escape_formula(value) if isinstance(value, str) else value

    output = StringIO()
    # Quoting every cell keeps it whole in a program that expects the other delimiter.
    writer = csv.writer(output, delimiter=delimiter, quoting=csv.QUOTE_ALL)
    writer.writerow(header)
    writer.writerows(map(format_cell, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")
