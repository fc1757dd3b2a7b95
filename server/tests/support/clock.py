from datetime import UTC, datetime


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 1, 11, 8, 0, tzinfo=UTC)  # Monday, 09:00 in Berlin.

    def __call__(self):
        return self.now

    def advance(self, duration):
        self.now += duration
