from datetime import datetime
from uuid import UUID

from shopbell.privacy.models import DeletionStatus
from shopbell.schemas import Schema


class DeletionRequestRead(Schema):
    id: UUID
    status: DeletionStatus
    created_at: datetime


class ErasedConversationList(Schema):
    items: list[UUID]
