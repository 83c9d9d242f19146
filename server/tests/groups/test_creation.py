import asyncio
from datetime import datetime
from uuid import uuid4

import pytest

from engawa.clock import get_current_time
from tests.support.clients import read_error_code, read_json
from tests.support.memberships import (
    leave_group,
    list_group_names,
    list_outcomes,
    request_group_creation,
)


@pytest.fixture
async def user(backend):
    return await backend.sign_in_user()


async def test_user_becomes_the_creator_with_an_incomplete_profile(user):
    profile = read_json(await request_group_creation(user))["currentProfile"]

    assert profile.items() >= {"role": "creator", "displayName": None, "isMember": False}.items()


async def test_interrupted_setup_stays_in_the_group_list(user):
    await request_group_creation(user, name="Book Circle")

    assert await list_group_names(user) == ["Book Circle"]


async def test_new_group_has_one_member_and_no_message(creator):
    group = await creator.get_json(creator.group_path)

    assert group.items() >= {"memberCount": 1, "lastMessage": None, "unreadCount": 0}.items()


async def test_group_list_carries_the_server_time(user):
    requested_at = get_current_time()

    page = await user.get_json("/groups")

    assert requested_at <= datetime.fromisoformat(page["serverTime"]) <= get_current_time()


async def test_concurrent_requests_with_one_client_id_create_one_group(user):
    client_id = str(uuid4())

    responses = await asyncio.gather(
        *(request_group_creation(user, clientId=client_id) for _ in range(4))
    )

    assert len({read_json(response)["id"] for response in responses}) == 1
    assert await list_group_names(user) == ["Go Club"]


async def test_retry_saves_a_corrected_name(user):
    client_id = str(uuid4())
    await request_group_creation(user, clientId=client_id, name="Go Clbu")

    await request_group_creation(user, clientId=client_id, name="Go Club")

    assert await list_group_names(user) == ["Go Club"]


async def test_retry_after_the_setup_changes_nothing(user):
    client_id = str(uuid4())
    group = read_json(await request_group_creation(user, clientId=client_id, name="Go Club"))
    await user.http.put(f"/groups/{group['id']}/profile", json={"displayName": "Ken"})

    await request_group_creation(user, clientId=client_id, name="Choir")

    assert await list_group_names(user) == ["Go Club"]


async def test_client_id_of_another_user_creates_a_separate_group(backend, user):
    client_id = str(uuid4())
    await request_group_creation(await backend.sign_in_user(), clientId=client_id, name="Choir")

    response = await request_group_creation(user, clientId=client_id, name="Runners")

    assert read_json(response)["name"] == "Runners"


async def test_guest_cannot_create_a_group(guest):
    assert read_error_code(await request_group_creation(guest)) == "app_user_required"


async def test_creation_needs_a_token(backend):
    response = await request_group_creation(backend.create_client())

    assert read_error_code(response) == "authentication_required"


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", "碁", "碁"),
        ("name", "😀" * 50, "😀" * 50),
        ("name", f"\u3000 {'a' * 50}\n", "a" * 50),
        ("name", "Ｇｏ  <b>部</b> 100%", "Ｇｏ  <b>部</b> 100%"),
        ("description", "𠮷" * 300, "𠮷" * 300),
        ("description", "Saturdays\nRoom B", "Saturdays\nRoom B"),
        ("description", " \u200b", None),
    ],
    ids=["shortest", "emoji", "trimmed", "as-written", "longest", "multiline", "blank"],
)
async def test_valid_text_is_stored(user, field, value, expected):
    assert read_json(await request_group_creation(user, **{field: value}))[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", ""),
        ("name", "\u3164"),
        ("name", "a" * 51),
        ("name", "Go\nClub"),
        ("name", "Go \u202eClub"),
        ("description", "a" * 301),
    ],
    ids=["empty", "invisible", "long-name", "control", "override", "long-description"],
)
async def test_invalid_text_is_refused_with_its_field(user, field, value):
    response = await request_group_creation(user, **{field: value})

    assert read_error_code(response) == "validation_failed"
    assert response.json()["params"] == {"field": field}


async def test_group_limit_is_reported_with_its_value(backend, creator):
    backend.settings.max_groups_per_user = 1

    response = await request_group_creation(creator)

    assert read_error_code(response) == "group_limit_reached"
    assert response.json()["params"] == {"limit": 1}


async def test_concurrent_creations_stay_within_the_group_limit(backend, user):
    backend.settings.max_groups_per_user = 1

    responses = await asyncio.gather(*(request_group_creation(user) for _ in range(3)))

    assert list_outcomes(responses) == ["group_limit_reached", "group_limit_reached", "ok"]


async def test_retry_at_the_group_limit_returns_the_group(backend, user):
    backend.settings.max_groups_per_user = 1
    client_id = str(uuid4())
    group = read_json(await request_group_creation(user, clientId=client_id))

    assert read_json(await request_group_creation(user, clientId=client_id)) == group


async def test_former_group_does_not_count_toward_the_limit(backend, member):
    backend.settings.max_groups_per_user = 1
    await leave_group(member)

    assert (await request_group_creation(member)).status_code == 200
