from uuid import UUID

from fastapi import APIRouter, Depends, WebSocket

from shopbell.auth.tokens import Audience
from shopbell.context import Context, Now, Session, limit_new_sessions
from shopbell.realtime.connection import serve_socket
from shopbell.widget import service
from shopbell.widget.dependencies import CurrentVisitor, TokenVisitorId
from shopbell.widget.inbound import receive_customer_message
from shopbell.widget.schemas import (
    InboundMessage,
    VisitorSession,
    VisitorSessionCreate,
    WidgetMessage,
    WidgetMessagePage,
    WidgetReadStateUpdate,
)
from shopbell.widget.socket import VisitorSocketHandler
from shopbell.widget.visibility import serialize_widget_message

router = APIRouter(prefix="/widget", tags=["widget"])


@router.post("/sessions", status_code=201, dependencies=[Depends(limit_new_sessions)])
async def create_visitor_session(
    form: VisitorSessionCreate, context: Context, session: Session, now: Now
) -> VisitorSession:
    return await service.start_visitor_session(
        session, store_id=form.store_id, tokens=context.tokens, now=now
    )


@router.post("/messages")
async def send_visitor_message(
    form: InboundMessage, visitor_id: TokenVisitorId, context: Context, session: Session, now: Now
) -> WidgetMessage:
    context.rate_limiter.count_request(
        limit_name="visitor_messages_per_minute",
        limit=context.settings.visitor_messages_per_minute,
        key=visitor_id,
    )
    message = await receive_customer_message(session, visitor_id=visitor_id, form=form, now=now)
    return serialize_widget_message(
        message, None, context.signer.sign_attachments(message.attachments)
    )


@router.get("/messages")
async def list_visitor_messages(
    visitor: CurrentVisitor, context: Context, session: Session, before: UUID | None = None
) -> WidgetMessagePage:
    """The newest 50 messages, oldest first, or the 50 that precede the message id `before`."""
    return await service.list_visitor_messages(
        session, visitor=visitor, before_id=before, signer=context.signer
    )


@router.put("/read-state", status_code=204)
async def mark_messages_seen(
    form: WidgetReadStateUpdate, visitor: CurrentVisitor, session: Session
) -> None:
    await service.mark_messages_seen(session, visitor=visitor, message_id=form.message_id)


@router.websocket("/ws")
async def serve_visitor_socket(websocket: WebSocket, context: Context) -> None:
    await serve_socket(websocket, context, Audience.VISITOR, VisitorSocketHandler)
