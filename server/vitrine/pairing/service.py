"""The phone's side of pairing: it gets a token for the device, then polls for the result."""

import hashlib
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.cabinets.models import CabinetRow
from vitrine.cabinets.service import get_cabinet
from vitrine.context import AppContext
from vitrine.errors import ApiError, ErrorCode, NotFoundError
from vitrine.pairing.models import PairingErrorCode, PairingRow
from vitrine.pairing.schemas import (
    ChangeWifiPairing,
    NewCabinetPairing,
    Pairing,
    PairingResult,
    PairingStatus,
)
from vitrine.users.service import get_user

MAX_CABINET_COUNT = 100
TOKEN_LIFETIME = timedelta(minutes=10)
RETENTION = timedelta(days=1)


def hash_pairing_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


async def check_cabinet_limit(session: AsyncSession, owner_id: UUID) -> None:
    result = await session.execute(select(func.count()).where(CabinetRow.owner_id == owner_id))
    if result.scalar_one() >= MAX_CABINET_COUNT:
        message = f"an account holds at most {MAX_CABINET_COUNT} cabinets"
        raise ApiError(409, ErrorCode.CABINET_LIMIT_REACHED, message)


async def create_pairing(
    session: AsyncSession,
    owner_id: UUID,
    request: NewCabinetPairing | ChangeWifiPairing,
    now: datetime,
) -> Pairing:
    # Account deletion locks the owner before the cabinet. The reverse order could deadlock.
    await get_user(session, owner_id, lock=True)
    token = secrets.token_urlsafe(32)
    pairing = PairingRow(
        owner_id=owner_id, token_hash=hash_pairing_token(token), expires_at=now + TOKEN_LIFETIME
    )
    if isinstance(request, ChangeWifiPairing):
        cabinet = await get_cabinet(session, owner_id, request.cabinet_id, lock=True)
        pairing.cabinet_id = cabinet.id
        pairing.name, pairing.category = cabinet.name, cabinet.category
    else:
        await check_cabinet_limit(session, owner_id)
        request.copy_to(pairing)
    session.add(pairing)
    await session.commit()
    return Pairing(id=pairing.id, pairing_token=token)


async def update_pairing_status(
    session: AsyncSession,
    owner_id: UUID,
    pairing_id: UUID,
    observed_error: PairingErrorCode | None,
    now: datetime,
) -> PairingResult:
    """A claim overrides any failure that the phone observed, even if it arrives later."""
    pairing = await session.get(PairingRow, pairing_id, with_for_update=True)
    if pairing is None or pairing.owner_id != owner_id:
        raise NotFoundError("pairing", pairing_id)
    if pairing.claimed_at is not None:
        return PairingResult(
            status=PairingStatus.PAIRED, error_code=None, cabinet_id=pairing.cabinet_id
        )

    if observed_error is not None:
        pairing.error_code = observed_error
    elif pairing.error_code is None and now >= pairing.expires_at:
        pairing.error_code = PairingErrorCode.UNKNOWN
    await session.commit()
    status = PairingStatus.PENDING if pairing.error_code is None else PairingStatus.FAILED
    return PairingResult(status=status, error_code=pairing.error_code, cabinet_id=None)


async def delete_old_pairings(context: AppContext) -> None:
    cutoff = context.clock() - RETENTION
    async with context.engine.begin() as connection:
        await connection.execute(delete(PairingRow).where(PairingRow.expires_at < cutoff))
