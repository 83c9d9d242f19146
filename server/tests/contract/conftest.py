import pytest

from engawa.settings import Settings
from tests.contract.scenario import create_scenario
from tests.contract.snapshots import save_snapshot


@pytest.fixture
async def scenario(backend, tmp_path):
    for name in Settings.model_fields:
        if name.endswith("_rate"):
            setattr(backend.settings, name, "100000/minute")
    (tmp_path / "index.html").write_text("<head></head>")
    backend.settings.web_directory = tmp_path
    scenario = await create_scenario(backend)
    async with save_snapshot(backend):
        yield scenario
