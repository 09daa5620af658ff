"""Agent sessions and their rotating refresh tokens."""

import hashlib
import secrets
from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shopbell.auth.identity_provider import Identity
from shopbell.auth.models import Agent, AgentSession, RefreshToken
from shopbell.auth.schemas import TokenPair
from shopbell.auth.tokens import Audience, TokenCodec
from shopbell.realtime.publisher import close_sockets
from shopbell.realtime.schemas import CloseCode
from shopbell.realtime.topics import get_session_topic

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_IDLE_TIMEOUT = timedelta(days=30)


async def upsert_agent(session: AsyncSession, *, identity: Identity) -> Agent:
    values = asdict(identity)
    statement = (
        insert(Agent)
        .values(values)
        .on_conflict_do_update(index_elements=[Agent.issuer, Agent.subject], set_=values)
        .returning(Agent)
    )
    return (await session.scalars(statement)).one()


async def start_session(
    session: AsyncSession, *, agent_id: UUID, tokens: TokenCodec, now: datetime
) -> TokenPair:
    agent_session = AgentSession(agent_id=agent_id, token_generation=1, last_used_at=now)
    session.add(agent_session)
    await session.flush()
    return issue_tokens(session, agent_session=agent_session, tokens=tokens, now=now)


async def refresh_session(
    session: AsyncSession, *, refresh_token: str, tokens: TokenCodec, now: datetime
) -> TokenPair | None:
    """Rotate `refresh_token`. Return None if it is rejected, which may also end its session."""
    token_hash = hash_token(refresh_token)
    # The row lock serializes concurrent rotations of one session.
    agent_session = await session.scalar(
        select(AgentSession)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == token_hash)
        .with_for_update(of=AgentSession)
    )
    # The token is read after the lock is granted, because another rotation may have replaced it.
    stored_token = await session.get(RefreshToken, token_hash)
    if agent_session is None or stored_token is None:
        return None

    is_reused = stored_token.generation < agent_session.token_generation - 1
    if is_reused or agent_session.last_used_at + SESSION_IDLE_TIMEOUT <= now:
        await end_session(session, session_id=agent_session.id)
        return None

    # A successor exists if the response that carried it was lost. It is unused, so replace it.
    agent_session.token_generation = stored_token.generation + 1
    agent_session.last_used_at = now
    await session.execute(
        delete(RefreshToken).where(
            RefreshToken.session_id == agent_session.id,
            RefreshToken.generation == agent_session.token_generation,
        )
    )
    return issue_tokens(session, agent_session=agent_session, tokens=tokens, now=now)


async def end_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(AgentSession).where(AgentSession.id == session_id))
    close_sockets(session, get_session_topic(session_id), CloseCode.UNAUTHORIZED)


async def get_agent(session: AsyncSession, *, agent_id: UUID) -> Agent:
    return (await session.scalars(select(Agent).where(Agent.id == agent_id))).one()


def issue_tokens(
    session: AsyncSession, *, agent_session: AgentSession, tokens: TokenCodec, now: datetime
) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            token_hash=hash_token(refresh_token),
            session_id=agent_session.id,
            generation=agent_session.token_generation,
        )
    )
    access_token = tokens.encode_token(
        Audience.AGENT, subject_id=agent_session.id, expires_at=now + ACCESS_TOKEN_LIFETIME
    )
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()
