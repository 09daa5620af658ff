"""Validates an image, stores it upright and without metadata, and makes its thumbnail."""

from dataclasses import dataclass
from io import BytesIO
from itertools import islice
from typing import BinaryIO

from PIL import Image, ImageOps, ImageSequence
from pillow_heif import register_heif_opener

from shopbell.errors import InvalidInputError
from shopbell.media import formats
from shopbell.media.errors import FileDamagedError
from shopbell.media.formats import FileFormat

MAX_PIXEL_COUNT = 120_000_000
THUMBNAIL_SIZE = (800, 800)
IMAGE_QUALITY = 90
THUMBNAIL_QUALITY = 80
PILLOW_FORMAT_NAMES = {
    formats.JPEG: "JPEG",
    formats.PNG: "PNG",
    formats.WEBP: "WEBP",
    formats.GIF: "GIF",
    formats.HEIC: "HEIF",
}
# Pillow's `info` keys that only affect display. Others, such as exif and xmp, can hold a location.
DISPLAY_INFO_KEYS = {
    *("adobe", "adobe_transform", "jfif", "jfif_density", "jfif_unit", "jfif_version"),
    *("aspect", "dpi", "interlace", "progression", "progressive"),
    *("background", "chromaticity", "gamma", "icc_profile", "srgb", "transparency"),
    *("bbox", "blend", "default_image", "disposal", "duration", "loop", "timestamp"),
    *("extension", "version"),
}

Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT
register_heif_opener(thumbnails=False)


@dataclass(frozen=True)
class ProcessedImage:
    file_format: FileFormat
    content: BinaryIO
    thumbnail: BinaryIO
    width: int
    height: int


class ImageTooLargeError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(
            "image_too_large",
            f"the image exceeds max_pixel_count={MAX_PIXEL_COUNT} (120 megapixels)",
        )


def process_image(file: BinaryIO, file_format: FileFormat) -> ProcessedImage:
    try:
        image = Image.open(file, formats=[PILLOW_FORMAT_NAMES[file_format]])
        return normalize_image(image, file, file_format)
    except (ImageTooLargeError, Image.DecompressionBombError, Image.DecompressionBombWarning):
        raise ImageTooLargeError from None
    # The decoders raise many exception types on malformed input.
    except Exception as error:
        raise FileDamagedError(f"the {file_format.mime} data is truncated or corrupt") from error


def normalize_image(image: Image.Image, file: BinaryIO, file_format: FileFormat) -> ProcessedImage:
    max_frame_count = MAX_PIXEL_COUNT // (image.width * image.height)
    if max_frame_count == 0:
        raise ImageTooLargeError
    stored_format = formats.JPEG if file_format == formats.HEIC else file_format
    # The further frames of a JPEG or HEIC photo are depth and gain maps, not an animation.
    frame_count = 1 if stored_format == formats.JPEG else getattr(image, "n_frames", 1)
    is_animated = frame_count > 1

    image.load()
    has_metadata = not image.info.keys() <= DISPLAY_INFO_KEYS
    if is_animated:
        for frame in islice(ImageSequence.Iterator(image), max_frame_count):
            frame.load()
        image.seek(0)
    else:
        ImageOps.exif_transpose(image, in_place=True)

    # An image with nothing to remove keeps its bytes, and so its quality.
    if has_metadata or stored_format != file_format:
        if frame_count > max_frame_count:
            raise ImageTooLargeError
        file = encode_without_metadata(image, stored_format, is_animated=is_animated)
    return ProcessedImage(stored_format, file, create_thumbnail(image), image.width, image.height)


def encode_without_metadata(
    image: Image.Image, file_format: FileFormat, *, is_animated: bool
) -> BinaryIO:
    image.info = {key: value for key, value in image.info.items() if key in DISPLAY_INFO_KEYS}
    icc_profile = image.info.get("icc_profile")
    if file_format == formats.JPEG and image.has_transparency_data:
        image = flatten_image(image)
    output = BytesIO()
    image.save(
        output,
        PILLOW_FORMAT_NAMES[file_format],
        quality=IMAGE_QUALITY,
        icc_profile=icc_profile,
        comment=b"",
        save_all=is_animated,
    )
    return output


def create_thumbnail(image: Image.Image) -> BinaryIO:
    scale = min(1, THUMBNAIL_SIZE[0] / image.width, THUMBNAIL_SIZE[1] / image.height)
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    icc_profile = image.info.get("icc_profile") if image.mode.startswith("RGB") else None
    if image.mode in ("1", "P"):
        # Pillow resizes these modes without filtering, which makes text unreadable.
        image = image.convert("RGBA")
    elif image.mode == "I;16":
        # Pillow converts 16-bit samples by clipping them, which turns the image white.
        image = image.point(lambda sample: sample / 256).convert("L")
    thumbnail = flatten_image(image.resize(size, reducing_gap=2))
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=THUMBNAIL_QUALITY, icc_profile=icc_profile)
    return output


def flatten_image(image: Image.Image) -> Image.Image:
    """Return an RGB copy of `image` on a white background, without its metadata."""
    foreground = image.convert("RGBA")
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(foreground, mask=foreground)
    return flattened
