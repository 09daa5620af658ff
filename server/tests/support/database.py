import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import event, make_url

from shopbell.migrate import upgrade_database


def build_database_url(database_name):
    server_url = make_url(os.environ.get("DATABASE_URL") or "postgresql:///shopbell")
    url = server_url.set(database=database_name).render_as_string(hide_password=False)
    # SQLAlchemy leaves a space in the password unescaped, which libpq rejects.
    return url.replace(" ", "%20")


@contextmanager
def create_temporary_database(options="", revision="head"):
    """Yield the URL of a migrated database on the server of DATABASE_URL, then drop it."""
    name = f"shopbell_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} {options}")
        try:
            upgrade_database(build_database_url(name), revision)
            yield build_database_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


def list_table_names(connection):
    rows = connection.execute(
        "SELECT tablename FROM pg_tables"
        " WHERE schemaname = 'public' AND tablename <> 'alembic_version' ORDER BY tablename"
    )
    return [name for (name,) in rows]


def truncate_tables(database_url):
    with psycopg.connect(database_url) as connection:
        # TRUNCATE rewrites every table's and index's file, which is slower for a few rows.
        # Foreign keys are checked at the end of the statement, so the order does not matter.
        deletions = [
            f"deleted_{name} AS (DELETE FROM {name})" for name in list_table_names(connection)
        ]
        connection.execute(f"WITH {', '.join(deletions)} SELECT")


@contextmanager
def record_statements(engine):
    """Yield a list that collects the SQL that `engine` executes. The Engine class means all."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)


def dump_tables(database_url):
    """Return every row as text, by table name."""
    with psycopg.connect(database_url) as connection:
        return {
            name: sorted(row for (row,) in connection.execute(f"SELECT t::text FROM {name} t"))
            for name in list_table_names(connection)
        }
