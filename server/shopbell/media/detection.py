"""Decides a file's format from its content."""

import codecs
import re
from pathlib import PurePosixPath
from typing import BinaryIO
from zipfile import ZipFile

import filetype
import olefile

from shopbell.media import formats
from shopbell.media.errors import FileDamagedError, UnsupportedFileTypeError
from shopbell.media.formats import FileFormat
from shopbell.media.models import MediaKind
from shopbell.media.sizes import validate_file_size

HEADER_SIZE_BYTES = 8192
ZIP_SIGNATURE = b"PK\x03\x04"
HEIC_SIGNATURE_PATTERN = re.compile(rb"....ftyphe[iv][cxms]", re.DOTALL)
# Text may contain tab, line breaks, form feed, the DOS end-of-file mark and escape.
BINARY_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x19\x1c-\x1f]")

FORMATS_BY_SIGNATURE_MIME = {
    **{item.mime: item for item in formats.FILE_FORMATS if item.kind != MediaKind.DOCUMENT},
    "application/pdf": formats.PDF,
    "image/apng": formats.PNG,
    "video/x-m4v": formats.MP4,
}
FORMATS_BY_ZIP_ENTRY = {
    "word/document.xml": formats.DOCX,
    "word/document2.xml": formats.DOCX,
    "xl/workbook.xml": formats.XLSX,
}
FORMATS_BY_OLE_STREAM = {"WordDocument": formats.DOC, "Workbook": formats.XLS, "Book": formats.XLS}


def detect_format(file: BinaryIO, *, name: str) -> FileFormat:
    file.seek(0)
    header = file.read(HEADER_SIZE_BYTES)
    if not header:
        raise FileDamagedError("the file is empty")
    # Text has no signature, and HTML, SVG and scripts are text too, so `name` must agree.
    if PurePosixPath(name).suffix.lower() == ".txt" and is_text(header):
        return formats.TXT

    # Only documents use these containers, and their parsers need memory in proportion to the size.
    if header.startswith((ZIP_SIGNATURE, olefile.MAGIC)):
        validate_file_size(file, MediaKind.DOCUMENT)

    if header.startswith(ZIP_SIGNATURE):
        file_format = detect_zip_format(file)
    elif header.startswith(olefile.MAGIC):
        file_format = detect_ole_format(file)
    elif HEIC_SIGNATURE_PATTERN.match(header):
        file_format = formats.HEIC
    else:
        file_format = FORMATS_BY_SIGNATURE_MIME.get(filetype.guess_mime(header))
    if file_format is None:
        raise UnsupportedFileTypeError
    return file_format


def is_text(header: bytes) -> bool:
    """Accept UTF-16 with a byte order mark, and any ASCII-compatible encoding."""
    is_utf16 = header.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    text = header.decode("utf-16" if is_utf16 else "latin-1", errors="replace")
    return not text.startswith("%PDF-") and not BINARY_CHARACTER_PATTERN.search(text)


def detect_zip_format(file: BinaryIO) -> FileFormat | None:
    try:
        with ZipFile(file) as archive:
            entry_names = set(archive.namelist())
    # The parsers raise many exception types on malformed input.
    except Exception as error:
        raise FileDamagedError("the ZIP container is truncated or corrupt") from error
    has_macros = any(name.endswith("vbaProject.bin") for name in entry_names)
    matches = [item for name, item in FORMATS_BY_ZIP_ENTRY.items() if name in entry_names]
    return matches[0] if matches and not has_macros else None


def detect_ole_format(file: BinaryIO) -> FileFormat | None:
    try:
        with olefile.OleFileIO(file, raise_defects=olefile.DEFECT_INCORRECT) as container:
            for stream_name, file_format in FORMATS_BY_OLE_STREAM.items():
                if container.exists(stream_name):
                    container.openstream(stream_name)
                    return file_format
    except Exception as error:
        raise FileDamagedError("the OLE container is truncated or corrupt") from error
    return None
