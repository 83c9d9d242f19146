"""Authorization codes with PKCE (RFC 7636): the credential that `POST /auth/session` takes."""

import hashlib
import secrets
from base64 import urlsafe_b64encode
from datetime import timedelta
from typing import Protocol

from sqlalchemy import delete

from engawa.auth.models import AuthorizationCode
from engawa.clock import get_current_time
from engawa.database import DatabaseSession
from engawa.errors import ApiError, ErrorCode

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


class CredentialVerifier(Protocol):
    async def verify_credential(self, db: DatabaseSession, code: str, code_verifier: str) -> str:
        """Return the email address that the credential proves, or raise `ApiError`."""


def compute_s256_hash(text: str) -> str:
    return urlsafe_b64encode(hashlib.sha256(text.encode()).digest()).decode().rstrip("=")


def create_authorization_code(db: DatabaseSession, email: str, code_challenge: str) -> str:
    code = secrets.token_urlsafe()
    db.add(
        AuthorizationCode(
            code_hash=compute_s256_hash(code),
            code_challenge=code_challenge,
            email=email,
            expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
        )
    )
    return code


class AuthorizationCodeVerifier:
    async def verify_credential(self, db: DatabaseSession, code: str, code_verifier: str) -> str:
        email = await db.scalar(
            delete(AuthorizationCode)
            .where(
                AuthorizationCode.code_hash == compute_s256_hash(code),
                AuthorizationCode.code_challenge == compute_s256_hash(code_verifier),
                AuthorizationCode.expires_at > get_current_time(),
            )
            .returning(AuthorizationCode.email)
        )
        if email is None:
            raise ApiError(
                ErrorCode.AUTHORIZATION_CODE_INVALID,
                "code is unknown, used or expired, or codeVerifier does not match its challenge",
            )
        return email
