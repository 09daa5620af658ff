"""The files under MEDIA_DIRECTORY, named by media id. These methods block."""

import logging
import os
import shutil
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from shopbell.media.errors import StorageUnavailableError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MediaStorage:
    directory: Path

    def get_content_path(self, media_id: UUID) -> Path:
        return self.directory / media_id.hex[:2] / str(media_id)

    def get_thumbnail_path(self, media_id: UUID) -> Path:
        return self.get_content_path(media_id).with_suffix(".thumbnail")

    def write_files(self, media_id: UUID, content: BinaryIO, thumbnail: BinaryIO | None) -> None:
        write_file(self.get_content_path(media_id), content)
        if thumbnail:
            write_file(self.get_thumbnail_path(media_id), thumbnail)

    def delete_files(self, media_ids: Iterable[UUID]) -> None:
        for media_id in media_ids:
            for path in (self.get_content_path(media_id), self.get_thumbnail_path(media_id)):
                with suppress(FileNotFoundError, NotADirectoryError):
                    path.unlink()


def write_file(path: Path, source: BinaryIO) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    source.seek(0)
    with path.open("wb") as destination:
        shutil.copyfileobj(source, destination)
        destination.flush()
        os.fsync(destination.fileno())


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("Media storage operation failed: %s", error)
        raise StorageUnavailableError from error
