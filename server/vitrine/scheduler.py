"""Runs idempotent jobs on a schedule, on one worker at a time."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger

from vitrine.clock import get_system_time
from vitrine.context import AppContext
from vitrine.database import try_acquire_lock


@dataclass(frozen=True)
class Job:
    function: Callable[[AppContext], Awaitable[None]]
    # A crontab expression in UTC. A job also runs at startup, to catch up after downtime.
    schedule: str

    @property
    def name(self) -> str:
        return f"{self.function.__module__}.{self.function.__name__}"


async def run_job(context: AppContext, job: Job) -> bool:
    """Run `job` and return True, or return False if another worker is running it."""
    async with context.create_lock_session() as lock_session:
        if not await try_acquire_lock(lock_session, f"job:{job.name}"):
            return False
        await job.function(context)
        return True


def create_scheduler(context: AppContext, jobs: Iterable[Job]) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            run_job,
            CronTrigger.from_crontab(job.schedule, timezone=UTC),
            args=(context, job),
            name=job.name,
            next_run_time=get_system_time(),
        )
    return scheduler
