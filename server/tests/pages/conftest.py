import shutil

import pytest


@pytest.fixture
def browser(backend):
    """An anonymous client of a server that has a built web client."""
    directory = backend.settings.web_directory
    (directory / "assets").mkdir()
    (directory / "assets" / "index-abc123.js").write_text("console.log('Engawa');\n" * 100)
    (directory / "index.html").write_text('<html><head></head><div id="root"></div></html>')
    (directory / "sw.js").write_text("")
    (directory / "manifest.webmanifest").write_text("{}")
    yield backend.create_client().http
    shutil.rmtree(directory)
    directory.mkdir()
