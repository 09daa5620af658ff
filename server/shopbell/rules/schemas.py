from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    ConfigDict,
    Field,
    HttpUrl,
    model_validator,
)

from shopbell.rules.keywords import clean_keywords
from shopbell.rules.models import AutoReplyTrigger
from shopbell.rules.time_zones import ACCEPTED_TIME_ZONES
from shopbell.schemas import Cleaned, Schema

MAX_KEYWORD_COUNT = 200
MAX_KEYWORD_LENGTH = 50
MAX_KEYWORD_LIST_LENGTH = 500


def require_range(minimum: int, maximum: int) -> AfterValidator:
    """Unlike `ge` and `le`, the error message names both bounds."""

    def validate_range(value: int) -> int:
        if not minimum <= value <= maximum:
            raise ValueError(f"must be between {minimum} and {maximum}")
        return value

    return AfterValidator(validate_range)


def validate_keywords(entries: list[str]) -> list[str]:
    keywords = clean_keywords(entries)
    if len(keywords) > MAX_KEYWORD_COUNT:
        raise ValueError(f"keyword_count={len(keywords)} exceeds max_count={MAX_KEYWORD_COUNT}")
    length = max(map(len, keywords), default=0)
    if length > MAX_KEYWORD_LENGTH:
        raise ValueError(f"keyword length={length} exceeds max_length={MAX_KEYWORD_LENGTH}")
    return keywords


def normalize_keyword_list(text: str) -> str:
    """The limit applies to the result too, so that a client can send a stored list back."""
    keyword_list = ", ".join(validate_keywords([text]))
    if len(keyword_list) > MAX_KEYWORD_LIST_LENGTH:
        raise ValueError(
            f"keyword list length={len(keyword_list)} exceeds max_length={MAX_KEYWORD_LIST_LENGTH}"
        )
    return keyword_list


def validate_dashboard_url(url: str) -> str | None:
    if not url:
        return None
    if not url.lower().startswith("https://"):
        raise ValueError("must start with https://")
    return str(HttpUrl(url))


def validate_time_zone(name: str) -> str:
    if name not in ACCEPTED_TIME_ZONES:
        raise ValueError("must be an IANA time zone name, such as Europe/Berlin")
    return name


DelayMinutes = Annotated[int, Field(description="1 to 1,440."), require_range(1, 1440)]
IdleMinutes = Annotated[int, Field(description="5 to 10,080."), require_range(5, 10080)]
Keywords = Annotated[list[Annotated[str, Cleaned]], AfterValidator(validate_keywords)]
DashboardUrl = Annotated[
    str, Field(max_length=2000), Cleaned, AfterValidator(validate_dashboard_url)
]
Weekday = Annotated[int, require_range(1, 7)]
TimeOfDay = Annotated[
    str,
    Field(pattern=r"^([01]?[0-9]|2[0-3]):[0-5][0-9]$"),
    Cleaned,
    AfterValidator(lambda time: time.zfill(5)),
]


class StoreSettingsRead(Schema):
    store_id: UUID
    agent_delay_minutes: int
    customer_idle_minutes: int
    keywords: list[str]
    dashboard_url: str | None


class StoreSettingsUpdate(Schema):
    """An omitted field keeps its value."""

    agent_delay_minutes: DelayMinutes | None = None
    customer_idle_minutes: IdleMinutes | None = None
    keywords: Keywords | None = None
    """Replaces the list. Entries are split at commas, semicolons and line breaks, and repeats are
    dropped. The result has at most 200 keywords of at most 50 characters."""
    dashboard_url: DashboardUrl | None = None
    """An https URL. Null or an empty string removes it."""


class BusinessHours(Schema):
    """Opening hours. If `to` is not after `from`, the range ends on the next day."""

    model_config = ConfigDict(serialize_by_alias=True)

    tz: Annotated[str, Cleaned, AfterValidator(validate_time_zone)]
    days: Annotated[list[Weekday], AfterValidator(lambda days: sorted(set(days)))]
    """ISO weekdays: 1 is Monday and 7 is Sunday."""
    from_: TimeOfDay = Field(alias="from")
    to: TimeOfDay


class AutoReplyWrite(Schema):
    trigger: AutoReplyTrigger
    keyword: Annotated[str, Field(max_length=MAX_KEYWORD_LIST_LENGTH), Cleaned] | None = None
    """Required by the `keyword` trigger. Commas separate alternatives."""
    hours: BusinessHours | None = None
    """Required by the `outside_hours` trigger."""
    body: Annotated[str, Field(min_length=1, max_length=2000), Cleaned]
    active: bool = True

    @model_validator(mode="after")
    def validate_trigger_fields(self) -> Self:
        """Require the trigger's own field, and drop the fields of other triggers."""
        if self.trigger == AutoReplyTrigger.KEYWORD:
            self.keyword = normalize_keyword_list(self.keyword or "")
            if not self.keyword:
                raise ValueError(f"trigger={self.trigger} requires keyword")
        else:
            self.keyword = None
        if self.trigger != AutoReplyTrigger.OUTSIDE_HOURS:
            self.hours = None
        elif self.hours is None:
            raise ValueError(f"trigger={self.trigger} requires hours")
        return self


class AutoReplyRead(Schema):
    id: UUID
    trigger: AutoReplyTrigger
    keyword: str | None
    hours: BusinessHours | None
    body: str
    active: bool
    created_at: datetime


class AutoReplyList(Schema):
    items: list[AutoReplyRead]
    """Oldest first. Of several that apply to one trigger, the oldest is sent."""


class TimeZone(Schema):
    name: str
    utc_offset_minutes: int
    """The offset at the time of the request."""


class TimeZoneList(Schema):
    items: list[TimeZone]
