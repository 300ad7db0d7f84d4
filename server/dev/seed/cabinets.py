from dataclasses import asdict
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import DEMO_CABINETS
from vitrine.cabinets.devices import Device
from vitrine.cabinets.models import CabinetRow, Category
from vitrine.cabinets.presets import PRESETS
from vitrine.context import AppContext
from vitrine.users.models import UserRow


async def seed_cabinets(context: AppContext, session: AsyncSession, user: UserRow) -> None:
    for index, demo_cabinet in enumerate(DEMO_CABINETS):
        device = Device.from_secret(demo_cabinet.device_secret)
        category = Category(demo_cabinet.category)
        cabinet = CabinetRow(
            owner_id=user.id,
            device_id=device.id,
            device_secret_hash=device.secret_hash,
            name=demo_cabinet.name,
            category=category,
            created_at=user.created_at + timedelta(days=index),
            state_version=0,
            power_on=True,
            light_on=False,
            **asdict(PRESETS[category]),
        )
        session.add(cabinet)
    await session.flush()
