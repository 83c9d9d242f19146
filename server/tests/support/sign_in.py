"""Calls the sign-in routes as the sign-in page and the app do."""

import re

import httpx

from tests.support.clients import read_json

# The example in RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
EMAIL = "ken@example.com"


def parse_code(subject):
    return re.search(r"\d{6}", subject)[0]


async def request_code(http, **fields):
    body = {
        "email": EMAIL,
        "codeChallenge": CODE_CHALLENGE,
        "redirectUri": "engawa://sign-in",
        "language": "en",
    }
    return await http.post("/auth/codes", json=body | fields)


async def verify_code(http, code, **fields):
    body = {"email": EMAIL, "code": code, "codeChallenge": CODE_CHALLENGE, "state": "state"}
    return await http.post("/auth/codes/verify", json=body | fields)


async def get_authorization_code(http, code):
    return httpx.URL(read_json(await verify_code(http, code))["redirectUrl"]).params["code"]


async def create_session(http, authorization_code, code_verifier=CODE_VERIFIER):
    body = {"code": authorization_code, "codeVerifier": code_verifier}
    return await http.post("/auth/session", json=body)
