from datetime import UTC, datetime, timedelta

from shopbell.clock import Clock


class FakeClock(Clock):
    def __init__(self):
        self.time = datetime(2027, 1, 11, 12, 0, tzinfo=UTC)

    def get_time(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)
