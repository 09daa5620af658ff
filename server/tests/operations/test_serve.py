"""`shopbell serve` as a real process, through real TLS."""

import asyncio
import json
import signal
import ssl
from types import SimpleNamespace
from urllib.parse import urlsplit

import httpx2
import pytest
import trustme
from sqlalchemy import text
from websockets.asyncio.client import connect

from shopbell.clock import Clock
from tests.support.files import upload_file
from tests.support.processes import find_free_port, run_command, wait_for_result

REMOTE_ADDRESS = "203.0.113.7"


@pytest.fixture
def clock():
    """The process under test validates tokens against the real time."""
    return Clock()


@pytest.fixture
def trusted_proxies():
    return ["127.0.0.1"]


@pytest.fixture
async def api(settings, agent, trusted_proxies, tmp_path):
    authority, ssl_context = trustme.CA(), ssl.create_default_context()
    authority.configure_trust(ssl_context)
    pem_path = tmp_path / "server.pem"
    authority.issue_cert("127.0.0.1").private_key_and_cert_chain_pem.write_to_path(pem_path)
    port = find_free_port()
    arguments = [
        "serve",
        f"--port={port}",
        f"--tls-certificate={pem_path}",
        f"--tls-key={pem_path}",
    ]
    settings = settings.model_copy(
        update={"log_level": "DEBUG", "trusted_proxies": trusted_proxies}
    )
    headers = {"Authorization": agent.headers["Authorization"]}

    async with (
        run_command(arguments, settings, tmp_path / "api.log") as process,
        httpx2.AsyncClient(
            base_url=f"https://127.0.0.1:{port}", verify=ssl_context, headers=headers, timeout=30
        ) as client,
    ):

        async def is_ready():
            return (await client.get("/health/ready")).is_success

        await wait_for_result(is_ready)
        async with connect(
            f"wss://127.0.0.1:{port}/ws", ssl=ssl_context, additional_headers=headers
        ) as socket:
            await socket.send(json.dumps({"type": "subscribe", "store_id": agent.store_id}))
            await socket.recv()
            yield SimpleNamespace(process=process, client=client, socket=socket)


async def stop_api(api):
    # An idle client does not answer the TLS shutdown, and the server would wait for it.
    await api.client.aclose()
    await api.process.stop()


async def test_message_travels_over_https_and_wss(conversation_id, api):
    response = await api.client.post(
        f"/conversations/{conversation_id}/messages",
        json={"client_id": conversation_id, "body": "Encrypted"},
    )

    assert json.loads(await api.socket.recv())["message"]["body"] == "Encrypted"
    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_address"),
    [(["127.0.0.0/8"], REMOTE_ADDRESS), (["192.0.2.1"], "127.0.0.1")],
    ids=["trusted", "untrusted"],
)
async def test_client_address_comes_only_from_a_trusted_proxy(api, expected_address):
    headers = {"X-Forwarded-For": f"198.51.100.1, {REMOTE_ADDRESS}"}
    response = await api.client.get("/me", headers=headers)
    await stop_api(api)

    records_by_id = {record.get("request_id"): record for record in api.process.read_log_records()}
    record = records_by_id[response.headers["X-Request-ID"]]
    assert (record["path"], record["client_address"]) == ("/me", expected_address)


async def test_log_has_no_token_signed_url_or_message_text(api, server, agent, conversation_id):
    url = urlsplit((await upload_file(agent))["url"])
    form = {"client_id": conversation_id, "body": "confidential text"}
    await api.client.get(f"{url.path}?{url.query}")
    await api.client.post(f"/conversations/{conversation_id}/messages", json=form)
    await api.client.get(f"/stores/{agent.store_id}/search", params={"query": "confidential"})
    # The validation error that this causes quotes the preview.
    async with server.begin_transaction() as session:
        await session.execute(text("""UPDATE conversations SET last_message = '"confidential"'"""))
    await api.client.get(f"/conversations/{conversation_id}")
    await stop_api(api)

    log = api.process.log_path.read_text()
    assert "ValidationError" in log
    secrets = ["confidential", url.query.removeprefix("token="), agent.headers["Authorization"][7:]]
    assert [secret for secret in secrets if secret in log] == []


async def test_shutdown_closes_sockets_and_finishes_a_request_in_progress(api, agent):
    has_started = asyncio.Event()

    async def generate_body():
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nHello'
        has_started.set()
        await api.socket.wait_closed()
        yield b"\r\n--b--\r\n"

    upload = asyncio.create_task(
        api.client.post(
            f"/media?store_id={agent.store_id}",
            content=generate_body(),
            headers={"Content-Type": "multipart/form-data; boundary=b"},
        )
    )
    await has_started.wait()
    await (await api.socket.ping())

    await api.process.stop(signal.SIGTERM)

    assert ((await upload).status_code, api.socket.close_code) == (201, 1012)


async def test_frame_over_16_kb_closes_the_socket(api):
    await api.socket.send("x" * (16 * 1024 + 1))

    await api.socket.wait_closed()
    assert api.socket.close_code == 1009
