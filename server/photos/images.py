from io import BytesIO

from PIL import Image, ImageOps
from rest_framework.exceptions import ValidationError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_BYTES = 3 * 1024 * 1024
MAX_PIXEL_COUNT = 16_000_000
STORED_DIMENSION_PX = 512
JPEG_QUALITY = 85

TOO_MANY_PIXELS_MESSAGE = "This photo is too large. The limit is 16 megapixels."


def reencode_image(content: bytes) -> bytes:
    """Return `content` as a small, upright JPEG without metadata, or raise ValidationError."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise ValidationError("This photo is too large. The limit is 3 MB.")
    image = _decode_image(content)
    image.thumbnail((STORED_DIMENSION_PX, STORED_DIMENSION_PX))
    # A new image inherits no metadata, and gives transparent pixels a background.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ValidationError(TOO_MANY_PIXELS_MESSAGE)
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ValidationError(TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ValidationError("This photo can’t be read. Use a JPEG, PNG or WebP.") from error
