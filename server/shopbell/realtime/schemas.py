from datetime import datetime
from enum import IntEnum
from typing import Literal
from uuid import UUID

from shopbell.schemas import Schema


class CloseCode(IntEnum):
    NORMAL = 1000
    TRY_AGAIN = 1013
    """Events may have been lost. The client reconnects and refetches."""
    INVALID_FRAME = 4400
    UNAUTHORIZED = 4401
    FORBIDDEN = 4403
    MEMBERSHIP_CHANGED = 4409
    RATE_LIMITED = 4429


class SubscribeCommand(Schema):
    type: Literal["subscribe"]
    store_id: UUID


class PingCommand(Schema):
    type: Literal["ping"]


class AckCommand(Schema):
    """Confirms that the push with this id reached the device."""

    type: Literal["ack"]
    id: UUID


class TypingCommand(Schema):
    type: Literal["typing"]
    conversation_id: UUID
    is_note: bool = False


AgentCommand = SubscribeCommand | PingCommand | AckCommand | TypingCommand


class SubscribedEvent(Schema):
    """Every later change in the store arrives as an event until the socket closes."""

    type: Literal["subscribed"] = "subscribed"
    store_id: UUID
    server_time: datetime


class PongEvent(Schema):
    type: Literal["pong"] = "pong"
