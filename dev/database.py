"""Database administration for `npm run dev` and the end-to-end tests.

It connects through psycopg so that DATABASE_URL means exactly what it means to the server.
"""

import os
import sys

import psycopg
import typer
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5

cli = typer.Typer()


def connect(database_name: str | None = None) -> psycopg.Connection:
    return psycopg.connect(
        os.environ["DATABASE_URL"],
        dbname=database_name,
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def get_database_name() -> str:
    database_name = conninfo_to_dict(os.environ["DATABASE_URL"]).get("dbname")
    if not database_name:
        sys.exit("DATABASE_URL has no database name")
    return str(database_name)


@cli.command()
def create() -> None:
    """Create the database of DATABASE_URL unless it exists."""
    database_name = get_database_name()
    with connect("postgres") as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


@cli.command()
def drop() -> None:
    """Drop the database of DATABASE_URL."""
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect("postgres") as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name())))


@cli.command()
def find_store(name: str) -> None:
    """Print the id of the oldest store called `name`, or nothing if there is none."""
    with connect() as connection:
        query = "SELECT id FROM stores WHERE name = %s ORDER BY created_at LIMIT 1"
        for (store_id,) in connection.execute(query, [name]):
            print(store_id)


if __name__ == "__main__":
    try:
        cli()
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
