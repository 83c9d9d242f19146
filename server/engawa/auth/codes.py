"""Emailed sign-in codes and their limits."""

import hmac
import math
import secrets
import unicodedata
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import func, select
from starlette.datastructures import URL

from engawa.auth.code_mail import build_code_mail
from engawa.auth.credentials import create_authorization_code
from engawa.auth.models import SignInCode
from engawa.auth.schemas import SignInCodeCreate, SignInCodeVerification
from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode
from engawa.mail.mailer import Mail
from engawa.settings import Settings
from engawa.users.addresses import normalize_email

CODE_LENGTH = 6
REQUEST_WINDOW = timedelta(hours=1)
FAILURE_WINDOW = timedelta(days=1)


def compute_keyed_hash(settings: Settings, text: str) -> str:
    """Without the key, a database copy would reveal codes and addresses to brute force."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in:{text}".encode(), "sha256").hex()


def normalize_code(typed_code: str) -> str:
    """Return the digits of `typed_code` in ASCII, whatever their script or separators."""
    return "".join(str(unicodedata.decimal(digit)) for digit in typed_code if digit.isdecimal())


def check_redirect_uri(settings: Settings, redirect_uri: str) -> None:
    if redirect_uri not in (*settings.sign_in_redirect_uris, f"{settings.public_url}/operator"):
        raise ApiError(
            ErrorCode.REDIRECT_URI_NOT_ALLOWED,
            f"redirectUri {redirect_uri} is not in SIGN_IN_REDIRECT_URIS",
        )


def check_sliding_window(
    event_times: Sequence[datetime], limit: int, window: timedelta, error_code: ErrorCode
) -> None:
    """Raise `error_code` if `limit` of `event_times`, which are newest first, are in `window`."""
    if len(event_times) < limit:
        return
    wait_seconds = (event_times[limit - 1] + window - get_current_time()).total_seconds()
    if wait_seconds > 0:
        raise ApiError(
            error_code,
            f"email reached its limit of {limit} in {window}",
            {"retryAfterSeconds": math.ceil(wait_seconds)},
        )


def check_request_limit(settings: Settings, codes: Sequence[SignInCode]) -> None:
    request_times = [code.created_at for code in codes]
    limit = settings.max_sign_in_codes_per_hour
    check_sliding_window(request_times, limit, REQUEST_WINDOW, ErrorCode.RATE_LIMITED)


def check_failure_limit(settings: Settings, codes: Sequence[SignInCode]) -> None:
    failure_times = [code.created_at for code in codes for _ in range(code.failure_count)]
    limit = settings.max_sign_in_failures_per_day
    check_sliding_window(failure_times, limit, FAILURE_WINDOW, ErrorCode.SIGN_IN_LOCKED)


def build_attempt_error(settings: Settings, code: SignInCode) -> ApiError:
    remaining_attempts = settings.max_sign_in_attempts - code.failure_count
    if remaining_attempts <= 0:
        return ApiError(
            ErrorCode.SIGN_IN_ATTEMPTS_EXCEEDED, f"code failed {code.failure_count} attempts"
        )
    return ApiError(
        ErrorCode.SIGN_IN_CODE_INVALID,
        "code does not match the emailed code",
        {"remainingAttempts": remaining_attempts},
    )


async def lock_codes(db: DatabaseSession, email_hash: str) -> list[SignInCode]:
    """List an address's codes, newest first. The lock serializes concurrent attempts."""
    await db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email_hash, 0))))
    statement = select(SignInCode).filter_by(email_hash=email_hash)
    return list(await db.scalars(statement.order_by(SignInCode.created_at.desc())))


async def create_code(db: DatabaseSession, settings: Settings, request: SignInCodeCreate) -> Mail:
    """Store a new code, and return the mail that carries it."""
    check_redirect_uri(settings, request.redirect_uri)
    email = normalize_email(request.email)
    email_hash = compute_keyed_hash(settings, email)
    earlier_codes = await lock_codes(db, email_hash)
    check_failure_limit(settings, earlier_codes)
    check_request_limit(settings, earlier_codes)

    digits = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    lifetime = timedelta(seconds=settings.sign_in_code_seconds)
    db.add(
        SignInCode(
            email_hash=email_hash,
            code_hash=compute_keyed_hash(settings, digits),
            code_challenge=request.code_challenge,
            redirect_uri=request.redirect_uri,
            expires_at=get_current_time() + lifetime,
        )
    )
    return build_code_mail(email, digits, lifetime, request.language)


async def verify_code(
    db: DatabaseSession, settings: Settings, attempt: SignInCodeVerification
) -> str:
    """Consume the challenge's newest code and return the redirect URL. A failure is committed."""
    email = normalize_email(attempt.email)
    codes = await lock_codes(db, compute_keyed_hash(settings, email))
    check_failure_limit(settings, codes)
    code = next((code for code in codes if code.code_challenge == attempt.code_challenge), None)
    if code is None or code.expires_at <= get_current_time():
        raise ApiError(ErrorCode.SIGN_IN_CODE_EXPIRED, "codeChallenge has no valid code for email")
    if code.failure_count >= settings.max_sign_in_attempts:
        raise build_attempt_error(settings, code)

    attempt_hash = compute_keyed_hash(settings, normalize_code(attempt.code))
    if not hmac.compare_digest(attempt_hash, code.code_hash):
        code.failure_count += 1
        await db.commit()
        raise build_attempt_error(settings, code)

    code.expires_at = get_current_time()
    authorization_code = create_authorization_code(db, email, code.code_challenge)
    url = URL(code.redirect_uri).include_query_params(code=authorization_code, state=attempt.state)
    return str(url)
