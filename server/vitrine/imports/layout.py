"""Finds a table's header, the program that wrote it, and the field that each column holds."""

import re
from dataclasses import dataclass
from functools import cached_property

from vitrine.cabinets.models import Category
from vitrine.errors import ApiError, ErrorCode, InvalidFieldsError
from vitrine.imports.currencies import find_currency_label
from vitrine.imports.schemas import ImportChoices, ImportColumn, ImportField, ImportSource
from vitrine.imports.tables import HEADER_SEARCH_ROW_COUNT, Row, Table, check_row_count, read_tables
from vitrine.imports.vocabulary import CATEGORIES_BY_WORD, HEADERS, LOT_WORDS, normalize_word

MAX_SAMPLE_LENGTH = 60
MAX_HEADER_LENGTH = 100
KNOWN_HEADERS = frozenset(header for headers in HEADERS.values() for header in headers)
HEADER_ANNOTATION = re.compile(r"[(\[（].*| in (?=\S+$)| en (?=\S+$)")
NUMERIC_CELL = re.compile(r"\W*\d[\d\W]*")

SOURCE_HEADERS = [
    (ImportSource.VITRINE, {"id", "cabinetid", "unitprice", "storedat"}),
    (ImportSource.CELLAR_TRACKER, {"iwine"}),
    (ImportSource.VIVINO, {"winery", "winename", "usercellarcount"}),
    (ImportSource.HOMEBOX, {"hbname"}),
]
# CellarTracker can export without its iWine column. These spellings are exact.
CELLAR_TRACKER_HEADERS = {"Wine", "Vintage", "Producer", "PurchaseDate"}


@dataclass
class Layout:
    table: Table
    header_row_number: int | None
    headers: list[str]
    rows: list[Row]
    source: ImportSource
    column_indexes: dict[ImportField, int]

    @cached_property
    def _indexes_by_header(self) -> dict[str, int]:
        return {normalize_header(header): index for index, header in enumerate(self.headers)}

    def get_cell(self, row: Row, field: ImportField) -> str:
        return _get_cell(row, self.column_indexes.get(field))

    def get_cell_by_header(self, row: Row, header: str) -> str:
        """`header` is in the form that `normalize_header` returns."""
        return _get_cell(row, self._indexes_by_header.get(header))

    def get_header(self, field: ImportField) -> str:
        return self.headers[self.column_indexes[field]] if field in self.column_indexes else ""

    def infer_category(self) -> Category | None:
        words = self._indexes_by_header
        return next(filter(None, map(CATEGORIES_BY_WORD.get, words)), None)

    def describe_columns(self) -> list[ImportColumn]:
        fields = {index: field for field, index in self.column_indexes.items()}
        samples: dict[int, str] = {}
        for row in reversed(self.rows):
            samples.update((index, cell) for index, cell in enumerate(row.cells) if cell)
        return [
            ImportColumn(
                header=header,
                sample=samples.get(index, "")[:MAX_SAMPLE_LENGTH],
                field=fields.get(index),
            )
            for index, header in enumerate(self.headers)
        ]


def read_layout(content: bytes, choices: ImportChoices) -> Layout:
    """Use the first sheet that has a name column, or else the first one that is not empty."""
    layout = None
    for table in read_tables(content, choices.sheet_name):
        if table.rows or choices.sheet_name:
            candidate = _analyze_table(table)
            if ImportField.NAME in candidate.column_indexes:
                layout = candidate
                break
            layout = layout or candidate
    if layout is None:
        raise ApiError(422, ErrorCode.IMPORT_FILE_EMPTY, "file has no rows")
    check_row_count(len(layout.rows))
    if choices.columns is not None:
        fields = [field for field in choices.columns if field]
        if len(choices.columns) != len(layout.headers) or len(set(fields)) != len(fields):
            reason = f"must have {len(layout.headers)} entries and no field twice"
            raise InvalidFieldsError({"choices.columns": reason})
        layout.column_indexes = {field: choices.columns.index(field) for field in fields}
    return layout


def normalize_header(header: str) -> str:
    """Drop an annotation such as "(EUR)" or "in €", then case, accents and punctuation."""
    # "Price (total)" and "Price (box)" are not unit prices.
    if not LOT_WORDS.isdisjoint(map(normalize_word, re.findall(r"\w+", header))):
        return normalize_word(header)
    label = find_currency_label(header)
    return normalize_word(HEADER_ANNOTATION.split(header)[0].removesuffix(label))


def _get_cell(row: Row, index: int | None) -> str:
    return row.cells[index] if index is not None and index < len(row.cells) else ""


def _clean_headers(row: Row) -> list[str]:
    return [cell.strip()[:MAX_HEADER_LENGTH] for cell in row.cells]


def _find_header_row(rows: list[Row]) -> Row | None:
    """Return the row with the most known headers. Unknown headers are a first row of text."""

    def count_known_headers(row: Row) -> int:
        return len(KNOWN_HEADERS.intersection(map(normalize_header, _clean_headers(row))))

    def has_number(row: Row) -> bool:
        return any(map(NUMERIC_CELL.fullmatch, _clean_headers(row)))

    best_row = max(rows, key=count_known_headers, default=None)
    if best_row is None or count_known_headers(best_row) > 1:
        return best_row
    # A title has one cell, and one known word may be data, such as the category "Wine".
    first_row = next((row for row in rows if len(row.cells) > 1), best_row)
    is_single_column = len(first_row.cells) == 1
    if has_number(first_row) or (is_single_column and not count_known_headers(first_row)):
        return None
    return first_row


def _analyze_table(table: Table) -> Layout:
    header_row = _find_header_row(table.rows[:HEADER_SEARCH_ROW_COUNT])
    if header_row is None:
        headers = [""] * max((len(row.cells) for row in table.rows), default=0)
        return Layout(table, None, headers, table.rows, ImportSource.SPREADSHEET, {})
    headers = _clean_headers(header_row)
    rows = [
        row
        for row in table.rows
        if row.number > header_row.number and row.cells != header_row.cells
    ]
    # In a text file, a cell beyond the header may come from an unquoted delimiter. It counts as a
    # column only if the header line has a cell there, even an empty one.
    width = max((len(row.cells) for row in rows), default=0)
    if table.delimiter:
        width = min(width, header_row.width)
    headers += [""] * (width - len(headers))
    words = [normalize_header(header) for header in headers]
    source = _identify_source(headers, words)
    return Layout(table, header_row.number, headers, rows, source, _match_columns(words, rows))


def _identify_source(headers: list[str], words: list[str]) -> ImportSource:
    if CELLAR_TRACKER_HEADERS.issubset(headers):
        return ImportSource.CELLAR_TRACKER
    sources = (source for source, required in SOURCE_HEADERS if required.issubset(words))
    return next(sources, ImportSource.SPREADSHEET)


def _match_columns(words: list[str], rows: list[Row]) -> dict[ImportField, int]:
    def has_category(index: int) -> bool:
        cells = {_get_cell(row, index) for row in rows}
        return any(normalize_word(cell) in CATEGORIES_BY_WORD for cell in cells)

    column_indexes: dict[ImportField, int] = {}
    for field, headers in HEADERS.items():
        for index in (words.index(header) for header in headers if header in words):
            # A "Category" or "Type" column often holds styles, such as "Dry" or "Robusto".
            is_plausible = field is not ImportField.CATEGORY or has_category(index)
            if is_plausible and index not in column_indexes.values():
                column_indexes[field] = index
                break
    return column_indexes
