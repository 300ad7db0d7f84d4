import pytest

from tests.imports.support import get_row_errors, get_values, parse_column, parse_file


@pytest.mark.parametrize(
    ("cell", "unit_price", "currency"),
    [
        ("$1,200.00", "1200.00", "USD"),
        ("1.200,50 €", "1200.50", "EUR"),
        ("1\u202f200,50\u00a0€", "1200.50", "EUR"),
        ("CHF 1'200.50", "1200.50", "CHF"),
        ("Fr. 12.-", "12.00", "CHF"),
        ("12,- €", "12.00", "EUR"),
        ("$12 CAD", "12.00", "CAD"),
        ("£.50", "0.50", "GBP"),
        ("１２０元", "120.00", "CNY"),
        ("1200 jpy", "1200", "JPY"),
        ("0,500", "0.50", "USD"),
    ],
)
def test_price_cell(cell, unit_price, currency):
    preview = parse_column("Price", cell)

    assert get_values(preview, "unitPrice", "currency") == [(unit_price, currency)]


@pytest.mark.parametrize(
    ("header", "cell", "code"),
    [
        ("Price", "NaN", "NOT_A_NUMBER"),
        ("Price", "1e3", "NOT_A_NUMBER"),
        ("Price", "10-15", "NOT_A_NUMBER"),
        ("Price", "1,2,3", "NOT_A_NUMBER"),
        ("Price", "12k", "UNKNOWN_CURRENCY"),
        ("Price", "-$5", "OUT_OF_RANGE"),
        ("Price", "(5.00)", "OUT_OF_RANGE"),
        ("Price", "1000000.01", "OUT_OF_RANGE"),
        ("Price\tCurrency", "€5\tUSD", "CURRENCY_CONFLICT"),
        ("Currency", "ABC", "UNKNOWN_CURRENCY"),
        ("Quantity", "2.5", "NOT_AN_INTEGER"),
        ("Quantity", "2 boxes", "NOT_A_NUMBER"),
        ("Quantity", "10000", "OUT_OF_RANGE"),
        ("Date", "2026-02-30", "NOT_A_DATE"),
        ("Date", "March 2026", "NOT_A_DATE"),
        ("Date", "1899-12-31", "NOT_A_DATE"),
        ("Date", "2027-03-11", "FUTURE_DATE"),
    ],
)
def test_invalid_cell_is_a_row_error(header, cell, code):
    preview = parse_column(header, cell)

    assert (preview["items"], get_row_errors(preview)) == ([], [(2, code)])


@pytest.mark.parametrize(("other", "expected"), [("9.99", "1200.00"), ("9,99", "1.20")])
def test_column_settles_an_ambiguous_number(other, expected):
    preview = parse_column("Price", "1,200", other)

    assert (get_values(preview, "unitPrice")[0], preview["questions"]) == (expected, [])


@pytest.mark.parametrize("other_cells", [["15"], ["9.99", "9,99"]])
def test_unsettled_number_raises_a_question(other_cells):
    preview = parse_column("Price", "1,200", *other_cells)

    (question,) = preview["questions"]
    assert (question["sample"], question["answer"]) == ("1,200", None)
    assert [option["value"] for option in question["options"]] == ["1200", "1.200"]
    assert len(preview["items"]) == len(other_cells)


def test_answer_settles_a_number():
    preview = parse_column("Price", "1,200", answers={"unitPrice": "decimalComma"})

    assert get_values(preview, "unitPrice") == ["1.20"]


@pytest.mark.parametrize(
    "cell",
    [
        *("2026/3/4", "2026-03-04T10:00:00Z", "20260304", "2026年3月4日", "4 mars 2026"),
        "46085",
        *("March 4th, 2026", "4. März 2026", "04-Mar-26", "Wednesday, March 4, 2026"),
    ],
)
def test_date_cell(cell):
    assert get_values(parse_column("Date", cell), "storedAt") == ["2026-03-04"]


@pytest.mark.parametrize(
    ("other", "expected"), [("25/04/2026", "2026-04-03"), ("04/25/2026", "2026-03-04")]
)
def test_column_settles_an_ambiguous_date(other, expected):
    assert get_values(parse_column("Date", "03/04/2026", other), "storedAt")[0] == expected


@pytest.mark.parametrize("other", ["2026-04-25", "25 April 2026", "05/05/2026"])
def test_unsettled_date_raises_a_question(other):
    (question,) = parse_column("Date", "03/04/2026", other)["questions"]

    assert question["options"] == [
        {"id": "dayFirst", "value": "2026-04-03"},
        {"id": "monthFirst", "value": "2026-03-04"},
    ]


def test_answer_settles_a_date():
    preview = parse_column("Date", "03/04/2026", answers={"storedAt": "monthFirst"})

    assert get_values(preview, "storedAt") == ["2026-03-04"]


def test_yen_sign_raises_a_question():
    preview = parse_column("Price", "¥380")

    assert (preview["items"], preview["questions"][0]["id"]) == ([], "CNY/JPY")


def test_dollar_sign_follows_the_default_currency():
    assert get_values(parse_column("Price", "$5", currency="CAD"), "currency") == ["CAD"]


@pytest.mark.parametrize("header", ["Price (EUR)", "Preis in €", "prix_eur", "Prix €"])
def test_header_gives_the_currency(header):
    assert get_values(parse_column(header, "5"), "unitPrice", "currency") == [("5.00", "EUR")]


def test_rounding_is_reported():
    preview = parse_column("Price", "12.3456", "5")

    assert preview["roundedPrices"] == [
        {"rowNumber": 2, "originalPrice": "12.3456", "unitPrice": "12.35", "currency": "USD"}
    ]


def test_missing_values_take_the_chosen_defaults():
    defaults = {"category": "tea", "quantity": 3, "unitPrice": "2.50", "storedAt": "2026-01-02"}

    (item,) = parse_file("Name\nSencha\n", **defaults)["items"]

    assert item | defaults == item


def test_empty_cells_are_counted_as_defaults():
    assert parse_column("Price", "5", "", "n/a")["defaultCounts"]["unitPrice"] == 2


def test_unknown_category_is_a_row_error():
    assert get_row_errors(parse_column("Category", "Thé", "Whisky")) == [(3, "UNKNOWN_CATEGORY")]


def test_type_column_of_styles_is_not_the_category():
    assert parse_column("Type", "Robusto")["columns"][1]["field"] is None


@pytest.mark.parametrize("header", ["Price (total)", "Price (per box)", "Preis (Kiste)"])
def test_lot_price_is_not_the_unit_price(header):
    assert parse_column(header, "300")["columns"][1]["field"] is None
