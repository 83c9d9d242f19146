import pytest

from tests.support.push import register_push_token


@pytest.fixture
async def recipient(member):
    """Haruka, whose device has the push token `phone`."""
    await register_push_token(member, "phone")
    return member
