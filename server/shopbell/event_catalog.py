"""Every frame that a socket sends to its client, and the loaders that build them."""

from shopbell.alerts import events as alert_events
from shopbell.alerts.schemas import AlertCreatedEvent, PushEvent
from shopbell.conversations import events as conversation_events
from shopbell.conversations.schemas import (
    ConversationDeletedEvent,
    ConversationUpdatedEvent,
    ReadStateUpdatedEvent,
    TypingEvent,
)
from shopbell.messages import events as message_events
from shopbell.messages.schemas import MessageEvent
from shopbell.realtime.schemas import PongEvent, SubscribedEvent
from shopbell.stores.schemas import StoreUpdatedEvent
from shopbell.widget import events as widget_events
from shopbell.widget.schemas import (
    WidgetMessageDeletedEvent,
    WidgetMessageEvent,
    WidgetReadyEvent,
    WidgetTypingEvent,
)

AgentEvent = (
    SubscribedEvent
    | PongEvent
    | MessageEvent
    | ConversationUpdatedEvent
    | ConversationDeletedEvent
    | ReadStateUpdatedEvent
    | TypingEvent
    | StoreUpdatedEvent
    | AlertCreatedEvent
    | PushEvent
)

WidgetEvent = (
    WidgetReadyEvent
    | PongEvent
    | WidgetMessageEvent
    | WidgetMessageDeletedEvent
    | WidgetTypingEvent
)

EVENT_LOADERS = {
    **alert_events.EVENT_LOADERS,
    **conversation_events.EVENT_LOADERS,
    **message_events.EVENT_LOADERS,
    **widget_events.EVENT_LOADERS,
}
