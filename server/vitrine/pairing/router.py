from uuid import UUID

from fastapi import APIRouter

from vitrine.cabinets.devices import CurrentDevice
from vitrine.context import Context, Now, Session
from vitrine.pairing import claim, service
from vitrine.pairing.schemas import (
    ChangeWifiPairing,
    ClaimRequest,
    ClaimResult,
    NewCabinetPairing,
    Pairing,
    PairingObservation,
    PairingResult,
)
from vitrine.tokens.dependencies import UserId

router = APIRouter(tags=["pairing"])


@router.post("/pairing", status_code=201)
async def create_pairing(
    body: NewCabinetPairing | ChangeWifiPairing, session: Session, user_id: UserId, now: Now
) -> Pairing:
    """The token binds one device and is valid for 10 minutes."""
    return await service.create_pairing(session, user_id, body, now)


@router.post("/pairing/{id}/status")
async def update_pairing_status(
    id: UUID, session: Session, user_id: UserId, now: Now, body: PairingObservation | None = None
) -> PairingResult:
    """Records the failure that the phone observed, if any, and returns the result so far."""
    observed_error = body.error_code if body else None
    return await service.update_pairing_status(session, user_id, id, observed_error, now)


@router.post("/device/claim")
async def claim_device(
    body: ClaimRequest, context: Context, session: Session, device: CurrentDevice
) -> ClaimResult:
    return await claim.claim_device(context, session, device, body)
