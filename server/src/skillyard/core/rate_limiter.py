from collections import Counter
from datetime import datetime
from uuid import UUID

from skillyard.core.errors import TooManyRequestsError

MAX_REQUESTS_PER_MINUTE = 3000


class RateLimiter:
    """Counts the requests and socket events of each session in the current minute, within one process."""

    def __init__(self) -> None:
        self.minute: datetime | None = None
        self.request_counts: Counter[UUID] = Counter()

    def register_request(self, *, session_id: UUID, now: datetime) -> None:
        minute = now.replace(second=0, microsecond=0)
        if minute != self.minute:
            self.minute = minute
            self.request_counts.clear()
        self.request_counts[session_id] += 1
        if self.request_counts[session_id] > MAX_REQUESTS_PER_MINUTE:
            raise TooManyRequestsError(f"a session may make {MAX_REQUESTS_PER_MINUTE} requests a minute")
