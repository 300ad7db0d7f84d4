from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.fixtures.application import get_error
from tests.fixtures.collection import encode_image, get_json, upload_photo


async def download_image(user, upload, size="full"):
    response = await user.get(upload.json()["photoUrl"], params={"size": size})
    return Image.open(BytesIO(response.raise_for_status().content))


async def test_upload_sets_the_photo_url_of_the_item(owner, item):
    upload = await upload_photo(owner, item)

    assert await get_json(owner, "/items") == [item | upload.json()]


@pytest.mark.parametrize(("size", "expected"), [("thumbnail", (256, 128)), ("full", (2048, 1024))])
async def test_photo_is_resized(owner, item, size, expected):
    upload = await upload_photo(owner, item, encode_image((3000, 1500)))

    assert (await download_image(owner, upload, size)).size == expected


async def test_photo_is_stored_upright(owner, item):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    upload = await upload_photo(owner, item, encode_image((40, 20), exif=exif))

    assert (await download_image(owner, upload)).size == (20, 40)


async def test_photo_with_a_malformed_exif_tag_is_accepted(owner, item):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "text"
    # Renumber the text tag as XResolution, which must be a number.
    malformed = exif.tobytes().replace(b"\x01\x3b", b"\x01\x1a")

    upload = await upload_photo(owner, item, encode_image((40, 20), "PNG", exif=malformed))

    assert (await download_image(owner, upload)).size == (20, 40)


async def test_photo_loses_its_metadata(owner, item):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(exif=exif, comment="private", xmp=b"private")

    upload = await upload_photo(owner, item, content)

    assert b"private" not in (await owner.get(upload.json()["photoUrl"])).content


async def test_transparent_pixels_become_white(owner, item):
    content = encode_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0))

    upload = await upload_photo(owner, item, content)

    assert (await download_image(owner, upload)).getpixel((0, 0)) == (255, 255, 255)


async def test_photo_may_be_cached_only_privately(owner, item):
    response = await owner.get((await upload_photo(owner, item)).json()["photoUrl"])

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image((400, 400))[:1500], encode_image((400, 400), "PNG")[:200]],
    ids=["empty", "text", "truncated JPEG", "truncated PNG"],
)
async def test_file_that_is_no_image_keeps_the_previous_photo(owner, item, content):
    previous = await upload_photo(owner, item)

    response = await upload_photo(owner, item, content)

    assert get_error(response) == (422, "NOT_AN_IMAGE")
    assert await get_json(owner, "/items") == [item | previous.json()]


@pytest.mark.parametrize("byte_count", [15_000_001, 20_000_000])
async def test_file_over_15_megabytes_is_refused(owner, item, byte_count):
    response = await upload_photo(owner, item, encode_image().ljust(byte_count, b"\0"))

    assert get_error(response) == (413, "PHOTO_TOO_LARGE")


async def test_file_of_15_megabytes_is_accepted(owner, item):
    response = await upload_photo(owner, item, encode_image().ljust(15_000_000, b"\0"))

    assert response.status_code == 201


@pytest.mark.parametrize("size", [(10_000, 5001), (14_000, 14_000)])
async def test_image_over_50_megapixels_is_refused(owner, item, size):
    response = await upload_photo(owner, item, encode_image(size, "PNG", mode="1", color=0))

    assert get_error(response) == (413, "PHOTO_TOO_LARGE")


async def test_replaced_photo_is_deleted(owner, item):
    uploads = [await upload_photo(owner, item) for _ in range(2)]

    downloads = [await owner.get(upload.json()["photoUrl"]) for upload in uploads]

    assert [download.status_code for download in downloads] == [404, 200]


@pytest.mark.parametrize("url", ["/items/{id}", "/items/{id}/photo"])
async def test_deletion_removes_the_stored_photo(owner, item, database, url):
    (await upload_photo(owner, item)).raise_for_status()

    assert (await owner.delete(url.format(**item))).status_code == 204

    assert await database.fetchval("SELECT count(*) FROM photos") == 0


async def test_deleted_item_takes_no_photo(owner, item):
    await owner.delete(f"/items/{item['id']}")

    assert get_error(await upload_photo(owner, item)) == (404, "NOT_FOUND")


async def test_photo_of_another_account_is_not_found(owner, other_user, item):
    upload = await upload_photo(owner, item)

    responses = [
        await other_user.get(upload.json()["photoUrl"]),
        await upload_photo(other_user, item),
        await other_user.delete(f"/items/{item['id']}/photo"),
    ]

    assert [response.status_code for response in responses] == [404] * 3
