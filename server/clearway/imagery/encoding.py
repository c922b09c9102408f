"""Checks a supplied photo and re-encodes it as an upright JPEG with no metadata."""

from dataclasses import dataclass
from hashlib import sha256
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps, UnidentifiedImageError

from clearway.imagery.errors import RejectedPhotoError
from clearway.imagery.exif import CaptureDetails, read_capture_details

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000
MAX_MEGAPIXELS = 65
MIN_SIDE_PX = 200
SOURCE_FORMATS = ("JPEG", "PNG", "WEBP")
STORED_MAX_SIDE_PX = 1600
STORED_JPEG_QUALITY = 82
TOO_MANY_PIXELS_MESSAGE = f"It has more than {MAX_MEGAPIXELS} megapixels. Export a smaller copy."


@dataclass(frozen=True)
class EncodedPhoto:
    jpeg: bytes
    width_px: int
    height_px: int
    capture: CaptureDetails
    source_sha256: str


def check_dimensions(image: Image.Image) -> None:
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise RejectedPhotoError(TOO_MANY_PIXELS_MESSAGE)
    if min(image.size) < MIN_SIDE_PX:
        raise RejectedPhotoError(
            f"It is only {image.width} by {image.height} pixels. Each side needs {MIN_SIDE_PX}."
        )


def decode_photo(content: bytes) -> tuple[Image.Image, CaptureDetails]:
    """Return the reduced, upright pixels. Dimensions are checked before any are decoded."""
    try:
        with Image.open(BytesIO(content), formats=SOURCE_FORMATS) as image:
            check_dimensions(image)
            capture = read_capture_details(image.getexif())
            image.thumbnail((STORED_MAX_SIDE_PX, STORED_MAX_SIDE_PX), reducing_gap=1)
            return ImageOps.exif_transpose(image).convert("RGB"), capture
    except Image.DecompressionBombError as error:
        raise RejectedPhotoError(TOO_MANY_PIXELS_MESSAGE) from error
    except UnidentifiedImageError as error:
        raise RejectedPhotoError(
            "It is not a JPEG, PNG or WebP picture. Export HEIC and RAW photos as JPEG."
        ) from error
    # Pillow's PNG and EXIF parsers do not raise OSError for all malformed data.
    except (OSError, LookupError, SyntaxError, TypeError, ValueError) as error:
        raise RejectedPhotoError("It is damaged or incomplete. Copy it again.") from error


def encode_photo(source: BinaryIO) -> EncodedPhoto:
    """Raises RejectedPhotoError, naming the cause, if `source` is not a usable photo."""
    content = source.read(MAX_FILE_BYTES + 1)
    if not content:
        raise RejectedPhotoError("It is empty. Copy it again.")
    if len(content) > MAX_FILE_BYTES:
        raise RejectedPhotoError(f"It is over {MAX_FILE_MEGABYTES} MB. Export a smaller copy.")
    image, capture = decode_photo(content)
    # Pillow would otherwise copy the source's comment into the output.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=STORED_JPEG_QUALITY)
    return EncodedPhoto(output.getvalue(), *image.size, capture, sha256(content).hexdigest())
