from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from vitrine.cabinets.models import Category
from vitrine.cabinets.schemas import DeviceState
from vitrine.pairing.models import PairingErrorCode
from vitrine.schemas import ApiModel, Name, Omittable, RequestModel


class NewCabinetPairing(RequestModel):
    name: Name
    category: Category


class ChangeWifiPairing(RequestModel):
    cabinet_id: UUID


class Pairing(ApiModel):
    id: UUID
    pairing_token: str


class PairingObservation(RequestModel):
    error_code: Omittable[PairingErrorCode] = None


class PairingStatus(StrEnum):
    PENDING = "pending"
    PAIRED = "paired"
    FAILED = "failed"


class PairingResult(ApiModel):
    status: PairingStatus
    error_code: PairingErrorCode | None
    cabinet_id: UUID | None


class ClaimRequest(ApiModel):
    pairing_token: str = Field(min_length=1, max_length=128)
    state: DeviceState


class InitialTargets(ApiModel):
    target_temp_c: float
    target_humidity: float


class ClaimResult(ApiModel):
    server_time: datetime
    initial_targets: InitialTargets | None
