import pytest
from django.contrib.admin.models import LogEntry

from accounts.models import User

pytestmark = pytest.mark.django_db

STAFF_EMAIL = "staff@example.com"
PASSWORD = "a-long-test-password"


def log_in(client, email, password):
    return client.post("/admin/login/", {"username": email, "password": password})


def test_staff_logs_in_with_email_in_any_case(client):
    User.objects.create_superuser(STAFF_EMAIL, PASSWORD)

    log_in(client, STAFF_EMAIL.upper(), PASSWORD)

    assert client.get("/admin/").status_code == 200


def test_login_is_rate_limited(client):
    User.objects.create_superuser(STAFF_EMAIL, PASSWORD)
    for _ in range(10):
        log_in(client, STAFF_EMAIL, "wrong")

    assert "Too many attempts" in log_in(client, STAFF_EMAIL, PASSWORD).text


def test_shows_account(admin_client, user):
    assert user.email in admin_client.get(f"/admin/accounts/user/{user.id}/change/").text


def test_adds_account_with_normalized_email(admin_client):
    fields = {"email": STAFF_EMAIL.upper(), "password1": PASSWORD, "password2": PASSWORD}

    admin_client.post("/admin/accounts/user/add/", fields)

    assert User.objects.get(email=STAFF_EMAIL).check_password(PASSWORD)


def test_deactivation_revokes_tokens(admin_client, user, user_client):
    admin_client.post(
        f"/admin/accounts/user/{user.id}/change/", {"email": user.email, "is_active": False}
    )

    assert user_client.get("/entitlement").status_code == 401


def test_deletion_leaves_no_email_in_admin_history(admin_client, user):
    admin_client.post(f"/admin/accounts/user/{user.id}/delete/", {"post": "yes"})

    assert LogEntry.objects.get().object_repr == "Deleted account"
