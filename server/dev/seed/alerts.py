from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.cabinets import get_cabinets_by_category
from vitrine.alerts.models import AlertRow, AlertType
from vitrine.alerts.service import insert_alert, lock_alerts
from vitrine.cabinets.models import OFFLINE_AFTER, Category
from vitrine.context import AppContext
from vitrine.users.models import UserRow

# (age, cabinet, type, value, limit, read), oldest first
ALERTS = [
    (timedelta(days=74), Category.WINE, AlertType.TEMP_LOW, 9.4, 10, True),
    (timedelta(days=41), Category.CIGAR, AlertType.TEMP_HIGH, 22.3, 21, True),
    (timedelta(days=33), Category.CIGAR, AlertType.HUM_LOW, 60.5, 62, True),
    (timedelta(days=2), Category.WATCH, AlertType.OFFLINE, None, None, True),
    (timedelta(hours=9), Category.CIGAR, AlertType.HUM_HIGH, 76.4, 75, False),
    (timedelta(hours=3), Category.WINE, AlertType.HUM_HIGH, 82, 78, False),
]


async def seed_alerts(context: AppContext, session: AsyncSession, user: UserRow) -> None:
    cabinets = await get_cabinets_by_category(session, user)
    await lock_alerts(session, user.id)
    for age, category, alert_type, value, limit, read in ALERTS:
        at = context.clock() - age
        alert = AlertRow(
            owner_id=user.id,
            cabinet_id=cabinets[category].id,
            type=alert_type,
            value=value,
            limit=limit,
            offline_since=at - OFFLINE_AFTER if alert_type is AlertType.OFFLINE else None,
            at=at,
            read=read,
        )
        await insert_alert(session, alert, at, send_mail=False)
