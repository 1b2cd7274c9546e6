from unittest import mock

import pytest
from django.test import Client

from accounts.models import User
from common.errors import ServiceUnavailableError
from pages.views import format_delay
from tests.helpers import read_latest_code

pytestmark = pytest.mark.django_db


def request_deletion(client, email):
    return client.post("/account/delete", {"email": email})


def confirm_deletion(client, email):
    return client.post("/account/delete/confirm", {"email": email, "code": read_latest_code()})


@pytest.mark.parametrize("path", ["/privacy", "/terms"])
def test_legal_page_names_operator_and_contact(client, settings, path):
    page = client.get(path).text

    assert settings.OPERATOR_NAME in page
    assert f"mailto:{settings.SUPPORT_EMAIL}" in page


def test_emailed_code_deletes_account(client, user):
    request_deletion(client, f" {user.email.upper()} ")

    response = confirm_deletion(client, user.email.upper())

    assert "Account deleted" in response.text
    assert not User.objects.exists()


def test_unknown_email_gets_same_pages(client):
    assert "Enter your code" in request_deletion(client, "unknown@example.com").text
    assert "Account deleted" in confirm_deletion(client, "unknown@example.com").text


def test_sign_in_code_does_not_delete_account(client, api_client, user):
    api_client.post("/auth/request-code", {"email": user.email})

    response = confirm_deletion(client, user.email)

    assert "That code is wrong or has expired." in response.text
    assert User.objects.exists()


def test_deletion_code_does_not_sign_in(client, api_client, user):
    request_deletion(client, user.email)

    response = api_client.post("/auth/verify", {"email": user.email, "code": read_latest_code()})

    assert response.status_code == 401


def test_invalid_email_is_shown_as_text_with_error(client):
    page = request_deletion(client, '"><b>athlete').text

    assert "Enter an email address like name@example.com." in page
    assert 'value="&quot;&gt;&lt;b&gt;athlete"' in page


def test_shares_email_limit_with_api(client, api_client, user):
    for _ in range(3):
        api_client.post("/auth/request-code", {"email": user.email})

    response = request_deletion(client, user.email)

    assert response.status_code == 429
    assert "Try again in 1 minute." in response.text


def test_reports_broker_failure(client, user):
    with mock.patch("accounts.login_codes.enqueue_task", side_effect=ServiceUnavailableError):
        response = request_deletion(client, user.email)

    assert response.status_code == 503
    assert "send a code right now" in response.text


def test_form_requires_csrf_token(user):
    assert request_deletion(Client(enforce_csrf_checks=True), user.email).status_code == 403


@pytest.mark.parametrize(
    ("seconds", "expected"),
    [(1, "1 minute"), (61, "2 minutes"), (3600, "1 hour"), (3601, "2 hours")],
)
def test_delay_is_rounded_up(seconds, expected):
    assert format_delay(seconds) == expected
