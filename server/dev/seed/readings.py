from datetime import timedelta

from sqlalchemy import select

from dev.history import fill_history
from dev.seed.cabinets import list_seeded_devices
from vitrine.alerts.models import AlertRow
from vitrine.cabinets.service import list_cabinets
from vitrine.context import AppContext
from vitrine.users.models import UserRow


async def top_up_readings(context: AppContext, user: UserRow, max_age: timedelta) -> None:
    """Fill the time since each seeded cabinet's last reading, up to `max_age`."""
    seeded_hashes = {device.secret_hash for device in list_seeded_devices(user)}
    async with context.create_session() as session:
        cabinets = await list_cabinets(session, user.id)
        alerts = (await session.scalars(select(AlertRow).where(AlertRow.owner_id == user.id))).all()
    for cabinet in cabinets:
        if cabinet.device_secret_hash in seeded_hashes:
            start_at = cabinet.last_reading_at or context.clock() - max_age
            # Only the first fill, which follows the seeded alerts, has to agree with them.
            seeded_alerts = [alert for alert in alerts if alert.cabinet_id == cabinet.id]
            await fill_history(
                context, cabinet, start_at, [] if cabinet.last_reading_at else seeded_alerts
            )
