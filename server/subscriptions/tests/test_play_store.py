import pytest

from subscriptions.models import Status, Store, Subscription
from subscriptions.selectors import get_entitlement
from subscriptions.tests.factories import NOT_PREMIUM, PREMIUM, SubscriptionFactory
from subscriptions.tests.fake_play_store import PURCHASE_TOKEN


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_state_grants_premium_until_expiry(play_store, user_client, state):
    play_store.set_subscription(state)

    assert play_store.link_purchase(user_client).json() == PREMIUM


@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED"])
def test_inactive_state_grants_nothing(play_store, user_client, state):
    play_store.set_subscription(state)

    assert play_store.link_purchase(user_client).json() == NOT_PREMIUM


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
def test_unpaid_purchase_grants_nothing(play_store, user_client, state):
    play_store.set_subscription(state, expiry_time=None)

    assert play_store.link_purchase(user_client).json() == NOT_PREMIUM


def test_cancelled_subscription_grants_nothing_after_expiry(play_store, user_client):
    play_store.set_subscription("CANCELED", expiry_time="2020-01-01T00:00:00Z")

    assert play_store.link_purchase(user_client).json() == NOT_PREMIUM


def test_token_replayed_after_refund_grants_nothing(play_store, user_client):
    play_store.link_purchase(user_client)
    # Google reports a refunded and revoked subscription as expired.
    play_store.set_subscription("EXPIRED")

    assert play_store.link_purchase(user_client).json() == NOT_PREMIUM


@pytest.mark.parametrize(("state", "expected_premium"), [("ACTIVE", False), ("PENDING", True)])
def test_plan_change_invalidates_old_token_once_paid(
    play_store, user_client, state, expected_premium
):
    old_subscription = SubscriptionFactory(store=Store.PLAY_STORE)
    play_store.set_subscription(state, linkedPurchaseToken=old_subscription.purchase_id)

    play_store.link_purchase(user_client)

    assert get_entitlement(old_subscription.user).premium is expected_premium


def test_replaced_token_cannot_be_replayed(play_store, user_client):
    SubscriptionFactory(store=Store.PLAY_STORE, purchase_id=PURCHASE_TOKEN, status=Status.REPLACED)

    assert play_store.link_purchase(user_client).json() == NOT_PREMIUM


@pytest.mark.parametrize(
    ("status_code", "reason"),
    [
        (400, "purchaseTokenDoesNotMatchPackageName"),
        (404, "purchaseTokenNotFound"),
        (410, "purchaseTokenNoLongerValid"),
    ],
)
def test_rejects_token_that_google_refuses(play_store, user_client, status_code, reason):
    play_store.set_error(status_code, reason)

    assert play_store.link_purchase(user_client).status_code == 422


def test_rejects_other_product(play_store, user_client):
    play_store.set_subscription(product_id="app.roundcall.other")

    assert play_store.link_purchase(user_client).status_code == 422


@pytest.mark.parametrize("proof", ["..", "a/b", "a?b", pytest.param("a" * 2001, id="too-long")])
def test_rejects_malformed_token_without_store_request(play_store, user_client, httpserver, proof):
    assert play_store.link_purchase(user_client, proof).status_code == 422
    assert httpserver.log == []


@pytest.mark.parametrize("status_code", [200, 401, 403, 429, 500])
def test_store_error_changes_nothing(play_store, user_client, status_code):
    play_store.link_purchase(user_client)
    expected_row = Subscription.objects.values().get()
    play_store.set_error(status_code, "backendError")

    assert play_store.link_purchase(user_client).status_code == 503
    assert Subscription.objects.values().get() == expected_row


def test_refused_service_account_is_unavailable(play_store, user_client, httpserver):
    httpserver.expect_oneshot_request("/token").respond_with_json({"error": "invalid_grant"}, 400)

    assert play_store.link_purchase(user_client).status_code == 503


def test_connection_failure_does_not_log_token(
    play_store, user_client, settings, closed_socket, caplog
):
    settings.PLAY_STORE_API_URL = f"http://127.0.0.1:{closed_socket.getsockname()[1]}"

    play_store.link_purchase(user_client)

    assert "ConnectionError" in caplog.text
    assert PURCHASE_TOKEN not in caplog.text
