import pytest

from tests.support.moderation import create_report


@pytest.fixture
async def operator(backend):
    return await backend.sign_in_user("ops@example.com", is_operator=True)


@pytest.fixture
async def report(member, guest):
    """Haruka's report on a message from Mia."""
    return await create_report(member, guest, await guest.send_message("Earn $500 a day"))
