"""Quick replies and the indexes of search and triage."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE quick_replies (
            owner_agent_id uuid,
            store_id uuid,
            id uuid,
            title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 40),
            body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
            favorite boolean NOT NULL,
            updated_at timestamptz NOT NULL,
            PRIMARY KEY (owner_agent_id, store_id, id),
            FOREIGN KEY (store_id, owner_agent_id) REFERENCES memberships ON DELETE CASCADE
        );

        CREATE INDEX ON conversations (store_id) WHERE has_critical;
        CREATE INDEX ON conversations (store_id, created_at, id) WHERE status <> 'closed';
        CREATE INDEX ON read_states (agent_id, conversation_id) INCLUDE (read_message_count);

        CREATE EXTENSION IF NOT EXISTS pg_trgm;
        CREATE EXTENSION IF NOT EXISTS btree_gin;

        -- The insert that fills a GIN index's pending list also flushes it, so the list is short.
        ALTER TABLE customers ADD search_text text COLLATE "C", ADD search_key text COLLATE "C";
        CREATE INDEX ON customers USING gin (store_id, search_key gin_trgm_ops)
            WITH (gin_pending_list_limit = 128);

        ALTER TABLE messages ADD search_text text COLLATE "C", ADD search_key text COLLATE "C";
        CREATE INDEX ON messages USING gin (store_id, search_key gin_trgm_ops)
            WITH (gin_pending_list_limit = 128);
        CREATE INDEX ON messages (store_id, created_at);
    """)
