"""The accepted file formats."""

from dataclasses import dataclass

from shopbell.media.models import MediaKind


@dataclass(frozen=True)
class FileFormat:
    kind: MediaKind
    mime: str
    extensions: tuple[str, ...]
    """The usual extension comes first."""


OFFICE_MIME_PREFIX = "application/vnd.openxmlformats-officedocument"

JPEG = FileFormat(MediaKind.IMAGE, "image/jpeg", (".jpg", ".jpeg", ".jfif"))
PNG = FileFormat(MediaKind.IMAGE, "image/png", (".png",))
WEBP = FileFormat(MediaKind.IMAGE, "image/webp", (".webp",))
GIF = FileFormat(MediaKind.IMAGE, "image/gif", (".gif",))
HEIC = FileFormat(MediaKind.IMAGE, "image/heic", (".heic", ".heif"))
MP4 = FileFormat(MediaKind.VIDEO, "video/mp4", (".mp4", ".m4v"))
MOV = FileFormat(MediaKind.VIDEO, "video/quicktime", (".mov",))
WEBM = FileFormat(MediaKind.VIDEO, "video/webm", (".webm",))
PDF = FileFormat(MediaKind.DOCUMENT, "application/pdf", (".pdf",))
DOC = FileFormat(MediaKind.DOCUMENT, "application/msword", (".doc",))
DOCX = FileFormat(MediaKind.DOCUMENT, f"{OFFICE_MIME_PREFIX}.wordprocessingml.document", (".docx",))
XLS = FileFormat(MediaKind.DOCUMENT, "application/vnd.ms-excel", (".xls",))
XLSX = FileFormat(MediaKind.DOCUMENT, f"{OFFICE_MIME_PREFIX}.spreadsheetml.sheet", (".xlsx",))
TXT = FileFormat(MediaKind.DOCUMENT, "text/plain", (".txt",))

FILE_FORMATS = [JPEG, PNG, WEBP, GIF, HEIC, MP4, MOV, WEBM, PDF, DOC, DOCX, XLS, XLSX, TXT]
