from skillyard.core.runtime import Job

JOBS: list[Job] = []
