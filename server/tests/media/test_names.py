from urllib.parse import quote

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shopbell.media.formats import JPEG, PDF
from shopbell.media.names import clean_file_name, match_extension


@pytest.mark.parametrize(
    ("multipart_name", "expected_name"),
    [
        ("فاتورة ١٢.pdf", "فاتورة ١٢.pdf"),
        (quote("請求書 (1).pdf", safe="()"), "請求書 (1).pdf"),
        ("50% off.pdf", "50% off.pdf"),
        ("the %22blue%22 one.pdf", 'the "blue" one.pdf'),
        ("Gro\u0308ße.pdf", "Größe.pdf"),
        ("../../etc/invoice.pdf", "invoice.pdf"),
        ("C:\\Users\\maya\\invoice.pdf", "invoice.pdf"),
        ("in\r\nvoice\u202e\x00.pdf", "invoice.pdf"),
    ],
)
def test_name_is_cleaned(multipart_name, expected_name):
    assert clean_file_name(multipart_name) == expected_name


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("IMG_1.JPEG", "IMG_1.JPEG"),
        ("IMG_1.png", "IMG_1.jpg"),
        ("order no. 5", "order no. 5.jpg"),
        ("photo.exe", "photo.exe.jpg"),
        ("", "file.jpg"),
        ("x" * 300 + ".jpg", "x" * 200 + ".jpg"),
    ],
)
def test_extension_matches_the_content(name, expected_name):
    assert match_extension(name, JPEG) == expected_name


@settings(derandomize=True, database=None, deadline=None)
@given(st.text())
def test_any_input_gives_a_single_line_name_without_a_directory(multipart_name):
    name = match_extension(clean_file_name(multipart_name), PDF)

    assert name.lower().endswith(".pdf")
    assert set(name).isdisjoint("/\\\r\n\x00")
