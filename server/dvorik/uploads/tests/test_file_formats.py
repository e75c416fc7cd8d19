import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, TiffTags

from dvorik.uploads.errors import FileDamagedError, ImageTooLargeError, UnsupportedFileTypeError
from dvorik.uploads.file_formats import encode_photo, identify_document
from dvorik.uploads.tests.files import build_image, build_pdf

RED = (255, 0, 0)


def open_encoded_photo(content):
    return Image.open(BytesIO(encode_photo(content).content))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize(
    ("options", "expected_color"),
    [
        pytest.param({"progressive": True}, RED, id="progressive"),
        pytest.param({"mode": "CMYK", "color": (0, 255, 255, 0)}, RED, id="cmyk"),
        pytest.param({"mode": "L", "color": 128}, (128, 128, 128), id="greyscale"),
        pytest.param({"image_format": "WEBP"}, RED, id="webp"),
        pytest.param({"image_format": "PNG", "mode": "P"}, RED, id="palette"),
        pytest.param(
            {"image_format": "PNG", "mode": "I;16", "color": 32768}, (128, 128, 128), id="16-bit"
        ),
        pytest.param(
            {"image_format": "PNG", "mode": "RGBA", "color": (0, 0, 0, 0)},
            (255, 255, 255),
            id="transparent",
        ),
        pytest.param(
            {"image_format": "MPO", "save_all": True, "append_images": [Image.new("RGB", (8, 8))]},
            RED,
            id="jpeg-with-depth-map",
        ),
    ],
)
def test_photo_keeps_its_visible_color(options, expected_color):
    photo = open_encoded_photo(build_image(**options))

    assert photo.getpixel((10, 10)) == pytest.approx(expected_color, abs=4)


def test_rotated_photo_is_stored_upright():
    content = build_image(size=(64, 48), exif=build_exif(ExifTags.Base.Orientation, 6))

    assert open_encoded_photo(content).size == (48, 64)


@pytest.mark.parametrize("tag", [ExifTags.Base.XResolution, ExifTags.Base.ResolutionUnit])
def test_rotated_photo_with_text_in_a_numeric_exif_tag_is_stored_upright(tag):
    orientation = struct.pack("<HHII", ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6)
    mistyped_tag = struct.pack("<HHI4s", tag, TiffTags.ASCII, 3, b"72")
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2) + orientation + mistyped_tag + bytes(4)

    assert open_encoded_photo(build_image(size=(64, 48), exif=exif)).size == (48, 64)


def test_photo_loses_its_metadata():
    content = build_image(
        exif=build_exif(ExifTags.Base.Artist, "secret"), comment="secret", xmp=b"secret"
    )

    assert b"secret" not in encode_photo(content).content


def test_48_megapixel_photo_is_reduced_to_2048_pixels():
    assert open_encoded_photo(build_image(size=(8000, 6000))).size == (2048, 1536)


def test_small_photo_is_not_enlarged():
    assert open_encoded_photo(build_image(size=(640, 480))).size == (640, 480)


def test_thumbnail_has_a_long_side_of_480_pixels():
    thumbnail = encode_photo(build_image(size=(1600, 1200))).thumbnail

    assert Image.open(BytesIO(thumbnail)).size == (480, 360)


@pytest.mark.parametrize("size", [(10_000, 6_001), (20_000, 20_000)])
def test_image_above_60_megapixels_is_refused_before_decoding(size):
    header_only = build_image(image_format="PNG", mode="1", size=size, color=0)[:100]

    with pytest.raises(ImageTooLargeError):
        encode_photo(header_only)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_truncated_photo_is_refused(image_format):
    content = build_image(image_format=image_format, size=(800, 600))

    with pytest.raises(FileDamagedError):
        encode_photo(content[: len(content) // 2])


def test_pdf_is_refused_as_a_photo():
    with pytest.raises(UnsupportedFileTypeError):
        encode_photo(build_pdf())


@pytest.mark.parametrize(
    ("content", "expected_mime"),
    [
        pytest.param(build_pdf(page_count=3), "application/pdf", id="multi-page"),
        pytest.param(build_pdf() + bytes(4096), "application/pdf", id="padded"),
        pytest.param(build_image(), "image/jpeg", id="jpeg"),
        pytest.param(build_image(image_format="PNG"), "image/png", id="png"),
    ],
)
def test_document_type_is_read_from_the_bytes(content, expected_mime):
    assert identify_document(content) == expected_mime


def test_truncated_pdf_is_refused():
    with pytest.raises(FileDamagedError):
        identify_document(build_pdf()[:-200])


def test_webp_is_refused_as_a_document():
    with pytest.raises(UnsupportedFileTypeError):
        identify_document(build_image(image_format="WEBP"))
