from shopbell.config import MEGABYTE
from shopbell.errors import InvalidInputError, PayloadTooLargeError, ServiceUnavailableError


class FileTooLargeError(PayloadTooLargeError):
    def __init__(self, *, max_size_bytes: int) -> None:
        super().__init__(
            "file_too_large",
            f"the file exceeds max_size_bytes={max_size_bytes} ({max_size_bytes // MEGABYTE} MB)",
        )


class UnsupportedFileTypeError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(
            "unsupported_file_type",
            "the content is not JPEG, PNG, WebP, GIF, HEIC, MP4, MOV, WebM,"
            " PDF, DOC, DOCX, XLS, XLSX or TXT",
        )


class FileDamagedError(InvalidInputError):
    def __init__(self, reason: str) -> None:
        super().__init__("file_damaged", reason)


class StorageUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("storage_unavailable", "the media storage is unavailable")
        self.headers["Retry-After"] = "5"
