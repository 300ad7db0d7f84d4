from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.fixtures.collection import encode_image
from tests.imports.support import encode_workbook, get_row_errors, get_values, parse_file
from vitrine.errors import ApiError

FIELDS = ("name", "brand", "quantity", "unitPrice", "storedAt")
EXPECTED = [
    ("1964 Exclusivo", "Padrón", 12, "15.50", "2026-04-17"),
    ("Côte-Rôtie, La Mouline", "Guigal", 2, "1200.00", "2025-11-03"),
]
CLEAN_FILE = (
    "Name,Brand,Quantity,Price,Date\n"
    "1964 Exclusivo,Padrón,12,15.50,2026-04-17\n"
    '"Côte-Rôtie, La Mouline",Guigal,2,1200,2025-11-03\n'
)
GERMAN_FILE = (
    "Bezeichnung;Marke;Anzahl;Stückpreis;Kaufdatum\n"
    "1964 Exclusivo;Padrón;12;15,50;17.04.2026\n"
    "Côte-Rôtie, La Mouline;Guigal;2;1.200,00;03.11.2025\n"
)
FILES = {
    "clean": CLEAN_FILE,
    "semicolons": GERMAN_FILE,
    "tabs": GERMAN_FILE.replace(";", "\t"),
    "byte order mark": CLEAN_FILE.encode("utf-8-sig"),
    "Windows-1252": GERMAN_FILE.encode("cp1252"),
    "UTF-16": CLEAN_FILE.encode("utf-16"),
    "CRLF": CLEAN_FILE.replace("\n", "\r\n"),
    "CR": CLEAN_FILE.replace("\n", "\r"),
    "empty rows": CLEAN_FILE.replace("\n", "\n\n,,,,\n"),
    "title": "Wine\nKept since 2020, roughly\n\n" + GERMAN_FILE,
    "repeated header": CLEAN_FILE + CLEAN_FILE.splitlines()[0],
    "workbook": encode_workbook(
        Cover=[["My collection"]],
        Stock=[
            ["My collection"],
            [],
            [None, "Name", "Brand", "Quantity", "Price", "Date"],
            [None, "1964 Exclusivo", "Padrón", 12, 15.5, date(2026, 4, 17)],
            [None, "Côte-Rôtie, La Mouline", "Guigal", 2.0, 1200, date(2025, 11, 3)],
        ],
    ),
}


def encode_zip(name, content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(name, content)
    return output.getvalue()


def get_refusal_code(content):
    with pytest.raises(ApiError) as raised:
        parse_file(content)
    return raised.value.code


@pytest.mark.parametrize("variant", FILES)
def test_file_variant_gives_the_same_items(variant):
    preview = parse_file(FILES[variant])

    assert (get_values(preview, *FIELDS), preview["rowErrors"]) == (EXPECTED, [])


def test_chinese_file_in_gb18030():
    content = "名称,品牌,数量,单价（元）,类别\n七子饼,大益,7饼,380,茶叶\n".encode("gb18030")

    values = get_values(parse_file(content), "name", "quantity", "currency", "category")

    assert values == [("七子饼", 7, "CNY", "tea")]


def test_single_column_is_not_split_at_spaces():
    assert get_values(parse_file("Name\nSiglo VI\nSerie V\n"), "name") == ["Siglo VI", "Serie V"]


def test_delimiters_in_long_notes_do_not_decide_the_dialect():
    notes = "cedar;leather;pepper\n" * 230

    preview = parse_file("Name,Notes\n" + f'Opus,"{notes}"\n' * 3)

    assert get_values(preview, "notes") == [notes.strip()] * 3


def test_workbook_carriage_return_is_unescaped():
    content = encode_workbook(Stock=[["Name", "Notes"], ["Opus", "Cedar_x000D_\nLeather"]])

    assert get_values(parse_file(content), "notes") == ["Cedar\r\nLeather"]


def test_file_without_header_keeps_its_first_row():
    preview = parse_file("Siglo VI,Wine,3\nOpus,Wine,4\n", columns=["name", None, "quantity"])

    assert get_values(preview, "name", "quantity") == [("Siglo VI", 3), ("Opus", 4)]


def test_unknown_headers_wait_for_a_name_column():
    preview = parse_file("Nombre del puro,Cantidad\nSiglo VI,3\n")

    assert preview["items"] == []
    assert preview["columns"][1] == {"header": "Cantidad", "sample": "3", "field": None}


def test_row_number_counts_title_and_empty_rows():
    assert get_row_errors(parse_file("Title\n\nName,Qty\nA,1\n\nB,x\n")) == [(6, "NOT_A_NUMBER")]


@pytest.mark.parametrize(
    ("line", "code"),
    [
        ("Opus,2,1,200", "EXTRA_CELLS"),
        ('"Opus,2,5', "UNMATCHED_QUOTE"),
        ("Total,3,30", "TOTAL_ROW"),
        (",2,5", "NAME_MISSING"),
        ("x" * 201 + ",2,5", "TEXT_TOO_LONG"),
    ],
)
def test_malformed_row_is_reported(line, code):
    preview = parse_file(f"Name,Qty,Price\nA,1,10\nB,2,10\n{line}\n")

    assert (len(preview["items"]), get_row_errors(preview)) == (2, [(4, code)])


def test_workbook_number_has_no_format_question():
    preview = parse_file(
        encode_workbook(Stock=[["Name", "Price", "Currency"], ["A", 1.125, "KWD"]])
    )

    assert (get_values(preview, "unitPrice"), preview["questions"]) == (["1.125"], [])


@pytest.mark.parametrize("number_format", ["#,##0.00 [$€-407]", '0.00 "€"', "[$EUR] 0.00"])
def test_workbook_number_format_gives_the_currency(number_format):
    content = encode_workbook([("B2", number_format)], Stock=[["Name", "Price"], ["A", 5]])

    assert get_values(parse_file(content), "currency") == ["EUR"]


def test_other_sheet_can_be_chosen():
    content = encode_workbook(Cigars=[["Name"], ["Opus"]], Tea=[["Name"], ["Sencha"]])

    preview = parse_file(content, sheetName="Tea")

    assert (preview["sheetNames"], get_values(preview, "name")) == (["Cigars", "Tea"], ["Sencha"])


def test_zip_bomb_is_refused():
    content = encode_zip("xl/sharedStrings.xml", bytes(100_000_001))

    assert get_refusal_code(content) == "IMPORT_FILE_TOO_LARGE"


def test_row_limit_is_accepted():
    assert len(parse_file("Name,Qty\n" + "A,1\n" * 20_000)["items"]) == 20_000


def test_row_above_the_limit_is_refused():
    assert get_refusal_code("Name,Qty\n" + "A,1\n" * 20_001) == "IMPORT_TOO_MANY_ROWS"


@pytest.mark.parametrize(
    "content",
    [encode_image(), encode_zip("a.txt", "a"), FILES["workbook"][:500]],
    ids=["image", "other ZIP", "truncated workbook"],
)
def test_other_file_is_refused(content):
    assert get_refusal_code(content) == "IMPORT_FILE_UNREADABLE"


@pytest.mark.parametrize("content", [b"", b"\n\n", encode_workbook(Stock=[])], ids=range(3))
def test_empty_file_is_refused(content):
    assert get_refusal_code(content) == "IMPORT_FILE_EMPTY"
