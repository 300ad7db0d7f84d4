import csv
import json
from io import BytesIO, StringIO
from zipfile import ZipFile

import pytest

from tests.fixtures.application import get_error
from tests.fixtures.collection import create_item, create_tasting, patch_json, upload_photo
from vitrine.exports.archive import stream_archive


async def download_rows(user, url, delimiter=","):
    content = (await user.get(url)).raise_for_status().content
    assert content.startswith(b"\xef\xbb\xbf")
    text = StringIO(content.decode("utf-8-sig"), newline="")
    return list(csv.DictReader(text, delimiter=delimiter))


async def download_archive(user):
    return ZipFile(BytesIO((await user.get("/exports/account")).raise_for_status().content))


@pytest.mark.parametrize("text", ["=SUM(A1)", "+1", "-1", "@a", "\ta", "\ra", " =1"])
async def test_formula_stays_text(owner, text):
    await create_item(owner, notes=text)

    assert (await download_rows(owner, "/exports/items"))[0]["notes"] == f"'{text}"


async def test_german_file_has_semicolons_and_decimal_commas(owner, item):
    await patch_json(owner, "/me", locale="de")

    assert (await download_rows(owner, "/exports/items", ";"))[0]["unitPrice"] == "15,00"


async def test_tastings_name_their_item(owner):
    await create_tasting(owner, await create_item(owner, name="=A1"), notes="Cedar")

    (row,) = await download_rows(owner, "/exports/tastings")

    assert (row["itemName"], row["rating"], row["notes"]) == ("'=A1", "4", "Cedar")


async def test_readings_have_local_time_and_signed_numbers(owner, new_cabinet, device):
    await patch_json(owner, "/me", timeZone="Europe/Berlin")
    await device.report_readings(device.build_reading(temp_c=-2.5))

    (row,) = await download_rows(owner, f"/exports/cabinets/{new_cabinet.id}/readings")

    assert list(row.values()) == [
        "2027-03-10 13:30:00",
        "-2.5",
        "69.0",
        "2027-03-10T12:30:00+00:00",
    ]


async def test_readings_of_another_account_are_not_found(other_user, cabinet):
    response = await other_user.get(f"/exports/cabinets/{cabinet.id}/readings")

    assert get_error(response) == (404, "NOT_FOUND")


async def test_archive_holds_records_readings_and_photos(owner, cabinet, item):
    photo_url = (await upload_photo(owner, item)).json()["photoUrl"]

    archive = await download_archive(owner)

    records = json.loads(archive.read("account.json"))
    assert [len(records[name]) for name in ("cabinets", "items", "reminders")] == [1, 1, 1]
    assert archive.read("items.csv") == (await owner.get("/exports/items")).content
    assert archive.read(f"readings/{cabinet.id}.csv").count(b"\n") == 2
    assert archive.read(f"photos/{item['id']}.jpg") == (await owner.get(photo_url)).content


async def test_archive_holds_nothing_of_another_account(owner, other_user, cabinet, item):
    await upload_photo(owner, item)

    archive = await download_archive(other_user)

    assert archive.namelist() == ["account.json", "items.csv", "tastings.csv"]
    assert all(item["id"].encode() not in archive.read(name) for name in archive.namelist())


async def test_photo_deleted_during_the_download_is_left_out(context, owner, item):
    await upload_photo(owner, item)
    chunks = stream_archive(context, item["ownerId"])
    first_chunk = await anext(chunks)

    await owner.delete(f"/items/{item['id']}/photo")

    archive = ZipFile(BytesIO(first_chunk + b"".join([chunk async for chunk in chunks])))
    assert archive.namelist() == ["account.json", "items.csv", "tastings.csv"]
