from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vitrine.alerts import service
from vitrine.alerts.schemas import AlertUpdate, AlertUpdates, DeviceAlert, MarkAlertsRead
from vitrine.cabinets.schemas import MAX_SAFE_INTEGER
from vitrine.context import Session
from vitrine.tokens.dependencies import UserId

router = APIRouter(prefix="/alerts", tags=["alerts"])

BeforeSequence = Annotated[int | None, Query(alias="beforeSequence", ge=0, le=MAX_SAFE_INTEGER)]
AfterSequence = Annotated[int | None, Query(alias="afterSequence", ge=0, le=MAX_SAFE_INTEGER)]


@router.get("")
async def list_alerts(
    session: Session,
    user_id: UserId,
    before_sequence: BeforeSequence = None,
    limit: Annotated[int, Query(ge=1, le=service.MAX_PAGE_SIZE)] = 30,
) -> list[DeviceAlert]:
    """Newest first. For the next page, pass the last alert's `sequence` as `beforeSequence`.

    A page with fewer than `limit` alerts is the last.
    """
    return await service.list_alerts(session, user_id, before_sequence, limit)


@router.get("/updates")
async def get_alert_updates(
    session: Session, user_id: UserId, after_sequence: AfterSequence = None
) -> AlertUpdates:
    """For polling. Following `cursor` returns each alert exactly once, up to 100 a request.

    Without `afterSequence` it returns no alerts, and the cursor of the newest one.
    """
    return await service.get_updates(session, user_id, after_sequence)


@router.post("/read", status_code=204)
async def mark_alerts_read(body: MarkAlertsRead, session: Session, user_id: UserId) -> None:
    """An empty object marks every alert."""
    await service.mark_alerts_read(session, user_id, body.through_sequence)


@router.patch("/{id}")
async def update_alert(
    id: UUID, body: AlertUpdate, session: Session, user_id: UserId
) -> DeviceAlert:
    return await service.update_alert(session, user_id, id, read=body.read)
