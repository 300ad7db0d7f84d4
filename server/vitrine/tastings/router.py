from uuid import UUID

from fastapi import APIRouter

from vitrine.context import Context, Now, Session
from vitrine.tastings import service
from vitrine.tastings.schemas import Tasting, TastingCreate, TastingUpdate
from vitrine.tokens.dependencies import UserId

router = APIRouter(prefix="/tastings", tags=["tastings"])


@router.get("")
async def list_tastings(session: Session, user_id: UserId) -> list[Tasting]:
    """Newest first, by `at` and then `createdAt`."""
    return await service.list_tastings(session, user_id)


@router.post("", status_code=201)
async def create_tasting(
    body: TastingCreate, context: Context, session: Session, user_id: UserId
) -> Tasting:
    """Repeating an id changes nothing and returns that tasting, or 404 if it has been deleted."""
    return await service.create_tasting(session, user_id, body, context.clock)


@router.patch("/{id}")
async def update_tasting(
    id: UUID, body: TastingUpdate, session: Session, user_id: UserId, now: Now
) -> Tasting:
    """Leaves the stock as it is. Answers 404 for a deleted tasting."""
    return await service.update_tasting(session, user_id, id, body, now)


@router.delete("/{id}", status_code=204)
async def delete_tasting(id: UUID, session: Session, user_id: UserId, now: Now) -> None:
    """Leaves the stock as it is. Repeating it answers 204."""
    await service.delete_tasting(session, user_id, id, now)
