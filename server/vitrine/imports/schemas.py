from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from vitrine.cabinets.models import Category
from vitrine.items.schemas import ItemCreate, Quantity, UnitPrice
from vitrine.money import Currency
from vitrine.schemas import ApiModel, CalendarDate, Omittable, RequestModel


class ImportField(StrEnum):
    NAME = "name"
    BRAND = "brand"
    VINTAGE = "vintage"
    CATEGORY = "category"
    QUANTITY = "quantity"
    UNIT_PRICE = "unitPrice"
    CURRENCY = "currency"
    STORED_AT = "storedAt"
    CABINET = "cabinet"
    NOTES = "notes"
    ID = "id"
    CABINET_ID = "cabinetId"


class ImportSource(StrEnum):
    SPREADSHEET = "spreadsheet"
    VITRINE = "vitrine"
    CELLAR_TRACKER = "cellarTracker"
    VIVINO = "vivino"
    HOMEBOX = "homebox"


class RowErrorCode(StrEnum):
    NAME_MISSING = "NAME_MISSING"
    TEXT_TOO_LONG = "TEXT_TOO_LONG"
    NOT_A_NUMBER = "NOT_A_NUMBER"
    NOT_AN_INTEGER = "NOT_AN_INTEGER"
    OUT_OF_RANGE = "OUT_OF_RANGE"
    NOT_A_DATE = "NOT_A_DATE"
    FUTURE_DATE = "FUTURE_DATE"
    UNKNOWN_CURRENCY = "UNKNOWN_CURRENCY"
    CURRENCY_CONFLICT = "CURRENCY_CONFLICT"
    UNKNOWN_CATEGORY = "UNKNOWN_CATEGORY"
    DUPLICATE_ID = "DUPLICATE_ID"
    EXTRA_CELLS = "EXTRA_CELLS"
    UNMATCHED_QUOTE = "UNMATCHED_QUOTE"
    TOTAL_ROW = "TOTAL_ROW"


class QuestionCode(StrEnum):
    NUMBER_FORMAT = "NUMBER_FORMAT"
    DATE_FORMAT = "DATE_FORMAT"
    CURRENCY_SYMBOL = "CURRENCY_SYMBOL"


class ImportChoices(RequestModel):
    """The user's changes to a preview. The server chooses whatever is omitted."""

    sheet_name: Omittable[str] = None
    columns: Omittable[list[ImportField | None]] = Field(None, description="By column index")
    answers: dict[str, str] = Field({}, description="An option's `id` by its question's `id`")
    cabinet_id: UUID | None = None
    category: Omittable[Category] = None
    quantity: Omittable[Quantity] = None
    unit_price: Omittable[UnitPrice] = None
    currency: Omittable[Currency] = None
    stored_at: Omittable[CalendarDate] = None


class ImportDefaults(ApiModel):
    """The values of the fields that a row leaves empty."""

    cabinet_id: UUID | None
    category: Category
    quantity: int
    unit_price: str
    currency: str
    stored_at: date


class ImportColumn(ApiModel):
    header: str = Field(description="Empty if the column has none")
    sample: str = Field(description="The column's first value. Empty if it has none")
    field: ImportField | None


class ImportRowError(ApiModel):
    row_number: int = Field(description="As a spreadsheet program numbers the row")
    code: RowErrorCode
    field: ImportField | None
    value: str = Field(description="The start of the cell's text")
    maximum: int | None = Field(description="For OUT_OF_RANGE and TEXT_TOO_LONG")


class QuestionOption(ApiModel):
    id: str
    value: str = Field(description="What `sample` then means: a decimal, a date or a currency")


class ImportQuestion(ApiModel):
    id: str
    code: QuestionCode
    field: ImportField
    sample: str
    options: list[QuestionOption]
    answer: str | None = Field(description="While null, the rows concerned are not in `items`")


class RoundedPrice(ApiModel):
    row_number: int
    original_price: str
    unit_price: str
    currency: str


class ImportPreview(ApiModel):
    source: ImportSource
    sheet_names: list[str] = Field(description="Empty for a text file")
    sheet_name: str | None
    header_row_number: int | None
    columns: list[ImportColumn]
    questions: list[ImportQuestion]
    defaults: ImportDefaults
    default_counts: dict[str, int] = Field(description="Rows that use each key of `defaults`")
    items: list[ItemCreate] = Field(description="The items that confirming adds")
    row_errors: list[ImportRowError] = Field(description="The first error of each skipped row")
    rounded_prices: list[RoundedPrice]
    unknown_cabinets: list[str] = Field(description="Their rows go to the default cabinet")
    existing_count: int = Field(description="Items left out because the account has them")
    pending_count: int = Field(description="Rows left out because they are not delivered yet")


class ImportResult(ApiModel):
    added_count: int
    existing_count: int
    error_count: int
