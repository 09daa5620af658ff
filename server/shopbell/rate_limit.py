from collections import Counter
from collections.abc import Hashable

from shopbell.clock import Clock
from shopbell.errors import RateLimitError

WINDOW_SECONDS = 60


class RateLimiter:
    """Counts requests per key in fixed one-minute windows, in this process's memory."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._window_index = 0
        self._counts: Counter[tuple[str, Hashable]] = Counter()

    def count_request(self, *, limit_name: str, limit: int, key: Hashable) -> None:
        timestamp = int(self._clock.get_time().timestamp())
        window_index, elapsed_seconds = divmod(timestamp, WINDOW_SECONDS)
        if window_index != self._window_index:
            self._window_index = window_index
            self._counts.clear()
        self._counts[limit_name, key] += 1
        if self._counts[limit_name, key] > limit:
            raise RateLimitError(
                "rate_limited",
                f"request count exceeds {limit_name}={limit}",
                retry_after_seconds=WINDOW_SECONDS - elapsed_seconds,
            )
