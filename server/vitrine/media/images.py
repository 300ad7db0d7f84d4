"""Decodes an uploaded photo and encodes it again, upright and without metadata."""

import asyncio
import struct
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO, NamedTuple

from PIL import ExifTags, Image, ImageOps

from vitrine.errors import ApiError, ErrorCode

MAX_PHOTO_BYTES = 15_000_000
MAX_PIXEL_COUNT = 50_000_000
FULL_EDGE_PIXELS = 2048
THUMBNAIL_EDGE_PIXELS = 256
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

# A decoded image takes up to 200 MB, so the worker count bounds the memory use.
executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo")


class EncodedPhoto(NamedTuple):
    thumbnail_jpeg: bytes
    full_jpeg: bytes


class PhotoTooLargeError(ApiError):
    def __init__(self) -> None:
        message = f"file must have at most {MAX_PHOTO_BYTES} bytes and {MAX_PIXEL_COUNT} pixels"
        super().__init__(413, ErrorCode.PHOTO_TOO_LARGE, message)


async def encode_photo(file: BinaryIO, byte_count: int) -> EncodedPhoto:
    if byte_count > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError
    return await asyncio.get_running_loop().run_in_executor(executor, _encode_sizes, file)


def _encode_sizes(file: BinaryIO) -> EncodedPhoto:
    try:
        image = _decode_image(file)
    except Image.DecompressionBombError:
        raise PhotoTooLargeError from None
    # Pillow's parsers report a damaged file with any of these.
    except (OSError, SyntaxError, ValueError, IndexError, struct.error):
        message = f"file must be a complete image in one of {', '.join(ACCEPTED_FORMATS)}"
        raise ApiError(422, ErrorCode.NOT_AN_IMAGE, message) from None
    full_jpeg = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return EncodedPhoto(_encode_jpeg(image), full_jpeg)


def _decode_image(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read so far.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise PhotoTooLargeError
        source.thumbnail((FULL_EDGE_PIXELS, FULL_EDGE_PIXELS))
        pixels = source.convert("RGBA")
        orientation = source.getexif().get(ExifTags.Base.Orientation)
    # A new image carries none of the source's metadata, and JPEG has no transparency.
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    # Transposing the source instead would rewrite all its EXIF tags, and fail on a malformed one.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
