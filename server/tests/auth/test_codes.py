import asyncio
from collections import Counter
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select, update

from engawa.auth.models import SignInCode
from engawa.auth.tasks import delete_expired_credentials
from engawa.jobs.queue import CeleryJobQueue
from tests.support.clients import read_error_code, read_json
from tests.support.ports import find_free_port
from tests.support.sign_in import EMAIL, request_code, verify_code

INCORRECT_CODE = "1234567"
OTHER_CHALLENGE = "a" * 43


async def age_codes(backend, **duration):
    age = timedelta(**duration)
    await backend.execute_statement(
        update(SignInCode).values(
            created_at=SignInCode.created_at - age, expires_at=SignInCode.expires_at - age
        )
    )


async def exhaust_attempts(http):
    for _ in range(5):
        await verify_code(http, INCORRECT_CODE)


async def test_correct_code_redirects_with_the_state(http, receive_code):
    response = await verify_code(http, await receive_code(), state="a&b=c #日本")

    url = httpx.URL(read_json(response)["redirectUrl"])
    assert str(url).startswith("engawa://sign-in?code=")
    assert url.params["state"] == "a&b=c #日本"


async def test_address_is_normalized_in_both_steps(backend, http, receive_code):
    code = await receive_code(email=" KEN@Example.com\u3000")

    response = await verify_code(http, code, email="ｋｅｎ＠example.com")

    assert response.status_code == 200
    assert backend.adapters.mailer.mails[0].recipient == EMAIL


async def test_code_is_accepted_with_full_width_digits_and_spaces(http, receive_code):
    code = (await receive_code()).translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert (await verify_code(http, f" {code[:3]}\u3000{code[3:]} ")).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_lifetime"),
    [
        ("ja", "確認コード", "10分"),
        ("en", "sign-in code", "10 minutes"),
        ("zh-Hans", "登录验证码", "10分钟"),
        ("zh-Hant", "登入驗證碼", "10分鐘"),
        ("ko", "인증 코드", "10분"),
        ("es", "tu código", "10 minutos"),
    ],
)
async def test_mail_is_localized(
    backend, receive_code, language, expected_subject, expected_lifetime
):
    code = await receive_code(language=language)

    [mail] = backend.adapters.mailer.mails
    assert expected_subject in mail.subject
    assert code in mail.text
    assert expected_lifetime.replace(" ", "") in mail.text.replace(" ", "")


@pytest.mark.parametrize(
    "redirect_uri", ["engawa://other", "engawa://sign-in/", "https://example.com/operator"]
)
async def test_redirect_uri_must_match_the_allowlist_exactly(http, redirect_uri):
    response = await request_code(http, redirectUri=redirect_uri)

    assert read_error_code(response) == "redirect_uri_not_allowed"


async def test_operator_page_is_an_allowed_redirect_uri(backend, http, receive_code):
    code = await receive_code(redirectUri=f"{backend.url}/operator")

    authorization = read_json(await verify_code(http, code))

    assert authorization["redirectUrl"].startswith(f"{backend.url}/operator?code=")


async def test_challenge_must_be_an_s256_hash(http):
    assert read_error_code(await request_code(http, codeChallenge="plain")) == "validation_failed"


@pytest.mark.parametrize("fields", [{"codeChallenge": OTHER_CHALLENGE}, {"email": "a@example.com"}])
async def test_code_is_bound_to_its_challenge_and_address(http, receive_code, fields):
    response = await verify_code(http, await receive_code(), **fields)

    assert read_error_code(response) == "sign_in_code_expired"


async def test_code_expires_after_ten_minutes(backend, http, receive_code):
    code = await receive_code()
    await age_codes(backend, minutes=10)

    assert read_error_code(await verify_code(http, code)) == "sign_in_code_expired"


async def test_concurrent_submissions_use_a_code_once(http, receive_code):
    code = await receive_code()

    responses = await asyncio.gather(*(verify_code(http, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


async def test_incorrect_code_reports_the_remaining_attempts(http, receive_code):
    await receive_code()

    response = await verify_code(http, INCORRECT_CODE)

    assert read_error_code(response) == "sign_in_code_invalid"
    assert response.json()["params"] == {"remainingAttempts": 4}


async def test_concurrent_attempts_are_all_counted(http, receive_code):
    await receive_code()

    responses = await asyncio.gather(*(verify_code(http, INCORRECT_CODE) for _ in range(12)))

    assert Counter(map(read_error_code, responses)) == {
        "sign_in_code_invalid": 4,
        "sign_in_attempts_exceeded": 8,
    }


async def test_correct_code_is_refused_after_five_failures(http, receive_code):
    code = await receive_code()
    await exhaust_attempts(http)

    assert read_error_code(await verify_code(http, code)) == "sign_in_attempts_exceeded"


async def test_resent_code_has_new_attempts(http, receive_code):
    await receive_code()
    await exhaust_attempts(http)

    assert (await verify_code(http, await receive_code())).status_code == 200


async def test_sixth_code_waits_until_the_first_is_an_hour_old(backend, http):
    await request_code(http)
    await age_codes(backend, minutes=40)

    responses = await asyncio.gather(*(request_code(http) for _ in range(5)))

    [refusal] = [response for response in responses if response.is_error]
    assert read_error_code(refusal) == "rate_limited"
    assert 0 < refusal.json()["params"]["retryAfterSeconds"] <= 20 * 60


async def test_one_ip_address_is_limited_across_email_addresses(backend, http):
    backend.settings.sign_in_rate = "1/hour"
    await request_code(http)

    assert read_error_code(await request_code(http, email="mia@example.com")) == "rate_limited"


@pytest.fixture
async def locked_code(http, receive_code):
    """An unused code of an address that has failed 20 attempts."""
    code = await receive_code(codeChallenge=OTHER_CHALLENGE)
    for _ in range(4):
        await receive_code()
        await exhaust_attempts(http)
    return code


async def test_locked_address_cannot_verify_a_correct_code(http, locked_code):
    response = await verify_code(http, locked_code, codeChallenge=OTHER_CHALLENGE)

    assert read_error_code(response) == "sign_in_locked"


@pytest.mark.usefixtures("locked_code")
async def test_lock_survives_the_cleanup_job(backend, http):
    await age_codes(backend, hours=23)
    await delete_expired_credentials(backend.context)

    assert read_error_code(await request_code(http)) == "sign_in_locked"


@pytest.mark.usefixtures("locked_code")
async def test_lock_ends_after_a_day(backend, http):
    await age_codes(backend, days=1)

    assert (await request_code(http)).status_code == 204


async def test_cleanup_deletes_codes_older_than_a_day(backend, receive_code):
    await receive_code()
    await age_codes(backend, days=1)

    await delete_expired_credentials(backend.context)

    assert (await backend.execute_statement(select(SignInCode))).all() == []


async def test_unpublished_mail_job_is_an_error_and_stores_no_code(backend, http):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    job_queue = CeleryJobQueue(backend.settings.model_copy(update={"redis_url": redis_url}))
    backend.context.adapters = replace(backend.adapters, job_queue=job_queue)

    response = await request_code(http)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert (await backend.execute_statement(select(SignInCode))).all() == []
