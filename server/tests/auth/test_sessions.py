import asyncio
from datetime import timedelta

import jwt
import pytest

from shopbell.auth.tokens import Audience, TokenCodec
from tests.support.clients import get_error
from tests.support.database import dump_tables


async def post_refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refresh_token": refresh_token})


async def rotate_token(client, refresh_token):
    return (await post_refresh(client, refresh_token)).raise_for_status().json()["refresh_token"]


@pytest.fixture
async def refreshed_client(server, agent):
    tokens = (await post_refresh(agent, agent.refresh_token)).json()
    return await server.create_client(tokens["access_token"])


async def test_refresh_returns_an_access_token_of_the_same_agent(agent, refreshed_client):
    assert (await refreshed_client.get("/me")).json()["agent"]["id"] == agent.agent_id


async def test_access_token_expires_after_15_minutes(refreshed_client, clock):
    clock.advance(minutes=15)

    assert get_error(await refreshed_client.get("/me")) == (401, "token_expired")


async def test_refresh_can_be_retried_after_a_lost_response(agent):
    await rotate_token(agent, agent.refresh_token)

    successor = await rotate_token(agent, agent.refresh_token)

    assert (await post_refresh(agent, successor)).status_code == 200


async def test_retry_invalidates_the_successor_that_was_lost(agent):
    lost_successor = await rotate_token(agent, agent.refresh_token)

    await rotate_token(agent, agent.refresh_token)

    assert get_error(await post_refresh(agent, lost_successor)) == (401, "session_ended")


async def test_reuse_after_the_successor_was_used_ends_the_session(agent):
    newest_token = await rotate_token(agent, await rotate_token(agent, agent.refresh_token))

    response = await post_refresh(agent, agent.refresh_token)

    assert get_error(response) == (401, "session_ended")
    assert get_error(await post_refresh(agent, newest_token)) == (401, "session_ended")
    assert get_error(await agent.get("/me")) == (401, "session_ended")


async def test_parallel_refreshes_leave_one_valid_successor(agent):
    successors = await asyncio.gather(*(rotate_token(agent, agent.refresh_token) for _ in range(5)))

    responses = [await post_refresh(agent, successor) for successor in successors]

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


async def test_session_ends_after_30_days_unused(agent, clock):
    clock.advance(days=30)

    assert get_error(await post_refresh(agent, agent.refresh_token)) == (401, "session_ended")


async def test_refresh_extends_the_session(agent, clock):
    clock.advance(days=29)
    successor = await rotate_token(agent, agent.refresh_token)
    clock.advance(days=29)

    assert (await post_refresh(agent, successor)).status_code == 200


async def test_sign_out_invalidates_both_tokens(agent):
    await agent.delete("/auth/session")

    assert get_error(await agent.get("/me")) == (401, "session_ended")
    assert get_error(await post_refresh(agent, agent.refresh_token)) == (401, "session_ended")


async def test_refresh_token_is_not_stored_in_plain_text(agent, database_url):
    stored_text = str(dump_tables(database_url))

    assert agent.refresh_token not in stored_text
    assert agent.refresh_token.encode().hex() not in stored_text


@pytest.mark.parametrize("audience", [Audience.VISITOR, Audience.MEDIA])
async def test_token_of_another_audience_is_rejected(server, agent, clock, audience):
    token = server.context.tokens.encode_token(
        audience, subject_id=agent.session_id, expires_at=clock.get_time() + timedelta(hours=1)
    )
    client = await server.create_client(token)

    assert get_error(await client.get("/me")) == (401, "token_invalid")


async def test_token_signed_with_another_key_is_rejected(server, agent, clock):
    token = TokenCodec(secret_key="another-key" * 4, clock=clock).encode_token(
        Audience.AGENT, subject_id=agent.session_id, expires_at=clock.get_time() + timedelta(days=1)
    )
    client = await server.create_client(token)

    assert get_error(await client.get("/me")) == (401, "token_invalid")


async def test_unsigned_token_is_rejected(server, agent):
    claims = {"aud": "agent", "sub": str(agent.session_id), "exp": 2**32}
    client = await server.create_client(jwt.encode(claims, None, "none"))

    assert get_error(await client.get("/me")) == (401, "token_invalid")


async def test_profile_omits_a_revoked_membership(server, agent, store_id):
    await server.add_membership(await server.create_store(), agent.agent_id, active=False)

    profile = await agent.fetch_json("/me")

    assert [membership["store_id"] for membership in profile["memberships"]] == [store_id]
