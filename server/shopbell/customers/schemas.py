from uuid import UUID

from shopbell.schemas import Schema


class CustomerRead(Schema):
    id: UUID
    name: str
    """Empty if the visitor gave no name."""
    email: str | None
    page_url: str | None
