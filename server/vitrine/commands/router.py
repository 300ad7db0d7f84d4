from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vitrine.cabinets.devices import CurrentDevice
from vitrine.cabinets.schemas import MAX_SAFE_INTEGER
from vitrine.commands import delivery, service
from vitrine.commands.schemas import Acknowledgement, Command, CommandCreate, DeviceCommand
from vitrine.context import Context, Session
from vitrine.tokens.dependencies import UserId

router = APIRouter(tags=["commands"])


@router.get("/device/commands")
async def poll_commands(
    context: Context,
    device: CurrentDevice,
    timeout_seconds: Annotated[float, Query(alias="timeoutSeconds", ge=0, le=55)] = 0,
    after_sequence: Annotated[int, Query(alias="afterSequence", ge=0, le=MAX_SAFE_INTEGER)] = 0,
) -> list[DeviceCommand]:
    return await delivery.wait_for_commands(context, device, after_sequence, timeout_seconds)


@router.post("/device/commands/{id}/ack", status_code=204)
async def acknowledge_command(
    id: UUID, body: Acknowledgement, context: Context, session: Session, device: CurrentDevice
) -> None:
    await delivery.acknowledge_command(context, session, device, id, body)


@router.post("/cabinets/{id}/commands", status_code=202)
async def send_command(
    id: UUID, body: CommandCreate, context: Context, session: Session, user_id: UserId
) -> Command:
    """Repeating a command's id returns that command.

    Answers 409 with COMMAND_PENDING, CABINET_OFFLINE or CABINET_UNPAIRED.
    """
    return await service.send_command(context, session, user_id, id, body)


@router.get("/commands/{id}")
async def get_command(
    id: UUID,
    context: Context,
    user_id: UserId,
    timeout_seconds: Annotated[float, Query(alias="timeoutSeconds", ge=0, le=8)] = 0,
) -> Command:
    """Waits up to `timeoutSeconds` for a status other than `sent`."""
    return await service.wait_for_result(context, user_id, id, timeout_seconds)
