"""Identifies and re-encodes files by their bytes. The declared name and MIME type are ignored."""

from io import BytesIO
from typing import NamedTuple

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from dvorik.uploads.errors import FileDamagedError, ImageTooLargeError, UnsupportedFileTypeError

MAX_MEGAPIXELS = 60
PHOTO_SIZE = (2048, 2048)
THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 85
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP")
DOCUMENT_IMAGE_FORMATS = ("JPEG", "PNG")
# PDF readers accept the header and the end marker within this many bytes of the file's ends.
PDF_MARKER_WINDOW = 1024

JPEG_MIME = "image/jpeg"
PNG_MIME = "image/png"
PDF_MIME = "application/pdf"
EXTENSIONS_BY_MIME = {JPEG_MIME: "jpg", PNG_MIME: "png", PDF_MIME: "pdf"}


class EncodedPhoto(NamedTuple):
    content: bytes
    thumbnail: bytes


def encode_photo(content: bytes) -> EncodedPhoto:
    """Return upright JPEGs within `PHOTO_SIZE` and `THUMBNAIL_SIZE`, without metadata."""
    image = decode_image(content, formats=PHOTO_FORMATS)
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    image.thumbnail(PHOTO_SIZE)

    # A new image inherits no metadata, and its background replaces transparency.
    photo = Image.new("RGB", image.size, "white")
    photo.paste(image, mask=image if image.has_transparency_data else None)
    photo_content = encode_jpeg(photo)
    photo.thumbnail(THUMBNAIL_SIZE)
    return EncodedPhoto(content=photo_content, thumbnail=encode_jpeg(photo))


def identify_document(content: bytes) -> str:
    """Return the MIME type of a complete PDF, JPEG or PNG file."""
    if b"%PDF-" not in content[:PDF_MARKER_WINDOW]:
        image = decode_image(content, formats=DOCUMENT_IMAGE_FORMATS)
        return PNG_MIME if image.format == "PNG" else JPEG_MIME
    # Scanners pad a file with NUL bytes up to a block boundary.
    if b"%%EOF" not in content.rstrip(b"\0")[-PDF_MARKER_WINDOW:]:
        raise FileDamagedError("The PDF is truncated: it has no final %%EOF marker")
    return PDF_MIME


def decode_image(content: bytes, *, formats: tuple[str, ...]) -> Image.Image:
    """Return the upright image. A large JPEG is decoded at a reduced scale."""
    try:
        image = Image.open(BytesIO(content), formats=formats)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"size={image.size}")
        image.draft(None, PHOTO_SIZE)
        apply_orientation(image)
    except UnidentifiedImageError as error:
        raise UnsupportedFileTypeError(f"The bytes match none of formats={formats}") from error
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(
            f"The image exceeds {MAX_MEGAPIXELS} megapixels",
            details={"maxMegapixels": MAX_MEGAPIXELS},
        ) from error
    # Pillow's decoders report malformed data with all three types.
    except (OSError, SyntaxError, ValueError) as error:
        raise FileDamagedError(f"The image cannot be decoded: {error}") from error
    return image


def apply_orientation(image: Image.Image) -> None:
    # exif_transpose() serializes the other tags again, which fails on one with a wrong data type.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
