"""Each cabinet's setup API, and the routes that inspect and disturb it, under /cabinets/{code}."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, Any

from fastapi import APIRouter, Depends, FastAPI, Path, Request

from dev.simulator.cabinet import SimulatedCabinet
from dev.simulator.fleet import Fleet
from dev.simulator.schemas import Climate, Faults, PanelChange, SetupRequest

SetupCode = Annotated[str, Path(pattern="^[0-9A-HJKMNP-TV-Z]{16}$")]

router = APIRouter(prefix="/cabinets/{code}")


async def get_cabinet(code: SetupCode, request: Request) -> SimulatedCabinet:
    fleet: Fleet = request.app.state.fleet
    return fleet.get_cabinet(code)


Cabinet = Annotated[SimulatedCabinet, Depends(get_cabinet)]


@router.post("/setup", status_code=202)
async def start_setup(body: SetupRequest, cabinet: Cabinet) -> dict[str, str]:
    cabinet.apply_setup(body)
    return {"status": "connecting"}


@router.get("/setup/status")
async def get_setup_status(cabinet: Cabinet) -> dict[str, str]:
    return {"status": cabinet.setup_status}


@router.get("")
async def describe_cabinet(cabinet: Cabinet) -> dict[str, Any]:
    return {
        "state": cabinet.memory.state.to_json(),
        "paired": cabinet.memory.paired,
        "ssid": cabinet.setup.ssid if cabinet.setup else None,
        "password": cabinet.setup.password if cabinet.setup else None,
        "serverUrl": cabinet.memory.server_url,
        "commands": cabinet.received_commands,
        "faults": cabinet.faults.to_json(),
        "bufferedReadingCount": len(cabinet.buffer),
        **cabinet.climate.to_json(),
    }


@router.patch("")
async def set_faults(body: Faults, cabinet: Cabinet) -> dict[str, Any]:
    await cabinet.set_faults(body.model_dump(exclude_unset=True))
    return await describe_cabinet(cabinet)


@router.post("/panel")
async def use_panel(body: PanelChange, cabinet: Cabinet) -> dict[str, Any]:
    await cabinet.use_panel(body.model_dump(by_alias=True, exclude_none=True))
    return await describe_cabinet(cabinet)


@router.post("/readings")
async def report_climate(body: Climate, cabinet: Cabinet) -> dict[str, Any]:
    await cabinet.report_climate(body)
    return await describe_cabinet(cabinet)


async def get_health() -> dict[str, str]:
    return {"status": "ok"}


def create_simulator_app(fleet: Fleet) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        fleet.power_up()
        yield
        await fleet.shut_down()

    app = FastAPI(title="Vitrine cabinet simulator", lifespan=lifespan)
    app.state.fleet = fleet
    app.include_router(router)
    app.add_api_route("/health", get_health)
    return app
