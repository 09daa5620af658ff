"""The opaque `cursor` of lists that are paged by keyset."""

import base64
from uuid import UUID

from pydantic import BaseModel, NonNegativeInt

from shopbell.errors import InvalidInputError
from shopbell.schemas import Timestamp


class Cursor(BaseModel):
    """The sort key of a page's last item."""

    time: Timestamp
    id: UUID
    segment_index: NonNegativeInt = 0
    """For a list that concatenates differently sorted segments."""


def encode_cursor(cursor: Cursor) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(encoded_cursor: str, *, segment_count: int = 1) -> Cursor:
    error = InvalidInputError("invalid_cursor", "cursor is not a next_cursor of this list")
    try:
        cursor = Cursor.model_validate_json(base64.urlsafe_b64decode(encoded_cursor))
    except ValueError:
        raise error from None
    if cursor.segment_index >= segment_count:
        raise error
    return cursor
