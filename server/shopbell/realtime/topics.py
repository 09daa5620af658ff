"""Names of the audiences that a socket can belong to."""

from uuid import UUID


def get_store_topic(store_id: UUID) -> str:
    """Every agent socket that is subscribed to the store."""
    return f"store:{store_id}"


def get_member_topic(store_id: UUID, agent_id: UUID) -> str:
    """One agent's sockets that are subscribed to the store."""
    return f"member:{store_id}:{agent_id}"


def get_push_topic(store_id: UUID, agent_id: UUID | None) -> str:
    """One member's sockets or, with None, all members', whichever store they are subscribed to.

    Only members with `push_enabled` join, so that publishing needs no query for recipients.
    """
    return f"push:{store_id}:{agent_id or 'all'}"


def get_agent_topic(agent_id: UUID) -> str:
    return f"agent:{agent_id}"


def get_session_topic(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_visitor_topic(visitor_id: UUID) -> str:
    return f"visitor:{visitor_id}"
