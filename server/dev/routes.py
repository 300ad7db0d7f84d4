"""The /dev routes, through which end-to-end tests and the app's dev entry drive the server."""

import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import httpx
from fastapi import APIRouter, Request, Response
from pydantic import Field
from sqlalchemy import update

from dev.clock import OffsetClock
from dev.history import fill_history
from dev.inbox import Inbox
from dev.seed import seed_account
from vitrine.alerts.models import HeartbeatRow
from vitrine.cabinets.models import CabinetRow
from vitrine.context import Context, Session
from vitrine.errors import ApiError, ErrorCode, NotFoundError
from vitrine.mail import Mail
from vitrine.registry import JOBS
from vitrine.scheduler import run_job
from vitrine.schemas import RequestModel

JOB_RETRY_SECONDS = 0.05


class ClockAdvance(RequestModel):
    advance_seconds: float = Field(ge=0, le=10 * 365 * 86400)


class HistoryRequest(RequestModel):
    days: float = Field(gt=0, le=30)


def create_dev_router(clock: OffsetClock, inbox: Inbox, simulator: httpx.AsyncClient) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    async def list_mails(to: str | None = None) -> list[Mail]:
        return [mail for mail in inbox.mails if to is None or mail.to == to.lower()]

    @router.post("/clock")
    async def advance_clock(body: ClockAdvance, context: Context) -> dict[str, datetime]:
        if body.advance_seconds > 0:
            # The skipped time counts as time in which the server ran, not as a server outage.
            async with context.create_session.begin() as session:
                duration = timedelta(seconds=body.advance_seconds)
                await session.execute(update(HeartbeatRow).values(last_run_at=clock() + duration))
                clock.offset += duration
            context.listener.wake_all()
        return {"now": clock()}

    @router.post("/jobs/run", status_code=204)
    async def run_jobs(context: Context) -> None:
        for job in JOBS:
            # A scheduled run that is in progress may have started before the caller's changes.
            while not await run_job(context, job):  # noqa: ASYNC110
                await asyncio.sleep(JOB_RETRY_SECONDS)

    @router.post("/cabinets/{id}/history", status_code=204)
    async def create_history(
        id: UUID, body: HistoryRequest, context: Context, session: Session
    ) -> None:
        cabinet = await session.get(CabinetRow, id)
        if cabinet is None:
            raise NotFoundError("cabinet", id)
        await fill_history(context, cabinet, clock() - timedelta(days=body.days))

    @router.post("/users/{id}/seed", status_code=204)
    async def seed_user(id: UUID, context: Context) -> None:
        await seed_account(context, id)

    @router.api_route("/simulator/{path:path}", methods=["GET", "POST", "PATCH"])
    async def proxy_to_simulator(path: str, request: Request) -> Response:
        try:
            response = await simulator.request(
                request.method,
                simulator.base_url.copy_with(path=f"/{path}"),
                content=await request.body(),
                headers={"Content-Type": "application/json"},
            )
        except httpx.TransportError as error:
            message = f"the simulator at {simulator.base_url} does not answer"
            raise ApiError(502, ErrorCode.SERVICE_UNAVAILABLE, message) from error
        return Response(response.content, response.status_code, media_type="application/json")

    return router
