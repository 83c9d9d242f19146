import re

import pytest


@pytest.fixture(params=["ja", "en"])
def language(request):
    return request.param


@pytest.fixture(params=["terms", "privacy", "support"])
def path(request, language):
    return f"/legal/{request.param}/{language}"


async def test_document_names_its_language_and_the_operator(backend, browser, path, language):
    backend.settings.operator_name = "Sato & <Sons>"
    backend.settings.operator_email = "help@example.org"

    html = (await browser.get(path)).text

    assert f'<html lang="{language}">' in html
    assert "Sato &amp; &lt;Sons&gt;" in html
    assert '<a href="mailto:help@example.org">' in html.partition("<footer>")[0]


async def test_every_local_link_resolves(browser, path):
    links = set(re.findall(r'(?:href|src)="(/[^"]*)"', (await browser.get(path)).text))

    assert {(await browser.get(link)).status_code for link in links} == {200}


async def test_privacy_policy_discloses_the_lack_of_end_to_end_encryption(browser, language):
    expected_text = {
        "en": "No end-to-end encryption",
        "ja": "エンドツーエンド暗号化は行っていません",
    }

    assert expected_text[language] in (await browser.get(f"/legal/privacy/{language}")).text
