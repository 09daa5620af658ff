"""Walks every route of the OpenAPI document. A new route fails here until it is classified."""

import pytest

from shopbell.openapi import build_openapi_document
from shopbell.stores.models import Role
from tests.support.clients import get_error
from tests.support.database import dump_tables
from tests.support.files import build_image
from tests.support.resources import FORM

ROUTES = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in build_openapi_document()["paths"].items()
    for method, operation in operations.items()
}

PUBLIC_ROUTES = [
    "create_session",
    "create_visitor_session",
    "get_liveness",
    "get_readiness",
    "refresh_session",
]
SIGNED_URL_ROUTES = ["download_media", "download_thumbnail", "render_pdf_page"]
# These act on the caller's own data and take no id of anyone else's.
VISITOR_ROUTES = [
    "erase_visitor",
    "list_visitor_messages",
    "mark_messages_seen",
    "send_visitor_message",
    "upload_visitor_media",
]
ACCOUNT_ROUTES = [
    "create_deletion_request",
    "delete_session",
    "get_profile",
    "list_time_zones",
    "register_device",
]
MEMBER_ROUTES = [
    "add_reaction",
    "create_quick_reply",
    "delete_message",
    "delete_quick_reply",
    "edit_message",
    "get_conversation",
    "get_store_settings",
    "list_alerts",
    "list_auto_replies",
    "list_conversations",
    "list_erased_conversations",
    "list_media_messages",
    "list_members",
    "list_messages",
    "list_pinned_messages",
    "list_quick_replies",
    "mark_alert_read",
    "mark_all_alerts_read",
    "mark_conversation_read",
    "mark_inbox_read",
    "pin_message",
    "remove_reaction",
    "renew_media_url",
    "save_quick_reply",
    "search_store",
    "send_message",
    "unpin_message",
    "update_assignee",
    "update_membership",
    "update_quick_reply",
    "update_status",
    "upload_media",
]
ADMIN_ROUTES = [
    "cancel_invite",
    "create_auto_reply",
    "create_invite",
    "delete_auto_reply",
    "erase_customer",
    "list_invites",
    "replace_auto_reply",
    "revoke_member",
    "update_member",
    "update_store_settings",
]


async def call_route(client, name, resource_ids):
    method, path = ROUTES[name]
    is_upload = name.startswith("upload_")
    return await client.request(
        method,
        path.format(**resource_ids),
        params={
            "store_id": resource_ids.get("store_id"),
            "query": "refund",
            "since": "2027-01-11T12:00:00Z",
        },
        json=None if is_upload else FORM,
        files={"file": ("photo.jpg", build_image())} if is_upload else None,
    )


def test_every_route_is_classified_once():
    classified_routes = (
        PUBLIC_ROUTES
        + SIGNED_URL_ROUTES
        + VISITOR_ROUTES
        + ACCOUNT_ROUTES
        + MEMBER_ROUTES
        + ADMIN_ROUTES
    )

    assert sorted(classified_routes) == sorted(ROUTES)


@pytest.mark.parametrize("name", MEMBER_ROUTES + ADMIN_ROUTES)
async def test_store_route_admits_only_an_active_member(
    server, store_id, anonymous, visitor, admin, resource_ids, database_url, name
):
    revoked_admin = await server.create_agent(store_id, role=Role.ADMIN, active=False)
    outsider = await server.create_agent(await server.create_store(), role=Role.ADMIN)
    expected_tables = dump_tables(database_url)

    async def call_as(client):
        return await call_route(client, name, resource_ids)

    assert get_error(await call_as(anonymous)) == (401, "token_missing")
    assert get_error(await call_as(visitor)) == (401, "token_invalid")
    assert get_error(await call_as(revoked_admin)) == (403, "membership_revoked")
    assert (await call_as(outsider)).status_code == 404
    assert dump_tables(database_url) == expected_tables
    assert (await call_as(admin)).is_success


async def test_admin_routes_refuse_an_agent(agent, resource_ids):
    errors = {name: get_error(await call_route(agent, name, resource_ids)) for name in ADMIN_ROUTES}

    assert errors == dict.fromkeys(ADMIN_ROUTES, (403, "admin_required"))


async def test_id_of_another_store_is_not_found_under_the_own_store(server, resource_ids):
    outsider = await server.create_agent(await server.create_store(), role=Role.ADMIN)
    names = [
        name
        for name, (_, path) in ROUTES.items()
        # save_quick_reply creates the caller's own reply if the id is unknown.
        if path.startswith("/stores/") and path.count("{") > 1 and name != "save_quick_reply"
    ]
    resource_ids["store_id"] = outsider.store_id

    statuses = {
        name: (await call_route(outsider, name, resource_ids)).status_code for name in names
    }

    assert statuses == dict.fromkeys(names, 404)


@pytest.mark.parametrize("name", ACCOUNT_ROUTES)
async def test_account_route_requires_an_agent_token(anonymous, visitor, name):
    assert get_error(await call_route(anonymous, name, {})) == (401, "token_missing")
    assert get_error(await call_route(visitor, name, {})) == (401, "token_invalid")


@pytest.mark.parametrize("name", VISITOR_ROUTES)
async def test_visitor_route_requires_a_visitor_token(anonymous, admin, name):
    assert get_error(await call_route(anonymous, name, {})) == (401, "token_missing")
    assert get_error(await call_route(admin, name, {})) == (401, "token_invalid")


@pytest.mark.parametrize("name", SIGNED_URL_ROUTES)
async def test_file_route_requires_a_signed_url(anonymous, visitor, admin, resource_ids, name):
    for client in [anonymous, visitor, admin]:
        assert (await call_route(client, name, resource_ids)).status_code == 401
