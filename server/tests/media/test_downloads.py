from io import BytesIO
from urllib.parse import quote

import pytest
from PIL import Image

from tests.support import files
from tests.support.files import download_url, upload_file


def build_page_url(attachment, page_number):
    return attachment["url"].replace("?", f"/pages/{page_number}?")


@pytest.fixture
async def message(agent, conversation_id):
    return await agent.send_message(conversation_id, attachments=[await upload_file(agent)])


@pytest.fixture
def attachment(message):
    return message["attachments"][0]


async def test_signed_url_needs_no_bearer_token(server, attachment):
    response = await download_url(await server.create_client(), attachment["url"])

    assert response.content == files.build_image()


async def test_download_forbids_content_sniffing(agent, attachment):
    response = await download_url(agent, attachment["url"])

    assert response.headers["X-Content-Type-Options"] == "nosniff"


async def test_range_returns_those_bytes(agent, attachment):
    response = await download_url(agent, attachment["url"], headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, files.build_image()[10:20])


async def test_document_name_is_encoded_in_content_disposition(agent):
    name = '請求書 "1"; x=y.txt'
    attachment = await upload_file(agent, name, b"Total: 12")

    response = await download_url(agent, attachment["url"])

    assert response.headers["Content-Disposition"] == f"attachment; filename*=utf-8''{quote(name)}"


async def test_token_of_another_file_is_refused(agent, attachment):
    other = await upload_file(agent)

    response = await download_url(agent, other["url"].replace(other["id"], attachment["id"]))

    assert (response.status_code, response.json()["code"]) == (401, "token_invalid")


async def test_url_expires_within_two_days(agent, attachment, clock):
    clock.advance(days=2)

    response = await download_url(agent, attachment["url"])

    assert (response.status_code, response.json()["code"]) == (401, "token_expired")


async def test_colleague_renews_an_expired_url(colleague, attachment, clock):
    clock.advance(days=2)

    renewed = await colleague.fetch_json(f"/media/{attachment['id']}/url")

    assert (await download_url(colleague, renewed["url"])).status_code == 200


async def test_agent_of_another_store_cannot_renew_a_url(server, attachment):
    outsider = await server.create_agent(await server.create_store("Other"))

    assert (await outsider.get(f"/media/{attachment['id']}/url")).status_code == 404


async def test_colleague_cannot_get_the_url_of_an_unsent_upload(agent, colleague):
    upload = await upload_file(agent)

    assert (await colleague.get(f"/media/{upload['id']}/url")).status_code == 404


@pytest.mark.parametrize("url_field", ["url", "thumbnail_url"])
async def test_deleting_the_message_ends_access_at_once(agent, message, attachment, url_field):
    await agent.delete(f"/messages/{message['id']}")

    assert (await download_url(agent, attachment[url_field])).status_code == 404


async def test_missing_volume_is_a_503(agent, attachment, settings, tmp_path):
    settings.media_directory.rename(tmp_path / "unmounted")

    response = await download_url(agent, attachment["url"])

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


async def test_each_page_of_a_pdf_is_rendered(agent):
    pdf = await upload_file(agent, "invoice.pdf", files.build_pdf(["black", "white"]))

    responses = [await download_url(agent, build_page_url(pdf, number)) for number in (1, 2)]

    pages = [Image.open(BytesIO(response.content)) for response in responses]
    assert pdf["page_count"] == 2
    assert [page.getpixel((800, 800)) for page in pages] == [(0, 0, 0), (255, 255, 255)]


@pytest.mark.parametrize("page_number", [0, 3])
async def test_page_outside_the_pdf_is_not_found(agent, page_number):
    pdf = await upload_file(agent, "invoice.pdf", files.build_pdf())

    response = await download_url(agent, build_page_url(pdf, page_number))

    assert (response.status_code, response.json()["code"]) == (404, "page_not_found")


async def test_corrupt_pdf_is_refused(agent):
    response = await files.post_file(agent, "invoice.pdf", b"%PDF-1.7\nno objects\n%%EOF")

    assert (response.status_code, response.json()["code"]) == (422, "file_damaged")
