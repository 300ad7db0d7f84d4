"""A server process whose clock and jobs a test drives through the /dev routes."""

import asyncio

import httpx

from dev.clock import OffsetClock
from dev.inbox import Inbox
from dev.routes import create_dev_router
from vitrine.app import create_app

# The arguments of `start_server`.
CONTROLLED_SERVER = {
    "factory": "tests.faults.controlled_app:create_controlled_app",
    "SCHEDULER_ENABLED": "false",
}


def create_controlled_app():
    clock = OffsetClock()
    app = create_app(clock=clock)
    app.include_router(create_dev_router(clock, Inbox(), httpx.AsyncClient()))
    return app


async def post_to_all(clients, url, **body):
    for response in await asyncio.gather(*(client.post(url, json=body) for client in clients)):
        response.raise_for_status()


async def advance_clocks(clients, clock, duration):
    clock.offset += duration
    await post_to_all(clients, "/dev/clock", advanceSeconds=duration.total_seconds())


async def run_jobs(clients):
    """Start every job on all servers at the same moment."""
    await post_to_all(clients, "/dev/jobs/run")
