"""A client of the Google Play Developer API."""

import re
from datetime import datetime
from functools import cache
from typing import Any

import requests
from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials

from common.errors import InvalidPurchaseError, ServiceUnavailableError
from subscriptions.models import MAX_PURCHASE_ID_LENGTH, Status
from subscriptions.stores.base import Purchase, validate_product_id

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes a URL path segment, so it may not hold a slash or start with a dot.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.:=-]*", re.ASCII)
# A malformed token or another app's, an unknown token, and a token that expired long ago.
UNKNOWN_TOKEN_STATUS_CODES = (400, 404, 410)
STATUSES_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": Status.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": Status.GRACE_PERIOD,
    "SUBSCRIPTION_STATE_CANCELED": Status.CANCELLED,
    "SUBSCRIPTION_STATE_ON_HOLD": Status.SUSPENDED,
    "SUBSCRIPTION_STATE_PAUSED": Status.SUSPENDED,
    "SUBSCRIPTION_STATE_PENDING": Status.SUSPENDED,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": Status.EXPIRED,
    "SUBSCRIPTION_STATE_EXPIRED": Status.EXPIRED,
}
UNPAID_STATES = ("SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED")


@cache
def load_credentials(key_path: str) -> Credentials:
    """Cached, because the credentials object holds the access token between requests."""
    credentials: Credentials = Credentials.from_service_account_file(key_path, scopes=[API_SCOPE])
    return credentials


def fetch_subscription(purchase_token: str) -> Any:
    if not settings.PLAY_STORE_SERVICE_ACCOUNT_PATH:
        raise ServiceUnavailableError("PLAY_STORE_SERVICE_ACCOUNT_PATH is not set.")
    with AuthorizedSession(load_credentials(settings.PLAY_STORE_SERVICE_ACCOUNT_PATH)) as session:
        response = session.get(
            f"{settings.PLAY_STORE_API_URL}/androidpublisher/v3/applications/"
            f"{settings.APPLICATION_ID}/purchases/subscriptionsv2/tokens/{purchase_token}",
            timeout=settings.STORE_TIMEOUT_SECONDS,
        )
    if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
        raise InvalidPurchaseError
    if not response.ok:
        raise ServiceUnavailableError(f"Google Play returned HTTP {response.status_code}.")
    return response.json()


def get_replaced_token(subscription: dict[str, Any]) -> str | None:
    """Returns the token that a paid plan change or resubscription supersedes."""
    if subscription["subscriptionState"] in UNPAID_STATES:
        return None
    expired_token = subscription.get("outOfAppPurchaseContext", {}).get("expiredPurchaseToken")
    replaced_token: str | None = subscription.get("linkedPurchaseToken", expired_token)
    return replaced_token


def get_expiry_time(line_item: dict[str, Any]) -> datetime:
    # An item that is not paid for yet has no expiryTime.
    expiry_time = line_item.get("expiryTime")
    return datetime.fromisoformat(expiry_time) if expiry_time else timezone.now()


def parse_subscription(purchase_token: str, subscription: dict[str, Any]) -> Purchase:
    line_item = max(subscription["lineItems"], key=get_expiry_time)
    validate_product_id(line_item["productId"])
    return Purchase(
        purchase_id=purchase_token,
        product_id=line_item["productId"],
        is_sandbox="testPurchase" in subscription,
        status=STATUSES_BY_STATE[subscription["subscriptionState"]],
        expires_at=get_expiry_time(line_item),
        replaced_purchase_id=get_replaced_token(subscription),
    )


class PlayStoreClient:
    def verify_proof(self, proof: str) -> Purchase:
        """`proof` is a purchase token, which only the buyer and Google know."""
        if len(proof) > MAX_PURCHASE_ID_LENGTH or not PURCHASE_TOKEN_PATTERN.fullmatch(proof):
            raise InvalidPurchaseError("The proof is not a purchase token.")
        return self.fetch_purchase(proof)

    def fetch_purchase(self, purchase_id: str, *, is_sandbox: bool = False) -> Purchase:
        """Ignores `is_sandbox`: Google serves test purchases from the same host."""
        try:
            return parse_subscription(purchase_id, fetch_subscription(purchase_id))
        except requests.RequestException as error:
            # The error's text holds the URL, and so the purchase token, which must not be logged.
            message = f"Google Play request failed: {type(error).__name__}"
            raise ServiceUnavailableError(message) from None
        except (GoogleAuthError, KeyError, ValueError) as error:
            raise ServiceUnavailableError(f"Google Play request failed: {error!r}") from error
