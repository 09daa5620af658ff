"""Runs the `shopbell` commands as real processes."""

import asyncio
import json
import os
import signal
import socket
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx2
from pydantic import SecretStr

SERVER_DIRECTORY = Path(__file__).parents[2]
PROCESS_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(settings):
    def format_value(value):
        if isinstance(value, SecretStr):
            return value.get_secret_value()
        return ",".join(value) if isinstance(value, list) else str(value)

    variables = {name.upper(): format_value(value) for name, value in settings if value is not None}
    return os.environ | variables | {"PYTHONPATH": str(SERVER_DIRECTORY)}


async def wait_for_result(fetch_result, timeout_seconds=PROCESS_TIMEOUT_SECONDS):
    """Return the first true result of `fetch_result`. A refused connection counts as false."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            with suppress(httpx2.TransportError):
                if result := await fetch_result():
                    return result
            await asyncio.sleep(0.1)


class CommandProcess:
    def __init__(self, arguments, settings, log_path):
        self.arguments = arguments
        self.settings = settings
        self.log_path = log_path

    async def start(self):
        with self.log_path.open("a") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "shopbell", *self.arguments),
                # Away from the checkout, a developer's .env file is not read.
                cwd=self.log_path.parent,
                env=build_environment(self.settings),
                stdout=asyncio.subprocess.DEVNULL,
                stderr=log_file,
            )

    async def stop(self, signal_number=signal.SIGTERM):
        with suppress(ProcessLookupError):
            self.process.send_signal(signal_number)
        return await asyncio.wait_for(self.process.wait(), PROCESS_TIMEOUT_SECONDS)

    def read_log_records(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]


@asynccontextmanager
async def run_command(arguments, settings, log_path):
    command = CommandProcess(arguments, settings, log_path)
    await command.start()
    try:
        yield command
    finally:
        await command.stop(signal.SIGKILL)
