"""Worker state, deletion requests and erased conversations."""

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    pass
