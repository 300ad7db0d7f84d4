from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.errors import NotFoundError
from vitrine.media.images import EncodedPhoto
from vitrine.media.models import PhotoRow
from vitrine.media.schemas import PhotoSize

JPEG_COLUMNS = {PhotoSize.THUMBNAIL: PhotoRow.thumbnail_jpeg, PhotoSize.FULL: PhotoRow.full_jpeg}


async def get_jpeg(session: AsyncSession, owner_id: UUID, photo_id: UUID, size: PhotoSize) -> bytes:
    jpeg = await session.scalar(
        select(JPEG_COLUMNS[size]).where(PhotoRow.id == photo_id, PhotoRow.owner_id == owner_id)
    )
    if jpeg is None:
        raise NotFoundError("photo", photo_id)
    return jpeg


async def insert_photo(session: AsyncSession, owner_id: UUID, photo: EncodedPhoto) -> UUID:
    row = PhotoRow(owner_id=owner_id, **photo._asdict())
    session.add(row)
    await session.flush()
    return row.id


async def delete_photo(session: AsyncSession, photo_id: UUID | None) -> None:
    """The foreign key clears the item's reference to the photo."""
    if photo_id is not None:
        await session.execute(delete(PhotoRow).where(PhotoRow.id == photo_id))
