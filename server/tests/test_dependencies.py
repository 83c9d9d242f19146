import re
import sys
import tomllib
from importlib.metadata import packages_distributions

from dev.settings import SERVER_DIRECTORY

IMPORT_PATTERN = re.compile(r"^(?:from|import) (\w+)", re.MULTILINE)


def parse_distribution_name(requirement):
    return re.match(r"[\w-]+", requirement)[0].lower().replace("_", "-")


def list_imported_packages():
    paths = (SERVER_DIRECTORY / "engawa").rglob("*.py")
    packages = {name for path in paths for name in IMPORT_PATTERN.findall(path.read_text())}
    return packages - sys.stdlib_module_names - {"engawa"}


def test_every_imported_package_is_declared():
    project = tomllib.loads((SERVER_DIRECTORY / "pyproject.toml").read_text())["project"]
    declared_distributions = set(map(parse_distribution_name, project["dependencies"]))
    declared_packages = {
        package
        for package, distributions in packages_distributions().items()
        if declared_distributions.intersection(map(parse_distribution_name, distributions))
    }

    assert list_imported_packages() - declared_packages == set()
