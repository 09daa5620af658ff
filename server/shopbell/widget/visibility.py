"""The one filter and the one serializer between stored messages and a customer."""

from collections import Counter

from sqlalchemy import select

from shopbell.auth.models import Agent
from shopbell.media.schemas import Attachment
from shopbell.messages.models import Message, SenderType
from shopbell.widget.schemas import WidgetMessage, WidgetReaction

SELECT_VISIBLE_MESSAGES = (
    select(Message, Agent.display_name)
    .outerjoin(Agent, Agent.id == Message.sender_agent_id)
    .where(~Message.is_staff_only, ~Message.deleted)
)


def serialize_widget_message(
    message: Message, sender_name: str | None, attachments: list[Attachment]
) -> WidgetMessage:
    reaction_counts = Counter(reaction.emoji for reaction in message.reactions)
    return WidgetMessage(
        id=message.id,
        client_id=message.client_id if message.sender_type == SenderType.CUSTOMER else None,
        sender_type=message.sender_type,
        sender_name=sender_name,
        body=message.body,
        attachments=attachments,
        reactions=[
            WidgetReaction(emoji=emoji, count=count) for emoji, count in reaction_counts.items()
        ],
        created_at=message.created_at,
        edited_at=message.edited_at,
    )
