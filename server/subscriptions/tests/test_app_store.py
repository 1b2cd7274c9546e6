import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from werkzeug import Response

from subscriptions.models import Status, Subscription
from subscriptions.tests.apple_signer import AppleSigner
from subscriptions.tests.factories import FUTURE, NOT_PREMIUM, PAST, PREMIUM
from subscriptions.tests.fake_app_store import (
    BILLING_RETRY,
    EXPIRED,
    GRACE_PERIOD,
    REVOKED,
    get_epoch_ms,
)


def assert_rejected(response):
    assert (response.status_code, response.json()["code"]) == (422, "invalid_purchase")
    assert not Subscription.objects.exists()


def test_pinned_root_is_apple_root_ca_g3(settings):
    root = x509.load_pem_x509_certificate(settings.APP_STORE_ROOT_CERTIFICATE_PATH.read_bytes())

    assert root.fingerprint(hashes.SHA256()).hex() == (
        "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
    )


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_active_subscription_grants_premium(app_store, user_client, environment):
    app_store.transaction["environment"] = environment

    assert app_store.link_purchase(user_client).json() == PREMIUM


def test_grace_period_grants_premium_until_it_ends(app_store, user_client):
    app_store.status = GRACE_PERIOD
    app_store.transaction["expiresDate"] = get_epoch_ms(PAST)
    app_store.renewal["gracePeriodExpiresDate"] = get_epoch_ms(FUTURE)

    assert app_store.link_purchase(user_client).json() == PREMIUM


def test_cancelled_subscription_grants_premium_until_expiry(app_store, user_client):
    app_store.renewal["autoRenewStatus"] = 0

    assert app_store.link_purchase(user_client).json() == PREMIUM
    assert Subscription.objects.get().status == Status.CANCELLED


@pytest.mark.parametrize(
    "status", [EXPIRED, BILLING_RETRY, REVOKED], ids=["expired", "billing-retry", "refunded"]
)
def test_inactive_subscription_grants_nothing(app_store, user_client, status):
    app_store.status = status

    assert app_store.link_purchase(user_client).json() == NOT_PREMIUM


def test_proof_replayed_after_refund_grants_nothing(app_store, user_client):
    proof = app_store.sign_transaction()
    app_store.link_purchase(user_client, proof)
    app_store.status = REVOKED

    assert app_store.link_purchase(user_client, proof).json() == NOT_PREMIUM


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "app.roundcall.other"},
        {"environment": "Xcode"},
        {"originalTransactionId": "999"},
    ],
    ids=["other-app", "other-product", "local-environment", "unknown-transaction"],
)
def test_rejects_foreign_transaction(app_store, user_client, fields):
    assert_rejected(app_store.link_purchase(user_client, app_store.sign_transaction(**fields)))


@pytest.mark.parametrize(
    "chain_options",
    [{"root": None}, {"intermediate_oid": None}, {"leaf_oid": None}, {"leaf_expires_at": PAST}],
    ids=["other-root", "other-intermediate", "other-leaf", "expired-leaf"],
)
def test_rejects_proof_with_invalid_chain(app_store, user_client, chain_options):
    signer = AppleSigner(**{"root": app_store.signer.root, **chain_options})
    proof = signer.sign_payload(app_store.transaction)

    assert_rejected(app_store.link_purchase(user_client, proof))


def test_rejects_proof_not_signed_by_its_leaf(app_store, user_client):
    signer = AppleSigner()
    signer.encoded_chain = app_store.signer.encoded_chain
    proof = signer.sign_payload(app_store.transaction)

    assert_rejected(app_store.link_purchase(user_client, proof))


@pytest.mark.parametrize("encoded_chain", [None, [], ["AAAA"] * 3])
def test_rejects_proof_with_malformed_chain(app_store, user_client, encoded_chain):
    app_store.signer.encoded_chain = encoded_chain

    assert_rejected(app_store.link_purchase(user_client))


def test_rejects_proof_of_billing_fake(app_store, user_client):
    proof = '{"purchaseId": "fake-1", "expiresAt": "2100-01-01T00:00:00Z"}'

    assert_rejected(app_store.link_purchase(user_client, proof))


@pytest.mark.parametrize(
    ("status_code", "body"),
    [
        (200, "<html>"),
        (401, "Unauthenticated"),
        (404, '{"errorCode": 4040002}'),
        (429, '{"errorCode": 4290000}'),
        (500, '{"errorCode": 5000001}'),
    ],
)
def test_store_error_changes_nothing(app_store, user_client, status_code, body):
    app_store.link_purchase(user_client)
    expected_row = Subscription.objects.values().get()
    app_store.error_response = Response(body, status_code)

    assert app_store.link_purchase(user_client).status_code == 503
    assert Subscription.objects.values().get() == expected_row
