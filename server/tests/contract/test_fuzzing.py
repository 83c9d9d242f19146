"""No input causes a server error. Inputs replace arguments of a valid, authorized request."""

import asyncio
import random

import hypothesis
import schemathesis

from engawa.errors import ErrorCode
from tests.contract.endpoints import DOCUMENT, ENDPOINTS, OK
from tests.contract.expectations import EXPECTATIONS

EXAMPLES_PER_ENDPOINT = 12
REAL_ID_PROBABILITY = 0.85
SERVER_ERROR_CODES = {code for code in ErrorCode if code.status >= 500}
BOUNDARY_VALUES = [
    "a\x00b",
    "a\ud800b",
    "00000000-0000-4000-8000-000000000000",
    None,
    2**63 - 2,
    2**63,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]


def choose_caller(endpoint):
    outcomes = EXPECTATIONS[endpoint.name]
    candidates = ["member", "creator", "guest", "operator"]
    return next((name for name in candidates if outcomes[name] == OK), "member")


def generate_cases(endpoint):
    paths = {endpoint.path: {endpoint.method.lower(): endpoint.operation}}
    schema = schemathesis.openapi.from_dict(DOCUMENT | {"paths": paths})
    schema.config.generation.update(with_security_parameters=False)
    cases = []

    @hypothesis.settings(max_examples=EXAMPLES_PER_ENDPOINT)
    @hypothesis.given(schema[endpoint.path][endpoint.method].as_strategy())
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def generate_requests():
    """Most generated IDs and tokens are dropped, so that the real ones pass authorization."""
    generator = random.Random(0)
    for endpoint in ENDPOINTS:
        if endpoint.argument_names == endpoint.path_names:
            continue
        for case in generate_cases(endpoint):
            body = case.body if isinstance(case.body, dict) else {}
            overrides = {
                name: value
                for name, value in (case.query | body).items()
                if not name.endswith(("Id", "Ids", "Token"))
                or generator.random() > REAL_ID_PROBABILITY
            }
            yield endpoint, overrides


async def list_server_errors(scenario, requests):
    errors = []
    for endpoint, overrides in requests:
        result = await scenario.call_endpoint(endpoint, choose_caller(endpoint), overrides)
        if result.outcome in SERVER_ERROR_CODES:
            errors.append(f"{endpoint.name} with {overrides!a}: {result.outcome}")
    return errors


async def test_generated_requests_cause_no_server_error(scenario):
    # Generation would otherwise block the event loop that runs the server.
    requests = await asyncio.to_thread(list, generate_requests())

    errors = await list_server_errors(scenario, requests)

    assert not errors, "\n".join(errors)


async def test_boundary_value_in_any_argument_causes_no_server_error(scenario):
    requests = [
        (endpoint, {name: value})
        for endpoint in ENDPOINTS
        for name in endpoint.argument_names
        for value in BOUNDARY_VALUES
    ]

    errors = await list_server_errors(scenario, requests)

    assert not errors, "\n".join(errors)
