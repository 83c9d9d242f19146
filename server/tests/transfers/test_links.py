import asyncio
import hashlib
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select, update

from engawa.clock import get_current_time
from engawa.transfers.models import Transfer
from engawa.transfers.tasks import delete_expired_transfers
from tests.support.clients import read_error_code, read_json
from tests.support.memberships import list_outcomes, moderate_member
from tests.support.transfers import (
    create_transfer,
    get_transfer_path,
    request_acceptance,
    request_preview,
)


async def set_expiry(backend, offset):
    await backend.execute_statement(update(Transfer).values(expires_at=get_current_time() + offset))


async def test_link_opens_the_transfer_page(backend, transfer):
    assert transfer["url"] == f"{backend.url}/t/{transfer['token']}"


async def test_link_lasts_ten_minutes(guest):
    requested_at = get_current_time()

    expires_at = datetime.fromisoformat((await create_transfer(guest))["expiresAt"])

    assert requested_at <= expires_at - timedelta(minutes=10) <= get_current_time()


async def test_token_is_stored_as_a_hash(backend, transfer):
    result = await backend.execute_statement(select(Transfer.token_hash))

    assert result.scalar_one() == hashlib.sha256(transfer["token"].encode()).digest()


async def test_app_user_cannot_create_a_link(creator):
    assert read_error_code(await creator.http.post("/guests/transfers")) == "guest_required"


async def test_removed_guest_cannot_create_a_link(creator, guest):
    await moderate_member(creator, "remove", guest)

    assert read_error_code(await guest.http.post("/guests/transfers")) == "membership_required"


async def test_preview_names_the_group_and_the_guest(backend, transfer):
    assert read_json(await request_preview(backend, transfer)) == {
        "groupName": "Go Club",
        "displayName": "Mia",
        "expiresAt": transfer["expiresAt"],
    }


async def test_previewed_link_stays_usable(backend, transfer):
    browser = backend.create_client()
    await browser.http.get(get_transfer_path(transfer))
    await browser.http.head(get_transfer_path(transfer))

    assert (await request_acceptance(browser, transfer)).status_code == 200


async def test_one_of_several_concurrent_requests_uses_the_link(backend, transfer):
    clients = [backend.create_client(), await backend.sign_in_user(), backend.create_client()]

    responses = await asyncio.gather(*(request_acceptance(item, transfer) for item in clients))

    assert list_outcomes(responses) == ["ok", "transfer_used", "transfer_used"]


async def test_used_link_has_no_preview(backend, transfer, second_browser):
    assert read_error_code(await request_preview(backend, transfer)) == "transfer_used"


async def test_expired_link_is_refused(backend, transfer):
    await set_expiry(backend, timedelta())

    responses = [
        await request_preview(backend, transfer),
        await request_acceptance(backend.create_client(), transfer),
        await request_acceptance(await backend.sign_in_user(), transfer),
    ]

    assert list_outcomes(responses) == ["transfer_expired"] * 3


async def test_cancelled_link_is_refused(backend, guest, transfer):
    await guest.http.delete(get_transfer_path(transfer))

    response = await request_acceptance(backend.create_client(), transfer)

    assert read_error_code(response) == "transfer_not_found"


async def test_used_link_cannot_be_cancelled(guest, transfer, second_browser):
    assert read_error_code(await guest.http.delete(get_transfer_path(transfer))) == "transfer_used"


async def test_another_guest_cannot_cancel_the_link(backend, creator, transfer):
    other_guest = await backend.add_guest(creator, "Tom")

    response = await other_guest.http.delete(get_transfer_path(transfer))

    assert read_error_code(response) == "transfer_not_found"


async def test_new_link_cancels_the_previous_one(backend, guest, transfer):
    await create_transfer(guest)

    assert read_error_code(await request_preview(backend, transfer)) == "transfer_not_found"


@pytest.mark.parametrize(
    ("action", "expected_code"), [("remove", "transfer_not_found"), ("ban", "member_banned")]
)
async def test_link_ends_with_the_membership(
    backend, creator, guest, transfer, action, expected_code
):
    await moderate_member(creator, action, guest)

    response = await request_acceptance(await backend.sign_in_user(), transfer)

    assert read_error_code(response) == expected_code


@pytest.mark.parametrize(
    ("expiry_hours", "expected"), [(1, "ok"), (-1, "transfer_expired"), (-25, "transfer_not_found")]
)
async def test_link_is_deleted_a_day_after_it_expires(backend, transfer, expiry_hours, expected):
    await set_expiry(backend, timedelta(hours=expiry_hours))

    await delete_expired_transfers(backend.context)

    assert list_outcomes([await request_preview(backend, transfer)]) == [expected]
