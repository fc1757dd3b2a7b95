"""Turns an untrusted upload into the stored image and its thumbnail. Everything here blocks: call it in a thread."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from skillyard.core.errors import InvalidInputError, TooLargeError

register_heif_opener(depth_images=False, aux_images=False)

ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF")  # The JPEG reader also opens MPO files.
MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 65_000_000
MAX_EDGE = 2048
MIN_THUMBNAIL_EDGE = 640
JPEG_QUALITY = 85
THUMBNAIL_JPEG_QUALITY = 75

DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, ImageCms.PyCMSError)


@dataclass(frozen=True, kw_only=True)
class ProcessedImage:
    mime: str
    width: int
    height: int
    content: bytes
    thumbnail_content: bytes


def process_image(upload: bytes) -> ProcessedImage:
    """Return `upload` upright, at most MAX_EDGE pixels long and without metadata. PNG stays PNG; the rest is JPEG."""
    _require_size_limit(upload)
    try:
        source = _open_image(upload)
        output_format = "PNG" if source.format == "PNG" else "JPEG"
        image = _decode_image(source, keep_alpha=output_format == "PNG")
    except UnidentifiedImageError as error:
        raise InvalidInputError("file is not a JPEG, PNG or HEIC/HEIF image", code="unsupported_image") from error
    except Image.DecompressionBombError as error:
        raise TooLargeError(str(error), code="image_too_large") from error
    except DECODING_ERRORS as error:
        raise InvalidInputError(f"file cannot be decoded: {error}", code="damaged_image") from error

    content = _encode_image(image, output_format=output_format, quality=JPEG_QUALITY)
    _require_size_limit(content)
    # Reducing by an integer factor is several times faster than resampling to an exact size.
    thumbnail = image.reduce(max(1, max(image.size) // MIN_THUMBNAIL_EDGE))
    return ProcessedImage(
        mime=Image.MIME[output_format],
        width=image.width,
        height=image.height,
        content=content,
        thumbnail_content=_encode_image(thumbnail, output_format=output_format, quality=THUMBNAIL_JPEG_QUALITY),
    )


def _require_size_limit(content: bytes) -> None:
    if len(content) > MAX_IMAGE_BYTES:
        raise TooLargeError(f"image has {len(content)} bytes; the limit is {MAX_IMAGE_BYTES}", code="image_too_large")


def _open_image(upload: bytes) -> Image.Image:
    """Read the header only."""
    image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        message = f"image has {image.width} × {image.height} pixels; the limit is {MAX_PIXEL_COUNT}"
        raise TooLargeError(message, code="image_too_large")
    return image


def _decode_image(source: Image.Image, *, keep_alpha: bool) -> Image.Image:
    source.draft(None, _get_scaled_size(source))
    source.load()
    # pillow-heif rotates while decoding and resets the EXIF orientation, so this never rotates twice.
    ImageOps.exif_transpose(source, in_place=True)
    image = _convert_color_mode(source, keep_alpha=keep_alpha)
    if max(image.size) > MAX_EDGE:
        image = image.resize(_get_scaled_size(image))
    # Encoders copy `info` into the file. The ICC profile stays because it defines the colours.
    image.info = {"icc_profile": image.info.get("icc_profile")}
    return image


def _get_scaled_size(image: Image.Image) -> tuple[int, int]:
    scale = min(1, MAX_EDGE / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _convert_color_mode(image: Image.Image, *, keep_alpha: bool) -> Image.Image:
    """Return `image` with 8 bits per channel, in mode L or RGB, or with `keep_alpha` in LA or RGBA."""
    if image.mode == "CMYK":
        return _convert_cmyk_to_srgb(image)
    if image.mode == "I;16":
        # convert() alone clips 16-bit values to white.
        return image.point(lambda value: value / 257).convert("L")

    opaque_mode = "L" if image.mode in ("1", "L", "LA") else "RGB"
    if not image.has_transparency_data:
        return image if image.mode == opaque_mode else image.convert(opaque_mode)
    transparent = image.convert(f"{opaque_mode}A")
    if keep_alpha:
        return transparent
    flattened = Image.new(opaque_mode, image.size, "white")
    flattened.paste(transparent, mask=transparent)
    flattened.info = image.info
    return flattened


def _convert_cmyk_to_srgb(image: Image.Image) -> Image.Image:
    if icc_profile := image.info.get("icc_profile"):
        transform = ImageCms.buildTransform(BytesIO(icc_profile), ImageCms.createProfile("sRGB"), "CMYK", "RGB")
        return transform.apply(image)
    return image.convert("RGB")


def _encode_image(image: Image.Image, *, output_format: str, quality: int) -> bytes:
    # In memory, because Pillow ignores a short write to a file and a full disk would truncate the image.
    with BytesIO() as output:
        image.save(output, output_format, quality=quality, icc_profile=image.info["icc_profile"])
        return output.getvalue()
