"""Detects a truncated video from the sizes that its container declares. Nothing is decoded."""

from typing import BinaryIO

from shopbell.media import formats
from shopbell.media.errors import FileDamagedError
from shopbell.media.formats import FileFormat
from shopbell.media.mp4 import is_mp4_complete

EBML_ID_SIZE_BYTES = 4


def validate_video(file: BinaryIO, file_format: FileFormat, *, size_bytes: int) -> None:
    is_complete = is_webm_complete if file_format == formats.WEBM else is_mp4_complete
    if not is_complete(file, size_bytes):
        raise FileDamagedError(f"the {file_format.mime} data is truncated or corrupt")


def is_webm_complete(file: BinaryIO, size_bytes: int) -> bool:
    """WebM is a header element and a segment element. A live recording has no segment size."""
    offset = 0
    for _ in ("header", "segment"):
        file.seek(offset + EBML_ID_SIZE_BYTES)
        size_field = file.read(8)
        if len(size_field) < 8 or size_field[0] == 0:
            return False
        # The leading zero bits of the size field give its length. All ones mean "unknown".
        field_length = 9 - size_field[0].bit_length()
        value_mask = (1 << 7 * field_length) - 1
        element_size = int.from_bytes(size_field[:field_length]) & value_mask
        if element_size == value_mask:
            return True
        offset += EBML_ID_SIZE_BYTES + field_length + element_size
    return offset <= size_bytes
