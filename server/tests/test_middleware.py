from dataclasses import replace

import pytest

from tests.support.clients import read_error_code

JSON_HEADERS = {"Content-Type": "application/json"}


class FailingCredentialVerifier:
    async def verify_credential(self, db, code, code_verifier):
        raise RuntimeError("internal detail")


@pytest.mark.parametrize("path", ["/health", "/unknown", "/users/me", "/legal/terms/en"])
async def test_response_has_the_security_headers(backend, path):
    headers = (await backend.create_client().http.get(path)).headers

    assert "default-src 'self'" in headers["content-security-policy"]
    assert "unsafe" not in headers["content-security-policy"]
    assert headers["referrer-policy"] == "no-referrer"
    assert headers["x-content-type-options"] == "nosniff"
    assert "noindex" in headers["x-robots-tag"]


async def test_each_request_has_its_own_id(backend):
    http = backend.create_client().http

    request_ids = {(await http.get("/unknown")).headers["x-request-id"] for _ in range(3)}

    assert len(request_ids) == 3


async def test_unhandled_exception_is_an_internal_error_with_a_request_id(backend):
    verifier = FailingCredentialVerifier()
    backend.context.adapters = replace(backend.adapters, credential_verifier=verifier)
    body = {"code": "code", "codeVerifier": "verifier"}

    response = await backend.create_client().http.post("/auth/session", json=body)

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text
    assert "x-request-id" in response.headers


async def test_oversized_body_is_payload_too_large(creator):
    response = await creator.http.post("/groups", json={"name": "a" * 300_000})

    assert (response.status_code, read_error_code(response)) == (413, "payload_too_large")


async def test_oversized_chunked_body_is_payload_too_large(creator):
    async def generate_chunks():
        for _ in range(30):
            yield b" " * 10_000

    response = await creator.http.post("/groups", content=generate_chunks(), headers=JSON_HEADERS)

    assert read_error_code(response) == "payload_too_large"


async def test_body_at_the_limit_is_accepted(backend, creator):
    body = b"{}".ljust(backend.settings.max_request_bytes)

    response = await creator.http.patch("/users/me", content=body, headers=JSON_HEADERS)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/media?groupId={}"), ("PUT", "/groups/{}/profile/avatar")]
)
async def test_upload_is_exempt_from_the_body_limit(creator, method, path):
    files = {"file": ("notes.txt", b"a" * 300_000)}

    response = await creator.http.request(method, path.format(creator.group_id), files=files)

    assert read_error_code(response) == "media_unsupported"
