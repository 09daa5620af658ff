import codecs

import pytest

from shopbell.config import MEGABYTE
from shopbell.media.formats import DOCX, XLSX
from tests.support import files
from tests.support.files import download_url, list_stored_files, post_file, upload_file

NOTE = "Größe 42 – bitte zurück\r\n"

ACCEPTED_FILES = {
    "photo.jpg": (files.build_image("JPEG"), "image", "image/jpeg"),
    "screen.png": (files.build_image("PNG"), "image", "image/png"),
    "sticker.webp": (files.build_image("WEBP"), "image", "image/webp"),
    "wave.gif": (files.build_animation("GIF"), "image", "image/gif"),
    "clip.mp4": (files.build_mp4(), "video", "video/mp4"),
    "camera-trailer.mp4": (files.build_mp4() + b"vendor data", "video", "video/mp4"),
    "clip.MOV": (files.build_mp4(b"qt  "), "video", "video/quicktime"),
    "clip.webm": (files.build_webm(), "video", "video/webm"),
    "live.webm": (files.build_webm(b"\x01" + b"\xff" * 7), "video", "video/webm"),
    "invoice.pdf": (files.build_pdf(), "document", "application/pdf"),
    "letter.doc": (files.build_ole("WordDocument"), "document", "application/msword"),
    "orders.xls": (files.build_ole("Workbook"), "document", "application/vnd.ms-excel"),
    "letter.docx": (files.build_zip("word/document.xml"), "document", DOCX.mime),
    "orders.xlsx": (files.build_zip("xl/workbook.xml"), "document", XLSX.mime),
    "utf-8.txt": (NOTE.encode(), "document", "text/plain"),
    "utf-8-bom.txt": (NOTE.encode("utf-8-sig"), "document", "text/plain"),
    "utf-16-le.txt": (codecs.BOM_UTF16_LE + NOTE.encode("utf-16-le"), "document", "text/plain"),
    "utf-16-be.txt": (codecs.BOM_UTF16_BE + NOTE.encode("utf-16-be"), "document", "text/plain"),
    "windows-1252.txt": (NOTE.encode("cp1252"), "document", "text/plain"),
    "shift-jis.txt": ("返品をお願いします".encode("cp932"), "document", "text/plain"),
    "like-a-signature.txt": (b"GIF cards: 3", "document", "text/plain"),
}
UNSUPPORTED_FILES = {
    "program.pdf": b"MZ\x90\x00" + bytes(200),
    "program.txt": b"MZ\x90\x00" + bytes(200),
    "page.jpg": b"<html><script>alert(1)</script></html>",
    "logo.svg": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "scan.tiff": files.build_image("TIFF"),
    "archive.docx": files.build_zip("notes.txt"),
    "slides.pptx": files.build_zip("ppt/presentation.xml"),
    "macros.docx": files.build_zip("word/document.xml", "word/vbaProject.bin"),
    "slides.doc": files.build_ole("PowerPoint Document"),
}
BINARY_FILE_NAMES = [
    *("photo.jpg", "screen.png", "sticker.webp", "wave.gif", "clip.mp4", "clip.MOV", "clip.webm"),
    *("invoice.pdf", "letter.doc", "orders.xls", "letter.docx", "orders.xlsx"),
]


@pytest.mark.parametrize("name", ACCEPTED_FILES)
async def test_supported_file_is_stored_unchanged_with_its_type(agent, name):
    content, expected_kind, expected_mime = ACCEPTED_FILES[name]

    attachment = await upload_file(agent, name, content)

    response = await download_url(agent, attachment["url"])
    assert (attachment["name"], attachment["kind"]) == (name, expected_kind)
    assert attachment["mime"] == response.headers["Content-Type"] == expected_mime
    assert (attachment["size_bytes"], response.content) == (len(content), content)


@pytest.mark.parametrize("name", UNSUPPORTED_FILES)
async def test_unsupported_content_is_refused_whatever_its_name(agent, settings, name):
    response = await post_file(agent, name, UNSUPPORTED_FILES[name])

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_file_type")
    assert list_stored_files(settings) == []


@pytest.mark.parametrize("name", BINARY_FILE_NAMES)
async def test_truncated_file_is_refused(agent, settings, name):
    content = ACCEPTED_FILES[name][0]

    response = await post_file(agent, name, content[: len(content) * 3 // 4])

    assert (response.status_code, response.json()["code"]) == (422, "file_damaged")
    assert list_stored_files(settings) == []


async def test_empty_file_is_refused(agent):
    response = await post_file(agent, "empty.txt", b"")

    assert response.json() == {"code": "file_damaged", "detail": "the file is empty"}


@pytest.mark.parametrize(
    ("name", "max_megabytes"), [("photo.jpg", 10), ("utf-8.txt", 25), ("clip.mp4", 100)]
)
async def test_file_one_byte_over_its_limit_is_refused(agent, settings, name, max_megabytes):
    content = ACCEPTED_FILES[name][0].ljust(max_megabytes * MEGABYTE + 1)

    response = await post_file(agent, name, content)

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")
    assert f"({max_megabytes} MB)" in response.json()["detail"]
    assert list_stored_files(settings) == []


async def test_file_at_its_limit_is_accepted(agent):
    attachment = await upload_file(agent, "log.txt", b"x" * 25 * MEGABYTE)

    assert attachment["size_bytes"] == 25 * MEGABYTE


@pytest.mark.parametrize("name", ["letter.doc", "letter.docx"])
async def test_oversized_container_is_refused_before_it_is_parsed(agent, name):
    signature = ACCEPTED_FILES[name][0][:8]

    response = await post_file(agent, name, signature.ljust(25 * MEGABYTE + 1))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")
