import pytest

from tests.contract.endpoints import ENDPOINTS
from tests.contract.expectations import CALLER_NAMES, EXPECTATIONS


def test_every_endpoint_has_an_expectation():
    assert {endpoint.name for endpoint in ENDPOINTS} == set(EXPECTATIONS)


@pytest.mark.parametrize("caller_name", CALLER_NAMES)
async def test_every_endpoint_has_the_expected_outcome(scenario, caller_name):
    mismatches = []
    for endpoint in ENDPOINTS:
        expected = EXPECTATIONS[endpoint.name][caller_name]
        result = await scenario.call_endpoint(endpoint, caller_name)
        if result.outcome != expected:
            mismatches.append(f"{endpoint.name}: expected {expected}, got {result.outcome}")

    assert not mismatches, "\n".join(mismatches)
