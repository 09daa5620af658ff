"""Invalid input gets a 4xx response with a code, and changes nothing."""

import base64
import json
from uuid import uuid4

import pytest

from tests.support.clients import get_error
from tests.support.database import dump_tables

UNKNOWN_ID = str(uuid4())
INBOX = "/stores/{store_id}/conversations"
CONVERSATION = "/conversations/{conversation_id}"
MESSAGES = CONVERSATION + "/messages"
INVALID_REQUEST = (422, "invalid_request")


def build_cursor(**fields):
    cursor = {"segment_index": 0, "time": "2027-01-11T12:00:00Z", "id": UNKNOWN_ID} | fields
    return base64.urlsafe_b64encode(json.dumps(cursor).encode()).decode()


def build_message(**fields):
    return {"client_id": UNKNOWN_ID, "body": "Hello"} | fields


AGENT_REQUESTS = {
    "malformed id": ("GET", "/conversations/1", None, INVALID_REQUEST),
    "unknown id": ("GET", f"/conversations/{UNKNOWN_ID}", None, (404, "conversation_not_found")),
    "unknown route": ("GET", "/unknown", None, (404, "not_found")),
    "unknown sort": ("GET", INBOX + "?sort=random", None, INVALID_REQUEST),
    "limit": ("GET", INBOX + "?limit=101", None, INVALID_REQUEST),
    "malformed cursor": ("GET", INBOX + "?cursor=é%00", None, (422, "invalid_cursor")),
    "cursor of another sort": (
        "GET",
        f"{INBOX}?cursor={build_cursor(segment_index=1)}",
        None,
        (422, "invalid_cursor"),
    ),
    "cursor time": (
        "GET",
        f"{INBOX}?cursor={build_cursor(time='0001-01-01T00:00:00+23:00')}",
        None,
        (422, "invalid_cursor"),
    ),
    "blank search": ("GET", "/stores/{store_id}/search?query=%00+", None, INVALID_REQUEST),
    "integer overflow": ("GET", f"{MESSAGES}?after={2**31}", None, INVALID_REQUEST),
    "two positions": ("GET", MESSAGES + "?after=1&before_sequence=1", None, INVALID_REQUEST),
    "only NUL": ("POST", MESSAGES, build_message(body="\x00"), (422, "message_empty")),
    "surrogate": ("POST", MESSAGES, build_message(body="\ud83d"), INVALID_REQUEST),
    "body type": ("POST", MESSAGES, build_message(body=["Hello"]), INVALID_REQUEST),
    "client_id": ("POST", MESSAGES, build_message(client_id="1"), INVALID_REQUEST),
    "unknown attachment": (
        "POST",
        MESSAGES,
        build_message(attachments=[{"id": UNKNOWN_ID}]),
        (422, "upload_expired"),
    ),
    "11 attachments": (
        "POST",
        MESSAGES,
        build_message(attachments=[{"id": UNKNOWN_ID}] * 11),
        (422, "too_many_attachments"),
    ),
    "blank edit": ("PATCH", "/messages/{message_id}", {"body": " "}, (422, "message_empty")),
    "long edit": (
        "PATCH",
        "/messages/{message_id}",
        {"body": "x" * 4001},
        (422, "message_too_long"),
    ),
    "unknown status": ("PUT", CONVERSATION + "/status", {"status": "done"}, INVALID_REQUEST),
    "unknown sequence": (
        "PUT",
        CONVERSATION + "/read-state",
        {"sequence": 99},
        (422, "invalid_sequence"),
    ),
    "non-ASCII credential": ("POST", "/auth/refresh", {"refresh_token": "é"}, INVALID_REQUEST),
    "unknown refresh token": (
        "POST",
        "/auth/refresh",
        {"refresh_token": "unknown\x00"},
        (401, "session_ended"),
    ),
}


@pytest.mark.parametrize(
    ("method", "path", "form", "expected_error"), AGENT_REQUESTS.values(), ids=AGENT_REQUESTS
)
async def test_invalid_agent_request(
    agent, agent_message, database_url, method, path, form, expected_error
):
    url = path.format(
        store_id=agent.store_id,
        conversation_id=agent_message["conversation_id"],
        message_id=agent_message["id"],
    )
    expected_tables = dump_tables(database_url)

    response = await agent.request(
        method, url, content=json.dumps(form), headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == expected_error
    assert dump_tables(database_url) == expected_tables


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"text": None}, "message_empty"),
        ({"text": "x" * 4001}, "message_too_long"),
        ({"visitor_name": "x" * 101}, "invalid_request"),
        ({"visitor_email": "maya@"}, "invalid_request"),
        ({"page_url": "javascript:void(0)"}, "invalid_request"),
        ({"sent_at": "yesterday"}, "invalid_request"),
        ({"sent_at": "0001-01-01T00:00:00+10:00"}, "invalid_request"),
        ({"sent_at": "9999-12-31T23:59:59-10:00"}, "invalid_request"),
    ],
)
async def test_invalid_inbound_message(visitor, database_url, fields, expected_code):
    expected_tables = dump_tables(database_url)

    response = await visitor.post_message(**fields)

    assert get_error(response) == (422, expected_code)
    assert dump_tables(database_url) == expected_tables


@pytest.mark.parametrize("content", [b"", b"{", b"\xff\xfe\x00", b"[" * 100_000], ids=len)
async def test_malformed_json(visitor, content):
    response = await visitor.post(
        "/widget/messages", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) in [INVALID_REQUEST, (400, "bad_request")]
