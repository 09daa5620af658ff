"""Case-insensitive whole-word matching, for critical keywords and for auto-replies.

Keywords and text are split into the same tokens, and a keyword matches a run of equal tokens.
"""

import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from functools import lru_cache

import regex

# These scripts have no word separators or, in Korean, attach particles to the word.
UNSPACED_SCRIPTS = ("Han", "Hiragana", "Katakana", "Hangul", "Thai", "Lao", "Khmer", "Myanmar")
UNSPACED_CHARACTERS = "".join(rf"\p{{Script={script}}}" for script in UNSPACED_SCRIPTS)
# Modifier letters (Lm) are left out: they are apostrophes and the Japanese length mark.
WORD_CHARACTER = rf"[[\p{{LC}}\p{{Lo}}\p{{N}}]--[{UNSPACED_CHARACTERS}]]"
# Combining marks, the soft hyphen and the zero-width joiners continue a word.
WORD_EXTENDER = r"[\p{M}\u00ad\u200c\u200d]"
WORD = rf"{WORD_CHARACTER}++(?:{WORD_EXTENDER}++{WORD_CHARACTER}*+)*+"
VISIBLE_GRAPHEME = r"(?![\s\p{Cc}\p{Default_Ignorable_Code_Point}])\X"
# Common Thai, kana and Han characters. Matching them without \X takes a third less time.
UNSPACED_LETTER = r"[\u0e01-\u0e2e\u3041-\u3096\u30a1-\u30fa\u4e00-\u9fff]\p{M}*+"

TOKEN_PATTERN = regex.compile(f"({UNSPACED_LETTER}|{WORD}|{VISIBLE_GRAPHEME})", regex.VERSION1)
IGNORED_PATTERN = regex.compile(r"[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]")
APOSTROPHE_PATTERN = regex.compile(r"[\u2018\u2019\u02bc\u00b4`]")
# Commas and semicolons (ASCII, full-width, ideographic, Arabic), tabs and line breaks.
SEPARATOR_PATTERN = regex.compile(r"[,;\uff0c\uff1b\u3001\u060c\u061b\t\n-\r\x85\u2028\u2029]")


@dataclass(frozen=True)
class KeywordMatches:
    keywords: list[str]
    """The matched keywords, once each, in the order of the keyword list."""
    ranges: list[tuple[int, int]]
    """Sorted, disjoint (start, end) code point offsets into the text."""


@dataclass(slots=True)
class TrieNode:
    children: dict[str | None, "TrieNode"] = field(default_factory=dict)
    """By next token."""
    keywords: list[str] = field(default_factory=list)
    """The keywords whose last token leads to this node."""


def match_keywords(keywords: Sequence[str], text: str) -> KeywordMatches:
    if not keywords:
        return KeywordMatches(keywords=[], ranges=[])
    root = build_keyword_trie(tuple(keywords))
    # Gaps and tokens alternate, so token `index` is part `2 * index + 1`.
    parts = TOKEN_PATTERN.split(text)
    # No keyword contains the final None, so every walk of the trie ends at or before it.
    tokens = [*normalize_tokens(parts[1::2]), None]

    matched_keywords = set()
    part_ranges = []
    for start_index in [index for index, token in enumerate(tokens) if token in root.children]:
        node, end_index = root, start_index
        while tokens[end_index] in node.children:
            node = node.children[tokens[end_index]]
            end_index += 1
            if node.keywords:
                matched_keywords.update(node.keywords)
                part_ranges.append((2 * start_index + 1, 2 * end_index))
    return KeywordMatches(
        keywords=[keyword for keyword in keywords if keyword in matched_keywords],
        ranges=convert_to_offsets(merge_ranges(part_ranges), parts),
    )


def clean_keywords(entries: Iterable[str]) -> list[str]:
    """Split pasted lists, and drop blanks and keywords that are equivalent to an earlier one."""
    keywords_by_tokens: dict[tuple[str, ...], str] = {}
    for entry in entries:
        for keyword in SEPARATOR_PATTERN.split(entry):
            if tokens := tokenize_keyword(keyword):
                keywords_by_tokens.setdefault(tuple(tokens), " ".join(keyword.split()))
    return list(keywords_by_tokens.values())


@lru_cache(maxsize=256)
def build_keyword_trie(keywords: tuple[str, ...]) -> TrieNode:
    root = TrieNode()
    for keyword in keywords:
        node = root
        for token in tokenize_keyword(keyword):
            node = node.children.setdefault(token, TrieNode())
        node.keywords.append(keyword)
    return root


def tokenize_keyword(keyword: str) -> list[str]:
    return normalize_tokens(TOKEN_PATTERN.findall(keyword))


def normalize_tokens(tokens: list[str]) -> list[str]:
    if not tokens:
        return []
    # No token contains a line break, so all are normalized in one pass.
    text = APOSTROPHE_PATTERN.sub("'", IGNORED_PATTERN.sub("", "\n".join(tokens)))
    text = unicodedata.normalize("NFKC", unicodedata.normalize("NFKC", text).casefold())
    # Case folding leaves the Turkish dotted and dotless i distinct from their other case.
    return text.replace("i\u0307", "i").replace("\u0131", "i").split("\n")


def merge_ranges(ranges: list[tuple[int, int]]) -> list[tuple[int, int]]:
    """`ranges` are sorted by start."""
    merged: list[tuple[int, int]] = []
    for start, end in ranges:
        if merged and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(merged[-1][1], end))
        else:
            merged.append((start, end))
    return merged


def convert_to_offsets(
    part_ranges: list[tuple[int, int]], parts: list[str]
) -> list[tuple[int, int]]:
    """`part_ranges` are sorted, disjoint slices of `parts`."""
    ranges = []
    end = previous_end_index = 0
    for start_index, end_index in part_ranges:
        start = end + len("".join(parts[previous_end_index:start_index]))
        end = start + len("".join(parts[start_index:end_index]))
        ranges.append((start, end))
        previous_end_index = end_index
    return merge_ranges(ranges)
