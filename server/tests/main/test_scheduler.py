import asyncio
from datetime import timedelta

from skillyard.core.runtime import Job
from skillyard.main import scheduler
from skillyard.main.scheduler import run_scheduler


async def shut_down_during_job(runtime, *, job_duration_seconds):
    """Return whether the job finished."""
    started, finished = asyncio.Event(), asyncio.Event()

    async def run_slow_job(_runtime):
        started.set()
        await asyncio.sleep(job_duration_seconds)
        finished.set()

    async with run_scheduler(runtime, jobs=[Job(run_slow_job, timedelta(hours=1))]):
        await started.wait()
    return finished.is_set()


async def test_shutdown_lets_a_running_job_finish(runtime):
    assert await shut_down_during_job(runtime, job_duration_seconds=0.05)


async def test_shutdown_does_not_wait_beyond_its_timeout(runtime, monkeypatch):
    monkeypatch.setattr(scheduler, "JOB_SHUTDOWN_TIMEOUT_SECONDS", 0.01)

    assert not await shut_down_during_job(runtime, job_duration_seconds=3600)
