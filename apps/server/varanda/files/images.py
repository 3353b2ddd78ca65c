"""Re-encodes uploaded images: upright, bounded in size and without metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from varanda.core.errors import InvalidInputError, TooLargeError
from varanda.core.routing import MEGABYTE

MAX_PHOTO_BYTES = 5 * MEGABYTE
MAX_PIXEL_COUNT = 50_000_000
FULL_SIZE = (2048, 2048)
THUMBNAIL_SIZE = (640, 640)


@dataclass(frozen=True)
class EncodedImage:
    full: bytes
    thumbnail: bytes


def convert_for_resampling(image: Image.Image) -> Image.Image:
    """Pillow resizes palette and 1-bit images by dropping pixels, which breaks up scanned text,
    and converts 16-bit grey by clipping it to white."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.mode == "1":
        return image.convert("L")
    return image.convert("RGBA") if image.mode == "P" else image


def decode_image(content: bytes) -> Image.Image:
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=("JPEG", "PNG", "WEBP"))
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"image is {image.width}x{image.height} pixels")
        image = convert_for_resampling(image)
        image.thumbnail(FULL_SIZE)
        upright = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise TooLargeError("photo_too_large", f"{error}; max {MAX_PIXEL_COUNT}") from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is not a readable JPEG, PNG, WebP or PDF"
        raise InvalidInputError("file_unreadable", message) from error
    # Pasting onto a new canvas flattens transparency and leaves EXIF, XMP and comments behind.
    canvas = Image.new("RGB", upright.size, "white")
    canvas.paste(upright, mask=upright)
    if image.mode in ("RGB", "RGBA"):
        # Phones shoot in Display P3, which looks washed out without its profile.
        canvas.info["icc_profile"] = image.info.get("icc_profile")
    return canvas


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=82, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def reencode_image(content: bytes) -> EncodedImage:
    if len(content) > MAX_PHOTO_BYTES:
        message = f"photo has {len(content)} bytes; max {MAX_PHOTO_BYTES}"
        raise TooLargeError("photo_too_large", message)
    image = decode_image(content)
    full = encode_jpeg(image)
    image.thumbnail(THUMBNAIL_SIZE)
    return EncodedImage(full, encode_jpeg(image))
