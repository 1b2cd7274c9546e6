from datetime import timedelta
from unittest import mock

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import LoginCode, User
from common.errors import ServiceUnavailableError
from tests.helpers import read_latest_code, run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "athlete@example.com"


def request_code(email=EMAIL, **request_options):
    return APIClient().post("/auth/request-code", {"email": email}, **request_options)


def exhaust_address_limit():
    for index in range(20):
        assert request_code(f"other{index}@example.com").status_code == 204


def test_mails_code_to_normalized_address(mailoutbox):
    response = request_code("  Athlete@Example.COM ")

    assert response.status_code == 204
    assert [message.to for message in mailoutbox] == [[EMAIL]]


def test_keeps_leading_zeros():
    with mock.patch("secrets.randbelow", return_value=42):
        request_code()

    assert read_latest_code() == "000042"


def test_stores_code_only_as_digest():
    with mock.patch("secrets.randbelow", return_value=987654):
        request_code()

    assert "987654" not in LoginCode.objects.get().digest


def test_creates_no_account_before_verification():
    request_code()

    assert not User.objects.exists()


def test_response_does_not_reveal_whether_account_exists(user):
    known, unknown = request_code(user.email), request_code("unknown@example.com")

    assert (known.status_code, known.serialize()) == (unknown.status_code, unknown.serialize())


@pytest.mark.parametrize(
    "email",
    ["", "athlete", f"{EMAIL}\nBcc: other@example.com", "a" * 250 + "@example.com", None],
    ids=["empty", "no-domain", "second-line", "too-long", "null"],
)
def test_rejects_invalid_email(email):
    response = request_code(email)

    assert response.status_code == 400
    assert list(response.json()["fieldErrors"]) == ["email"]


def test_limits_email_to_three_requests_a_minute(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    for _ in range(3):
        assert request_code().status_code == 204
        time_machine.shift(10)

    response = request_code(EMAIL.upper())

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response["Retry-After"] == "30"


def test_allows_request_once_retry_after_has_elapsed(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    *_, refusal = [request_code() for _ in range(4)]

    time_machine.shift(int(refusal["Retry-After"]))

    assert request_code().status_code == 204


def test_limits_email_to_ten_requests_a_day(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    for _ in range(10):
        assert request_code().status_code == 204
        time_machine.shift(timedelta(hours=1))

    response = request_code()

    assert response.status_code == 429
    assert int(response["Retry-After"]) == timedelta(hours=14).total_seconds()


@pytest.mark.django_db(transaction=True)
def test_email_limit_holds_under_concurrency(mailoutbox):
    status_codes = run_concurrently(lambda: request_code().status_code, thread_count=15)

    assert sorted(status_codes) == [204] * 3 + [429] * 12
    assert len(mailoutbox) == 3


def test_limits_each_client_address_separately():
    exhaust_address_limit()

    assert request_code().status_code == 429
    assert request_code(REMOTE_ADDR="192.0.2.1").status_code == 204


def test_address_limit_ignores_forwarded_header_without_proxy():
    exhaust_address_limit()

    assert request_code(headers={"X-Forwarded-For": "192.0.2.1"}).status_code == 429


def test_broker_failure_does_not_consume_email_limit():
    with mock.patch("accounts.login_codes.enqueue_task", side_effect=ServiceUnavailableError):
        assert [request_code().status_code for _ in range(3)] == [503] * 3

    assert request_code().status_code == 204
