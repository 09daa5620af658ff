"""The size limit of each kind of file."""

import os
from typing import BinaryIO

from shopbell.config import MEGABYTE
from shopbell.media.errors import FileTooLargeError
from shopbell.media.models import MediaKind

MAX_SIZE_BYTES_BY_KIND = {
    MediaKind.IMAGE: 10 * MEGABYTE,
    MediaKind.VIDEO: 100 * MEGABYTE,
    MediaKind.DOCUMENT: 25 * MEGABYTE,
}
MAX_FILE_SIZE_BYTES = max(MAX_SIZE_BYTES_BY_KIND.values())


def validate_file_size(file: BinaryIO, kind: MediaKind) -> None:
    if get_file_size(file) > MAX_SIZE_BYTES_BY_KIND[kind]:
        raise FileTooLargeError(max_size_bytes=MAX_SIZE_BYTES_BY_KIND[kind])


def get_file_size(file: BinaryIO) -> int:
    return file.seek(0, os.SEEK_END)
