from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from skillyard.appointments import jobs as appointment_jobs
from skillyard.auth import jobs as auth_jobs
from skillyard.change_log import jobs as change_log_jobs
from skillyard.core.runtime import Runtime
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


@asynccontextmanager
async def run_scheduler(runtime: Runtime) -> AsyncIterator[None]:
    # Without a grace time limit, a run that is overdue because the process was busy still happens.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for job in JOBS:
        seconds = job.interval.total_seconds()
        scheduler.add_job(job.run, "interval", args=[runtime], seconds=seconds, next_run_time=datetime.now(UTC))
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
