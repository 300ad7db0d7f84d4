from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from vitrine.context import Context, Session
from vitrine.items import service
from vitrine.items.schemas import Item, ItemCreate, ItemUpdate
from vitrine.media.images import encode_photo
from vitrine.media.models import PHOTO_URL_PREFIX
from vitrine.media.schemas import PhotoUpload
from vitrine.tokens.dependencies import UserId

router = APIRouter(tags=["items"])


@router.get("/items")
async def list_items(session: Session, user_id: UserId) -> list[Item]:
    """Ordered by `createdAt`, then `id`."""
    return await service.list_items(session, user_id)


@router.post("/items", status_code=201)
async def create_item(
    body: ItemCreate, context: Context, session: Session, user_id: UserId
) -> Item:
    """Repeating an id returns that item unchanged, or 404 if it has been deleted."""
    return await service.create_item(session, user_id, body, context.clock)


@router.patch("/items/{id}")
async def update_item(
    id: UUID, body: ItemUpdate, context: Context, session: Session, user_id: UserId
) -> Item:
    """Answers 404 for a deleted item."""
    return await service.update_item(session, user_id, id, body, context.clock)


@router.delete("/items/{id}", status_code=204)
async def delete_item(id: UUID, context: Context, session: Session, user_id: UserId) -> None:
    """Deletes the photo too, and keeps the tastings. Repeating it answers 204."""
    await service.delete_item(session, user_id, id, context.clock)


@router.post("/media", status_code=201)
async def upload_photo(
    file: UploadFile,
    item_id: Annotated[UUID, Form(alias="itemId")],
    session: Session,
    user_id: UserId,
) -> PhotoUpload:
    """Replaces the item's photo with a JPEG, PNG or WebP file of at most 15 MB and 50 megapixels.

    Answers 422 with NOT_AN_IMAGE, or 413 with PHOTO_TOO_LARGE.
    """
    photo = await encode_photo(file.file, file.size or 0)
    photo_id = await service.replace_photo(session, user_id, item_id, photo)
    return PhotoUpload(photo_url=f"{PHOTO_URL_PREFIX}{photo_id}")


@router.delete("/items/{id}/photo", status_code=204)
async def delete_item_photo(id: UUID, session: Session, user_id: UserId) -> None:
    await service.replace_photo(session, user_id, id, None)
