from dev.demo import DEMO_CABINETS
from dev.history import fill_history
from vitrine.cabinets.devices import Device
from vitrine.cabinets.service import list_cabinets
from vitrine.context import AppContext
from vitrine.users.models import UserRow


async def top_up_readings(context: AppContext, user: UserRow) -> None:
    """Fill the time since each demo cabinet's last reading, up to the retention period."""
    demo_hashes = {Device.from_secret(demo.device_secret).secret_hash for demo in DEMO_CABINETS}
    async with context.create_session() as session:
        cabinets = await list_cabinets(session, user.id)
    for cabinet in cabinets:
        if cabinet.device_secret_hash in demo_hashes:
            await fill_history(context, cabinet, cabinet.last_reading_at or cabinet.created_at)
