"""Uploads generated files and inspects what the server stores and serves."""

from io import BytesIO

from PIL import Image

from dev.sample_media import draw_picture, encode_image
from tests.support.clients import read_json


def generate_photo(size=(64, 48), format_name="JPEG", **options):
    return encode_image(draw_picture(size), format_name, **options)


async def request_upload(client, content, file_name="upload", content_type="image/jpeg"):
    files = {"file": (file_name, content, content_type)}
    return await client.http.post("/media", params={"groupId": client.group_id}, files=files)


async def upload_file(client, content):
    return read_json(await request_upload(client, content))


async def upload_photo(client):
    return await upload_file(client, generate_photo())


async def send_file(client, content):
    """Return the message."""
    return await client.send_message("", attachmentIds=[(await upload_file(client, content))["id"]])


async def send_photo(client):
    return await send_file(client, generate_photo())


async def request_avatar_upload(client, content):
    return await client.http.put(f"{client.group_path}/profile/avatar", files={"file": content})


async def upload_avatar(client):
    """Return the profile."""
    return read_json(await request_avatar_upload(client, generate_photo()))


async def fetch_file(client, url):
    response = await client.http.get(url)
    assert response.status_code == 200, response.text
    return response.content


async def fetch_image(client, url):
    return Image.open(BytesIO(await fetch_file(client, url)))


def find_red_corner(image):
    """Return where the top-left quadrant of a generated picture is now."""
    quadrants = image.convert("RGB").resize((2, 2))
    corners = {
        "top left": (0, 0),
        "top right": (1, 0),
        "bottom left": (0, 1),
        "bottom right": (1, 1),
    }
    return max(corners, key=lambda name: quadrants.getpixel(corners[name])[0])


def list_stored_files(backend):
    return sorted(item["path"] for item in backend.adapters.media_store.list().collect())
