import pytest

from tests.support.clients import read_error_code

PAGE_PATHS = ["/", "/i/token", "/g/group", "/t/token", "/sign-in?state=1", "/operator"]
APP_ROOT = '<div id="root">'


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_is_the_app_shell(browser, path):
    response = await browser.get(path)

    assert response.status_code == (await browser.head(path)).status_code == 200
    assert APP_ROOT in response.text


async def test_hashed_asset_is_immutable_and_compressed(browser):
    response = await browser.get("/assets/index-abc123.js")

    assert "immutable" in response.headers["cache-control"]
    assert response.headers["content-encoding"] == "gzip"
    assert response.text.startswith("console.log")


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("gzip, deflate, br, zstd", "br"), ("gzip, deflate", "gzip"), ("gzip, br;q=0", "gzip")],
)
async def test_brotli_copy_is_served_when_accepted(
    backend, browser, accept_encoding, expected_encoding
):
    (backend.settings.web_directory / "assets" / "index-abc123.js.br").write_bytes(bytes(1000))
    headers = {"Accept-Encoding": accept_encoding}

    async with browser.stream("GET", "/assets/index-abc123.js", headers=headers) as response:
        assert response.headers["content-encoding"] == expected_encoding
        assert response.headers["content-type"].startswith("text/javascript")
        assert "Accept-Encoding" in response.headers["vary"]


@pytest.mark.parametrize("path", ["/", "/index.html", "/sw.js", "/manifest.webmanifest"])
async def test_file_without_a_hash_is_revalidated(browser, path):
    assert (await browser.get(path)).headers["cache-control"] == "no-cache"


@pytest.mark.parametrize("path", ["/unknown/page", "/legal/privacy/ko", "/legal/layout/en"])
async def test_unknown_page_is_the_app_shell_with_status_404(browser, path):
    response = await browser.get(path, headers={"Accept": "text/html,*/*"})

    assert response.status_code == 404
    assert APP_ROOT in response.text


@pytest.mark.parametrize("path", ["/unknown", "/assets/old.js", "/assets", "/%00", "/" + "a" * 999])
async def test_unknown_file_is_an_uncached_api_error(browser, path):
    response = await browser.get(path)

    assert read_error_code(response) == "not_found"
    assert response.headers["cache-control"] == "no-store"


async def test_file_outside_the_web_directory_is_not_served(backend, browser):
    (backend.settings.web_directory.parent / "private.txt").write_text("private")

    assert read_error_code(await browser.get("/%2e%2e/private.txt")) == "not_found"


async def test_missing_build_names_the_setting(backend):
    response = await backend.create_client().http.get("/")

    assert response.status_code == 503
    assert "WEB_DIRECTORY" in response.json()["message"]
