from uuid import UUID

from fastapi import APIRouter

from vitrine.cabinets import service
from vitrine.cabinets.schemas import Cabinet, CabinetUpdate
from vitrine.context import Now, Session
from vitrine.tokens.dependencies import UserId

router = APIRouter(prefix="/cabinets", tags=["cabinets"])


@router.get("")
async def list_cabinets(session: Session, user_id: UserId, now: Now) -> list[Cabinet]:
    cabinets = await service.list_cabinets(session, user_id)
    return [service.serialize_cabinet(cabinet, now) for cabinet in cabinets]


@router.patch("/{id}")
async def update_cabinet(
    id: UUID, body: CabinetUpdate, session: Session, user_id: UserId, now: Now
) -> Cabinet:
    """Saves on the server alone, so it works while the cabinet is offline."""
    cabinet = await service.update_cabinet(session, user_id, id, body)
    return service.serialize_cabinet(cabinet, now)


@router.delete("/{id}", status_code=204)
async def delete_cabinet(id: UUID, session: Session, user_id: UserId) -> None:
    await service.delete_cabinet(session, user_id, id)
