"""The name that recipients see. It is never a storage path."""

import re
import unicodedata
from pathlib import PurePosixPath
from urllib.parse import quote, unquote

from shopbell.media.formats import FILE_FORMATS, FileFormat

MAX_STEM_LENGTH = 200
DEFAULT_STEM = "file"
KNOWN_EXTENSIONS = {extension for item in FILE_FORMATS for extension in item.extensions}
# Control characters, and the direction overrides that can disguise an extension.
UNSAFE_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def clean_file_name(multipart_name: str) -> str:
    # React Native applies encodeURIComponent to the name. Browsers encode only the double quote.
    is_percent_encoded = quote(unquote(multipart_name), safe="!'()*") == multipart_name
    name = unquote(multipart_name) if is_percent_encoded else multipart_name.replace("%22", '"')
    base_name = re.split(r"[/\\]", name)[-1]
    return unicodedata.normalize("NFC", UNSAFE_CHARACTER_PATTERN.sub("", base_name)).strip()


def match_extension(name: str, file_format: FileFormat) -> str:
    """Return `name` with an extension of `file_format`, since phones open a file by extension."""
    extension = PurePosixPath(name).suffix
    stem = name.removesuffix(extension) if extension.lower() in KNOWN_EXTENSIONS else name
    if extension.lower() not in file_format.extensions:
        extension = file_format.extensions[0]
    return (stem[:MAX_STEM_LENGTH] or DEFAULT_STEM) + extension
