"""The app's side of commands: it sends one, then waits for its result.

A command's status changes only under its cabinet's row lock, and the clock is read after the lock
is taken. An acknowledgement therefore cannot overtake a timeout that the app has already seen.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.cabinets.models import CabinetRow
from vitrine.cabinets.service import get_cabinet, serialize_cabinet
from vitrine.commands.models import CommandRow, CommandStatus, CommandType
from vitrine.commands.schemas import Command, CommandCreate
from vitrine.context import AppContext
from vitrine.database import acquire_lock
from vitrine.errors import ApiError, ErrorCode, NotFoundError
from vitrine.pubsub import publish_topic, wait_for_event

COMMAND_TIMEOUT = timedelta(seconds=15)
RETENTION = timedelta(days=30)


def get_device_topic(device_id: str) -> str:
    return f"device:{device_id}"


def get_command_topic(command_id: UUID) -> str:
    return f"command:{command_id}"


def build_pending_condition(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    return and_(CommandRow.status == CommandStatus.SENT, CommandRow.expires_at > now)


def expire_if_overdue(command: CommandRow, now: datetime) -> None:
    if command.status is CommandStatus.SENT and now >= command.expires_at:
        command.status = CommandStatus.TIMEOUT


async def send_command(
    context: AppContext,
    session: AsyncSession,
    owner_id: UUID,
    cabinet_id: UUID,
    request: CommandCreate,
) -> Command:
    await acquire_lock(session, get_command_topic(request.id))
    cabinet = await get_cabinet(session, owner_id, cabinet_id, lock=True)
    now = context.clock()
    command = await session.get(CommandRow, request.id)
    if command is None:
        command = await _create_command(session, cabinet, request, now)
    elif command.cabinet_id != cabinet.id:
        raise NotFoundError("command", request.id)
    return await _commit_and_serialize(session, command, cabinet, now)


async def wait_for_result(
    context: AppContext, owner_id: UUID, command_id: UUID, timeout_seconds: float
) -> Command:
    """Return the command once its status is final, or as it is after `timeout_seconds`."""
    poll_deadline = context.clock() + timedelta(seconds=timeout_seconds)
    with context.listener.subscribe(get_command_topic(command_id)) as notification:
        while True:
            command = await _load_command(context, owner_id, command_id)
            now = context.clock()
            if command.status is not CommandStatus.SENT or now >= poll_deadline:
                return command
            wake_at = min(poll_deadline, command.expires_at)
            await wait_for_event(notification, (wake_at - now).total_seconds())


async def delete_old_commands(context: AppContext) -> None:
    cutoff = context.clock() - RETENTION
    async with context.engine.begin() as connection:
        await connection.execute(delete(CommandRow).where(CommandRow.sent_at < cutoff))


async def _create_command(
    session: AsyncSession, cabinet: CabinetRow, request: CommandCreate, now: datetime
) -> CommandRow:
    if not cabinet.paired:
        raise ApiError(409, ErrorCode.CABINET_UNPAIRED, f"cabinet {cabinet.id} has no device")
    if not cabinet.is_online(now):
        raise ApiError(409, ErrorCode.CABINET_OFFLINE, f"cabinet {cabinet.id} is offline")
    command_type = CommandType(request.type)
    pending_id = await session.scalar(
        select(CommandRow.id).where(
            CommandRow.cabinet_id == cabinet.id,
            CommandRow.type == command_type,
            build_pending_condition(now),
        )
    )
    if pending_id is not None:
        message = f"{command_type} command {pending_id} is still pending"
        raise ApiError(409, ErrorCode.COMMAND_PENDING, message)

    command = CommandRow(
        id=request.id,
        cabinet_id=cabinet.id,
        type=command_type,
        payload=request.payload.model_dump(by_alias=True),
        status=CommandStatus.SENT,
        sent_at=now,
        expires_at=now + COMMAND_TIMEOUT,
    )
    session.add(command)
    if command_type is CommandType.SET_TARGETS:
        cabinet.settings_command_id, cabinet.settings_deadline = command.id, command.expires_at
    await publish_topic(session, get_device_topic(cabinet.device_id))
    return command


async def _load_command(context: AppContext, owner_id: UUID, command_id: UUID) -> Command:
    async with context.create_session() as session:
        cabinet = await session.scalar(
            select(CabinetRow)
            .join(CommandRow)
            .where(CommandRow.id == command_id, CabinetRow.owner_id == owner_id)
            .with_for_update(of=CabinetRow, key_share=True)
        )
        command = await session.get(CommandRow, command_id)
        if cabinet is None or command is None:
            raise NotFoundError("command", command_id)
        return await _commit_and_serialize(session, command, cabinet, context.clock())


async def _commit_and_serialize(
    session: AsyncSession, command: CommandRow, cabinet: CabinetRow, now: datetime
) -> Command:
    expire_if_overdue(command, now)
    await session.commit()
    return Command.from_row(command, cabinet=serialize_cabinet(cabinet, now))
