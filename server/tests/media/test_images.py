from io import BytesIO

import pytest
from PIL import Image

from tests.support import files
from tests.support.files import download_url, post_file, upload_file

LOCATION_XMP = b'<x:xmpmeta><rdf:Description exif:GPSLatitude="52,31.2N"/></x:xmpmeta>'


async def download_image(client, url):
    return Image.open(BytesIO((await download_url(client, url)).content))


async def test_heic_becomes_a_jpeg_with_a_matching_name(visitor):
    attachment = await upload_file(visitor, "IMG_0042.HEIC", files.build_image("HEIF"))

    image = await download_image(visitor, attachment["url"])
    assert (attachment["name"], attachment["mime"]) == ("IMG_0042.jpg", "image/jpeg")
    assert image.format == "JPEG"


@pytest.mark.parametrize("format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_rotated_photo_is_stored_upright(agent, format):
    content = files.build_image(format, size=(64, 48), exif=files.build_camera_exif())

    attachment = await upload_file(agent, "photo", content)

    image = await download_image(agent, attachment["url"])
    assert image.size == (attachment["width"], attachment["height"]) == (48, 64)


@pytest.mark.parametrize("url_field", ["url", "thumbnail_url"])
@pytest.mark.parametrize("format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_location_is_removed(agent, format, url_field):
    content = files.build_image(format, exif=files.build_camera_exif(), xmp=LOCATION_XMP)

    attachment = await upload_file(agent, "photo", content)

    stored_content = (await download_url(agent, attachment[url_field])).content
    assert dict(Image.open(BytesIO(stored_content)).getexif()) == {}
    assert b"GPSLatitude" not in stored_content


@pytest.mark.parametrize(
    ("format", "metadata"), [("WEBP", {"xmp": LOCATION_XMP}), ("GIF", {"comment": "GPSLatitude"})]
)
async def test_animation_keeps_its_frames_when_metadata_is_removed(agent, format, metadata):
    attachment = await upload_file(agent, "wave", files.build_animation(format, **metadata))

    stored_content = (await download_url(agent, attachment["url"])).content
    assert Image.open(BytesIO(stored_content)).n_frames == 3
    assert b"GPSLatitude" not in stored_content


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((2000, 1000), (800, 400)), ((64, 48), (64, 48)), ((1, 5000), (1, 800))],
)
async def test_thumbnail_fits_800_pixels(agent, size, expected_size):
    attachment = await upload_file(agent, content=files.build_image(size=size))

    assert (await download_image(agent, attachment["thumbnail_url"])).size == expected_size


@pytest.mark.parametrize("mode", ["1", "L", "LA", "P", "RGBA", "I;16"])
async def test_every_png_color_mode_gets_a_thumbnail(agent, mode):
    content = files.encode_image(Image.new(mode, (4000, 30)), "PNG")

    attachment = await upload_file(agent, "screen.png", content)

    assert (await download_image(agent, attachment["thumbnail_url"])).size == (800, 6)


async def test_transparent_pixels_are_white_in_the_thumbnail(agent):
    content = files.encode_image(Image.new("RGBA", (10, 10)), "PNG")

    attachment = await upload_file(agent, "logo.png", content)

    thumbnail = await download_image(agent, attachment["thumbnail_url"])
    assert thumbnail.getpixel((5, 5)) == (255, 255, 255)


async def test_image_over_120_megapixels_is_refused(agent):
    content = files.encode_image(Image.new("1", (12_000, 10_001)), "PNG")

    response = await post_file(agent, "poster.png", content)

    assert (response.status_code, response.json()["code"]) == (422, "image_too_large")


async def test_thumbnail_of_a_palette_image_is_filtered(agent):
    dithered_gray = Image.new("L", (1600, 100), 128).convert("1").convert("P")

    attachment = await upload_file(agent, "screen.png", files.encode_image(dithered_gray, "PNG"))

    thumbnail = await download_image(agent, attachment["thumbnail_url"])
    assert thumbnail.getpixel((400, 25)) == pytest.approx((128, 128, 128), abs=20)


async def test_thumbnail_of_a_16_bit_image_keeps_its_brightness(agent):
    content = files.encode_image(Image.new("I;16", (10, 10), 2**15), "PNG")

    attachment = await upload_file(agent, "scan.png", content)

    thumbnail = await download_image(agent, attachment["thumbnail_url"])
    assert thumbnail.getpixel((5, 5)) == pytest.approx((128, 128, 128), abs=2)
