"""Folds text for search. PostgreSQL compares only the results, so its locale does not matter."""

import re
import string
import unicodedata
from functools import lru_cache

# Characters that Unicode does not decompose, and that people type in their ASCII form.
ASCII_EQUIVALENTS = {
    "æ": "ae",
    "ð": "d",
    "đ": "d",
    "ħ": "h",
    "ł": "l",
    "ø": "o",
    "œ": "oe",
    "þ": "th",
    "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    "\N{LEFT SINGLE QUOTATION MARK}": "'",
    "\N{RIGHT SINGLE QUOTATION MARK}": "'",
    "\N{LEFT DOUBLE QUOTATION MARK}": '"',
    "\N{RIGHT DOUBLE QUOTATION MARK}": '"',
    "\N{VARIATION SELECTOR-16}": "",
}
KEY_ALPHABET = string.ascii_lowercase + string.digits
UNINDEXED_CHARACTER = re.compile(r"[^a-z0-9\s]")


def fold_text(text: str) -> str:
    """Remove the differences of letter case, accents and character width."""
    return text.lower() if text.isascii() else "".join(map(fold_character, text))


@lru_cache(maxsize=16384)
def fold_character(character: str) -> str:
    decomposed = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", character).casefold())
    return "".join(
        ASCII_EQUIVALENTS.get(part, part)
        for part in decomposed
        if not unicodedata.combining(part) and unicodedata.category(part) != "Cf"
    )


def build_search_key(folded_text: str) -> str:
    """Replace each character that pg_trgm might skip with an ASCII letter or digit.

    pg_trgm skips punctuation, emoji and, in the C locale, every non-ASCII letter. The key of a
    substring is a substring of the key, so an index of keys finds a superset of the matches.
    """
    return UNINDEXED_CHARACTER.sub(
        lambda match: KEY_ALPHABET[ord(match[0]) % len(KEY_ALPHABET)], folded_text
    )


def build_search_columns(*texts: str | None) -> tuple[str, str]:
    """Return the `search_text` and the `search_key` of a row that has these texts."""
    search_text = fold_text(" ".join(text for text in texts if text))
    return search_text, build_search_key(search_text)


def split_terms(query: str) -> list[str]:
    return list(dict.fromkeys(fold_text(query).split()))
