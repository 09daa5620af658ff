from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from shopbell.database import Base


class JobRun(Base):
    """The last successful run of a periodic job, in any worker."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]
