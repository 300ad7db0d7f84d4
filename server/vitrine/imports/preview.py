"""Turns a file into the items that importing it would add. It does not use the database."""

import hashlib
import re
from collections import Counter
from contextlib import suppress
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid5

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from vitrine.cabinets.models import Category
from vitrine.exports.spreadsheet import unescape_formula
from vitrine.imports.account import Account, normalize_cabinet_name
from vitrine.imports.cells import CellParser, InvalidRowError
from vitrine.imports.dates import parse_vintage
from vitrine.imports.formats import OpenQuestionError
from vitrine.imports.layout import MAX_SAMPLE_LENGTH, Layout, read_layout
from vitrine.imports.schemas import (
    ImportChoices,
    ImportDefaults,
    ImportField,
    ImportPreview,
    ImportRowError,
    ImportSource,
    RoundedPrice,
    RowErrorCode,
)
from vitrine.imports.tables import Row
from vitrine.imports.vocabulary import TOTAL_WORDS, normalize_word
from vitrine.items.schemas import MAX_QUANTITY, ItemCreate
from vitrine.money import round_amount

ZERO = re.compile(r"0([.,]0+)?")


def build_preview(content: bytes, choices: ImportChoices, account: Account) -> ImportPreview:
    layout = read_layout(content, choices)
    return PreviewBuilder(layout, hashlib.sha256(content).hexdigest(), choices, account).build()


def _parse_uuid(text: str) -> UUID | None:
    try:
        return UUID(text.strip()) if text else None
    except ValueError:
        return None


def _choose_defaults(layout: Layout, choices: ImportChoices, account: Account) -> ImportDefaults:
    cabinet_id = choices.cabinet_id if choices.cabinet_id in account.cabinet_categories else None
    cabinet_category = account.cabinet_categories[cabinet_id] if cabinet_id else None
    return ImportDefaults(
        cabinet_id=cabinet_id,
        category=choices.category or layout.infer_category() or cabinet_category or Category.CIGAR,
        quantity=1 if choices.quantity is None else choices.quantity,
        unit_price=choices.unit_price or "0",
        currency=choices.currency or account.currency,
        stored_at=choices.stored_at or account.today,
    )


class PreviewBuilder:
    def __init__(
        self, layout: Layout, file_hash: str, choices: ImportChoices, account: Account
    ) -> None:
        self._layout = layout
        self._file_key = f"{file_hash}/{layout.table.sheet_name}"
        self._account = account
        self._defaults = _choose_defaults(layout, choices, account)
        self._default_values = self._defaults.model_dump()
        self._cells = CellParser(
            layout, choices.answers, self._defaults.currency, account.latest_date
        )
        self._items: dict[UUID, ItemCreate] = {}
        self._items_by_bottle: dict[tuple[object, ...], ItemCreate] = {}
        self._default_counts: Counter[str] = Counter()
        self._rounded_prices: list[RoundedPrice] = []
        self._unknown_cabinets: dict[str, None] = {}

    def build(self) -> ImportPreview:
        layout = self._layout
        rows = layout.rows if ImportField.NAME in layout.column_indexes else []
        delivered_rows = [row for row in rows if not self._is_pending(row)]
        row_errors: list[ImportRowError] = []
        for row in delivered_rows:
            try:
                with suppress(OpenQuestionError):
                    self._add_row(row)
            except InvalidRowError as error:
                row_errors.append(error.describe_row(layout, row))
        new_items = [item for item in self._items.values() if item.id not in self._account.item_ids]
        return ImportPreview(
            source=layout.source,
            sheet_names=layout.table.sheet_names,
            sheet_name=layout.table.sheet_name,
            header_row_number=layout.header_row_number,
            columns=layout.describe_columns(),
            questions=self._cells.list_questions(),
            defaults=self._defaults,
            default_counts={to_camel(name): count for name, count in self._default_counts.items()},
            items=new_items,
            row_errors=row_errors,
            rounded_prices=self._rounded_prices,
            unknown_cabinets=list(self._unknown_cabinets),
            existing_count=len(self._items) - len(new_items),
            pending_count=len(rows) - len(delivered_rows),
        )

    def _is_pending(self, row: Row) -> bool:
        """Inventory marks an undelivered bottle's location. List counts them in Pending."""
        if self._layout.source is not ImportSource.CELLAR_TRACKER:
            return False
        location, quantity, pending_count = (
            self._layout.get_cell_by_header(row, header).strip()
            for header in ("location", "quantity", "pending")
        )
        has_only_pending = bool(
            ZERO.fullmatch(quantity) and not ZERO.fullmatch(pending_count or "0")
        )
        return has_only_pending or location.casefold() == "(pending)"

    def _add_row(self, row: Row) -> None:
        if row.has_unmatched_quote:
            raise InvalidRowError(RowErrorCode.UNMATCHED_QUOTE)
        if len(row.cells) > len(self._layout.headers):
            raise InvalidRowError(RowErrorCode.EXTRA_CELLS)
        exported_id = _parse_uuid(self._layout.get_cell(row, ImportField.ID))
        if exported_id is None and self._is_total(row):
            raise InvalidRowError(RowErrorCode.TOTAL_ROW)
        item_id = self._derive_item_id(row, exported_id)
        if item_id in self._items:
            raise InvalidRowError(RowErrorCode.DUPLICATE_ID)

        parsed_values = self._parse_values(row)
        default_names = [name for name, value in parsed_values.items() if value is None]
        values = parsed_values | {name: self._default_values[name] for name in default_names}
        original_price = Decimal(values["unit_price"])
        unit_price = round_amount(original_price, values["currency"])
        item = self._validate_item(row, values | {"id": item_id, "unit_price": str(unit_price)})
        if not self._merge_bottle(row, item):
            self._items[item.id] = item
        if item.id in self._account.item_ids:
            return
        if self._is_bottle_list():
            default_names.remove("quantity")
        self._default_counts.update(default_names)
        if unit_price != original_price:
            self._rounded_prices.append(
                RoundedPrice(
                    row_number=row.number,
                    original_price=f"{original_price:f}",
                    unit_price=item.unit_price,
                    currency=item.currency,
                )
            )

    def _is_total(self, row: Row) -> bool:
        first_cell = next(cell for cell in row.cells if cell.strip())
        cells = (first_cell, self._get_text(row, ImportField.NAME))
        return any(normalize_word(cell[:MAX_SAMPLE_LENGTH]) in TOTAL_WORDS for cell in cells)

    def _derive_item_id(self, row: Row, exported_id: UUID | None) -> UUID:
        """The same row always gets the same id in one account, and another in any other."""
        account = self._account
        if exported_id and exported_id in account.item_ids:
            return exported_id
        item_id = uuid5(account.id, str(exported_id or f"{self._file_key}/{row.number}"))
        # A deleted item keeps its id for tastings and reports, so the row takes the next one.
        while item_id in account.deleted_item_ids:
            item_id = uuid5(account.id, str(item_id))
        return item_id

    def _parse_values(self, row: Row) -> dict[str, Any]:
        """Return the fields that have a default, with None where the row has no value."""
        return {
            "category": self._cells.parse_category(row),
            "quantity": self._cells.parse_quantity(row),
            "unit_price": self._cells.parse_price(row),
            "currency": self._cells.parse_currency(row),
            "stored_at": self._cells.parse_date(row),
            "cabinet_id": self._find_cabinet_id(row),
        }

    def _get_text(self, row: Row, field: ImportField) -> str:
        return unescape_formula(self._layout.get_cell(row, field))

    def _find_cabinet_id(self, row: Row) -> UUID | None:
        exported_id = _parse_uuid(self._layout.get_cell(row, ImportField.CABINET_ID))
        if exported_id in self._account.cabinet_categories:
            return exported_id
        name = self._get_text(row, ImportField.CABINET).strip()
        cabinet_id = self._account.cabinet_ids_by_name.get(normalize_cabinet_name(name))
        if name and cabinet_id is None:
            self._unknown_cabinets[name[:MAX_SAMPLE_LENGTH]] = None
        return cabinet_id

    def _validate_item(self, row: Row, values: dict[str, Any]) -> ItemCreate:
        name = self._get_text(row, ImportField.NAME)
        vintage = parse_vintage(self._get_text(row, ImportField.VINTAGE))
        if name.strip() and vintage not in name:
            name = f"{name.strip()} {vintage}"
        notes = self._get_text(row, ImportField.NOTES)
        if self._layout.source is not ImportSource.VITRINE:
            notes = notes.strip()
        brand = self._get_text(row, ImportField.BRAND)
        try:
            return ItemCreate(**values, name=name, brand=brand, notes=notes or None)
        except ValidationError as error:
            detail = error.errors()[0]
            field = ImportField(str(detail["loc"][0]))
            if detail["type"] == "string_too_short":
                raise InvalidRowError(RowErrorCode.NAME_MISSING, field) from error
            maximum = detail["ctx"]["max_length"]
            raise InvalidRowError(RowErrorCode.TEXT_TOO_LONG, field, maximum) from error

    def _is_bottle_list(self) -> bool:
        """True for CellarTracker's Inventory, which has one row for each bottle."""
        is_cellar_tracker = self._layout.source is ImportSource.CELLAR_TRACKER
        return is_cellar_tracker and ImportField.QUANTITY not in self._layout.column_indexes

    def _merge_bottle(self, row: Row, item: ItemCreate) -> bool:
        """Count `item` as one more piece of an identical earlier bottle, if there is one."""
        if not self._is_bottle_list():
            return False
        size = self._layout.get_cell_by_header(row, "size")
        key = (size, *item.model_dump(exclude={"id", "quantity"}).values())
        earlier_item = self._items_by_bottle.get(key)
        if earlier_item is None or earlier_item.quantity >= MAX_QUANTITY:
            self._items_by_bottle[key] = item
            return False
        earlier_item.quantity += 1
        return True
