"""Stores a customer's message."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.alerts.service import notify_staff_of_message
from shopbell.conversations.models import Conversation
from shopbell.conversations.transitions import apply_customer_message
from shopbell.customers.models import Customer
from shopbell.errors import ForbiddenError
from shopbell.media.attachments import claim_attachments
from shopbell.messages.models import Message, SenderType
from shopbell.messages.service import find_original_message, validate_content
from shopbell.messages.timeline import append_message
from shopbell.rules.inbound import flag_critical_keywords, load_inbound_rules, send_auto_replies
from shopbell.widget.schemas import InboundMessage
from shopbell.widget.service import find_visitor_conversation, get_visitor


async def receive_customer_message(
    session: AsyncSession, *, visitor_id: UUID, form: InboundMessage, now: datetime
) -> Message:
    conversation = await lock_or_create_conversation(session, visitor_id, now)
    if (form.store_id, form.visitor_ref) != (conversation.store_id, visitor_id):
        raise ForbiddenError("visitor_mismatch", "store_id and visitor_ref must match the token")
    message = Message(
        client_id=form.client_id or uuid4(),
        sender_type=SenderType.CUSTOMER,
        body=form.text or None,
        sent_at=form.sent_at,
    )
    if original := await find_original_message(
        session, conversation_id=conversation.id, message=message
    ):
        return original

    validate_content(text=message.body, attachment_count=len(form.attachments))
    message.attachments = await claim_attachments(
        session,
        references=form.attachments,
        store_id=conversation.store_id,
        uploader_id=visitor_id,
        message_id=message.id,
        now=now,
    )
    # The query precedes every change, so that autoflush does not write the conversation twice.
    rules = await load_inbound_rules(session, conversation=conversation)
    if not rules.is_assignee_active:
        conversation.assignee_id = None
    update_customer(conversation.customer, form)
    apply_customer_message(conversation, now)
    flag_critical_keywords(conversation=conversation, message=message, keywords=rules.keywords)
    append_message(session, conversation=conversation, message=message, now=now)
    send_auto_replies(
        session, conversation=conversation, message=message, auto_replies=rules.auto_replies
    )
    await notify_staff_of_message(session, conversation=conversation, message=message)
    return message


async def lock_or_create_conversation(
    session: AsyncSession, visitor_id: UUID, now: datetime
) -> Conversation:
    """An erased visitor has no conversation, and `get_visitor` then rejects their token."""
    if conversation := await find_visitor_conversation(session, visitor_id=visitor_id, lock=True):
        return conversation
    # The visitor's row lock lets only one of several parallel first messages create the rows.
    visitor = await get_visitor(session, visitor_id=visitor_id, lock=True)
    if conversation := await find_visitor_conversation(session, visitor_id=visitor_id, lock=True):
        return conversation
    conversation = Conversation(
        store_id=visitor.store_id,
        customer=Customer(store_id=visitor.store_id, external_ref=visitor.id, name=""),
        created_at=now,
        last_message_at=now,
        last_customer_message_at=now,
    )
    session.add(conversation)
    await session.flush()
    return conversation


def update_customer(customer: Customer, form: InboundMessage) -> None:
    customer.name = " ".join(form.visitor_name.split()) or customer.name
    customer.email = form.visitor_email or customer.email
    customer.page_url = form.page_url or customer.page_url
