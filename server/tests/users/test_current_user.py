from unittest.mock import ANY

import pytest
from sqlalchemy import select

from engawa.users.models import User
from tests.support.clients import read_error_code, read_json


@pytest.fixture
async def user(backend):
    return await backend.sign_in_user("ken@example.com")


async def update_user(user, **fields):
    return await user.http.patch("/users/me", json=fields)


async def test_new_user_has_the_default_settings(user):
    assert await user.get_json("/users/me") == {
        "id": ANY,
        "email": "ken@example.com",
        "uiLanguage": "system",
        "notificationsEnabled": True,
        "isOperator": False,
    }


async def test_update_keeps_omitted_fields(user):
    await update_user(user, uiLanguage="ko")
    await update_user(user, notificationsEnabled=False)

    data = await user.get_json("/users/me")

    assert (data["uiLanguage"], data["notificationsEnabled"]) == ("ko", False)


async def test_system_language_follows_the_device(backend, user):
    await update_user(user, uiLanguage="ko")

    await update_user(user, uiLanguage="system", deviceLanguage="zh-Hant")

    assert (await backend.execute_statement(select(User))).scalar_one().language == "zh-Hant"


async def test_unsupported_language_is_refused(user):
    assert read_error_code(await update_user(user, uiLanguage="fr")) == "validation_failed"


async def test_user_cannot_take_the_operator_role(user):
    assert read_json(await update_user(user, isOperator=True))["isOperator"] is False
