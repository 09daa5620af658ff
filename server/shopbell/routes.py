from shopbell.alerts.router import router as alerts_router
from shopbell.auth.router import router as auth_router
from shopbell.conversations.router import router as conversations_router
from shopbell.health.router import router as health_router
from shopbell.media.router import router as media_router
from shopbell.messages.router import router as messages_router
from shopbell.privacy.router import router as privacy_router
from shopbell.quick_replies.router import router as quick_replies_router
from shopbell.realtime.router import router as realtime_router
from shopbell.rules.router import router as rules_router
from shopbell.search.router import router as search_router
from shopbell.stores.router import router as stores_router
from shopbell.widget.router import router as widget_router

# A request is matched against the routes in order, so those that send messages come first.
ROUTERS = [
    widget_router,
    messages_router,
    alerts_router,
    auth_router,
    conversations_router,
    health_router,
    media_router,
    privacy_router,
    quick_replies_router,
    realtime_router,
    rules_router,
    search_router,
    stores_router,
]
