from uuid import UUID

from shopbell.media.models import MediaKind
from shopbell.schemas import Schema


class AttachmentReference(Schema):
    """The response of an upload. The server reads `id` and uses its own stored metadata."""

    id: UUID


class StoredAttachment(Schema):
    id: UUID
    kind: MediaKind
    name: str
    size_bytes: int
    mime: str
    width: int | None
    height: int | None
    page_count: int | None
    """Set for a PDF whose pages the server can render."""


class Attachment(StoredAttachment):
    url: str
    thumbnail_url: str | None
