"""The simulator's cabinets by setup code."""

import time
from pathlib import Path

import httpx
from pydantic import TypeAdapter

from dev.demo import DEMO_CABINETS
from dev.simulator.cabinet import SimulatedCabinet, generate_secret
from dev.simulator.schemas import Memory, State

MEMORIES = TypeAdapter(dict[str, Memory])


def create_demo_memories() -> dict[str, Memory]:
    # A version from the clock exceeds every version that an earlier run reported.
    version = time.time_ns() // 1_000_000
    return {
        demo.setup_code: Memory(
            secret=demo.device_secret,
            paired=True,
            state=State(
                version=version,
                target_temp_c=demo.target_temp_c,
                target_humidity=demo.target_humidity,
            ),
        )
        for demo in DEMO_CABINETS
    }


class Fleet:
    def __init__(self, server: httpx.AsyncClient, demo: bool, state_path: Path | None) -> None:
        self._server = server
        self._demo = demo
        self._state_path = state_path
        self._cabinets: dict[str, SimulatedCabinet] = {}

    def power_up(self) -> None:
        memories = create_demo_memories() if self._demo else {}
        if self._state_path and self._state_path.exists():
            for code, saved in MEMORIES.validate_json(self._state_path.read_bytes()).items():
                if code in memories:
                    saved.state.version = memories[code].state.version
                if saved.paired:
                    memories[code] = saved
        for code, memory in memories.items():
            self._add_cabinet(code, memory)

    async def shut_down(self) -> None:
        if self._state_path:
            memories = {code: cabinet.memory for code, cabinet in self._cabinets.items()}
            self._state_path.write_bytes(MEMORIES.dump_json(memories))
        for cabinet in self._cabinets.values():
            await cabinet.shut_down()

    def get_cabinet(self, code: str) -> SimulatedCabinet:
        """Create the cabinet on the first use of `code`."""
        if code not in self._cabinets:
            self._add_cabinet(code, Memory(secret=generate_secret()))
        return self._cabinets[code]

    def _add_cabinet(self, code: str, memory: Memory) -> None:
        self._cabinets[code] = SimulatedCabinet(self._server, memory)
        self._cabinets[code].power_up()
