"""MP4 and MOV are a tree of boxes, each starting with its size and its type. Nothing is decoded."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import BinaryIO

from shopbell.media.errors import FileDamagedError

SIZE_FIELD_BYTES = 4
MAX_BOX_COUNT = 100_000
REQUIRED_BOX_TYPES = {b"moov", b"mdat"}
CONTAINER_BOX_TYPES = {b"moov", b"trak"}
# Cameras write the location to all three. The rotation is in the track header, which stays.
METADATA_BOX_TYPES = {b"udta", b"meta", b"uuid"}


@dataclass(frozen=True)
class Box:
    type: bytes
    offset: int
    content_offset: int
    end_offset: int
    is_complete: bool


def is_mp4_complete(file: BinaryIO, size_bytes: int) -> bool:
    # Some cameras append data of their own after the last box, so only the required ones count.
    boxes = [box for box in read_boxes(file, size_bytes) if box.type in REQUIRED_BOX_TYPES]
    has_required_types = {box.type for box in boxes} == REQUIRED_BOX_TYPES
    return has_required_types and all(box.is_complete for box in boxes)


def erase_mp4_metadata(file: BinaryIO, size_bytes: int) -> None:
    """Turn each metadata box into padding of the same size, so that sample offsets stay valid."""
    for box in read_boxes(file, size_bytes):
        if box.is_complete and box.type in METADATA_BOX_TYPES:
            file.seek(box.offset + SIZE_FIELD_BYTES)
            file.write(b"free")
            file.seek(box.content_offset)
            file.write(bytes(box.end_offset - box.content_offset))


def read_boxes(file: BinaryIO, size_bytes: int) -> Iterator[Box]:
    """Yield the top-level boxes and the children of CONTAINER_BOX_TYPES, in no fixed order."""
    unread_ranges = [(0, size_bytes)]
    for _ in range(MAX_BOX_COUNT):
        if not unread_ranges:
            return
        offset, parent_end_offset = unread_ranges.pop()
        box = read_box(file, offset, parent_end_offset)
        yield box
        if box.is_complete and box.end_offset < parent_end_offset:
            unread_ranges.append((box.end_offset, parent_end_offset))
        if box.is_complete and box.type in CONTAINER_BOX_TYPES:
            unread_ranges.append((box.content_offset, box.end_offset))
    raise FileDamagedError(f"the video exceeds max_box_count={MAX_BOX_COUNT}")


def read_box(file: BinaryIO, offset: int, parent_end_offset: int) -> Box:
    file.seek(offset)
    box_size, box_type = int.from_bytes(file.read(SIZE_FIELD_BYTES)), file.read(4)
    if box_size == 1:
        box_size = int.from_bytes(file.read(8))
    elif box_size == 0:
        box_size = parent_end_offset - offset
    content_offset, end_offset = file.tell(), offset + box_size
    is_complete = offset < content_offset <= end_offset <= parent_end_offset
    return Box(box_type, offset, content_offset, end_offset, is_complete)
