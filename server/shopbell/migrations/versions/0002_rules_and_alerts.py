"""Auto-replies, alerts, devices and queued mail."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("""
        ALTER TABLE messages ADD COLUMN critical_ranges jsonb NOT NULL DEFAULT '[]';

        CREATE INDEX ON conversations (store_id, unanswered_since)
            WHERE unanswered_since IS NOT NULL AND NOT is_delay_alert_raised;
        CREATE INDEX ON conversations (store_id, idle_since)
            WHERE idle_since IS NOT NULL AND NOT is_idle_alert_raised;

        CREATE TABLE auto_replies (
            id uuid PRIMARY KEY,
            store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
            trigger text NOT NULL CHECK (trigger IN ('first_message', 'outside_hours', 'keyword')),
            keyword text CHECK ((keyword IS NOT NULL) = (trigger = 'keyword')),
            hours jsonb CHECK ((hours IS NOT NULL) = (trigger = 'outside_hours')),
            body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
            active boolean NOT NULL,
            created_at timestamptz NOT NULL
        );
        CREATE INDEX ON auto_replies (store_id);

        CREATE TABLE alerts (
            id uuid PRIMARY KEY,
            store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
            conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
            agent_id uuid REFERENCES agents ON DELETE CASCADE,
            kind text NOT NULL CHECK (kind IN ('agent_delay', 'customer_idle', 'critical')),
            message_id uuid REFERENCES messages ON DELETE CASCADE,
            customer_message_count integer NOT NULL,
            minutes integer CHECK ((minutes IS NULL) = (kind = 'critical')),
            timer_started_at timestamptz CHECK ((timer_started_at IS NULL) = (kind = 'critical')),
            created_at timestamptz NOT NULL,
            UNIQUE (conversation_id, kind, timer_started_at)
        );
        CREATE INDEX ON alerts (agent_id);
        CREATE INDEX ON alerts (message_id);

        CREATE TABLE alert_recipients (
            alert_id uuid REFERENCES alerts ON DELETE CASCADE,
            agent_id uuid REFERENCES agents ON DELETE CASCADE,
            store_id uuid NOT NULL,
            created_at timestamptz NOT NULL,
            read boolean NOT NULL,
            mail_due_at timestamptz,
            PRIMARY KEY (alert_id, agent_id)
        );
        CREATE INDEX ON alert_recipients (agent_id, store_id, created_at, alert_id);
        CREATE INDEX ON alert_recipients (agent_id, store_id) WHERE NOT read;
        CREATE INDEX ON alert_recipients (agent_id, mail_due_at) WHERE mail_due_at IS NOT NULL;

        CREATE TABLE devices (
            session_id uuid PRIMARY KEY REFERENCES agent_sessions ON DELETE CASCADE,
            push_token text NOT NULL,
            platform text NOT NULL CHECK (platform IN ('android', 'ios', 'web')),
            updated_at timestamptz NOT NULL
        );

        CREATE TABLE queued_mails (
            id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
            invite_id uuid UNIQUE REFERENCES invites ON DELETE CASCADE,
            agent_id uuid UNIQUE REFERENCES agents ON DELETE CASCADE,
            email text,
            attempt_count integer NOT NULL DEFAULT 0,
            next_attempt_at timestamptz NOT NULL,
            created_at timestamptz NOT NULL,
            CHECK (num_nonnulls(invite_id, agent_id, email) = 1)
        );
        CREATE INDEX ON queued_mails (next_attempt_at);
    """)
