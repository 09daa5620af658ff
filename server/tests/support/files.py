"""Builds sample files, and uploads them."""

import struct
from io import BytesIO
from zipfile import ZipFile

from PIL import ExifTags, Image

from tests.support.clients import AgentClient

OLE_END_OF_CHAIN = 0xFFFFFFFE
OLE_FREE_SECTOR = 0xFFFFFFFF
OLE_FAT_SECTOR = 0xFFFFFFFD


async def post_file(client, name, content):
    is_agent = isinstance(client, AgentClient)
    path = f"/media?store_id={client.store_id}" if is_agent else "/widget/media"
    return await client.post(path, files={"file": (name, content, "application/octet-stream")})


async def upload_file(client, name="photo.jpg", content=None):
    return (await post_file(client, name, content or build_image())).raise_for_status().json()


async def download_url(client, url, **options):
    """GET a signed URL from the test server, whose port is not in PUBLIC_URL."""
    return await client.get(url.removeprefix(client.server.context.settings.public_url), **options)


def list_stored_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]


def encode_image(image, format, **options):
    output = BytesIO()
    image.save(output, format, **options)
    return output.getvalue()


def build_image(format="JPEG", size=(64, 48), **options):
    return encode_image(Image.linear_gradient("L").resize(size).convert("RGB"), format, **options)


def build_animation(format, **options):
    first, *others = [Image.effect_noise((64, 48), sigma).convert("RGB") for sigma in (20, 50, 90)]
    return encode_image(first, format, save_all=True, append_images=others, duration=80, **options)


def build_camera_exif():
    """Return EXIF with a location, for a photo that is displayed rotated by 90 degrees."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (52.0, 31.0, 12.0)}
    return exif.tobytes()


def build_pdf(page_colors=("red", "blue")):
    first, *others = [Image.new("RGB", (210, 297), color) for color in page_colors]
    return encode_image(first, "PDF", save_all=True, append_images=others)


def build_box(box_type, content):
    return (len(content) + 8).to_bytes(4) + box_type + content


def build_mp4(brand=b"isom", data_size_bytes=1000, movie_content=bytes(64)):
    return (
        build_box(b"ftyp", brand + bytes(4) + brand)
        + build_box(b"moov", movie_content)
        + build_box(b"mdat", bytes(data_size_bytes))
    )


def build_webm(segment_size_field=b"\x43\xe8"):
    header = b"\x1a\x45\xdf\xa3\x87" + b"\x42\x82\x84webm"
    return header + b"\x18\x53\x80\x67" + segment_size_field + bytes(1000)


def build_zip(*entry_names):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name in ("[Content_Types].xml", *entry_names):
            archive.writestr(name, "<xml/>")
    return output.getvalue()


def build_ole(stream_name):
    """Return a compound file: a header, one FAT sector, one directory sector and one stream."""

    def build_entry(name, type, *, child=OLE_FREE_SECTOR, start=OLE_END_OF_CHAIN, size=0):
        encoded_name = f"{name}\0".encode("utf-16-le")
        links = (OLE_FREE_SECTOR, OLE_FREE_SECTOR, child)
        return struct.pack(
            "<64sHBB3I36xIQ", encoded_name, len(encoded_name), type, 1, *links, start, size
        )

    def pack_sector_ids(sector_ids, count):
        return struct.pack(
            f"<{count}I", *sector_ids, *[OLE_FREE_SECTOR] * (count - len(sector_ids))
        )

    header = bytes.fromhex("d0cf11e0a1b11ae1") + struct.pack(
        "<16x5H6x9I",
        62,
        3,
        0xFFFE,
        9,
        6,
        0,
        1,
        1,
        0,
        4096,
        OLE_END_OF_CHAIN,
        0,
        OLE_END_OF_CHAIN,
        0,
    )
    fat = [OLE_FAT_SECTOR, OLE_END_OF_CHAIN, *range(3, 10), OLE_END_OF_CHAIN]
    directory = build_entry("Root Entry", 5, child=1) + build_entry(
        stream_name, 2, start=2, size=4096
    )
    sectors = pack_sector_ids(fat, 128) + directory.ljust(512, b"\0") + bytes(4096)
    return header + pack_sector_ids([0], 109) + sectors
