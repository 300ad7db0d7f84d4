from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from vitrine.cabinets.schemas import Cabinet, DeviceState, Targets
from vitrine.commands.models import CommandStatus, CommandType
from vitrine.schemas import ApiModel, RequestModel


class PowerPayload(RequestModel):
    power_on: StrictBool


class LightPayload(RequestModel):
    light_on: StrictBool


class PowerCommandCreate(RequestModel):
    id: UUID
    type: Literal["power"]
    payload: PowerPayload


class LightCommandCreate(RequestModel):
    id: UUID
    type: Literal["light"]
    payload: LightPayload


class SetTargetsCommandCreate(RequestModel):
    id: UUID
    type: Literal["setTargets"]
    payload: Targets


CommandCreate = Annotated[
    PowerCommandCreate | LightCommandCreate | SetTargetsCommandCreate, Field(discriminator="type")
]
Payload = PowerPayload | LightPayload | Targets


class Command(ApiModel):
    id: UUID
    cabinet_id: UUID
    type: CommandType
    payload: Payload
    status: CommandStatus
    sent_at: datetime
    expires_at: datetime
    ack_at: datetime | None
    cabinet: Cabinet = Field(description="The cabinet as of this response")


class DeviceCommand(ApiModel):
    id: UUID
    sequence: int
    type: CommandType
    payload: Payload
    expires_in_ms: int


class Acknowledgement(ApiModel):
    status: Literal["acked", "failed"]
    state: DeviceState
