"""Valid and invalid requests for every operation, which schemathesis derives from OpenAPI."""

import asyncio
import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from rennbuch.api import create_api

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "15"))

SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_no_request_causes_a_server_error(server_url, client, operation):
    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(operation.as_strategy() | operation.as_strategy(GenerationMode.NEGATIVE))
    def send_request(case):
        headers = {"Authorization": client.headers["Authorization"]}
        case.call_and_validate(server_url, headers=headers, checks=[not_a_server_error])

    await asyncio.to_thread(send_request)
