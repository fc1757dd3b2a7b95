import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from skillyard.appointments import jobs as appointment_jobs
from skillyard.auth import jobs as auth_jobs
from skillyard.change_log import jobs as change_log_jobs
from skillyard.core.runtime import Job, Runtime
from skillyard.images import jobs as image_jobs
from skillyard.mail import jobs as mail_jobs
from skillyard.meetings import jobs as meeting_jobs
from skillyard.notifications import jobs as notification_jobs

JOBS = [
    *appointment_jobs.JOBS,
    *auth_jobs.JOBS,
    *change_log_jobs.JOBS,
    *image_jobs.JOBS,
    *mail_jobs.JOBS,
    *meeting_jobs.JOBS,
    *notification_jobs.JOBS,
]
JOB_SHUTDOWN_TIMEOUT_SECONDS = 5


@asynccontextmanager
async def run_scheduler(runtime: Runtime, *, jobs: Sequence[Job] = JOBS) -> AsyncIterator[None]:
    """Run `jobs` until the context ends, then give those in progress time to finish before they are cancelled."""
    running_tasks: set[asyncio.Future[None]] = set()

    async def run_job(job: Job) -> None:
        task = asyncio.ensure_future(job.run(runtime))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        await task

    # Without a grace time limit, a run that is overdue because the process was busy still happens.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for job in jobs:
        seconds = job.interval.total_seconds()
        scheduler.add_job(
            run_job, "interval", args=[job], name=job.run.__name__, seconds=seconds, next_run_time=datetime.now(UTC)
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        await asyncio.sleep(0)  # Starts the runs that are already submitted.
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=JOB_SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
