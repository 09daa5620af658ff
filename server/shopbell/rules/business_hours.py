from datetime import datetime, timedelta

from shopbell.rules.schemas import BusinessHours
from shopbell.rules.time_zones import load_time_zone


def is_outside_hours(hours: BusinessHours, instant: datetime) -> bool:
    local_time = instant.astimezone(load_time_zone(hours.tz))
    # Zero-padded HH:MM strings compare in time order.
    time_of_day = local_time.strftime("%H:%M")
    has_opened_today = local_time.isoweekday() in hours.days and time_of_day >= hours.from_
    if hours.from_ < hours.to:
        return not (has_opened_today and time_of_day < hours.to)

    # The range ends on the next day, and belongs to the day on which it starts.
    previous_weekday = (local_time - timedelta(days=1)).isoweekday()
    is_open_since_yesterday = previous_weekday in hours.days and time_of_day < hours.to
    return not (has_opened_today or is_open_since_yesterday)
