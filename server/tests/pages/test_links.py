import pytest
from hypothesis import given
from hypothesis import strategies as st

from engawa.languages import Language
from engawa.pages.negotiation import negotiate_language


async def test_invite_preview_is_in_the_requested_language(browser, creator):
    path = f"/i/{await creator.get_invite_token()}"

    response = await browser.get(path, headers={"Accept-Language": "ja-JP,en;q=0.8"})

    head = response.text.partition("</head>")[0]
    assert '<meta property="og:title" content="「Go Club」への招待" />' in head


async def test_preview_image_is_served(backend, browser, creator):
    page = await browser.get(f"/i/{await creator.get_invite_token()}")

    assert f'content="{backend.url}/static/icon.png"' in page.text
    assert (await browser.get("/static/icon.png")).headers["content-type"] == "image/png"


async def test_group_name_stays_text_in_the_preview(backend, browser):
    creator = await backend.create_group('"><b>{0}{{ 1 }}</head>')

    response = await browser.get(f"/i/{await creator.get_invite_token()}")

    assert "&#34;&gt;&lt;b&gt;{0}{{ 1 }}&lt;/head&gt;" in response.text


async def test_revoked_invite_page_has_no_group_name(browser, creator):
    token = await creator.get_invite_token()
    await creator.http.post(f"{creator.group_path}/invite")

    response = await browser.get(f"/i/{token}")

    assert response.status_code == 200
    assert "Go Club" not in response.text


async def test_malformed_invite_token_gets_the_page(browser):
    assert (await browser.get("/i/%00")).status_code == 200


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [
        ("", "en"),
        ("fr-FR, *;q=0.5", "en"),
        ("fr, es-MX;q=0.9, en;q=0.8", "es"),
        ("en;q=0.5, ko", "ko"),
        ("ja;q=0", "en"),
        ("zh-CN", "zh-Hans"),
        ("zh-TW,zh;q=0.9", "zh-Hant"),
        ("zh-HK", "zh-Hant"),
        ("zh-Hans-HK", "zh-Hans"),
    ],
)
def test_language_negotiation(header, expected_language):
    assert negotiate_language(header) == expected_language


@given(st.text("jazh-;q=01., *"))
def test_malformed_header_gives_a_language(header):
    assert isinstance(negotiate_language(header), Language)


async def test_ios_association_covers_invites_and_transfers(backend, browser):
    backend.settings.ios_app_ids = ["TEAM.app.engawa"]

    response = await browser.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM.app.engawa"], "components": [{"/": "/i/*"}, {"/": "/t/*"}]}
    ]


async def test_android_association_names_the_package_and_certificate(backend, browser):
    backend.settings.android_package_name = "app.engawa"
    backend.settings.android_certificate_fingerprints = ["AB:CD"]

    [statement] = (await browser.get("/.well-known/assetlinks.json")).json()

    assert statement["target"]["package_name"] == "app.engawa"
    assert statement["target"]["sha256_cert_fingerprints"] == ["AB:CD"]


async def test_android_association_is_empty_without_a_package(browser):
    assert (await browser.get("/.well-known/assetlinks.json")).json() == []
