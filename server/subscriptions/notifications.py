"""Authenticates store notifications and queues a refresh of the purchase that each one names.

Delivery is unordered and repeats, so the state in a notification's payload is never used.
"""

import base64
import json
from functools import partial

from django.conf import settings
from google.auth.exceptions import TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_token
from rest_framework.exceptions import AuthenticationFailed, ParseError

from common.errors import ServiceUnavailableError
from subscriptions.models import Store
from subscriptions.services import enqueue_refresh
from subscriptions.stores.app_store import SANDBOX
from subscriptions.stores.apple_signatures import InvalidSignatureError, verify_signed_payload

GOOGLE_ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_SECONDS = 10
WRONG_APP_MESSAGE = "The notification is for another app."


def handle_app_store_notification(signed_payload: str) -> None:
    try:
        data = verify_signed_payload(signed_payload).get("data", {})
        # Test and summary notifications name no transaction.
        if "signedTransactionInfo" not in data:
            return
        transaction = verify_signed_payload(data["signedTransactionInfo"])
    except InvalidSignatureError as error:
        raise AuthenticationFailed(str(error)) from error

    is_sandbox = data["environment"] == SANDBOX
    has_app_id = is_sandbox or data.get("appAppleId") == settings.APP_STORE_APP_ID
    if data["bundleId"] != settings.APPLICATION_ID or not has_app_id:
        raise AuthenticationFailed(WRONG_APP_MESSAGE)
    enqueue_refresh(
        store=Store.APP_STORE,
        purchase_id=transaction["originalTransactionId"],
        is_sandbox=is_sandbox,
    )


def verify_push_token(push_token: str) -> None:
    """Requires the OpenID Connect token that Pub/Sub signs for our push subscription."""
    if not (settings.PLAY_STORE_PUSH_AUDIENCE and settings.PLAY_STORE_PUSH_EMAIL):
        raise ServiceUnavailableError("PLAY_STORE_PUSH_AUDIENCE or PLAY_STORE_PUSH_EMAIL is unset.")
    if not push_token:
        raise AuthenticationFailed("The push token is missing.")
    try:
        claims = verify_token(
            push_token,
            partial(Request(), timeout=settings.STORE_TIMEOUT_SECONDS),  # type: ignore[arg-type]
            audience=settings.PLAY_STORE_PUSH_AUDIENCE,
            certs_url=settings.PLAY_STORE_PUSH_CERTIFICATES_URL,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
    except TransportError as error:
        raise ServiceUnavailableError(f"Cannot fetch Google's certificates: {error}") from error
    except (TypeError, ValueError) as error:
        raise AuthenticationFailed("The push token is invalid.") from error

    # Any Google account can get a token for our audience, so the email identifies the sender.
    if not (
        claims.get("iss") in GOOGLE_ISSUERS
        and claims.get("email") == settings.PLAY_STORE_PUSH_EMAIL
        and claims.get("email_verified")
    ):
        raise AuthenticationFailed("The push token is from another sender.")


def handle_play_store_notification(encoded_notification: str) -> None:
    try:
        notification = json.loads(base64.b64decode(encoded_notification))
        package_name = notification["packageName"]
    except (KeyError, TypeError, ValueError) as error:
        raise ParseError("message.data is not a developer notification.") from error

    # Pub/Sub redelivers after any error status, so irrelevant messages are accepted and dropped.
    event = notification.get("subscriptionNotification") or notification.get(
        "voidedPurchaseNotification"
    )
    if event and package_name == settings.APPLICATION_ID:
        enqueue_refresh(store=Store.PLAY_STORE, purchase_id=event["purchaseToken"])
