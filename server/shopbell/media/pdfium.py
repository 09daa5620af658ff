"""The calls into PDFium. `pdfs.py` runs them in subprocesses: PDFium is not thread-safe."""

from contextlib import closing
from io import BytesIO
from pathlib import Path

import pypdfium2

MAX_PAGE_WIDTH = 1600
MAX_PAGE_HEIGHT = 4800
PAGE_QUALITY = 85


def count_pages(content: bytes) -> int | None:
    """Return None for a PDF that needs a password."""
    try:
        with closing(pypdfium2.PdfDocument(content)) as document:
            return len(document)
    except pypdfium2.PdfiumError as error:
        if error.err_code == pypdfium2.raw.FPDF_ERR_PASSWORD:
            return None
        raise


def render_page(path: Path, page_index: int) -> bytes:
    with closing(pypdfium2.PdfDocument(path)) as document:
        document.init_forms()
        page = document[page_index]
        width, height = page.get_size()
        scale = min(MAX_PAGE_WIDTH / width, MAX_PAGE_HEIGHT / height)
        output = BytesIO()
        page.render(scale=scale).to_pil().convert("RGB").save(output, "JPEG", quality=PAGE_QUALITY)
    return output.getvalue()
