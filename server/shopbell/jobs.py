from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from shopbell.context import AppContext


@dataclass(frozen=True)
class PeriodicJob:
    """Work that the worker repeats. Each domain's `tasks.py` exports these as `PERIODIC_JOBS`.

    `run` finds its due work in the database. It can be cancelled at any `await`, and can overlap
    with a run in another worker. All jobs share one event loop, so it must not block.
    """

    name: str
    interval: timedelta
    run: Callable[[AppContext], Awaitable[None]]
