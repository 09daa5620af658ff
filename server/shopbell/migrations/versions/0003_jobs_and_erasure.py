"""Worker state, deletion requests and erased conversations."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE job_runs (
            name text PRIMARY KEY,
            finished_at timestamptz NOT NULL
        );

        -- Celery's broker would create these two tables itself, which fails when two workers
        -- start together. Its messages are only ticks, so they need no write-ahead log.
        CREATE SEQUENCE queue_id_sequence AS integer;
        CREATE TABLE kombu_queue (
            id integer PRIMARY KEY,
            name varchar(200) UNIQUE
        );
        INSERT INTO kombu_queue VALUES (nextval('queue_id_sequence'), 'celery');

        CREATE SEQUENCE message_id_sequence AS integer CYCLE;
        CREATE UNLOGGED TABLE kombu_message (
            id integer PRIMARY KEY,
            queue_id integer,
            visible boolean,
            timestamp timestamp,
            payload text NOT NULL,
            version smallint NOT NULL
        );

        CREATE TABLE deletion_requests (
            id uuid PRIMARY KEY,
            agent_id uuid UNIQUE REFERENCES agents ON DELETE SET NULL,
            status text NOT NULL CHECK (status IN ('pending', 'done')),
            created_at timestamptz NOT NULL
        );

        CREATE TABLE erased_conversations (
            id uuid PRIMARY KEY,
            store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
            erased_at timestamptz NOT NULL
        );
        CREATE INDEX ON erased_conversations (store_id, erased_at);

        CREATE INDEX ON media (store_id, created_at) WHERE uploader_agent_id IS NULL;
    """)
