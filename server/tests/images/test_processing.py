from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, PngImagePlugin

from skillyard.core.errors import ApplicationError
from skillyard.images.processing import MAX_IMAGE_BYTES, process_image
from tests.support.images import encode_image


def open_processed(upload):
    return Image.open(BytesIO(process_image(upload).content))


def get_refusal_code(upload):
    with pytest.raises(ApplicationError) as refusal:
        process_image(upload)
    return refusal.value.code


def encode_rotated_photo(image_format):
    """Return a landscape file whose left half is red, with an orientation that puts that half at the top."""
    image = Image.new("RGB", (128, 64), "blue")
    image.paste("red", (0, 0, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    output = BytesIO()
    image.save(output, image_format, exif=exif.tobytes())
    return output.getvalue()


@pytest.mark.parametrize(
    ("image_format", "expected_mime"), [("JPEG", "image/jpeg"), ("HEIF", "image/jpeg"), ("PNG", "image/png")]
)
def test_accepted_format_is_stored_as_jpeg_or_png(image_format, expected_mime):
    upload = encode_image(image_format)

    assert process_image(upload).mime == open_processed(upload).get_format_mimetype() == expected_mime


def test_mpo_camera_file_becomes_a_single_jpeg():
    upload = encode_image("MPO", save_all=True, append_images=[Image.new("RGB", (64, 48))])

    assert open_processed(upload).format == "JPEG"


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG"])
def test_orientation_is_applied_once(image_format):
    image = open_processed(encode_rotated_photo(image_format))

    assert image.size == (64, 128)
    assert image.getpixel((32, 16)) == pytest.approx((255, 0, 0), abs=8)
    assert not image.getexif()


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4608, 1976), (2048, 878)), ((3024, 4032), (1536, 2048)), ((9000, 1), (2048, 1)), ((640, 480), (640, 480))],
)
def test_longest_edge_is_at_most_2048(size, expected_size):
    assert open_processed(encode_image(size=size)).size == expected_size


def test_thumbnail_is_smaller_and_keeps_the_aspect_ratio():
    processed = process_image(encode_image(size=(2048, 1536)))

    assert Image.open(BytesIO(processed.thumbnail_content)).size == (683, 512)


def test_jpeg_loses_its_location_and_comment():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"private"
    upload = encode_image(exif=exif, comment="private", xmp=b"private")
    assert upload.count(b"private") == 3

    processed = process_image(upload)

    assert b"private" not in processed.content + processed.thumbnail_content


def test_png_loses_its_text():
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("Author", "private")

    assert b"private" not in process_image(encode_image("PNG", pnginfo=text_chunks)).content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_color_profile_is_kept(image_format):
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    assert open_processed(encode_image(image_format, icc_profile=icc_profile)).info["icc_profile"] == icc_profile


@pytest.mark.parametrize(
    ("image_format", "source", "expected_pixel"),
    [
        ("JPEG", {"mode": "CMYK", "color": (0, 255, 255, 0)}, (255, 0, 0, 255)),
        ("PNG", {"mode": "I;16", "color": 32896}, (128, 128, 128, 255)),
        ("PNG", {"mode": "RGBA", "color": (255, 0, 0, 128)}, (255, 0, 0, 128)),
        ("PNG", {"mode": "P", "color": (0, 0, 0), "transparency": 0}, (0, 0, 0, 0)),
        ("PNG", {"mode": "1", "color": 1}, (255, 255, 255, 255)),
        ("HEIF", {"mode": "RGBA", "color": (0, 0, 0, 0)}, (255, 255, 255, 255)),
    ],
    ids=["CMYK", "16-bit grey", "alpha", "transparent palette", "bilevel", "HEIF alpha"],
)
def test_colors_are_preserved(image_format, source, expected_pixel):
    image = open_processed(encode_image(image_format, **source))

    assert image.mode != "CMYK"
    assert image.convert("RGBA").getpixel((8, 8)) == pytest.approx(expected_pixel, abs=3)


@pytest.mark.parametrize("image_format", ["GIF", "WEBP", "TIFF", "BMP", "AVIF"])
def test_other_format_is_unsupported(image_format):
    assert get_refusal_code(encode_image(image_format)) == "unsupported_image"


@pytest.mark.parametrize("upload", [b"", b"<svg/>"])
def test_file_that_is_no_image_is_unsupported(upload):
    assert get_refusal_code(upload) == "unsupported_image"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_truncated_file_is_damaged(image_format):
    assert get_refusal_code(encode_image(image_format, size=(512, 512))[:-100]) == "damaged_image"


def test_file_above_the_byte_limit_is_too_large():
    assert get_refusal_code(encode_image().ljust(MAX_IMAGE_BYTES + 1)) == "image_too_large"


@pytest.mark.parametrize("size", [(9000, 9000), (14_000, 14_000)])
def test_pixel_count_is_refused_before_decoding(size):
    header = encode_image("PNG", size=size, mode="1", color=0)[:100]

    assert get_refusal_code(header) == "image_too_large"
