import pytest
from pydantic import SecretStr

from tests.support.clients import read_error_code


async def get_metrics(backend, token):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return await backend.create_client().http.get("/metrics", headers=headers)


@pytest.mark.parametrize("configured_token", [None, SecretStr(""), SecretStr("metrics-token")])
@pytest.mark.parametrize("token", [None, "incorrect"])
async def test_metrics_need_the_configured_token(backend, configured_token, token):
    backend.settings.metrics_token = configured_token

    assert read_error_code(await get_metrics(backend, token)) == "authentication_required"


async def test_requests_are_labelled_by_route_template(backend, creator):
    backend.settings.metrics_token = SecretStr("metrics-token")
    await creator.get_json(creator.group_path)

    metrics = (await get_metrics(backend, "metrics-token")).text

    assert '_count{method="GET",route="/groups/{group_id}",status="200"}' in metrics
    assert creator.group_id not in metrics


async def test_connected_sockets_are_counted(backend, creator):
    backend.settings.metrics_token = SecretStr("metrics-token")
    await creator.connect_socket()

    assert "engawa_sockets 1.0" in (await get_metrics(backend, "metrics-token")).text
