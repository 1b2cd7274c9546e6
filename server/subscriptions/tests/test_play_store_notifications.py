import pytest

from subscriptions.models import Status, Subscription
from subscriptions.tests.factories import NOT_PREMIUM, PREMIUM
from subscriptions.tests.fake_play_store import PURCHASE_TOKEN, generate_rsa_key, sign_push_token
from tests.helpers import create_api_client

pytestmark = pytest.mark.django_db

INVALID_TOKEN_OPTIONS = {
    "other-key": {"key": generate_rsa_key()},
    "other-audience": {"aud": "https://other.example"},
    "other-issuer": {"iss": "https://other.example"},
    "other-sender": {"email": "other@example.com"},
    "unverified-sender": {"email_verified": False},
    "expired": {"exp": 1},
}


@pytest.mark.parametrize("event_name", ["subscriptionNotification", "voidedPurchaseNotification"])
def test_refund_ends_premium(play_store, user_client, event_name):
    play_store.link_purchase(user_client)
    play_store.set_subscription("EXPIRED")

    play_store.send_notification({event_name: {"purchaseToken": PURCHASE_TOKEN}})

    assert user_client.get("/entitlement").json() == NOT_PREMIUM


@pytest.mark.parametrize(
    "fields",
    [
        {"linkedPurchaseToken": PURCHASE_TOKEN},
        {"outOfAppPurchaseContext": {"expiredPurchaseToken": PURCHASE_TOKEN}},
    ],
    ids=["plan-change", "resubscription"],
)
def test_new_token_inherits_account_of_replaced_token(play_store, user, user_client, fields):
    play_store.link_purchase(user_client)
    play_store.set_subscription(token="new-token", **fields)

    play_store.send_notification({"subscriptionNotification": {"purchaseToken": "new-token"}})

    assert dict(user.subscriptions.values_list("purchase_id", "status")) == {
        PURCHASE_TOKEN: Status.REPLACED,
        "new-token": Status.ACTIVE,
    }


def test_purchase_of_guest_is_not_stored(play_store):
    assert play_store.send_notification().status_code == 204
    assert not Subscription.objects.exists()


def test_accepts_test_notification(play_store):
    assert play_store.send_notification({"testNotification": {"version": "1.0"}}).status_code == 204


def test_drops_notification_for_other_app(play_store, user_client):
    play_store.link_purchase(user_client)
    play_store.set_subscription("EXPIRED")

    assert play_store.send_notification(package_name="com.example.other").status_code == 204
    assert user_client.get("/entitlement").json() == PREMIUM


@pytest.mark.parametrize("options", INVALID_TOKEN_OPTIONS.values(), ids=INVALID_TOKEN_OPTIONS)
def test_rejects_invalid_push_token(play_store, options):
    assert play_store.send_notification(push_token=sign_push_token(**options)).status_code == 403


def test_rejects_missing_push_token(play_store, api_client):
    assert api_client.post("/notifications/play-store", {}).status_code == 403


def test_rejects_undecodable_data(play_store):
    client = create_api_client(sign_push_token())

    assert client.post("/notifications/play-store", {"message": {"data": "?"}}).status_code == 400


def test_accepts_nothing_without_push_settings(play_store, settings):
    settings.PLAY_STORE_PUSH_AUDIENCE = ""

    assert play_store.send_notification().status_code == 503


def test_certificate_failure_asks_store_to_redeliver(play_store, httpserver):
    httpserver.expect_oneshot_request("/certs").respond_with_data(status=500)

    assert play_store.send_notification().status_code == 503
