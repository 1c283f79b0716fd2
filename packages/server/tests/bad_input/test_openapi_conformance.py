"""No request gets a 5xx status or a response that openapi.yaml does not describe.

For a long run with a random seed, set FUZZ_EXAMPLE_COUNT to the number of requests per operation.
"""

import os
from dataclasses import dataclass
from json import dumps

import pytest
import requests
import schemathesis
from django.db import connection, transaction
from django.test import Client
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from rest_framework.throttling import SimpleRateThrottle
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from config.settings.environment import SERVER_DIRECTORY
from tests.bad_input.records import create_scenarios

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")
OPERATIONS = {
    operation.definition.raw["operationId"]: operation
    for operation in (result.ok() for result in SCHEMA.get_all_operations())
}
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
# These need an identity provider; tests/accounts covers their success.
SIGN_IN_OPERATIONS = {"createSignInRequest", "createSession"}
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 10))
EDGE_VALUES = [
    *("", "\0", "\ud800", "%", "²", "x" * 5000, "NaN,NaN", "90,180", "48.3,14.29,48.3,14.29"),
    *("9999-12-31T23:59:59-23:59", "0001-01-01T00:00:00+23:59", "2099-12-31T23:59:59Z"),
    *("9999-12-31", "0001-01-01", "2026-10-25T02:30:00", "2027-03-28T02:30:00"),
    *(None, True, 0, -1, 10**400, float("nan"), [], [[]], ["\0"], {}),
]


@dataclass
class RequestSender:
    scenarios: list

    def send_case(self, case, scenario):
        """Validates the response and returns its status. Every change is rolled back."""
        request = prepare_request(case)
        with transaction.atomic():
            response = Client().generic(
                request.method,
                request.path_url,
                request.body or b"",
                content_type=request.headers.get("Content-Type", ""),
                headers={"Authorization": f"Bearer {scenario.token}"},
            )
            connection.check_constraints()
            transaction.set_rollback(True)
        is_provider_outage = case.path == "/auth/requests" and response.status_code == 503
        case.validate_response(
            convert_response(response, request), CHECKS[1:] if is_provider_outage else CHECKS
        )
        return response.status_code


def prepare_request(case):
    options = case.as_transport_kwargs(base_url="http://testserver")
    if "json" in options:
        # Unlike `requests`, this also encodes NaN.
        options["data"] = dumps(options.pop("json"))
    names = ("method", "url", "params", "headers", "data", "files")
    return requests.Request(**{name: options.get(name) for name in names}).prepare()


def convert_response(response, request):
    return schemathesis.Response(
        status_code=response.status_code,
        headers={name: [value] for name, value in response.items()},
        content=response.content,
        request=request,
        elapsed=0,
        verify=False,
    )


def list_input_names(operation):
    """Returns the names of the parameters and top-level body properties, by location."""
    definition = operation.definition.raw
    names = {"path_parameters": [], "query": [], "body": []}
    for parameter in definition.get("parameters", []):
        names["query" if parameter["in"] == "query" else "path_parameters"] += [parameter["name"]]
    for content in definition.get("requestBody", {}).get("content", {}).values():
        component_name = content["schema"]["$ref"].rpartition("/")[2]
        names["body"] = list(
            SCHEMA.raw_schema["components"]["schemas"][component_name]["properties"]
        )
    return {location: values for location, values in names.items() if values}


def build_valid_inputs(operation, scenario):
    return {
        location: {name: values[name] for name in names if name in values}
        for location, names in list_input_names(operation).items()
        for values in [scenario.get_values(location)]
    }


def build_case(operation, inputs):
    media_types = list(operation.definition.raw.get("requestBody", {}).get("content", {}))
    return operation.Case(**inputs, media_type=media_types[0] if media_types else None)


def list_edge_inputs(operation, inputs):
    """Yields `inputs` with each single value replaced by each edge value that it can carry."""
    for location, names in list_input_names(operation).items():
        is_json = location == "body" and operation.path != "/support"
        values = [v for v in EDGE_VALUES if is_json or (isinstance(v, str) and v != "\ud800")]
        for name in names:
            for value in values:
                yield inputs | {location: inputs[location] | {name: value}}


@pytest.fixture
def sender(activate_region, map_features, time_machine, monkeypatch, refusing_port):
    # A refusal with 429 would hide the view.
    monkeypatch.setattr(SimpleRateThrottle, "allow_request", lambda *args: True)
    provider_url = f"http://127.0.0.1:{refusing_port}"
    return RequestSender(
        create_scenarios(activate_region, map_features, time_machine, provider_url)
    )


def find_successful_scenario(sender, operation):
    for scenario in sender.scenarios:
        case = build_case(operation, build_valid_inputs(operation, scenario))
        if sender.send_case(case, scenario) < 300:
            return scenario
    return None


def test_every_operation_succeeds_on_the_records(sender):
    """Without this, the other tests could pass on 400 and 404 responses alone."""
    failing_ids = {
        operation_id
        for operation_id, operation in OPERATIONS.items()
        if find_successful_scenario(sender, operation) is None
    }

    assert failing_ids == SIGN_IN_OPERATIONS


def test_edge_value_in_any_input_conforms(sender, subtests):
    for operation_id, operation in OPERATIONS.items():
        scenario = find_successful_scenario(sender, operation) or sender.scenarios[0]
        with subtests.test(operation_id):
            for inputs in list_edge_inputs(operation, build_valid_inputs(operation, scenario)):
                sender.send_case(build_case(operation, inputs), scenario)


def check_generated_requests(sender, operation):
    cases = st.one_of(
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    @given(cases, st.sampled_from(sender.scenarios), st.randoms(use_true_random=False))
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize="FUZZ_EXAMPLE_COUNT" not in os.environ,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=HealthCheck,
    )
    def check_case(case, scenario, random):
        # Generated ids and coordinates alone would never get past the first lookup.
        for location, values in build_valid_inputs(operation, scenario).items():
            generated = getattr(case, location)
            if isinstance(generated, dict):
                valid_values = {name: v for name, v in values.items() if random.random() < 0.85}
                setattr(case, location, generated | valid_values)
        sender.send_case(case, scenario)

    check_case()


def test_generated_requests_conform(sender, subtests):
    for operation_id, operation in OPERATIONS.items():
        with subtests.test(operation_id):
            check_generated_requests(sender, operation)
