import pytest

from tests.support.sign_in import parse_code, request_code


@pytest.fixture
def http(backend):
    return backend.create_client().http


@pytest.fixture
def receive_code(backend, http):
    async def request_and_read_code(**fields):
        response = await request_code(http, **fields)
        assert response.status_code == 204, response.text
        await backend.run_jobs()
        return parse_code(backend.adapters.mailer.mails[-1].subject)

    return request_and_read_code
