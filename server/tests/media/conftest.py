import pytest

from tests.support.clients import read_json
from tests.support.media import send_photo


@pytest.fixture
async def message(member):
    """A message from Haruka with one photo."""
    return await send_photo(member)


@pytest.fixture
def photo(message):
    return message["attachments"][0]


@pytest.fixture
async def operator(backend):
    return await backend.sign_in_user(is_operator=True)


@pytest.fixture
async def report(creator, member, message):
    body = {"targetProfileId": member.profile_id, "messageId": message["id"], "reason": "spam"}
    return read_json(await creator.http.post("/reports", json=body))


@pytest.fixture
async def incomplete_member(backend, creator):
    """A user who accepted the invite and has no display name yet."""
    client = await backend.sign_in_user()
    group = read_json(await client.http.post(f"/invites/{await creator.get_invite_token()}/accept"))
    client.profile = group["currentProfile"]
    return client
