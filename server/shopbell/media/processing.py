"""Turns an uploaded file into the content and the metadata that are stored."""

from dataclasses import dataclass
from typing import BinaryIO

from anyio import CapacityLimiter, to_thread

from shopbell.media import formats
from shopbell.media.detection import detect_format
from shopbell.media.formats import FileFormat
from shopbell.media.images import process_image
from shopbell.media.models import MediaKind
from shopbell.media.mp4 import erase_mp4_metadata
from shopbell.media.pdfs import PdfReader
from shopbell.media.sizes import get_file_size, validate_file_size
from shopbell.media.videos import validate_video

# A decoded image takes four bytes a pixel, so this count bounds the process's memory.
MAX_IMAGE_THREAD_COUNT = 2


@dataclass(frozen=True)
class ProcessedFile:
    file_format: FileFormat
    content: BinaryIO
    thumbnail: BinaryIO | None = None
    width: int | None = None
    height: int | None = None
    page_count: int | None = None


class FileProcessor:
    def __init__(self, pdf_reader: PdfReader) -> None:
        self._pdf_reader = pdf_reader
        self._image_limiter = CapacityLimiter(MAX_IMAGE_THREAD_COUNT)

    async def process_file(self, file: BinaryIO, *, name: str) -> ProcessedFile:
        file_format = await to_thread.run_sync(validate_file, file, name)
        if file_format.kind == MediaKind.IMAGE:
            image = await to_thread.run_sync(
                process_image, file, file_format, limiter=self._image_limiter
            )
            return ProcessedFile(**vars(image))
        if file_format == formats.PDF:
            page_count = await self._pdf_reader.count_pages(file)
            return ProcessedFile(file_format, file, page_count=page_count)
        if file_format in (formats.MP4, formats.MOV):
            await to_thread.run_sync(erase_mp4_metadata, file, get_file_size(file))
        return ProcessedFile(file_format, file)


def validate_file(file: BinaryIO, name: str) -> FileFormat:
    file_format = detect_format(file, name=name)
    validate_file_size(file, file_format.kind)
    if file_format.kind == MediaKind.VIDEO:
        validate_video(file, file_format, size_bytes=get_file_size(file))
    return file_format
