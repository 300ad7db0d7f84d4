from uuid import UUID

from fastapi import APIRouter

from vitrine.care import service
from vitrine.care.schemas import Care
from vitrine.context import Now, Session
from vitrine.tokens.dependencies import UserId

router = APIRouter(tags=["care"])


@router.get("/cabinets/{id}/care")
async def get_care(id: UUID, session: Session, user_id: UserId, now: Now) -> Care:
    return await service.get_care(session, user_id, id, now)
