import json
from datetime import date
from io import BytesIO
from uuid import uuid4

from openpyxl import Workbook

from vitrine.imports.account import Account
from vitrine.imports.preview import build_preview
from vitrine.imports.schemas import ImportChoices

TODAY = date(2027, 3, 10)
ACCOUNT = Account(uuid4(), "USD", TODAY, TODAY, {}, {}, set(), set())


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def parse_file(content, **choices):
    """Return the preview for an empty account, without the API."""
    preview = build_preview(encode_content(content), ImportChoices(**choices), ACCOUNT)
    return preview.model_dump(mode="json", by_alias=True)


def parse_column(header, *cells, **choices):
    lines = [f"Name\t{header}", *(f"Item\t{cell}" for cell in cells)]
    return parse_file("\n".join(lines), **choices)


def get_values(preview, *fields):
    values = [tuple(item[field] for field in fields) for item in preview["items"]]
    return values if len(fields) > 1 else [value for (value,) in values]


def get_row_errors(preview):
    return [(error["rowNumber"], error["code"]) for error in preview["rowErrors"]]


def encode_workbook(number_formats=(), **rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
        for coordinate, number_format in number_formats:
            sheet[coordinate].number_format = number_format
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


async def post_file(user, url, content, **choices):
    data = {"choices": json.dumps(choices)} if choices else {}
    return await user.post(url, data=data, files={"file": ("file", encode_content(content))})


async def preview_file(user, content, **choices):
    response = await post_file(user, "/imports/preview", content, **choices)
    return response.raise_for_status().json()


async def import_file(user, content, **choices):
    return (await post_file(user, "/imports", content, **choices)).raise_for_status().json()
