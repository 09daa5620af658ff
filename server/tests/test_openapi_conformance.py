"""Sends generated requests, valid and invalid, to every route as an authorized caller."""

import asyncio
import os
from urllib.parse import parse_qs, quote, urlsplit

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from shopbell.openapi import build_openapi_document
from tests.support.identity_provider import run_identity_provider

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# A longer search: FUZZ_EXAMPLE_COUNT=300 pytest tests/test_openapi_conformance.py
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "12"))

OPERATIONS = [
    result.ok()
    for result in schemathesis.openapi.from_dict(build_openapi_document()).get_all_operations()
]


@pytest.fixture
async def settings(settings):
    async with run_identity_provider() as provider:
        yield settings.model_copy(update={"oidc_issuer": provider.url})


def insert_known_values(case, known_values):
    """Random ids would end every request at a 404, before the route's own code."""
    for parameters in (case.path_parameters, case.query, case.body):
        if isinstance(parameters, dict):
            parameters.update(
                {name: value for name, value in known_values.items() if parameters.get(name)}
            )


def send_generated_requests(operation, client, known_values):
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(st.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    def send_request(case):
        insert_known_values(case, known_values)
        headers = {"Authorization": client.headers["Authorization"]}
        case.call_and_validate(client.server.url, headers=headers, checks=CHECKS)

    send_request()


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_response_conforms_to_the_document(admin, visitor, resource_ids, operation):
    attachment = await admin.fetch_json(f"/media/{resource_ids['media_id']}/url")
    known_values = resource_ids | {
        "assignee_id": resource_ids["agent_id"],
        "emoji": quote(resource_ids["emoji"]),
        "token": parse_qs(urlsplit(attachment["url"]).query)["token"][0],
        "visitor_ref": visitor.visitor_ref,
    }
    client = visitor if operation.path.startswith("/widget/") else admin

    # Hypothesis is synchronous, and the server under test runs in this event loop.
    await asyncio.to_thread(send_generated_requests, operation, client, known_values)
