from dataclasses import asdict
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import DEMO_CABINETS, DEMO_EMAIL
from vitrine.cabinets.devices import Device
from vitrine.cabinets.models import CabinetRow, Category
from vitrine.cabinets.presets import PRESETS
from vitrine.cabinets.service import list_cabinets
from vitrine.context import AppContext
from vitrine.users.models import UserRow


async def get_cabinets_by_category(
    session: AsyncSession, user: UserRow
) -> dict[Category, CabinetRow]:
    return {cabinet.category: cabinet for cabinet in await list_cabinets(session, user.id)}


def list_seeded_devices(user: UserRow) -> list[Device]:
    """One for each of DEMO_CABINETS. The simulator runs only those of the demo account."""
    suffix = "" if user.email == DEMO_EMAIL else str(user.id)
    return [Device.from_secret(demo.device_secret + suffix) for demo in DEMO_CABINETS]


async def seed_cabinets(context: AppContext, session: AsyncSession, user: UserRow) -> None:
    """Add each demo cabinet of a category that the account has no cabinet of."""
    existing_cabinets = await get_cabinets_by_category(session, user)
    devices = list_seeded_devices(user)
    for index, (demo_cabinet, device) in enumerate(zip(DEMO_CABINETS, devices, strict=True)):
        category = Category(demo_cabinet.category)
        if category in existing_cabinets:
            continue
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
