"""The device's side of commands: it long-polls for them, then acknowledges each."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.cabinets.devices import Device, UnboundDeviceError
from vitrine.cabinets.models import CabinetRow
from vitrine.cabinets.service import apply_device_state, lock_bound_cabinet
from vitrine.commands.models import CommandRow, CommandStatus, CommandType
from vitrine.commands.schemas import Acknowledgement, DeviceCommand
from vitrine.commands.service import (
    build_pending_condition,
    expire_if_overdue,
    get_command_topic,
    get_device_topic,
)
from vitrine.context import AppContext
from vitrine.errors import NotFoundError
from vitrine.pubsub import publish_topic, wait_for_event

# The outer join gives a bound device with no commands one row of NULLs.
SELECT_PENDING_COMMANDS = (
    select(CommandRow)
    .select_from(CabinetRow)
    .outerjoin(
        CommandRow,
        and_(
            CommandRow.cabinet_id == CabinetRow.id,
            CommandRow.sequence > bindparam("after_sequence"),
            build_pending_condition(bindparam("now")),
        ),
    )
    .where(CabinetRow.device_secret_hash == bindparam("secret_hash"))
    .order_by(CommandRow.sequence)
)


async def wait_for_commands(
    context: AppContext, device: Device, after_sequence: int, timeout_seconds: float
) -> list[DeviceCommand]:
    """Return the pending commands as soon as there are any, or none after `timeout_seconds`."""
    poll_deadline = context.clock() + timedelta(seconds=timeout_seconds)
    with context.listener.subscribe(get_device_topic(device.id)) as notification:
        while True:
            now = context.clock()
            commands = await _list_pending_commands(context, device, after_sequence, now)
            if commands or now >= poll_deadline:
                return commands
            if not await wait_for_event(notification, (poll_deadline - now).total_seconds()):
                # Another query would only repeat the one that starts the device's next poll.
                return []


async def acknowledge_command(
    context: AppContext,
    session: AsyncSession,
    device: Device,
    command_id: UUID,
    acknowledgement: Acknowledgement,
) -> None:
    """A late or repeated acknowledgement leaves the status alone, but its state still counts."""
    cabinet = await lock_bound_cabinet(session, device)
    if cabinet is None:
        raise UnboundDeviceError
    command = await session.get(CommandRow, command_id)
    if command is None or command.cabinet_id != cabinet.id:
        raise NotFoundError("command", command_id)

    now = context.clock()
    expire_if_overdue(command, now)
    if command.status is CommandStatus.SENT:
        command.status, command.ack_at = CommandStatus(acknowledgement.status), now
        if command.type is CommandType.SET_TARGETS:
            cabinet.settings_deadline = None
            if command.status is CommandStatus.ACKED:
                cabinet.settings_command_id = None
    await apply_device_state(session, cabinet.id, acknowledgement.state)
    await publish_topic(session, get_command_topic(command.id))
    await session.commit()


async def _list_pending_commands(
    context: AppContext, device: Device, after_sequence: int, now: datetime
) -> list[DeviceCommand]:
    parameters = {"secret_hash": device.secret_hash, "after_sequence": after_sequence, "now": now}
    async with context.autocommit_engine.connect() as connection:
        rows = (await connection.execute(SELECT_PENDING_COMMANDS, parameters)).all()
    if not rows:
        raise UnboundDeviceError
    millisecond = timedelta(milliseconds=1)
    return [
        DeviceCommand.from_row(row, expires_in_ms=(row.expires_at - now) // millisecond)
        for row in rows
        if row.id is not None
    ]
