"""The device's side of pairing: it trades a pairing token for a binding to a cabinet record."""

from dataclasses import asdict
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.cabinets.devices import Device
from vitrine.cabinets.models import CabinetRow
from vitrine.cabinets.presets import PRESETS
from vitrine.cabinets.schemas import DeviceState
from vitrine.cabinets.service import apply_device_state, get_cabinet, lock_bound_cabinet
from vitrine.context import AppContext
from vitrine.database import acquire_lock
from vitrine.errors import ApiError, ErrorCode
from vitrine.pairing.models import PairingRow
from vitrine.pairing.schemas import ClaimRequest, ClaimResult, InitialTargets
from vitrine.pairing.service import check_cabinet_limit, hash_pairing_token
from vitrine.users.service import get_user


class InvalidPairingTokenError(ApiError):
    def __init__(self) -> None:
        message = "pairingToken is unknown, expired or used by another device"
        super().__init__(401, ErrorCode.PAIRING_TOKEN_INVALID, message)


async def claim_device(
    context: AppContext, session: AsyncSession, device: Device, request: ClaimRequest
) -> ClaimResult:
    token_hash = hash_pairing_token(request.pairing_token)
    await acquire_lock(session, f"claim-device:{device.id}")
    await acquire_lock(session, f"claim-token:{token_hash.hex()}")
    pairing = await session.scalar(select(PairingRow).where(PairingRow.token_hash == token_hash))
    if pairing is None:
        raise InvalidPairingTokenError
    await get_user(session, pairing.owner_id, lock=True)
    cabinet = await lock_bound_cabinet(session, device)
    now = context.clock()

    if pairing.claimed_at is not None:
        # The device may repeat its own claim, for as long as that binding stands.
        if cabinet is None or cabinet.id != pairing.cabinet_id:
            raise InvalidPairingTokenError
    elif now >= pairing.expires_at:
        raise InvalidPairingTokenError
    elif cabinet is not None and cabinet.owner_id == pairing.owner_id:
        await apply_device_state(session, cabinet.id, request.state)
    else:
        if cabinet is not None:
            cabinet.device_secret_hash = None
            await session.flush()
        cabinet = await _bind_device(context, session, pairing, device, request.state)
        pairing.is_new_binding = True

    pairing.cabinet_id = cabinet.id
    pairing.claimed_at = pairing.claimed_at or now
    await session.commit()
    initial_targets = InitialTargets.from_row(cabinet) if pairing.is_new_binding else None
    return ClaimResult(server_time=now, initial_targets=initial_targets)


async def _bind_device(
    context: AppContext,
    session: AsyncSession,
    pairing: PairingRow,
    device: Device,
    state: DeviceState,
) -> CabinetRow:
    """Bind `device` to the owner's existing record for it, or else to a new record."""
    existing_cabinet = await _find_existing_cabinet(session, pairing, device)
    if existing_cabinet is None:
        await check_cabinet_limit(session, pairing.owner_id)
    cabinet = existing_cabinet or CabinetRow(
        id=uuid4(),
        owner_id=pairing.owner_id,
        name=pairing.name,
        category=pairing.category,
        created_at=context.clock(),
        **asdict(PRESETS[pairing.category]),
    )
    cabinet.device_id, cabinet.device_secret_hash = device.id, device.secret_hash
    # The record keeps its own targets, which the device receives as `initialTargets`.
    cabinet.state_version = state.version
    cabinet.power_on, cabinet.light_on = state.power_on, state.light_on
    session.add(cabinet)
    await session.flush()
    if existing_cabinet is None:
        for handle_creation in context.hooks.on_cabinet_created:
            await handle_creation(session, cabinet.id, cabinet.created_at)
    return cabinet


async def _find_existing_cabinet(
    session: AsyncSession, pairing: PairingRow, device: Device
) -> CabinetRow | None:
    if pairing.cabinet_id is not None:
        return await get_cabinet(session, pairing.owner_id, pairing.cabinet_id, lock=True)
    return await session.scalar(
        select(CabinetRow)
        .where(CabinetRow.owner_id == pairing.owner_id, CabinetRow.device_id == device.id)
        .with_for_update(key_share=True)
    )
