"""A client of the App Store Server API."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import jwt
import requests
from django.conf import settings
from django.utils import timezone

from common.errors import InvalidPurchaseError, ServiceUnavailableError
from subscriptions.models import Status
from subscriptions.stores.apple_signatures import (
    InvalidSignatureError,
    parse_timestamp,
    verify_signed_payload,
)
from subscriptions.stores.base import Purchase, validate_product_id

PRODUCTION = "Production"
SANDBOX = "Sandbox"
API_TOKEN_LIFETIME = timedelta(minutes=5)
# InvalidTransactionIdError and TransactionIdNotFoundError. Any other error may be temporary.
UNKNOWN_TRANSACTION_ERROR_CODES = (4000006, 4040010)
STATUSES_BY_CODE = {
    1: Status.ACTIVE,
    2: Status.EXPIRED,
    3: Status.SUSPENDED,
    4: Status.GRACE_PERIOD,
    5: Status.REVOKED,
}


def create_api_token() -> str:
    if not settings.APP_STORE_PRIVATE_KEY_PATH:
        raise ServiceUnavailableError("APP_STORE_PRIVATE_KEY_PATH is not set.")
    now = timezone.now()
    claims = {
        "iss": settings.APP_STORE_ISSUER_ID,
        "iat": now,
        "exp": now + API_TOKEN_LIFETIME,
        "aud": "appstoreconnect-v1",
        "bid": settings.APPLICATION_ID,
    }
    private_key = jwt.Key.load(Path(settings.APP_STORE_PRIVATE_KEY_PATH).read_bytes(), "ES256")
    return jwt.encode(claims, private_key, "ES256", headers={"kid": settings.APP_STORE_KEY_ID})


def validate_transaction(transaction: dict[str, Any]) -> None:
    if transaction.get("bundleId") != settings.APPLICATION_ID:
        raise InvalidPurchaseError("The transaction belongs to another app.")
    # App Review buys in the sandbox, so a production server accepts both environments.
    if transaction.get("environment") not in (PRODUCTION, SANDBOX):
        raise InvalidPurchaseError("The transaction is from a local test environment.")
    validate_product_id(transaction.get("productId", ""))


def fetch_last_transaction(purchase_id: str, environment: str) -> dict[str, Any]:
    response = requests.get(
        f"{settings.APP_STORE_API_URLS[environment]}/inApps/v1/subscriptions/{purchase_id}",
        headers={"Authorization": f"Bearer {create_api_token()}"},
        timeout=settings.STORE_TIMEOUT_SECONDS,
    )
    is_refusal = response.status_code in (400, 404)
    if is_refusal and response.json()["errorCode"] in UNKNOWN_TRANSACTION_ERROR_CODES:
        raise InvalidPurchaseError
    response.raise_for_status()
    items_by_purchase_id: dict[str, dict[str, Any]] = {
        item["originalTransactionId"]: item
        for group in response.json()["data"]
        for item in group["lastTransactions"]
    }
    return items_by_purchase_id[purchase_id]


def parse_last_transaction(item: dict[str, Any]) -> Purchase:
    transaction = verify_signed_payload(item["signedTransactionInfo"])
    renewal = verify_signed_payload(item["signedRenewalInfo"])
    validate_transaction(transaction)

    status = STATUSES_BY_CODE[item["status"]]
    expiry_ms = transaction["expiresDate"]
    if status == Status.GRACE_PERIOD:
        expiry_ms = renewal.get("gracePeriodExpiresDate") or expiry_ms
    elif status == Status.ACTIVE and renewal["autoRenewStatus"] == 0:
        status = Status.CANCELLED
    return Purchase(
        purchase_id=transaction["originalTransactionId"],
        product_id=transaction["productId"],
        is_sandbox=transaction["environment"] == SANDBOX,
        status=status,
        expires_at=parse_timestamp(expiry_ms),
    )


class AppStoreClient:
    def verify_proof(self, proof: str) -> Purchase:
        """`proof` is a signed transaction. It verifies even after a refund, so Apple is queried."""
        try:
            transaction = verify_signed_payload(proof)
        except InvalidSignatureError as error:
            raise InvalidPurchaseError(str(error)) from error
        validate_transaction(transaction)
        return self.fetch_purchase(
            transaction["originalTransactionId"], is_sandbox=transaction["environment"] == SANDBOX
        )

    def fetch_purchase(self, purchase_id: str, *, is_sandbox: bool) -> Purchase:
        environment = SANDBOX if is_sandbox else PRODUCTION
        try:
            return parse_last_transaction(fetch_last_transaction(purchase_id, environment))
        except (requests.RequestException, InvalidSignatureError, KeyError) as error:
            raise ServiceUnavailableError(f"App Store request failed: {error!r}") from error
