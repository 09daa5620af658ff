import pytest

from tests.support.rules import receive_updated_resources, update_settings


async def test_new_store_has_the_default_settings(agent, store_id):
    assert await agent.fetch_json(f"/stores/{store_id}/settings") == {
        "store_id": store_id,
        "agent_delay_minutes": 10,
        "customer_idle_minutes": 60,
        "keywords": [],
        "dashboard_url": None,
    }


async def test_omitted_fields_keep_their_values(admin, agent, store_id):
    original = await update_settings(admin, keywords=["scam"], dashboard_url="https://example.com")

    await update_settings(admin, agent_delay_minutes=1440)

    settings = await agent.fetch_json(f"/stores/{store_id}/settings")
    assert settings == original | {"agent_delay_minutes": 1440}


async def test_agent_cannot_change_settings(agent, store_id):
    response = await agent.patch(f"/stores/{store_id}/settings", json={"keywords": ["scam"]})

    assert (response.status_code, response.json()["code"]) == (403, "admin_required")


async def test_change_is_published_to_members(admin, agent):
    socket = await agent.subscribe()

    await update_settings(admin, customer_idle_minutes=5)

    assert await receive_updated_resources(socket) == ["settings"]


async def test_pasted_keywords_are_cleaned(admin):
    settings = await update_settings(admin, keywords=[" refund,money   back；REFUND\n", "a\x00b"])

    assert settings["keywords"] == ["refund", "money back", "ab"]


async def test_keyword_limits_apply_after_cleaning(admin):
    keywords = [f"{index:050}" for index in range(200)]

    settings = await update_settings(admin, keywords=[", ".join(keywords), *keywords])

    assert settings["keywords"] == keywords


@pytest.mark.parametrize("blank_url", [None, " "])
async def test_blank_dashboard_url_removes_it(admin, blank_url):
    await update_settings(admin, dashboard_url="https://example.com/admin")

    assert (await update_settings(admin, dashboard_url=blank_url))["dashboard_url"] is None


@pytest.mark.parametrize(
    ("form", "expected_detail"),
    [
        ({"agent_delay_minutes": 0}, "between 1 and 1440"),
        ({"agent_delay_minutes": 1441}, "between 1 and 1440"),
        ({"customer_idle_minutes": 4}, "between 5 and 10080"),
        ({"customer_idle_minutes": 10081}, "between 5 and 10080"),
        ({"keywords": ["x" * 51]}, "max_length=50"),
        ({"keywords": [str(index) for index in range(201)]}, "max_count=200"),
        ({"dashboard_url": "http://example.com"}, "https://"),
        ({"dashboard_url": "example.com/admin"}, "https://"),
        ({"dashboard_url": "https://"}, "valid URL"),
    ],
)
async def test_invalid_setting_names_its_limit(admin, store_id, form, expected_detail):
    response = await admin.patch(f"/stores/{store_id}/settings", json=form)

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]


async def test_time_zones_have_their_current_offset(agent):
    items = (await agent.fetch_json("/time-zones"))["items"]

    offsets = {item["name"]: item["utc_offset_minutes"] for item in items}
    assert (offsets["UTC"], offsets["Asia/Kolkata"], offsets["America/New_York"]) == (0, 330, -300)
