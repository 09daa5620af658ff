from datetime import datetime, timedelta
from typing import Literal

from fastapi import APIRouter

from shopbell.context import Context, Now, Session
from shopbell.errors import ServiceUnavailableError
from shopbell.health.service import find_last_job_run_time
from shopbell.schemas import Schema

WORKER_TIMEOUT = timedelta(seconds=60)

router = APIRouter(prefix="/health", tags=["operations"])


class Health(Schema):
    status: Literal["ok"] = "ok"


class Readiness(Schema):
    status: Literal["ok", "degraded"]
    """`degraded` if no worker finished a job in 60 seconds: chat works, alerts and mail wait."""
    worker_last_run_at: datetime | None


@router.get("/live")
async def get_liveness() -> Health:
    return Health()


@router.get("/ready")
async def get_readiness(context: Context, session: Session, now: Now) -> Readiness:
    """503 if this process has lost the database or its LISTEN connection."""
    last_run_at = await find_last_job_run_time(session)
    if not context.hub.is_listening:
        raise ServiceUnavailableError("listener_unavailable", "the LISTEN connection is down")
    # A stopped worker is not a 503, which would make a load balancer drop every API process.
    is_worker_running = last_run_at is not None and now - last_run_at < WORKER_TIMEOUT
    return Readiness(
        status="ok" if is_worker_running else "degraded", worker_last_run_at=last_run_at
    )
