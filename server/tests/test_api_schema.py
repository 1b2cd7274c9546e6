from datetime import timedelta

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.services import create_session_token
from accounts.tests.factories import UserFactory
from voices.tests.factories import create_voice

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    settings.BASE_DIR / "openapi.yaml", config=schemathesis.Config(seed=1)
)


@pytest.fixture
def base_url(settings, server_address, app_store, play_store):
    # Otherwise most generated requests would get no further than a rate limit.
    settings.RATE_LIMITS = {scope: {timedelta(0): 1} for scope in settings.RATE_LIMITS}
    create_voice()
    return f"http://{server_address}"


@schema.parametrize()
@hypothesis.settings(
    max_examples=25,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_matches_schema(case, base_url):
    # Each request has its own account, because some operations revoke the token.
    headers = {"Authorization": f"Bearer {create_session_token(UserFactory())}"}

    case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)
