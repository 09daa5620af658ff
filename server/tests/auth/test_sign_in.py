import socket

import pytest
from fastapi.responses import HTMLResponse, JSONResponse

from tests.support.clients import get_error
from tests.support.database import dump_tables
from tests.support.identity_provider import generate_private_key, run_identity_provider
from tests.support.server import run_api_server


@pytest.fixture
async def provider():
    async with run_identity_provider() as provider:
        yield provider


@pytest.fixture
def settings(settings, provider):
    return settings.model_copy(update={"oidc_issuer": provider.url})


@pytest.fixture
async def invite(admin, store_id):
    form = {"email": "Jo@Example.com", "role": "agent"}
    return (await admin.post(f"/stores/{store_id}/invites", json=form)).raise_for_status().json()


async def sign_in(server, form):
    """Return the profile of the agent who signed in."""
    anonymous = await server.create_client()
    tokens = (await anonymous.post("/auth/session", json=form)).raise_for_status().json()
    client = await server.create_client(tokens["access_token"])
    return (await client.get("/me")).raise_for_status().json()


async def test_first_sign_in_creates_an_agent_without_a_store(server, provider):
    profile = await sign_in(server, provider.authorize())

    assert profile["agent"]["email"] == "jo@example.com"
    assert profile["agent"]["display_name"] == "Jo Park"
    assert profile["memberships"] == []


async def test_subject_with_a_new_email_is_the_same_agent(server, provider):
    first_profile = await sign_in(server, provider.authorize())

    profile = await sign_in(server, provider.authorize(email="new@example.com"))

    assert profile["agent"] == first_profile["agent"] | {"email": "new@example.com"}


async def test_other_subject_with_the_same_email_is_another_agent(server, provider):
    first_profile = await sign_in(server, provider.authorize())

    profile = await sign_in(server, provider.authorize(sub="subject-2"))

    assert profile["agent"]["id"] != first_profile["agent"]["id"]


@pytest.mark.parametrize("email_verified", [True, "true"])
async def test_verified_email_claims_its_invite(server, provider, store_id, invite, email_verified):
    form = provider.authorize(email="JO@example.COM", email_verified=email_verified)

    profile = await sign_in(server, form)

    assert [membership["store_id"] for membership in profile["memberships"]] == [store_id]


@pytest.mark.parametrize("email_verified", [False, "false", None])
async def test_unverified_email_claims_no_invite(server, provider, invite, email_verified):
    profile = await sign_in(server, provider.authorize(email_verified=email_verified))

    assert profile["memberships"] == []


@pytest.mark.parametrize(("email_verified", "expected_count"), [(None, 1), (False, 0)])
async def test_operator_can_trust_only_a_missing_email_verified_claim(
    settings, clock, provider, invite, email_verified, expected_count
):
    settings = settings.model_copy(update={"oidc_trust_missing_email_verified": True})

    async with run_api_server(settings, clock) as server:
        profile = await sign_in(server, provider.authorize(email_verified=email_verified))

    assert len(profile["memberships"]) == expected_count


async def test_email_is_read_from_user_info_if_the_id_token_has_none(server, provider):
    provider.user_info = {"sub": "subject-1", "email": "info@example.com"}

    profile = await sign_in(server, provider.authorize(email=None, name=None))

    assert profile["agent"]["email"] == "info@example.com"
    assert profile["agent"]["display_name"] == "info"


@pytest.mark.parametrize(
    ("verified_email", "expected_count"), [("jo@example.com", 1), ("other@example.com", 0)]
)
async def test_user_info_verifies_only_its_own_address(
    server, provider, invite, verified_email, expected_count
):
    provider.user_info = {"sub": "subject-1", "email": verified_email, "email_verified": True}

    profile = await sign_in(server, provider.authorize(email_verified=None))

    assert len(profile["memberships"]) == expected_count


async def test_name_that_is_an_email_address_loses_its_domain(server, provider):
    profile = await sign_in(server, provider.authorize(name="Jo@example.com"))

    assert profile["agent"]["display_name"] == "Jo"


async def test_user_info_of_another_subject_is_ignored(anonymous, provider):
    provider.user_info = {"sub": "subject-2", "email": "info@example.com"}

    response = await anonymous.post("/auth/session", json=provider.authorize(email=None))

    assert get_error(response) == (401, "email_missing")


@pytest.mark.parametrize(
    ("picture", "expected_url"),
    [
        ("https://example.com/jo.png", "https://example.com/jo.png"),
        ("http://example.com/jo.png", None),
        ({"data": {}}, None),
    ],
)
async def test_only_an_https_picture_becomes_the_avatar(server, provider, picture, expected_url):
    profile = await sign_in(server, provider.authorize(picture=picture))

    assert profile["agent"]["avatar_url"] == expected_url


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"aud": "another-client"}, id="audience"),
        pytest.param({"aud": "another-client", "azp": "shopbell-test"}, id="audience with azp"),
        pytest.param({"nonce": "another-nonce"}, id="nonce"),
        pytest.param({"nonce": None}, id="missing nonce"),
        pytest.param({"iss": "https://example.com"}, id="issuer"),
        pytest.param({"exp": 1_000_000_000}, id="expired"),
        pytest.param({"exp": None}, id="missing expiry"),
        pytest.param({"sub": None}, id="missing subject"),
        pytest.param({"signing_key": generate_private_key()}, id="signature"),
        pytest.param({"algorithm": "none"}, id="unsigned"),
    ],
)
async def test_invalid_id_token_is_rejected(anonymous, provider, database_url, overrides):
    response = await anonymous.post("/auth/session", json=provider.authorize(**overrides))

    assert get_error(response) == (401, "sign_in_failed")
    assert dump_tables(database_url)["agents"] == []


async def test_wrong_code_verifier_is_rejected(anonymous, provider):
    form = provider.authorize() | {"code_verifier": "another-verifier"}

    response = await anonymous.post("/auth/session", json=form)

    assert get_error(response) == (401, "sign_in_failed")


async def test_token_response_without_an_id_token_is_rejected(anonymous, provider):
    provider.token_response = JSONResponse({"access_token": "opaque", "token_type": "Bearer"})

    response = await anonymous.post("/auth/session", json=provider.authorize())

    assert get_error(response) == (401, "sign_in_failed")


@pytest.mark.parametrize("status_code", [200, 404, 502])
async def test_error_page_of_the_provider_is_a_503(anonymous, provider, status_code):
    provider.token_response = HTMLResponse("<h1>Maintenance</h1>", status_code)

    response = await anonymous.post("/auth/session", json=provider.authorize())

    assert get_error(response) == (503, "identity_provider_unavailable")


async def test_unreachable_provider_is_a_503(settings, clock, provider):
    # A port that is bound and not listening refuses connections.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        issuer = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"
        settings = settings.model_copy(update={"oidc_issuer": issuer})
        async with run_api_server(settings, clock) as server:
            anonymous = await server.create_client()

            response = await anonymous.post("/auth/session", json=provider.authorize())

    assert get_error(response) == (503, "identity_provider_unavailable")
