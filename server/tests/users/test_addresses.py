from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from engawa.errors import ApiError
from engawa.users.addresses import normalize_email


@pytest.mark.parametrize(
    "typed_email",
    [
        " Ken@Example.COM ",
        "ｋｅｎ＠ｅｘａｍｐｌｅ．ｃｏｍ",
        "ken@example。com",
        "\u200bken@example.com\u200e",
        "Ken Sato <ken@example.com>",
    ],
)
def test_typed_forms_give_one_address(typed_email):
    assert normalize_email(typed_email) == "ken@example.com"


def test_international_domain_is_converted_to_ascii():
    assert normalize_email("ken@日本語.jp") == "ken@xn--wgv71a119e.jp"


@pytest.mark.parametrize(
    "typed_email",
    ["ken", "ken@example", "a@example.com,b@example.com", "a@example.com\nBcc: b@example.com"],
)
def test_invalid_address_is_refused(typed_email):
    with pytest.raises(ApiError) as raised:
        normalize_email(typed_email)

    assert raised.value.code == "email_invalid"


@given(st.text() | st.text().map(lambda text: f"{text}@example.com"))
def test_normalization_is_idempotent_or_refuses_the_text(text):
    email = "ken@example.com"
    with suppress(ApiError):
        email = normalize_email(text)

    assert normalize_email(email) == email
