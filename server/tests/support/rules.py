"""Arrange and read steps that the tests of rules, alerts and mail share."""

import json
from pathlib import Path

import pytest

CASE_DIRECTORY = Path(__file__).parents[1] / "rules" / "cases"


def load_cases(file_name):
    """Return the model-labelled cases of a JSON file as pytest parameters."""
    cases = json.loads((CASE_DIRECTORY / file_name).read_text("utf-8"))
    return [pytest.param(case, id=case["name"]) for case in cases]


async def update_settings(admin, **fields):
    response = await admin.patch(f"/stores/{admin.store_id}/settings", json=fields)
    return response.raise_for_status().json()


async def assign_conversation(caller, conversation_id, assignee):
    (await caller.update_assignee(conversation_id, assignee.agent_id)).raise_for_status()


async def update_status(agent, conversation_id, status):
    (await agent.update_status(conversation_id, status)).raise_for_status()


async def revoke_member(admin, member):
    (await admin.delete(f"/stores/{admin.store_id}/members/{member.agent_id}")).raise_for_status()


async def disable_pushes(agent):
    form = {"push_enabled": False}
    (await agent.patch(f"/stores/{agent.store_id}/membership", json=form)).raise_for_status()


async def create_invite(admin, email="lee@example.com", role="agent"):
    form = {"email": email, "role": role}
    response = await admin.post(f"/stores/{admin.store_id}/invites", json=form)
    return response.raise_for_status().json()


async def fetch_alert_page(agent, **query):
    return await agent.fetch_json(f"/stores/{agent.store_id}/alerts", **query)


async def fetch_alerts(agent):
    return (await fetch_alert_page(agent))["items"]


async def receive_events_of_type(socket, event_type):
    return [event for event in await socket.receive_pending_events() if event["type"] == event_type]


async def receive_updated_resources(socket):
    return [event["resource"] for event in await receive_events_of_type(socket, "store.updated")]
