from unittest import mock

import pytest
from django.db import OperationalError, connection


def test_health_reports_ok(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}


def test_health_reports_database_failure_without_its_cause(api_client):
    with mock.patch.object(connection, "cursor", side_effect=OperationalError("db.internal")):
        response = api_client.get("/health")

    assert response.status_code == 503
    assert "db.internal" not in response.text


@pytest.mark.parametrize(
    "body", ["{", "[]", "null", "[" * 10_000], ids=["truncated", "array", "null", "nested"]
)
def test_malformed_json_gets_error_body(api_client, body):
    response = api_client.post("/auth/verify", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


def test_unknown_path_gets_error_body(api_client):
    response = api_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unknown_path_gets_page_in_browser(client):
    response = client.get("/unknown", headers={"Accept": "text/html,*/*;q=0.8"})

    assert "<h1>Page not found</h1>" in response.text
