import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shopbell.search.highlight import build_snippet, highlight_text
from shopbell.search.text import build_search_key, fold_text, split_terms

seeded = settings(derandomize=True, database=None, deadline=None)


@pytest.mark.parametrize(
    ("text", "typed_text"),
    [
        ("Straße", "STRASSE"),
        ("İSTANBUL", "istanbul"),
        ("Diyarbakır", "DIYARBAKIR"),
        ("ΟΔΟΣ", "οδός"),
        ("Søren Đặng", "soren dang"),
        ("ＡＢ１２", "ab12"),
        ("don’t", "don't"),
        ("مَرْحَبًا", "مرحبا"),
        ("cafe\u0301", "café"),
    ],
)
def test_spellings_fold_to_the_same_text(text, typed_text):
    assert fold_text(text) == fold_text(typed_text)


@pytest.mark.parametrize(
    ("text", "query", "expected_match"),
    [("Große Straße", "strass", "Straß"), ("a cafe\u0301 b", "cafe", "cafe\u0301")],
)
def test_highlight_covers_the_original_characters(text, query, expected_match):
    segments = highlight_text(text, split_terms(query))

    assert [segment.text for segment in segments if segment.is_match] == [expected_match]


def test_snippet_of_a_long_text_starts_at_a_word_near_the_match():
    segments = build_snippet("before\n" * 100 + "zebra" + " after" * 100, ["zebra"])

    snippet = "".join(segment.text for segment in segments)
    assert snippet.startswith("…before before before before zebra after")
    assert snippet.endswith("…")


@seeded
@given(st.text(), st.text(), st.text())
def test_key_of_a_substring_is_a_substring_of_the_key(prefix, substring, suffix):
    key = build_search_key(fold_text(prefix + substring + suffix))

    assert build_search_key(fold_text(substring)) in key


@seeded
@given(st.text(), st.text(), st.text())
def test_segments_reproduce_the_text_and_mark_a_contained_query(prefix, query, suffix):
    segments = highlight_text(prefix + query + suffix, split_terms(query))

    assert "".join(segment.text for segment in segments) == prefix + query + suffix
    assert any(segment.is_match for segment in segments) == bool(split_terms(query))
