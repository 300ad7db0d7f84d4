"""Reads a text file or an .xlsx workbook into rows of text, within the size limits."""

import csv
import re
from collections.abc import Iterable, Iterator
from contextlib import closing, suppress
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from functools import lru_cache
from io import BytesIO, StringIO
from itertools import count, islice
from typing import Any, NamedTuple
from zipfile import ZipFile

import chardet
from clevercsv import Detector
from openpyxl import load_workbook

from vitrine.errors import ApiError, ErrorCode

MAX_FILE_BYTES = 10_000_000
MAX_UNPACKED_BYTES = 100_000_000
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 256
# The header is among this many rows at the top, not counting empty ones.
HEADER_SEARCH_ROW_COUNT = 20
# Excel's own limit. It bounds the time spent on empty rows.
MAX_ROW_NUMBER = 1_048_576

ZIP_SIGNATURE = b"PK\x03\x04"
ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252", "gb18030"]
DELIMITERS = [",", ";", "\t", "|"]
DIALECT_SAMPLE_LENGTH = 8192
QUOTED_TEXT = re.compile(r'(?<!\w)"[^"]*("|\Z)')
# The literal text of an Excel number format: [$€-407], "CHF" or a bare symbol.
FORMAT_LITERAL = re.compile(r'\[\$([^\]-]*)[^\]]*\]|"([^"]*)"|([$€£¥￥])')


class NumberCell(str):
    """A workbook's numeric cell in plain decimal notation, which needs no format detection."""

    # The text that the cell's number format shows beside it, such as a currency symbol.
    label = ""


class Row(NamedTuple):
    number: int
    cells: list[str]
    # The number of cells before trailing empty ones were dropped.
    width: int = 0
    has_unmatched_quote: bool = False


@dataclass
class Table:
    rows: list[Row]
    delimiter: str | None = None
    sheet_name: str | None = None
    sheet_names: list[str] = field(default_factory=list)


class UnreadableFileError(ApiError):
    def __init__(self, reason: str) -> None:
        message = f"file must be CSV, TSV or .xlsx: {reason}"
        super().__init__(422, ErrorCode.IMPORT_FILE_UNREADABLE, message)


def check_row_count(row_count: int, max_row_count: int = MAX_ROW_COUNT) -> None:
    if row_count > max_row_count:
        message = f"file must have at most {MAX_ROW_COUNT} rows below its header"
        raise ApiError(413, ErrorCode.IMPORT_TOO_MANY_ROWS, message)


def read_tables(content: bytes, sheet_name: str | None) -> Iterator[Table]:
    """Yield a text file's table, or a workbook's visible sheets, or only its `sheet_name`."""
    _check_size("file", len(content), MAX_FILE_BYTES)
    if content.startswith(ZIP_SIGNATURE):
        yield from _read_workbook(content, sheet_name)
    else:
        yield _read_text(content)


def _check_size(subject: str, byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        message = f"{subject} must have at most {max_bytes} bytes, got {byte_count}"
        raise ApiError(413, ErrorCode.IMPORT_FILE_TOO_LARGE, message)


def _collect_rows(rows: Iterable[Row]) -> list[Row]:
    """Drop empty rows and trailing empty cells, and stop as soon as a limit is exceeded."""
    collected_rows = []
    for row in islice(rows, MAX_ROW_NUMBER):
        while row.cells and not row.cells[-1].strip():
            row.cells.pop()
        if len(row.cells) > MAX_COLUMN_COUNT:
            raise UnreadableFileError(f"row {row.number} has over {MAX_COLUMN_COUNT} columns")
        if row.cells or row.has_unmatched_quote:
            collected_rows.append(row)
            check_row_count(len(collected_rows), MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT)
    return collected_rows


def _decode_text(content: bytes) -> str:
    detection = chardet.detect(content, include_encodings=ENCODINGS, max_bytes=MAX_FILE_BYTES)
    with suppress(UnicodeDecodeError):
        if detection["encoding"] and "\x00" not in (text := content.decode(detection["encoding"])):
            return text
    raise UnreadableFileError(f"it is not text in one of {ENCODINGS}")


def _read_text(content: bytes) -> Table:
    text = _decode_text(content)
    # The lines of a long quoted note would otherwise outweigh the few rows of the sample.
    sample = QUOTED_TEXT.sub("x", text[:DIALECT_SAMPLE_LENGTH])
    dialect = Detector().detect(sample, delimiters=DELIMITERS)
    if dialect is None:
        raise UnreadableFileError(f"its delimiter is not one of {DELIMITERS}")
    # A file with one column has no delimiter, and the text contains no NUL.
    delimiter = dialect.delimiter or "\x00"
    return Table(_collect_rows(_iterate_records(text, delimiter)), delimiter)


def _iterate_records(text: str, delimiter: str) -> Iterator[Row]:
    reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, strict=True)
    for row_number in count(1):
        try:
            cells = next(reader)
            yield Row(row_number, cells, len(cells))
        except csv.Error:
            yield Row(row_number, [], has_unmatched_quote=True)
        except StopIteration:
            return


def _read_workbook(content: bytes, sheet_name: str | None) -> Iterator[Table]:
    try:
        # zipfile reads no more of a member than the size that it declares.
        unpacked_bytes = sum(member.file_size for member in ZipFile(BytesIO(content)).infolist())
        _check_size("the unpacked file", unpacked_bytes, MAX_UNPACKED_BYTES)
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            sheet_names = [sheet.title for sheet in sheets]
            for sheet in sheets:
                if sheet_name in (None, sheet.title):
                    rows = _collect_rows(_iterate_sheet(sheet))
                    yield Table(rows, sheet_name=sheet.title, sheet_names=sheet_names)
    except ApiError:
        raise
    # A damaged workbook raises whatever its ZIP, XML or style parser raises.
    except Exception as error:
        raise UnreadableFileError(f"opening it raised {type(error).__name__}") from error


def _iterate_sheet(sheet: Any) -> Iterator[Row]:
    # Some programs declare a range that is smaller than the content.
    sheet.reset_dimensions()
    for row_number, cells in enumerate(sheet.iter_rows(), start=1):
        yield Row(row_number, [_convert_cell(cell) for cell in cells[: MAX_COLUMN_COUNT + 1]])


def _convert_cell(cell: Any) -> str:
    value = cell.value
    if isinstance(value, date):
        return value.isoformat()[:10]
    if type(value) not in (int, float):
        # openpyxl leaves a carriage return in its XML escape.
        return "" if value is None else str(value).replace("_x000D_", "\r")
    # Excel shows 15 significant digits. Further ones are artifacts of binary floats.
    number = NumberCell(f"{Decimal(f'{value:.15g}'):f}")
    number.label = _extract_format_label(cell.number_format)
    return number


@lru_cache(maxsize=64)
def _extract_format_label(number_format: str) -> str:
    literals = FORMAT_LITERAL.findall(number_format.partition(";")[0])
    return "".join(map("".join, literals)).strip()
