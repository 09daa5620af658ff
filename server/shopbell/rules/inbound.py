"""Applies a store's rules to a customer's message. Callers hold the conversation's lock."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, exists, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.conversations.models import Conversation
from shopbell.messages.models import Message, SenderType
from shopbell.messages.timeline import append_message
from shopbell.rules.auto_replies import AUTO_REPLY_ORDER
from shopbell.rules.business_hours import is_outside_hours
from shopbell.rules.keywords import match_keywords
from shopbell.rules.models import AutoReply, AutoReplyTrigger
from shopbell.rules.schemas import AutoReplyRead
from shopbell.stores.models import Membership, StoreSettings

OUTSIDE_HOURS_INTERVAL = timedelta(hours=12)

# Every customer message runs this statement, so it reads all that the rules need at once.
SELECT_INBOUND_RULES = select(
    StoreSettings.keywords,
    select(func.json_agg(aggregate_order_by(literal_column("auto_replies"), *AUTO_REPLY_ORDER)))
    .where(AutoReply.store_id == StoreSettings.store_id, AutoReply.active)
    .scalar_subquery(),
    exists().where(
        Membership.store_id == StoreSettings.store_id,
        Membership.agent_id == bindparam("assignee_id"),
        Membership.active,
    ),
).where(StoreSettings.store_id == bindparam("store_id"))


@dataclass(frozen=True)
class InboundRules:
    keywords: list[str]
    auto_replies: list[AutoReplyRead]
    """The active auto-replies, oldest first."""
    is_assignee_active: bool
    """False without an assignee, and for a closed chat whose assignee was revoked."""


async def load_inbound_rules(session: AsyncSession, *, conversation: Conversation) -> InboundRules:
    result = await session.execute(
        SELECT_INBOUND_RULES,
        {"store_id": conversation.store_id, "assignee_id": conversation.assignee_id},
    )
    keywords, auto_replies, is_assignee_active = result.one()
    return InboundRules(
        keywords=keywords,
        auto_replies=[AutoReplyRead.model_validate(item) for item in auto_replies or []],
        is_assignee_active=is_assignee_active,
    )


def flag_critical_keywords(
    *, conversation: Conversation, message: Message, keywords: list[str]
) -> None:
    matches = match_keywords(keywords, message.body or "")
    if matches.keywords:
        message.critical_keywords = matches.keywords
        message.critical_ranges = [{"start": start, "end": end} for start, end in matches.ranges]
        conversation.has_critical = True


def send_auto_replies(
    session: AsyncSession,
    *,
    conversation: Conversation,
    message: Message,
    auto_replies: list[AutoReplyRead],
) -> None:
    """Answer the appended `message` with at most one auto-reply per trigger."""
    now = message.created_at
    greeting = find_greeting(auto_replies, conversation)
    outside_hours_reply = find_outside_hours_reply(auto_replies, conversation, now)
    keyword_reply = find_keyword_reply(auto_replies, message.body or "")
    if outside_hours_reply:
        conversation.outside_hours_replied_at = now
    for auto_reply in filter(None, [greeting, outside_hours_reply, keyword_reply]):
        reply = Message(sender_type=SenderType.SYSTEM_AUTO, body=auto_reply.body)
        append_message(session, conversation=conversation, message=reply, now=now)


def find_greeting(
    auto_replies: list[AutoReplyRead], conversation: Conversation
) -> AutoReplyRead | None:
    if conversation.customer_message_count != 1:
        return None
    greetings = (item for item in auto_replies if item.trigger == AutoReplyTrigger.FIRST_MESSAGE)
    return next(greetings, None)


def find_outside_hours_reply(
    auto_replies: list[AutoReplyRead], conversation: Conversation, now: datetime
) -> AutoReplyRead | None:
    replied_at = conversation.outside_hours_replied_at
    if replied_at and now - replied_at < OUTSIDE_HOURS_INTERVAL:
        return None
    # The store is open during any reply's hours, so weekday and weekend hours can differ.
    if not all(is_outside_hours(item.hours, now) for item in auto_replies if item.hours):
        return None
    return next((item for item in auto_replies if item.hours), None)


def find_keyword_reply(auto_replies: list[AutoReplyRead], text: str) -> AutoReplyRead | None:
    replies_by_keyword: dict[str, AutoReplyRead] = {}
    for auto_reply in auto_replies:
        for keyword in auto_reply.keyword.split(",") if auto_reply.keyword else []:
            replies_by_keyword.setdefault(keyword, auto_reply)
    matched_keywords = match_keywords(list(replies_by_keyword), text).keywords
    return replies_by_keyword[matched_keywords[0]] if matched_keywords else None
