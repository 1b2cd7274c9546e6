import hmac
import time
from datetime import timedelta
from unittest import mock

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import AuthSession, LoginCode, User
from accounts.tests.factories import UserFactory
from tests.helpers import create_api_client, run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "athlete@example.com"
CODE = "123456"
WRONG_CODE = "654321"
FULL_WIDTH_CODE = "\uff11\uff12\uff13\uff14\uff15\uff16"


def request_code(code=CODE):
    with mock.patch("accounts.login_codes.generate_code", return_value=code):
        APIClient().post("/auth/request-code", {"email": EMAIL})


def verify_code(code=CODE, email=EMAIL):
    return APIClient().post("/auth/verify", {"email": email, "code": code})


@pytest.fixture
def slow_comparison():
    """Delays each digest comparison, so concurrent requests overlap unless a lock orders them."""

    def compare_after_delay(first, second):
        time.sleep(0.1)
        return hmac.compare_digest(first, second)

    with mock.patch("secrets.compare_digest", side_effect=compare_after_delay) as comparison:
        yield comparison


def test_returns_token_that_authenticates():
    request_code()

    token = verify_code().json()["token"]

    assert create_api_client(token).get("/entitlement").status_code == 200


def test_first_sign_in_creates_account_with_unusable_password():
    request_code()

    verify_code()

    assert not User.objects.get(email=EMAIL).has_usable_password()


def test_later_sign_in_returns_existing_account():
    user = UserFactory(email=EMAIL)
    request_code()

    response = verify_code(email=" ATHLETE@example.com")

    assert response.json()["user"] == {"id": str(user.id), "email": EMAIL}


@pytest.mark.parametrize("code", ["123 456", " 123-456\n", "123\u00a0456", FULL_WIDTH_CODE])
def test_accepts_code_as_pasted(code):
    request_code()

    assert verify_code(code).status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a"])
def test_malformed_code_does_not_count_as_attempt(code):
    request_code()

    assert verify_code(code).status_code == 400
    assert LoginCode.objects.get().failed_attempt_count == 0


def test_rejects_wrong_code():
    request_code()

    response = verify_code(WRONG_CODE)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_rejects_code_of_another_email_like_wrong_code(user):
    request_code()

    assert verify_code(email=user.email).serialize() == verify_code(WRONG_CODE).serialize()


def test_code_is_single_use():
    request_code()

    assert [verify_code().status_code for _ in range(2)] == [200, 401]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_expires_after_ten_minutes(time_machine, age_seconds, expected_status):
    time_machine.move_to(timezone.now(), tick=False)
    request_code()

    time_machine.shift(age_seconds)

    assert verify_code().status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(2, 200), (3, 401)])
def test_code_allows_three_attempts(failure_count, expected_status):
    request_code()
    for _ in range(failure_count):
        verify_code(WRONG_CODE)

    assert verify_code().status_code == expected_status


def test_new_code_invalidates_previous_code():
    request_code()
    request_code("111111")

    assert verify_code().status_code == 401


def test_new_code_resets_attempts():
    request_code("111111")
    for _ in range(3):
        verify_code(WRONG_CODE)

    request_code()

    assert verify_code().status_code == 200


def test_rejects_deactivated_account():
    UserFactory(email=EMAIL, is_active=False)
    request_code()

    assert verify_code().status_code == 401


def test_ignores_revoked_bearer_token():
    request_code()

    response = create_api_client("revoked").post("/auth/verify", {"email": EMAIL, "code": CODE})

    assert response.status_code == 200


def test_limits_attempts_by_client_address(settings):
    settings.RATE_LIMITS = {"code_attempts_by_address": {timedelta(minutes=1): 2}}

    responses = [verify_code(email=f"other{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [401, 401, 429]


@pytest.mark.django_db(transaction=True)
def test_thirty_concurrent_wrong_guesses_get_three_attempts(slow_comparison):
    request_code()

    status_codes = run_concurrently(lambda: verify_code(WRONG_CODE).status_code, thread_count=30)

    assert status_codes == [401] * 30
    assert slow_comparison.call_count == 3
    assert LoginCode.objects.get().failed_attempt_count == 3


@pytest.mark.django_db(transaction=True)
def test_two_concurrent_correct_guesses_get_one_token(slow_comparison):
    request_code()

    status_codes = run_concurrently(lambda: verify_code().status_code, thread_count=2)

    assert sorted(status_codes) == [200, 401]
    assert AuthSession.objects.count() == 1
