from typing import Annotated

from pydantic import Field

from engawa.languages import Language
from engawa.realtime.emitter import ServerEvent
from engawa.schemas import Schema
from engawa.text import OpaqueText
from engawa.users.schemas import UserData

CodeChallenge = Annotated[
    str, Field(pattern=r"^[A-Za-z0-9_-]{43}$", description="PKCE challenge, method S256.")
]


class SignInCodeCreate(Schema):
    email: OpaqueText
    code_challenge: CodeChallenge
    redirect_uri: OpaqueText
    language: Language


class SignInCodeVerification(Schema):
    email: OpaqueText
    code: OpaqueText
    code_challenge: CodeChallenge
    state: OpaqueText


class AuthorizationData(Schema):
    redirect_url: str = Field(description="The redirect URI with `code` and `state` parameters.")


class SessionCreate(Schema):
    code: OpaqueText
    code_verifier: OpaqueText


class SessionData(Schema):
    token: str
    user: UserData


class SessionEnd(Schema):
    """The session of the receiving socket was revoked."""


SESSION_END = ServerEvent("session:end", SessionEnd)
