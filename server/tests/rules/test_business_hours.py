from datetime import UTC, datetime

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from shopbell.rules.business_hours import is_outside_hours
from shopbell.rules.schemas import BusinessHours
from shopbell.rules.time_zones import LISTED_TIME_ZONES
from tests.support.rules import load_cases

times_of_day = st.times().map(lambda time: time.strftime("%H:%M"))
instants = st.integers(1_700_000_000, 2_000_000_000).map(
    lambda timestamp: datetime.fromtimestamp(timestamp, UTC)
)


@pytest.mark.parametrize("case", load_cases("business_hours.json"))
def test_outside_hours(case):
    hours = BusinessHours.model_validate(case["hours"])
    instant = datetime.fromisoformat(case["received_at"])

    assert is_outside_hours(hours, instant) == case["expected_outside_hours"]


@settings(derandomize=True, database=None, deadline=None)
@given(st.sampled_from(LISTED_TIME_ZONES), times_of_day, times_of_day, instants)
def test_daily_range_and_its_reverse_are_complements(zone, start, end, instant):
    assume(start != end)
    week = {"tz": zone, "days": [1, 2, 3, 4, 5, 6, 7]}
    hours = BusinessHours.model_validate({**week, "from": start, "to": end})
    reversed_hours = BusinessHours.model_validate({**week, "from": end, "to": start})

    assert is_outside_hours(hours, instant) != is_outside_hours(reversed_hours, instant)
