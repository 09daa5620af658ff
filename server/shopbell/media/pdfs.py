"""Reads PDFs in subprocesses, so that a file that crashes or hangs PDFium spares the API."""

import asyncio
from collections.abc import Callable
from pathlib import Path
from typing import BinaryIO, TypeVar, TypeVarTuple

from anyio import BrokenWorkerProcess, CapacityLimiter, fail_after, to_process
from pypdfium2 import PdfiumError

from shopbell.media import pdfium
from shopbell.media.errors import FileDamagedError

MAX_PROCESS_COUNT = 2
TIMEOUT_SECONDS = 25
END_OF_FILE_MARKER = b"%%EOF"
# Some invoice generators append a web page after the marker.
MAX_TRAILING_BYTES = 64 * 1024

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


class PdfReader:
    def __init__(self) -> None:
        self._limiter = CapacityLimiter(MAX_PROCESS_COUNT)

    async def count_pages(self, file: BinaryIO) -> int | None:
        async with self._limiter:
            file.seek(0)
            content = await asyncio.to_thread(file.read)
            if END_OF_FILE_MARKER not in content[-MAX_TRAILING_BYTES:]:
                raise FileDamagedError("the PDF is truncated")
            return await run_in_subprocess(pdfium.count_pages, content)

    async def render_page(self, path: Path, *, page_number: int) -> bytes:
        async with self._limiter:
            return await run_in_subprocess(pdfium.render_page, path, page_number - 1)


async def run_in_subprocess(
    function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    try:
        with fail_after(TIMEOUT_SECONDS):
            return await to_process.run_sync(function, *arguments, cancellable=True)
    except (PdfiumError, BrokenWorkerProcess, TimeoutError) as error:
        raise FileDamagedError("the PDF is corrupt or too complex to read") from error
