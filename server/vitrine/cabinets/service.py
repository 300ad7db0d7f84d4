from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.cabinets.devices import Device
from vitrine.cabinets.models import CabinetRow, SettingsState
from vitrine.cabinets.schemas import Cabinet, CabinetUpdate, DeviceState
from vitrine.errors import InvalidFieldsError, NotFoundError
from vitrine.users.service import get_user


async def list_cabinets(session: AsyncSession, owner_id: UUID) -> Sequence[CabinetRow]:
    query = select(CabinetRow).where(CabinetRow.owner_id == owner_id)
    return (await session.scalars(query.order_by(CabinetRow.created_at, CabinetRow.id))).all()


async def get_cabinet(
    session: AsyncSession, owner_id: UUID, cabinet_id: UUID, *, lock: bool = False
) -> CabinetRow:
    """Raise NotFoundError unless `owner_id` owns the cabinet."""
    query = select(CabinetRow).where(CabinetRow.id == cabinet_id, CabinetRow.owner_id == owner_id)
    cabinet = await session.scalar(query.with_for_update(key_share=True) if lock else query)
    if cabinet is None:
        raise NotFoundError("cabinet", cabinet_id)
    return cabinet


async def filter_existing_cabinets(
    session: AsyncSession, owner_id: UUID, cabinet_ids: set[UUID]
) -> set[UUID]:
    """Leave out removed cabinets, and keep the others from removal until the transaction ends.

    Raise NotFoundError for a cabinet of another account.
    """
    if not cabinet_ids:
        return set()
    query = select(CabinetRow.id, CabinetRow.owner_id).where(CabinetRow.id.in_(cabinet_ids))
    rows = (await session.execute(query.with_for_update(read=True, key_share=True))).all()
    for row in rows:
        if row.owner_id != owner_id:
            raise NotFoundError("cabinet", row.id)
    return {row.id for row in rows}


async def resolve_cabinet_id(
    session: AsyncSession, owner_id: UUID, cabinet_id: UUID
) -> UUID | None:
    """Return None for a removed cabinet, which an edit that was queued offline may still name."""
    return cabinet_id if await filter_existing_cabinets(session, owner_id, {cabinet_id}) else None


async def lock_bound_cabinet(session: AsyncSession, device: Device) -> CabinetRow | None:
    query = select(CabinetRow).where(CabinetRow.device_secret_hash == device.secret_hash)
    return await session.scalar(query.with_for_update(key_share=True))


async def update_cabinet(
    session: AsyncSession, owner_id: UUID, cabinet_id: UUID, changes: CabinetUpdate
) -> CabinetRow:
    cabinet = await get_cabinet(session, owner_id, cabinet_id, lock=True)
    changes.copy_to(cabinet)
    field_errors = {
        f"{prefix}Min": f"must be below {prefix}Max ({maximum}), got {minimum}"
        for prefix, minimum, maximum in (
            ("tempAlert", cabinet.temp_alert_min, cabinet.temp_alert_max),
            ("humAlert", cabinet.hum_alert_min, cabinet.hum_alert_max),
        )
        if minimum >= maximum
    }
    if field_errors:
        raise InvalidFieldsError(field_errors)
    await session.commit()
    return cabinet


async def delete_cabinet(session: AsyncSession, owner_id: UUID, cabinet_id: UUID) -> None:
    """Deleting the row unbinds the device. Foreign keys handle the dependent records."""
    # This updates the cabinet's items, and every write to items locks their owner first.
    await get_user(session, owner_id, lock=True)
    await session.delete(await get_cabinet(session, owner_id, cabinet_id, lock=True))
    await session.commit()


async def apply_device_state(session: AsyncSession, cabinet_id: UUID, state: DeviceState) -> None:
    """Store `state` unless a state with the same or a higher version is already stored."""
    await session.execute(
        update(CabinetRow)
        .where(CabinetRow.id == cabinet_id, CabinetRow.state_version < state.version)
        .values(state_version=state.version, **state.model_dump(exclude={"version"}))
    )


def serialize_cabinet(cabinet: CabinetRow, now: datetime) -> Cabinet:
    settings_state = cabinet.get_settings_state(now)
    is_pending = settings_state is SettingsState.PENDING
    return Cabinet.from_row(
        cabinet,
        online=cabinet.is_online(now),
        settings_state=settings_state,
        pending_command_id=cabinet.settings_command_id if is_pending else None,
    )
