from unittest import mock

import pytest

from common.errors import ServiceUnavailableError
from subscriptions.models import Subscription
from subscriptions.tests.apple_signer import AppleSigner
from subscriptions.tests.factories import NOT_PREMIUM, PAST, PREMIUM, SubscriptionFactory
from subscriptions.tests.fake_app_store import REVOKED, TRANSACTION_ID

pytestmark = pytest.mark.django_db


def test_renewal_extends_premium(app_store, user, user_client):
    SubscriptionFactory(user=user, purchase_id=TRANSACTION_ID, expires_at=PAST)

    assert app_store.send_notification().status_code == 204
    assert user_client.get("/entitlement").json() == PREMIUM


def test_sandbox_notification_needs_no_app_id(app_store, user, user_client):
    SubscriptionFactory(user=user, purchase_id=TRANSACTION_ID, expires_at=PAST, is_sandbox=True)
    app_store.transaction["environment"] = "Sandbox"

    app_store.send_notification(app_store.sign_notification(appAppleId=None))

    assert user_client.get("/entitlement").json() == PREMIUM


def test_refund_ends_premium(app_store, user_client):
    app_store.link_purchase(user_client)
    app_store.status = REVOKED

    app_store.send_notification(app_store.sign_notification("REFUND"))

    assert user_client.get("/entitlement").json() == NOT_PREMIUM


def test_renewal_replayed_after_refund_grants_nothing(app_store, user_client):
    app_store.link_purchase(user_client)
    renewal = app_store.sign_notification("DID_RENEW")
    app_store.status = REVOKED

    app_store.send_notification(renewal)

    assert user_client.get("/entitlement").json() == NOT_PREMIUM


def test_purchase_of_guest_is_not_stored(app_store):
    assert app_store.send_notification().status_code == 204
    assert not Subscription.objects.exists()


def test_accepts_notification_without_transaction(app_store):
    payload = app_store.signer.sign_payload({"notificationType": "TEST", "data": {}})

    assert app_store.send_notification(payload).status_code == 204


def test_rejects_wrong_signature(app_store):
    app_store.signer = AppleSigner()

    assert app_store.send_notification().status_code == 403


@pytest.mark.parametrize("fields", [{"bundleId": "com.example.other"}, {"appAppleId": 1}])
def test_rejects_other_app(app_store, fields):
    assert app_store.send_notification(app_store.sign_notification(**fields)).status_code == 403


def test_broker_failure_asks_store_to_redeliver(app_store):
    with mock.patch("subscriptions.services.enqueue_task", side_effect=ServiceUnavailableError):
        assert app_store.send_notification().status_code == 503
