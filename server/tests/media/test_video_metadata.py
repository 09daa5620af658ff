from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shopbell.media.mp4 import MAX_BOX_COUNT, erase_mp4_metadata
from tests.support.files import build_box, build_mp4, download_url, post_file, upload_file

LOCATION = b"+48.8577+002.2950/"
TRACK_HEADER = build_box(b"tkhd", b"rotation matrix")


def build_video_with_box(box, position):
    track = build_box(b"trak", TRACK_HEADER + (box if position == "track" else b""))
    movie_content = track + (box if position == "movie" else b"")
    return build_mp4(movie_content=movie_content) + (box if position == "file" else b"")


@pytest.mark.parametrize(
    ("box_type", "position"),
    [(b"udta", "movie"), (b"meta", "movie"), (b"udta", "track"), (b"uuid", "file")],
)
async def test_metadata_box_is_stored_as_padding(agent, box_type, position):
    content = build_video_with_box(build_box(box_type, LOCATION), position)

    attachment = await upload_file(agent, "clip.mp4", content)

    padding = build_box(b"free", bytes(len(LOCATION)))
    response = await download_url(agent, attachment["url"])
    assert response.content == build_video_with_box(padding, position)


async def test_large_mov_loses_its_location(agent):
    metadata = build_box(b"meta", LOCATION)
    content = build_mp4(b"qt  ", data_size_bytes=3_000_000, movie_content=metadata)

    attachment = await upload_file(agent, "clip.mov", content)

    response = await download_url(agent, attachment["url"])
    assert len(response.content) == len(content)
    assert LOCATION not in response.content


def test_box_with_a_64_bit_size_keeps_its_size():
    size_field = (16 + len(LOCATION)).to_bytes(8)
    file = BytesIO((1).to_bytes(4) + b"udta" + size_field + LOCATION)

    erase_mp4_metadata(file, len(file.getvalue()))

    assert file.getvalue() == (1).to_bytes(4) + b"free" + size_field + bytes(len(LOCATION))


async def test_video_with_too_many_boxes_is_refused(agent):
    content = build_mp4(movie_content=build_box(b"free", b"") * MAX_BOX_COUNT)

    response = await post_file(agent, "clip.mp4", content)

    assert (response.status_code, response.json()["code"]) == (422, "file_damaged")


box_headers = st.builds(
    lambda size, box_type: size.to_bytes(4) + box_type,
    st.integers(0, 64),
    st.sampled_from([b"trak", b"udta", b"meta"]),
)


@settings(derandomize=True, database=None, deadline=None)
@given(st.lists(box_headers | st.binary(max_size=8)))
def test_malformed_movie_box_never_changes_the_bytes_after_it(parts):
    movie, samples = build_box(b"moov", b"".join(parts)), build_box(b"mdat", b"samples")
    file = BytesIO(movie + samples)

    erase_mp4_metadata(file, len(movie + samples))

    assert file.getvalue()[len(movie) :] == samples
