from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.context import AppContext
from vitrine.reports.models import ReportSnapshotRow
from vitrine.reports.snapshots import close_periods
from vitrine.users.models import UserRow


async def seed_reports(context: AppContext, session: AsyncSession, user: UserRow) -> None:
    """The other seeds rewrite the account's past, so any earlier snapshot is out of date."""
    await session.execute(delete(ReportSnapshotRow).where(ReportSnapshotRow.owner_id == user.id))
    await close_periods(session, user.id, context.clock())
