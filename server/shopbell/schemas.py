"""The base class and the field types that all domains' schemas share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
)

MAX_POSTGRES_INTEGER = 2**31 - 1


class Schema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
    )


def clean_text(value: object) -> object:
    """Drop NUL, which PostgreSQL cannot store, and trim. Other types fail the later validation."""
    if not isinstance(value, str):
        return value
    try:
        value.encode()
    except UnicodeEncodeError:
        raise ValueError("text contains an unpaired surrogate") from None
    return value.replace("\x00", "").strip()


def convert_to_utc(time: datetime) -> datetime:
    """PostgreSQL would store a time outside the years 1 to 9999, which Python cannot read back."""
    try:
        return time.astimezone(UTC)
    except OverflowError:
        raise ValueError(f"time={time} is out of range") from None


Cleaned = BeforeValidator(clean_text)
"""Last annotation of every text input: `Annotated[str, Field(max_length=40), Cleaned]`."""

Email = Annotated[EmailStr, Cleaned, AfterValidator(str.lower)]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Counter = Annotated[int, Field(ge=0, le=MAX_POSTGRES_INTEGER)]
