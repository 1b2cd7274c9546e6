from datetime import timedelta

import jwt
import pytest
from django.utils import timezone

from accounts.models import AuthSession, LoginCode, User
from accounts.services import create_session_token
from accounts.tasks import purge_expired_credentials
from subscriptions.models import Subscription
from subscriptions.tests.factories import SubscriptionFactory
from tests.helpers import create_api_client


def get_token_status(token):
    return create_api_client(token).get("/entitlement").status_code


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/signout"),
        ("DELETE", "/account"),
        ("GET", "/entitlement"),
        ("POST", "/purchases"),
    ],
)
def test_endpoint_requires_token(api_client, method, path):
    response = api_client.generic(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_rejects_token_signed_with_another_key(token):
    claims = jwt.decode(token, options={"verify_signature": False})

    assert get_token_status(jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"))) == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(364, 200), (366, 401)])
def test_token_expires_after_a_year(token, time_machine, age_days, expected_status):
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    assert get_token_status(token) == expected_status


def test_sign_out_revokes_only_its_own_token(user, token, user_client):
    other_device_token = create_session_token(user)

    assert user_client.post("/auth/signout").status_code == 204

    assert get_token_status(token) == 401
    assert get_token_status(other_device_token) == 200


def test_deletion_revokes_every_token(user, token, user_client):
    other_device_token = create_session_token(user)

    assert user_client.delete("/account").status_code == 204

    assert get_token_status(token) == 401
    assert get_token_status(other_device_token) == 401


def test_deletion_removes_only_its_own_rows(user, user_client):
    SubscriptionFactory(user=user)
    other_subscription = SubscriptionFactory()
    user_client.post("/auth/request-code", {"email": user.email})

    user_client.delete("/account")

    assert list(User.objects.all()) == [other_subscription.user]
    assert list(Subscription.objects.all()) == [other_subscription]
    assert not LoginCode.objects.exists()


def test_purge_removes_expired_code_and_keeps_live_session(api_client, token, time_machine):
    api_client.post("/auth/request-code", {"email": "athlete@example.com"})
    time_machine.move_to(timezone.now() + timedelta(minutes=11))

    purge_expired_credentials()

    assert not LoginCode.objects.exists()
    assert AuthSession.objects.exists()


def test_purge_removes_expired_session_and_keeps_live_code(api_client, token, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=366))
    api_client.post("/auth/request-code", {"email": "athlete@example.com"})

    purge_expired_credentials()

    assert LoginCode.objects.exists()
    assert not AuthSession.objects.exists()
