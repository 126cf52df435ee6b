"""Part images, stored as files in ATTACHMENT_DIRECTORY/catalog-images."""

import hashlib
from concurrent.futures import ProcessPoolExecutor
from io import BytesIO
from multiprocessing import get_context
from pathlib import Path
from uuid import uuid4

from PIL import Image, ImageOps

from rennbuch.config import get_settings
from rennbuch.errors import InvalidRequestError

IMAGE_FILE_NAME_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9._-]{0,99}\.(?i:jpe?g|png|webp|svg)$"
IMAGE_MEDIA_TYPES = {
    ".jpg": "image/jpeg",
    ".jpeg": "image/jpeg",
    ".png": "image/png",
    ".webp": "image/webp",
    ".svg": "image/svg+xml",
}
MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXEL_COUNT = 25_000_000
STORED_IMAGE_SIZE = (1200, 1200)


class InvalidImageError(InvalidRequestError):
    code = "invalid_image"


def get_image_directory() -> Path:
    return get_settings().attachment_directory / "catalog-images"


def store_uploaded_image(content: bytes) -> str:
    """Stores a downscaled WebP copy without metadata, and returns its content-based file name."""
    # Decoding takes up to 100 MB, which a child process returns to the system when it exits.
    with ProcessPoolExecutor(max_workers=1, mp_context=get_context("spawn")) as executor:
        webp_content = executor.submit(_convert_to_webp, content).result()
    file_name = f"{hashlib.sha256(webp_content).hexdigest()[:32]}.webp"
    directory = get_image_directory()
    directory.mkdir(parents=True, exist_ok=True)
    temporary_path = directory / f".{uuid4().hex}"
    temporary_path.write_bytes(webp_content)
    temporary_path.replace(directory / file_name)
    return file_name


def _convert_to_webp(content: bytes) -> bytes:
    if len(content) > MAX_IMAGE_BYTES:
        raise InvalidImageError(f"size_bytes={len(content)} exceeds {MAX_IMAGE_BYTES=}")
    output = BytesIO()
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"]) as image:
            if image.width * image.height > MAX_IMAGE_PIXEL_COUNT:
                raise InvalidImageError(f"size={image.size} exceeds {MAX_IMAGE_PIXEL_COUNT=}")
            # Decodes a JPEG at a fraction of its size.
            image.draft(None, STORED_IMAGE_SIZE)
            image.thumbnail(STORED_IMAGE_SIZE)
            ImageOps.exif_transpose(image).convert("RGBA").save(output, "WEBP", quality=85)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidImageError("content is not a readable JPEG, PNG or WebP image") from error
    return output.getvalue()
