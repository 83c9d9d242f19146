import pytest

from tests.support.transfers import accept_transfer, create_transfer


@pytest.fixture
async def transfer(guest):
    """An unused link to Mia's profile."""
    return await create_transfer(guest)


@pytest.fixture
async def second_browser(backend, transfer):
    """Another browser of Mia, which used `transfer`."""
    return await accept_transfer(backend.create_client(), transfer)
