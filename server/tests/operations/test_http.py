"""The middleware: transport security, CORS, body limits and error responses."""

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect
from websockets.exceptions import InvalidStatus

DASHBOARD_ORIGIN = "https://dashboard.example.com"
STORE_ORIGIN = "https://shop.example.com"
REMOTE_ADDRESS = "203.0.113.7"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"cors_origins": [DASHBOARD_ORIGIN]})


@pytest.fixture
async def client(server):
    return await server.create_client()


def build_proxy_headers(scheme):
    return {"X-Forwarded-For": REMOTE_ADDRESS, "X-Forwarded-Proto": scheme}


async def test_plain_http_from_another_machine_is_refused(agent):
    response = await agent.get("/me", headers=build_proxy_headers("http"))

    assert (response.status_code, response.json()["code"]) == (403, "https_required")


async def test_plain_socket_from_another_machine_is_refused(server):
    url = server.url.replace("http", "ws") + "/ws"

    with pytest.raises(InvalidStatus, match="403"):
        await connect(url, additional_headers=build_proxy_headers("http"))


async def test_health_probe_needs_no_tls(client):
    response = await client.get("/health/live", headers=build_proxy_headers("http"))

    assert response.status_code == 200


async def test_https_through_a_proxy_gets_hsts(agent):
    response = await agent.get("/me", headers=build_proxy_headers("https"))

    assert response.status_code == 200
    assert response.headers["Strict-Transport-Security"] == "max-age=31536000"


@pytest.mark.parametrize(
    ("path", "origin", "expected_status_code"),
    [
        ("/widget/messages", STORE_ORIGIN, 200),
        ("/widget/media", STORE_ORIGIN, 200),
        ("/media/1/thumbnail", STORE_ORIGIN, 200),
        ("/media/1/url", STORE_ORIGIN, 400),
        ("/media", STORE_ORIGIN, 400),
        ("/me", STORE_ORIGIN, 400),
        ("/me", DASHBOARD_ORIGIN, 200),
    ],
)
async def test_preflight_admits_store_sites_only_to_public_routes(
    client, path, origin, expected_status_code
):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization",
    }

    assert (await client.options(path, headers=headers)).status_code == expected_status_code


async def generate_chunks():
    for _ in range(257):
        yield b" " * 1024


@pytest.mark.parametrize("is_chunked", [False, True])
async def test_json_body_over_256_kb_is_refused_with_the_limit(visitor, is_chunked):
    content = generate_chunks() if is_chunked else b" " * (256 * 1024 + 1)

    response = await visitor.post("/widget/messages", content=content)

    assert response.status_code == 413
    assert response.json() == {
        "code": "payload_too_large",
        "detail": "the body exceeds max_size_bytes=262144",
    }


async def test_unexpected_exception_is_a_json_500_that_a_browser_can_read(
    server, agent, conversation_id
):
    async with server.begin_transaction() as session:
        await session.execute(text("UPDATE conversations SET last_message = '{}'"))

    response = await agent.get(
        f"/conversations/{conversation_id}", headers={"Origin": DASHBOARD_ORIGIN}
    )

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert response.headers["X-Request-ID"] in response.json()["detail"]
    assert response.headers["Access-Control-Allow-Origin"] == DASHBOARD_ORIGIN


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-17", True), ('a" b', False)])
async def test_request_id_of_the_proxy_is_kept_if_well_formed(client, request_id, is_kept):
    response = await client.get("/health/live", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) == is_kept


async def test_readiness_is_degraded_before_any_worker_has_run(client):
    response = await client.get("/health/ready")

    assert response.json() == {"status": "degraded", "worker_last_run_at": None}


async def test_readiness_fails_without_the_listener(server, client):
    server.context.hub.stop_listening()

    response = await client.get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "listener_unavailable")
