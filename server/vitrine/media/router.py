from uuid import UUID

from fastapi import APIRouter, Response

from vitrine.context import Session
from vitrine.media import service
from vitrine.media.schemas import PhotoSize
from vitrine.tokens.dependencies import UserId

router = APIRouter(prefix="/media", tags=["media"])

CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable", "Vary": "Authorization"}


@router.get("/{id}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
async def get_photo(
    id: UUID, session: Session, user_id: UserId, size: PhotoSize = PhotoSize.FULL
) -> Response:
    """The longer edge is at most 256 pixels for `thumbnail`, and 2,048 for `full`."""
    jpeg = await service.get_jpeg(session, user_id, id, size)
    return Response(jpeg, media_type="image/jpeg", headers=CACHE_HEADERS)
