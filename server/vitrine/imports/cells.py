"""Parses the cells of one table into the values of an item's fields."""

from collections.abc import Iterator
from datetime import date
from decimal import Decimal

from vitrine.cabinets.models import Category
from vitrine.imports.currencies import DOLLARS, find_currency_label, get_currencies
from vitrine.imports.dates import MONTH_FIRST, interpret_date
from vitrine.imports.formats import ColumnFormat, OpenQuestionError
from vitrine.imports.layout import MAX_SAMPLE_LENGTH, Layout
from vitrine.imports.numbers import DECIMAL_COMMA, DECIMAL_POINT, interpret_number, split_label
from vitrine.imports.schemas import (
    ImportField,
    ImportQuestion,
    ImportRowError,
    ImportSource,
    QuestionCode,
    QuestionOption,
    RowErrorCode,
)
from vitrine.imports.tables import NumberCell, Row
from vitrine.imports.vocabulary import (
    CATEGORIES_BY_WORD,
    EMPTY_MARKERS,
    PIECE_WORDS,
    normalize_word,
)
from vitrine.items.schemas import MAX_QUANTITY, MAX_UNIT_PRICE
from vitrine.schemas import MIN_DATE


class InvalidRowError(Exception):
    def __init__(
        self, code: RowErrorCode, field: ImportField | None = None, maximum: int | None = None
    ) -> None:
        super().__init__(code)
        self.code, self.field, self.maximum = code, field, maximum

    def describe_row(self, layout: Layout, row: Row) -> ImportRowError:
        cell = layout.get_cell(row, self.field or ImportField.NAME)
        return ImportRowError(
            row_number=row.number,
            code=self.code,
            field=self.field,
            value=cell.strip()[:MAX_SAMPLE_LENGTH],
            maximum=self.maximum,
        )


class CellParser:
    """Each `parse_` method returns None for an empty cell."""

    def __init__(
        self, layout: Layout, answers: dict[str, str], default_currency: str, latest_date: date
    ) -> None:
        self._layout = layout
        self._answers = answers
        self._default_currency = default_currency
        self._latest_date = latest_date
        self._header_label = find_currency_label(layout.get_header(ImportField.UNIT_PRICE))
        self._currency_questions: dict[tuple[str, ...], ImportQuestion] = {}
        self._number_formats = {
            field: self._settle_number_format(field)
            for field in (ImportField.QUANTITY, ImportField.UNIT_PRICE)
        }
        self._date_format = self._settle_date_format()

    def list_questions(self) -> list[ImportQuestion]:
        questions = [column.question for column in self._number_formats.values()]
        questions += [self._date_format.question, *self._currency_questions.values()]
        return [question for question in questions if question]

    def parse_category(self, row: Row) -> Category | None:
        if (cell := self._get_filled_cell(row, ImportField.CATEGORY)) is None:
            return None
        if (category := CATEGORIES_BY_WORD.get(normalize_word(cell))) is None:
            raise InvalidRowError(RowErrorCode.UNKNOWN_CATEGORY, ImportField.CATEGORY)
        return category

    def parse_quantity(self, row: Row) -> int | None:
        field = ImportField.QUANTITY
        if (cell := self._get_filled_cell(row, field)) is None:
            return None
        # "2 boxes" or "357 g" is not a number of pieces.
        label = split_label(cell)[1]
        if label and label != "×" and normalize_word(label) not in PIECE_WORDS:
            raise InvalidRowError(RowErrorCode.NOT_A_NUMBER, field)
        quantity = self._parse_number(cell, field, MAX_QUANTITY)
        if quantity != int(quantity):
            raise InvalidRowError(RowErrorCode.NOT_AN_INTEGER, field)
        return int(quantity)

    def parse_price(self, row: Row) -> Decimal | None:
        if (cell := self._get_filled_cell(row, ImportField.UNIT_PRICE)) is None:
            return None
        return self._parse_number(cell, ImportField.UNIT_PRICE, MAX_UNIT_PRICE)

    def parse_currency(self, row: Row) -> str | None:
        """The currency cell and the price's label must agree. The header is the last resort."""
        price_label = split_label(self._get_filled_cell(row, ImportField.UNIT_PRICE) or "")[1]
        currency_cell = self._get_filled_cell(row, ImportField.CURRENCY)
        # "$12 CAD" has two labels.
        labels = [(label, ImportField.UNIT_PRICE) for label in price_label.split()]
        labels += [(currency_cell, ImportField.CURRENCY)] if currency_cell else []
        header_currencies = get_currencies(self._header_label)
        if not labels:
            return self._choose_currency(self._header_label, header_currencies)
        currencies = get_currencies(labels[0][0])
        for label, field in labels:
            if not (label_currencies := get_currencies(label)):
                raise InvalidRowError(RowErrorCode.UNKNOWN_CURRENCY, field)
            currencies = tuple(code for code in currencies if code in label_currencies)
        if not currencies:
            raise InvalidRowError(RowErrorCode.CURRENCY_CONFLICT, ImportField.UNIT_PRICE)
        narrowed_currencies = tuple(code for code in currencies if code in header_currencies)
        return self._choose_currency(labels[0][0], narrowed_currencies or currencies)

    def parse_date(self, row: Row) -> date | None:
        if (cell := self._get_filled_cell(row, ImportField.STORED_AT)) is None:
            return None
        value = self._date_format.get_value(cell)
        if value is None or value < MIN_DATE:
            raise InvalidRowError(RowErrorCode.NOT_A_DATE, ImportField.STORED_AT)
        if value > self._latest_date:
            raise InvalidRowError(RowErrorCode.FUTURE_DATE, ImportField.STORED_AT)
        return value

    def _get_filled_cell(self, row: Row, field: ImportField) -> str | None:
        cell = self._layout.get_cell(row, field)
        return None if cell.strip().casefold() in EMPTY_MARKERS else cell

    def _iterate_cells(self, field: ImportField) -> Iterator[str]:
        return filter(None, (self._get_filled_cell(row, field) for row in self._layout.rows))

    def _parse_number(self, cell: str, field: ImportField, maximum: int) -> Decimal:
        if isinstance(cell, NumberCell):
            value: Decimal | None = Decimal(cell)
        else:
            value = self._number_formats[field].get_value(split_label(cell)[0])
        if value is None or not value.is_finite():
            raise InvalidRowError(RowErrorCode.NOT_A_NUMBER, field)
        if not 0 <= value <= maximum:
            raise InvalidRowError(RowErrorCode.OUT_OF_RANGE, field, maximum)
        return abs(value)

    def _choose_currency(self, label: str, currencies: tuple[str, ...]) -> str | None:
        if len(currencies) <= 1:
            return next(iter(currencies), None)
        if currencies not in self._currency_questions:
            question_id = "/".join(currencies)
            # The preview shows this answer, and the user can change it.
            answers = [self._answers.get(question_id), self._default_currency, DOLLARS[0]]
            self._currency_questions[currencies] = ImportQuestion(
                id=question_id,
                code=QuestionCode.CURRENCY_SYMBOL,
                field=ImportField.CURRENCY,
                sample=label.strip(),
                options=[QuestionOption(id=code, value=code) for code in currencies],
                answer=next((answer for answer in answers if answer in currencies), None),
            )
        if (answer := self._currency_questions[currencies].answer) is None:
            raise OpenQuestionError
        return answer

    def _settle_number_format(self, field: ImportField) -> ColumnFormat[Decimal]:
        cells = (cell for cell in self._iterate_cells(field) if not isinstance(cell, NumberCell))
        numbers = dict.fromkeys(split_label(cell)[0] for cell in dict.fromkeys(cells))
        interpretations = {number: interpret_number(number) for number in numbers}
        answer = self._answers.get(field)
        # Vitrine's export does not group digits, so its KWD 1.200 needs no question.
        if answer is None and self._layout.source is ImportSource.VITRINE:
            has_semicolons = self._layout.table.delimiter == ";"
            if not any(("." if has_semicolons else ",") in number for number in numbers):
                answer = DECIMAL_COMMA if has_semicolons else DECIMAL_POINT
        return ColumnFormat(field, QuestionCode.NUMBER_FORMAT, interpretations, answer)

    def _settle_date_format(self) -> ColumnFormat[date]:
        field = ImportField.STORED_AT
        cells = dict.fromkeys(self._iterate_cells(field))
        interpretations = {cell: interpret_date(cell, self._latest_date.year) for cell in cells}
        answer = self._answers.get(field)
        # CellarTracker writes M/D/YYYY. Other separators mean that a spreadsheet saved it again.
        is_cellar_tracker = self._layout.source is ImportSource.CELLAR_TRACKER
        if answer is None and is_cellar_tracker and all("/" in cell for cell in cells):
            answer = MONTH_FIRST
        return ColumnFormat(field, QuestionCode.DATE_FORMAT, interpretations, answer)
