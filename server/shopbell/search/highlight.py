"""Marks the parts of an original text that match folded search terms."""

import re
from itertools import groupby

from shopbell.search.schemas import TextSegment
from shopbell.search.text import fold_character

MAX_SNIPPET_LENGTH = 160
MAX_LEADING_CONTEXT_LENGTH = 30


def highlight_text(text: str, terms: list[str]) -> list[TextSegment]:
    return build_segments(text, find_matching_indexes(text, terms), start=0, end=len(text))


def build_snippet(text: str, terms: list[str]) -> list[TextSegment]:
    """Return one line of `text` that shows its first match, with an ellipsis at each cut."""
    text = " ".join(text.split())
    matching_indexes = find_matching_indexes(text, terms)
    first_index = min(matching_indexes, default=0)
    start = max(0, first_index - MAX_LEADING_CONTEXT_LENGTH)
    if start > 0:
        start = max(start, text.find(" ", start - 1, first_index) + 1)
    end = min(len(text), start + MAX_SNIPPET_LENGTH)

    segments = build_segments(text, matching_indexes, start=start, end=end)
    ellipsis = TextSegment(text="…", is_match=False)
    if start > 0:
        segments.insert(0, ellipsis)
    if end < len(text):
        segments.append(ellipsis)
    return segments


def find_matching_indexes(text: str, terms: list[str]) -> set[int]:
    # A character folds to zero or more characters, so each folded one records its source index.
    folded_characters = [fold_character(character) for character in text]
    source_indexes = [index for index, folded in enumerate(folded_characters) for _ in folded]
    source_indexes.append(len(text))
    folded_text = "".join(folded_characters)

    matching_indexes: set[int] = set()
    for term in terms:
        for match in re.finditer(re.escape(term), folded_text):
            # The range includes the combining marks that follow the last matching character.
            end = max(source_indexes[match.end()], source_indexes[match.end() - 1] + 1)
            matching_indexes.update(range(source_indexes[match.start()], end))
    return matching_indexes


def build_segments(
    text: str, matching_indexes: set[int], *, start: int, end: int
) -> list[TextSegment]:
    return [
        TextSegment(text="".join(text[index] for index in indexes), is_match=is_match)
        for is_match, indexes in groupby(range(start, end), lambda index: index in matching_indexes)
    ]
