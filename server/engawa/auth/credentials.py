from typing import Protocol

from engawa.database import DatabaseSession


class CredentialVerifier(Protocol):
    async def verify_credential(self, db: DatabaseSession, code: str, code_verifier: str) -> str:
        """Return the email address that the credential proves, or raise `ApiError`."""


class AuthorizationCodeVerifier:
    async def verify_credential(self, db: DatabaseSession, code: str, code_verifier: str) -> str:
        raise NotImplementedError
