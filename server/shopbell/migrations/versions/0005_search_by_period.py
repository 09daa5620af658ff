"""Divides the trigram index of messages into periods, so that search can read the newest first."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("""
        -- A length in hours is the same in every time zone.
        CREATE FUNCTION get_search_period(created_at timestamptz) RETURNS timestamptz
            IMMUTABLE PARALLEL SAFE
            RETURN date_bin('720 hours', created_at, '2000-01-01 00:00+00');

        -- GIN advances its keys in column order, so the period skips the other keys' entries.
        CREATE INDEX ON messages
            USING gin (get_search_period(created_at), store_id, search_key gin_trgm_ops)
            WITH (gin_pending_list_limit = 128);
        ANALYZE messages;

        -- This comes last because its lock also blocks reads.
        DROP INDEX messages_store_id_search_key_idx;
    """)
