"""One cabinet's firmware, with switches that make it misbehave."""

import asyncio
import secrets
from collections import deque
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from time import monotonic
from typing import Any

import httpx

from dev.simulator.climate import drift_climate, get_target_climate
from dev.simulator.schemas import Climate, Faults, Memory, SetupRequest, SetupStatus, State

READING_INTERVAL_SECONDS = 60
POLL_TIMEOUT_SECONDS = 55
RETRY_DELAY_SECONDS = 1
BUFFER_SIZE = 1440
MAX_CLOCK_ERROR = timedelta(seconds=30)


def generate_secret() -> str:
    return secrets.token_hex(32)


class SimulatedCabinet:
    def __init__(self, server: httpx.AsyncClient, memory: Memory) -> None:
        self.memory = memory
        self.faults = Faults()
        self.climate = get_target_climate(memory.state)
        self.setup: SetupRequest | None = None
        self.setup_status: SetupStatus = "idle"
        self.received_commands: list[dict[str, Any]] = []
        self.buffer: deque[dict[str, Any]] = deque(maxlen=BUFFER_SIZE)
        self._server = server
        self._pairing_token: str | None = None
        self._clock_offset = timedelta()
        self._last_sequence = 0
        self._unsent_acks: dict[str, str] = {}
        self._upload_lock = asyncio.Lock()
        self._tasks: list[asyncio.Task[None]] = []

    @property
    def can_reach_server(self) -> bool:
        return not (self.faults.offline or self.faults.cloud_unreachable)

    def power_up(self) -> None:
        if self.memory.paired:
            self._measure_climate()
        self._tasks = [asyncio.create_task(self._measure_forever())]
        self._tasks.append(asyncio.create_task(self._communicate_forever()))

    async def shut_down(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.wait(self._tasks)

    def apply_setup(self, setup: SetupRequest) -> None:
        self.setup = setup
        if self.faults.network_missing:
            self.setup_status = "networkNotFound"
        elif self.faults.reject_password:
            self.setup_status = "authFailed"
        else:
            self.setup_status = "connected"
            if self.memory.server_url not in (None, setup.server_url):
                self.memory.secret, self.memory.paired = generate_secret(), False
            self.memory.server_url = setup.server_url
            self._pairing_token = setup.pairing_token
            self._reconnect()

    async def set_faults(self, changes: dict[str, bool]) -> None:
        could_reach_server = self.can_reach_server
        self.faults = self.faults.model_copy(update=changes)
        if self.can_reach_server != could_reach_server:
            if self.can_reach_server:
                self._measure_climate()
            self._reconnect()
        await self._try_request(self._send_acks)

    async def use_panel(self, changes: dict[str, Any]) -> None:
        self._change_state(changes)
        await self._try_request(self._upload_readings)

    async def report_climate(self, climate: Climate) -> None:
        # The first upload sets the clock, in case the server's has been advanced.
        await self._try_request(self._upload_readings)
        self.climate = climate
        self._buffer_reading()
        await self._try_request(self._upload_readings)

    def _change_state(self, changes: dict[str, Any]) -> None:
        state = self.memory.state
        self.memory.state = State(**state.to_json() | changes | {"version": state.version + 1})

    def _get_time(self) -> datetime:
        return datetime.now(UTC) + self._clock_offset

    def _set_clock(self, server_time: str) -> timedelta:
        """Return the size of the correction. Network delay alone never turns the clock back."""
        correction = datetime.fromisoformat(server_time) - self._get_time()
        if correction > timedelta() or correction < -MAX_CLOCK_ERROR:
            self._clock_offset += correction
        return abs(correction)

    def _buffer_reading(self) -> None:
        self.buffer.append({"at": self._get_time().isoformat(), **self.climate.to_json()})

    def _measure_climate(self) -> None:
        self.climate = drift_climate(self.climate, self.memory.state, self.faults.run_humid)
        self._buffer_reading()

    def _reconnect(self) -> None:
        """Abandon the open long poll and start over."""
        self._tasks.pop().cancel()
        self._tasks.append(asyncio.create_task(self._communicate_forever()))

    async def _measure_forever(self) -> None:
        while True:
            await asyncio.sleep(READING_INTERVAL_SECONDS)
            self._measure_climate()
            await self._try_request(self._upload_readings)

    async def _communicate_forever(self) -> None:
        while self.can_reach_server and (self.memory.paired or self._pairing_token):
            try:
                if self._pairing_token:
                    await self._claim_cabinet()
                if self.buffer:
                    await self._upload_readings()
                await self._send_acks()
                await self._poll_commands()
            except httpx.HTTPError:
                self._last_sequence = 0
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _try_request(self, send_request: Callable[[], Awaitable[None]]) -> None:
        """Unsent readings and acknowledgements stay queued for the next attempt."""
        if self.memory.paired and self.can_reach_server and not self._pairing_token:
            with suppress(httpx.HTTPError):
                await send_request()

    async def _send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.memory.secret}"}
        response = await self._server.request(method, path, headers=headers, **options)
        if response.status_code == 401 and path != "/device/claim":
            self.memory.paired = False
        return response

    async def _claim_cabinet(self) -> None:
        body = {"pairingToken": self._pairing_token, "state": self.memory.state.to_json()}
        response = await self._send_request("POST", "/device/claim", json=body)
        if not response.is_server_error:
            self._pairing_token = None
        result = response.raise_for_status().json()
        self.memory.paired = True
        self._last_sequence = 0
        self._set_clock(result["serverTime"])
        if result["initialTargets"]:
            self._change_state(result["initialTargets"])
            self.buffer.clear()
            self._unsent_acks.clear()
            # A real cabinet needs hours to settle; this one starts at its targets.
            self.climate = get_target_climate(self.memory.state)
        self._measure_climate()

    async def _upload_readings(self) -> None:
        async with self._upload_lock:
            readings = list(self.buffer)
            body = {"state": self.memory.state.to_json(), "readings": readings}
            response = await self._send_request("POST", "/device/readings", json=body)
            correction = self._set_clock(response.raise_for_status().json()["serverTime"])
            for reading in readings:
                if self.buffer and self.buffer[0] is reading:
                    self.buffer.popleft()
        if correction > MAX_CLOCK_ERROR:
            # The readings so far carried the wrong time, so the server has no live one.
            self._measure_climate()
            await self._upload_readings()

    async def _poll_commands(self) -> None:
        started_at = monotonic()
        query = {"timeoutSeconds": POLL_TIMEOUT_SECONDS, "afterSequence": self._last_sequence}
        response = await self._send_request("GET", "/device/commands", params=query)
        commands = response.raise_for_status().json()
        for command in commands:
            self._execute_command(command)
        if not commands and monotonic() - started_at < POLL_TIMEOUT_SECONDS - 1:
            # An empty poll ends early only if the server's clock jumped, so follow it now.
            await self._upload_readings()

    def _execute_command(self, command: dict[str, Any]) -> None:
        self._last_sequence = command["sequence"]
        self.received_commands.append(command)
        if self.faults.ignore_commands:
            return
        if not self.faults.fail_commands:
            self._change_state(command["payload"])
        self._unsent_acks[command["id"]] = "failed" if self.faults.fail_commands else "acked"

    async def _send_acks(self) -> None:
        if self.faults.hold_acks:
            return
        for command_id, status in list(self._unsent_acks.items()):
            body = {"status": status, "state": self.memory.state.to_json()}
            path = f"/device/commands/{command_id}/ack"
            response = await self._send_request("POST", path, json=body)
            if response.is_server_error:
                response.raise_for_status()
            self._unsent_acks.pop(command_id, None)
