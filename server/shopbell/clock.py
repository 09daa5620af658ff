from datetime import UTC, datetime


class Clock:
    """The only source of the current time. Tests inject a subclass."""

    def get_time(self) -> datetime:
        # JavaScript dates have millisecond precision, and the app must sort as the server does.
        now = datetime.now(UTC)
        return now.replace(microsecond=now.microsecond // 1000 * 1000)
