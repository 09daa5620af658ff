"""IANA zone names. They come from the tzdata package, so that every machine has the same ones."""

from datetime import datetime, timedelta
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

ACCEPTED_TIME_ZONES = frozenset(files("tzdata").joinpath("zones").read_text("utf-8").split())
"""Includes legacy aliases, which some phones report as their own zone."""


def read_location_zones() -> list[str]:
    table = files("tzdata").joinpath("zoneinfo/zone.tab").read_text("utf-8")
    return [line.split("\t")[2] for line in table.splitlines() if not line.startswith("#")]


LISTED_TIME_ZONES = sorted([*read_location_zones(), "UTC"])


@cache
def load_time_zone(name: str) -> ZoneInfo:
    """ZoneInfo's own cache keeps only eight zones, and each miss reads a file."""
    return ZoneInfo(name)


def get_utc_offset_minutes(name: str, instant: datetime) -> int:
    offset = instant.astimezone(load_time_zone(name)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)
