"""Encodes every photo again as an upright sRGB JPEG without metadata. These functions block."""

import math
from contextlib import suppress
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from engawa.errors import ApiError, ErrorCode
from engawa.input_limits import LIMITS
from engawa.media.formats import detect_file_format
from engawa.media.models import AttachmentKind, AttachmentStatus
from engawa.media.processing import ProcessedMedia
from engawa.settings import Settings

JPEG_QUALITY = 80
THUMBNAIL_LONG_SIDE = 720
AVATAR_SIDE = 384

register_heif_opener()
# `decode_photo` applies the `max_photo_pixels` setting instead.
Image.MAX_IMAGE_PIXELS = None


def check_resolution(settings: Settings, image: Image.Image) -> None:
    if math.prod(image.size) > settings.max_photo_pixels:
        raise ApiError(
            ErrorCode.PHOTO_RESOLUTION_TOO_HIGH,
            f"photo size {image.size} exceeds {settings.max_photo_pixels} pixels",
            {"maxMegapixels": settings.max_photo_pixels // 1_000_000},
        )


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Drop any alpha channel. An unusable ICC profile is ignored, as browsers ignore it."""
    opaque = image if image.mode == "CMYK" else image.convert("L" if "L" in image.mode else "RGB")
    if icc_profile := image.info.get("icc_profile"):
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(BytesIO(icc_profile), srgb, opaque.mode, "RGB")
            return transform.apply(opaque)
    return opaque.convert("RGB")


def flatten_image(image: Image.Image) -> Image.Image:
    """Draw `image` on a new white image, which has none of its metadata."""
    canvas = Image.new("RGB", image.size, "white")
    alpha = image.getchannel("A") if image.mode in ("RGBA", "LA") else None
    canvas.paste(convert_to_srgb(image), mask=alpha)
    return canvas


def normalize_mode(image: Image.Image) -> Image.Image:
    """Convert to 8-bit channels, which can be resampled, with transparency as an alpha channel."""
    if image.mode == "I;16":
        # `convert` alone would clip the values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.mode in ("1", "P") or "transparency" in image.info:
        return image.convert("RGBA")
    return image


def decode_photo(settings: Settings, file: BinaryIO) -> Image.Image:
    """Return the first frame, reduced to `LIMITS.photo_long_side`."""
    media_format = detect_file_format(file)
    if media_format.kind is not AttachmentKind.PHOTO:
        raise ApiError(ErrorCode.MEDIA_UNSUPPORTED, f"{media_format.name} is not a photo format")
    try:
        source = Image.open(file, formats=[media_format.name])
        check_resolution(settings, source)
        image = normalize_mode(source)
        image.thumbnail((LIMITS.photo_long_side, LIMITS.photo_long_side))
        ImageOps.exif_transpose(image, in_place=True)
        return flatten_image(image)
    except ApiError:
        raise
    except Exception as error:
        # Pillow's plugins share no exception class: malformed input raises many built-in ones.
        raise ApiError(ErrorCode.MEDIA_CORRUPT, f"{media_format.name} decoding failed") from error


def save_jpeg(image: Image.Image, output_path: Path) -> Path:
    image.save(output_path, quality=JPEG_QUALITY)
    return output_path


def save_thumbnail(image: Image.Image, output_directory: Path) -> Path:
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_LONG_SIDE, THUMBNAIL_LONG_SIDE))
    return save_jpeg(thumbnail, output_directory / "thumbnail.jpg")


def process_photo(settings: Settings, file: BinaryIO, output_directory: Path) -> ProcessedMedia:
    image = decode_photo(settings, file)
    return ProcessedMedia(
        kind=AttachmentKind.PHOTO,
        status=AttachmentStatus.READY,
        path=save_jpeg(image, output_directory / "photo.jpg"),
        thumbnail_path=save_thumbnail(image, output_directory),
        width=image.width,
        height=image.height,
    )


def process_avatar(settings: Settings, file: BinaryIO, output_directory: Path) -> Path:
    avatar = ImageOps.fit(decode_photo(settings, file), (AVATAR_SIDE, AVATAR_SIDE))
    return save_jpeg(avatar, output_directory / "avatar.jpg")
