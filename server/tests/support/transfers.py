"""Requests on transfer links and linked browsers."""

from tests.support.clients import read_json


async def create_transfer(guest):
    return read_json(await guest.http.post("/guests/transfers"))


def get_transfer_path(transfer):
    return f"/guests/transfers/{transfer['token']}"


async def request_preview(backend, transfer):
    return await backend.create_client().http.get(get_transfer_path(transfer))


async def request_acceptance(client, transfer):
    """Accept as the app when `client` is a signed-in user, and otherwise as a browser."""
    body = None if client.email else {"deviceKey": client.device_key}
    return await client.http.post(f"{get_transfer_path(transfer)}/accept", json=body)


async def accept_transfer(client, transfer):
    result = read_json(await request_acceptance(client, transfer))
    client.profile = result["profile"]
    client.set_token(result["token"] or client.token)
    return client
