import pytest
from PIL import ExifTags, Image, ImageCms

from dev.sample_media import draw_picture, encode_image
from tests.support.media import (
    fetch_file,
    fetch_image,
    find_red_corner,
    generate_photo,
    upload_file,
)


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif.tobytes()


async def upload_and_fetch(client, content):
    return await fetch_image(client, (await upload_file(client, content))["url"])


async def test_upload_describes_the_stored_photo(creator):
    photo = await upload_file(creator, generate_photo((64, 48)))

    assert (photo["kind"], photo["status"], photo["durationSec"]) == ("photo", "ready", None)
    assert (photo["width"], photo["height"]) == (64, 48)
    assert photo["bytes"] == len(await fetch_file(creator, photo["url"]))


@pytest.mark.parametrize("format_name", ["JPEG", "PNG", "GIF", "WEBP", "AVIF", "HEIF"])
async def test_supported_format_is_served_as_jpeg(creator, format_name):
    image = await upload_and_fetch(creator, generate_photo(format_name=format_name))

    assert (image.format, image.size, find_red_corner(image)) == ("JPEG", (64, 48), "top left")


async def test_large_photo_and_its_thumbnail_are_reduced(creator):
    photo = await upload_file(creator, generate_photo((3000, 1500)))

    assert (await fetch_image(creator, photo["url"])).size == (2048, 1024)
    assert (await fetch_image(creator, photo["thumbnailUrl"])).size == (720, 360)


@pytest.mark.parametrize(
    ("format_name", "orientation", "expected_size", "expected_corner"),
    [
        ("JPEG", 2, (64, 48), "top right"),
        ("JPEG", 3, (64, 48), "bottom right"),
        ("JPEG", 6, (48, 64), "top right"),
        ("JPEG", 8, (48, 64), "bottom left"),
        ("HEIF", 6, (48, 64), "top right"),
    ],
)
async def test_photo_is_upright(creator, format_name, orientation, expected_size, expected_corner):
    exif = build_exif({ExifTags.Base.Orientation: orientation})
    photo = await upload_file(creator, generate_photo(format_name=format_name, exif=exif))

    image = await fetch_image(creator, photo["url"])
    assert image.size == (photo["width"], photo["height"]) == expected_size
    assert find_red_corner(image) == expected_corner


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_metadata_is_removed(creator, url_field):
    exif = build_exif({ExifTags.IFD.GPSInfo: {ExifTags.GPS.GPSMapDatum: "Shibuya"}})
    content = generate_photo(exif=exif, xmp=b"<x>Shibuya</x>", comment="Shibuya")
    assert content.count(b"Shibuya") == 3

    photo = await upload_file(creator, content)

    assert b"Shibuya" not in await fetch_file(creator, photo[url_field])


@pytest.mark.parametrize(
    ("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})]
)
async def test_transparency_becomes_white(creator, mode, options):
    content = encode_image(Image.new(mode, (16, 16)), "PNG", **options)

    assert (await upload_and_fetch(creator, content)).getpixel((8, 8)) == (255, 255, 255)


async def test_colors_are_converted_to_srgb(creator):
    srgb = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped = srgb.replace(b"rXYZ", b"tXYZ").replace(b"gXYZ", b"rXYZ").replace(b"tXYZ", b"gXYZ")

    image = await upload_and_fetch(creator, generate_photo(icc_profile=swapped))

    assert image.getpixel((4, 4)) == pytest.approx((0, 255, 0), abs=8)


async def test_malformed_color_profile_is_ignored(creator):
    image = await upload_and_fetch(creator, generate_photo(icc_profile=b"malformed"))

    assert image.getpixel((4, 4)) == pytest.approx((255, 0, 0), abs=8)


async def test_cmyk_photo_is_served_as_rgb(creator):
    image = await upload_and_fetch(creator, encode_image(draw_picture((64, 48)).convert("CMYK")))

    assert image.getpixel((4, 4)) == pytest.approx((255, 0, 0), abs=8)


async def test_16_bit_gray_keeps_its_brightness(creator):
    image = await upload_and_fetch(creator, encode_image(Image.new("I;16", (8, 8), 32768), "PNG"))

    assert image.getpixel((4, 4)) == pytest.approx((128, 128, 128), abs=2)
