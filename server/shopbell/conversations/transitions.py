"""The status and the timers of a locked conversation, as each action changes them."""

from datetime import datetime

from shopbell.conversations.models import Conversation, ConversationStatus


def apply_customer_message(conversation: Conversation, now: datetime) -> None:
    conversation.has_unanswered_message = True
    conversation.is_idle_alert_raised = False
    apply_status(conversation, ConversationStatus.OPEN, now)


def apply_agent_reply(conversation: Conversation, now: datetime) -> None:
    conversation.has_unanswered_message = False
    apply_status(conversation, ConversationStatus.WAITING_CUSTOMER, now)


def apply_status(conversation: Conversation, status: ConversationStatus, now: datetime) -> None:
    conversation.status = status
    conversation.idle_since = now if status == ConversationStatus.WAITING_CUSTOMER else None
    if status == ConversationStatus.CLOSED:
        conversation.has_critical = False

    if status != ConversationStatus.OPEN or not conversation.has_unanswered_message:
        conversation.unanswered_since = None
    elif conversation.unanswered_since is None:
        conversation.unanswered_since = now
        conversation.is_delay_alert_raised = False
