from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from shopbell.context import Context, Session
from shopbell.errors import ServiceUnavailableError
from shopbell.schemas import Schema

router = APIRouter(prefix="/health", tags=["operations"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def get_liveness() -> Health:
    return Health()


@router.get("/ready")
async def get_readiness(context: Context, session: Session) -> Health:
    await session.execute(select(1))
    if not context.hub.is_listening:
        raise ServiceUnavailableError("listener_unavailable", "the LISTEN connection is down")
    return Health()
