import os
import subprocess
import sys
from pathlib import Path
from uuid import uuid4

import psycopg
import pytest

from tests.support.database import build_database_url, dump_tables

SERVER_DIRECTORY = Path(__file__).parents[1]


@pytest.fixture
def run_command(database_url, tmp_path):
    def run_command(*arguments, database_url=database_url):
        return subprocess.run(
            [sys.executable, "-m", "shopbell", *arguments],
            cwd=tmp_path,
            env=os.environ | {"DATABASE_URL": database_url, "PYTHONPATH": str(SERVER_DIRECTORY)},
            capture_output=True,
            text=True,
        )

    return run_command


def test_migrate_leaves_a_current_database_unchanged(run_command, database_url):
    expected_tables = dump_tables(database_url)

    result = run_command("migrate")

    assert result.returncode == 0
    assert dump_tables(database_url) == expected_tables


def test_create_store_prints_the_id_and_invites_the_admin(run_command, database_url):
    result = run_command("create-store", "--name", "Fern", "--admin-email", " Sam@Example.com")

    with psycopg.connect(database_url) as connection:
        invites = connection.execute("SELECT store_id::text, email, role FROM invites").fetchall()
    assert invites == [(result.stdout.strip(), "sam@example.com", "admin")]


def test_create_store_names_an_invalid_option(run_command, database_url):
    result = run_command("create-store", "--name", "Fern", "--admin-email", "sam@")

    assert result.returncode == 1
    assert result.stderr.startswith("error: ADMIN_EMAIL")
    assert dump_tables(database_url)["stores"] == []


def test_invite_names_an_unknown_store(run_command):
    store_id = str(uuid4())

    result = run_command("invite", "--store-id", store_id, "--email", "jo@example.com")

    assert result.stderr == f"error: store_id={store_id} does not exist\n"


def test_missing_database_is_reported_in_one_line(run_command):
    result = run_command("migrate", database_url=build_database_url(f"missing_{uuid4().hex}"))

    [line] = result.stderr.splitlines()
    assert line.startswith("error: DATABASE_URL is unreachable")
