"""Validates an uploaded screenshot and re-encodes it without its metadata."""

from io import BytesIO
from typing import Any

from django.core.files import File
from PIL import Image, ImageOps

from pendlo.common.errors import InvalidInputError, PayloadTooLargeError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_DECODED_PIXEL_COUNT = 30_000_000
MAX_STORED_SIZE = (2800, 2800)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")


def encode_screenshot(upload: File[Any]) -> bytes:
    """Returns a JPEG that holds only the pixels of `upload`, upright."""
    if upload.size > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            "payload_too_large", f"screenshot exceeds {MAX_FILE_BYTES} bytes.", field="screenshot"
        )
    try:
        image = _decode_image(upload)
    except Image.DecompressionBombError as error:
        raise _create_pixel_count_error() from error
    # Pillow reports a damaged file with any of these.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            "invalid_image",
            f"screenshot is not an image in {ACCEPTED_FORMATS}.",
            field="screenshot",
        ) from error
    # Drops the EXIF block, the comment and the colour profile.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=88)
    return output.getvalue()


def _decode_image(upload: File[Any]) -> Image.Image:
    image = Image.open(upload, formats=ACCEPTED_FORMATS)
    # Decodes a large JPEG at a reduced scale.
    image.draft(None, MAX_STORED_SIZE)
    if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
        raise _create_pixel_count_error()
    image.thumbnail(MAX_STORED_SIZE)
    ImageOps.exif_transpose(image, in_place=True)
    return _flatten_image(image)


def _flatten_image(image: Image.Image) -> Image.Image:
    """Returns `image` in RGB, on white where it is transparent."""
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image.convert("RGBA")
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(foreground, mask=foreground)
    return flattened


def _create_pixel_count_error() -> InvalidInputError:
    return InvalidInputError(
        "image_dimensions_too_large",
        f"screenshot has more than {MAX_DECODED_PIXEL_COUNT} pixels.",
        field="screenshot",
    )
