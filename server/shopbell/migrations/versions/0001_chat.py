"""Stores, agents, conversations, messages and media."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("""
        CREATE TABLE stores (
            id uuid PRIMARY KEY,
            name text NOT NULL,
            dashboard_url text,
            created_at timestamptz NOT NULL
        );

        CREATE TABLE store_settings (
            store_id uuid PRIMARY KEY REFERENCES stores ON DELETE CASCADE,
            agent_delay_minutes integer NOT NULL CHECK (agent_delay_minutes BETWEEN 1 AND 1440),
            customer_idle_minutes integer NOT NULL
                CHECK (customer_idle_minutes BETWEEN 5 AND 10080),
            keywords text[] NOT NULL CHECK (cardinality(keywords) <= 200)
        );

        CREATE TABLE agents (
            id uuid PRIMARY KEY,
            issuer text NOT NULL,
            subject text NOT NULL,
            email text NOT NULL,
            is_email_verified boolean NOT NULL,
            display_name text NOT NULL,
            avatar_url text,
            UNIQUE (issuer, subject)
        );

        CREATE TABLE agent_sessions (
            id uuid PRIMARY KEY,
            agent_id uuid NOT NULL REFERENCES agents ON DELETE CASCADE,
            token_generation integer NOT NULL,
            last_used_at timestamptz NOT NULL
        );
        CREATE INDEX ON agent_sessions (agent_id);

        CREATE TABLE refresh_tokens (
            token_hash bytea PRIMARY KEY,
            session_id uuid NOT NULL REFERENCES agent_sessions ON DELETE CASCADE,
            generation integer NOT NULL,
            UNIQUE (session_id, generation)
        );

        CREATE TABLE memberships (
            store_id uuid REFERENCES stores ON DELETE CASCADE,
            agent_id uuid REFERENCES agents ON DELETE CASCADE,
            role text NOT NULL CHECK (role IN ('admin', 'agent')),
            active boolean NOT NULL,
            push_enabled boolean NOT NULL,
            created_at timestamptz NOT NULL,
            PRIMARY KEY (store_id, agent_id)
        );
        CREATE INDEX ON memberships (agent_id);

        CREATE TABLE invites (
            id uuid PRIMARY KEY,
            store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
            email text NOT NULL,
            role text NOT NULL CHECK (role IN ('admin', 'agent')),
            created_at timestamptz NOT NULL,
            expires_at timestamptz NOT NULL,
            UNIQUE (email, store_id)
        );
        CREATE INDEX ON invites (store_id);

        CREATE TABLE visitors (
            id uuid PRIMARY KEY,
            store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
            created_at timestamptz NOT NULL
        );

        CREATE TABLE customers (
            id uuid PRIMARY KEY,
            store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
            external_ref uuid NOT NULL UNIQUE REFERENCES visitors ON DELETE CASCADE,
            name text NOT NULL,
            email text,
            page_url text
        );

        CREATE TABLE conversations (
            id uuid PRIMARY KEY,
            store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
            customer_id uuid NOT NULL UNIQUE REFERENCES customers ON DELETE CASCADE,
            assignee_id uuid REFERENCES agents ON DELETE SET NULL,
            status text NOT NULL CHECK (status IN ('open', 'waiting_customer', 'closed')),
            has_critical boolean NOT NULL,
            created_at timestamptz NOT NULL,
            last_message jsonb,
            last_message_at timestamptz NOT NULL,
            last_customer_message_at timestamptz NOT NULL,
            revision integer NOT NULL,
            last_sequence integer NOT NULL,
            last_customer_sequence integer NOT NULL,
            customer_message_count integer NOT NULL,
            customer_read_sequence integer NOT NULL,
            has_unanswered_message boolean NOT NULL,
            unanswered_since timestamptz,
            is_delay_alert_raised boolean NOT NULL,
            idle_since timestamptz,
            is_idle_alert_raised boolean NOT NULL,
            outside_hours_replied_at timestamptz
        );
        -- The included columns let the Unread filter read a whole store from one index.
        CREATE INDEX ON conversations (store_id, last_message_at, id)
            INCLUDE (customer_message_count, unanswered_since);
        CREATE INDEX ON conversations (store_id, last_customer_message_at, id)
            INCLUDE (customer_message_count);
        CREATE INDEX ON conversations (store_id, created_at, id) INCLUDE (customer_message_count);
        CREATE INDEX ON conversations (store_id, unanswered_since, id)
            WHERE unanswered_since IS NOT NULL;
        CREATE INDEX ON conversations (assignee_id, store_id, last_message_at, id);

        CREATE TABLE read_states (
            conversation_id uuid REFERENCES conversations ON DELETE CASCADE,
            agent_id uuid REFERENCES agents ON DELETE CASCADE,
            read_message_count integer NOT NULL,
            last_read_at timestamptz NOT NULL,
            PRIMARY KEY (conversation_id, agent_id)
        );

        CREATE TABLE messages (
            id uuid PRIMARY KEY,
            store_id uuid NOT NULL,
            conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
            client_id uuid NOT NULL,
            sequence integer NOT NULL,
            revision integer NOT NULL,
            customer_message_count integer NOT NULL,
            sender_type text NOT NULL CHECK (sender_type IN ('customer', 'agent', 'system_auto')),
            sender_agent_id uuid REFERENCES agents ON DELETE SET NULL,
            body text CHECK (char_length(body) BETWEEN 1 AND 4000),
            attachments jsonb NOT NULL CHECK (jsonb_array_length(attachments) <= 10),
            is_note boolean NOT NULL,
            activity jsonb,
            critical_keywords text[] NOT NULL,
            created_at timestamptz NOT NULL,
            sent_at timestamptz,
            edited_at timestamptz,
            deleted boolean NOT NULL,
            pinned_at timestamptz,
            pinned_by uuid REFERENCES agents ON DELETE SET NULL,
            UNIQUE (conversation_id, sequence),
            UNIQUE (conversation_id, revision),
            UNIQUE (conversation_id, client_id, sender_agent_id)
        );
        CREATE UNIQUE INDEX ON messages (conversation_id, client_id) WHERE sender_type = 'customer';
        CREATE INDEX ON messages (conversation_id) WHERE pinned_at IS NOT NULL;

        CREATE TABLE reactions (
            message_id uuid REFERENCES messages ON DELETE CASCADE,
            agent_id uuid REFERENCES agents ON DELETE CASCADE,
            emoji text,
            created_at timestamptz NOT NULL,
            PRIMARY KEY (message_id, agent_id, emoji)
        );

        CREATE TABLE media (
            id uuid PRIMARY KEY,
            store_id uuid NOT NULL REFERENCES stores,
            uploader_agent_id uuid REFERENCES agents ON DELETE SET NULL,
            uploader_visitor_id uuid REFERENCES visitors ON DELETE SET NULL,
            message_id uuid REFERENCES messages ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
            kind text NOT NULL CHECK (kind IN ('image', 'video', 'document')),
            name text NOT NULL,
            size_bytes integer NOT NULL,
            mime text NOT NULL,
            width integer,
            height integer,
            page_count integer,
            created_at timestamptz NOT NULL,
            delete_after timestamptz
        );
        CREATE INDEX ON media (message_id);
        CREATE INDEX ON media (uploader_visitor_id, created_at);
        CREATE INDEX ON media (delete_after) WHERE delete_after IS NOT NULL;
    """)
