import re
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shopbell.rules.keywords import clean_keywords, match_keywords
from tests.support.rules import load_cases

seeded = settings(derandomize=True, database=None, deadline=None)
words = st.text("abcß", min_size=1, max_size=3)
separators = st.sampled_from([",", ", ", " ;", "，", "；", "、", "\n", "\r\n", " ,, "])


def list_matched_texts(keywords, text):
    return [text[start:end] for start, end in match_keywords(keywords, text).ranges]


@pytest.mark.parametrize("case", load_cases("keywords.json"))
def test_matched_keywords(case):
    assert match_keywords(case["keywords"], case["text"]).keywords == case["expected"]


@pytest.mark.parametrize(
    ("keyword", "text", "expected"),
    [
        ("refund", "😡 REFUND or refund", ["REFUND", "refund"]),
        ("refund", "Größe ﬁt: refund™", ["refund"]),
        ("refund", "re\u00adfund", ["re\u00adfund"]),
        ("refund", "_refund_", ["refund"]),
        ("refund", "refund2", []),
        ("money back", "money\u200e\n back!", ["money\u200e\n back"]),
        ("défectueux", "de\u0301fectueux.", ["de\u0301fectueux"]),
        ("cafe", "cafe\u0301", []),
        ("didn't", "didn´t didnʼt", ["didn´t", "didnʼt"]),
        ("kırık iade", "KIRIK İADE", ["KIRIK İADE"]),
        ("환불", "환불해주세요", ["환불"]),
        ("クレーム", "ｸﾚｰﾑです", ["ｸﾚｰﾑ"]),
        ("คืนเงิน", "ขอคืนเงินค่ะ", ["คืนเงิน"]),
        ("वापस", "वापसी", []),
        ("👎", "no👎🏽", ["👎🏽"]),
    ],
)
def test_ranges_cover_the_text_as_typed(keyword, text, expected):
    assert list_matched_texts([keyword], text) == expected


def test_overlapping_matches_form_one_range():
    assert list_matched_texts(["refund", "full refund"], "A full refund") == ["full refund"]


@seeded
@given(st.lists(words, unique=True), st.text("abcßAB .-\n"))
def test_latin_words_match_as_in_a_regular_expression(keywords, text):
    expected = [word for word in keywords if re.search(rf"\b{word}\b", text, re.IGNORECASE)]

    assert match_keywords(keywords, text).keywords == expected


@seeded
@given(st.text(), st.text())
def test_keyword_between_line_breaks_is_located_in_any_text(prefix, suffix):
    ranges = match_keywords(["refund"], f"{prefix}\nRefund\n{suffix}").ranges

    assert (len(prefix) + 1, len(prefix) + 7) in ranges


@seeded
@given(st.lists(st.text("ab退!", min_size=1, max_size=3)), st.text("ab退! "))
def test_ranges_are_sorted_and_disjoint(keywords, text):
    offsets = [offset for pair in match_keywords(keywords, text).ranges for offset in pair]

    assert all(left < right for left, right in pairwise([-1, *offsets, len(text) + 1]))


@seeded
@given(st.lists(words, unique=True), separators)
def test_pasted_list_with_repeats_equals_the_clean_list(keywords, separator):
    pasted_list = separator.join(["", *keywords, *map(str.upper, keywords), " "])

    assert clean_keywords([pasted_list]) == keywords


@seeded
@given(st.lists(st.text()))
def test_cleaning_is_idempotent(entries):
    keywords = clean_keywords(entries)

    assert clean_keywords(keywords) == keywords


@seeded
@given(st.text())
def test_cleaned_keyword_matches_itself(entry):
    for keyword in clean_keywords([entry]):
        assert match_keywords([keyword], keyword).keywords == [keyword]
