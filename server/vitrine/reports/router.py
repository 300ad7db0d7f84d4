from typing import Annotated

from fastapi import APIRouter, Path

from vitrine.context import Now, Session
from vitrine.reports import service
from vitrine.reports.schemas import Report, ReportSummary
from vitrine.tokens.dependencies import UserId

router = APIRouter(prefix="/reports", tags=["reports"])

Period = Annotated[
    str, Path(pattern="^(19|2[0-9])[0-9]{2}(-(0[1-9]|1[0-2]))?$", description="YYYY-MM or YYYY")
]


@router.get("")
async def list_reports(session: Session, user_id: UserId, now: Now) -> list[ReportSummary]:
    """Newest first, each year before its months.

    Has every period since sign-up, the current ones included, and earlier ones with tastings.
    """
    return await service.list_reports(session, user_id, now)


@router.get("/{period}")
async def get_report(period: Period, session: Session, user_id: UserId, now: Now) -> Report:
    """A period without activity has zeros. One that has not begun answers 404."""
    return await service.get_report(session, user_id, period, now)
