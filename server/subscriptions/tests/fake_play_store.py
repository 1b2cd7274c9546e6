import base64
import json
import re
import time

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from werkzeug import Response

from subscriptions.tests.keys import encode_private_key, encode_public_key
from tests.helpers import create_api_client

PACKAGE_NAME = "app.roundcall.coach"
PURCHASE_TOKEN = "abcdefgh.AO-J1Oy_token"
PUSH_AUDIENCE = "https://api.roundcall.example/notifications/play-store"
PUSH_EMAIL = "push@roundcall.example"
TOKENS_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases/subscriptionsv2/tokens/"


def generate_rsa_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


GOOGLE_KEY = generate_rsa_key()


def sign_push_token(key=GOOGLE_KEY, **claims):
    default_claims = {
        "iss": "https://accounts.google.com",
        "aud": PUSH_AUDIENCE,
        "email": PUSH_EMAIL,
        "email_verified": True,
        "iat": int(time.time()),
        "exp": int(time.time()) + 3600,
    }
    return jwt.encode(
        default_claims | claims, jwt.Key.load(key, "RS256"), headers={"kid": "key-id"}
    )


class FakePlayStore:
    """A local Play Developer API, with Google's token and certificate endpoints."""

    def __init__(self, httpserver, settings, directory):
        self.error_response = None
        self.subscriptions_by_token = {}
        self.set_subscription()

        service_account = {
            "client_email": "server@roundcall.example",
            "private_key": encode_private_key(GOOGLE_KEY),
            "token_uri": httpserver.url_for("/token"),
        }
        key_path = directory / "service-account.json"
        key_path.write_text(json.dumps(service_account))
        settings.PLAY_STORE_SERVICE_ACCOUNT_PATH = str(key_path)
        settings.PLAY_STORE_API_URL = httpserver.url_for("").rstrip("/")
        settings.PLAY_STORE_PUSH_CERTIFICATES_URL = httpserver.url_for("/certs")
        settings.PLAY_STORE_PUSH_AUDIENCE = PUSH_AUDIENCE
        settings.PLAY_STORE_PUSH_EMAIL = PUSH_EMAIL

        access_token = {"access_token": "access-token", "expires_in": 3600}
        certificates = {"key-id": encode_public_key(GOOGLE_KEY.public_key())}
        httpserver.expect_request("/token").respond_with_json(access_token)
        httpserver.expect_request("/certs").respond_with_json(certificates)
        httpserver.expect_request(re.compile(TOKENS_PATH)).respond_with_handler(self.handle_request)

    def set_subscription(
        self,
        state="ACTIVE",
        *,
        token=PURCHASE_TOKEN,
        product_id="app.roundcall.premium",
        expiry_time="2100-01-01T00:00:00.000000000Z",
        **fields,
    ):
        expiry_fields = {"expiryTime": expiry_time} if expiry_time else {}
        self.subscriptions_by_token[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "lineItems": [{"productId": product_id, **expiry_fields}],
            **fields,
        }

    def set_error(self, status_code, reason):
        error = {"code": status_code, "errors": [{"reason": reason}]}
        self.error_response = Response(json.dumps({"error": error}), status_code)

    def handle_request(self, request):
        if self.error_response:
            return self.error_response
        if request.authorization.token != "access-token":
            return Response(status=401)
        subscription = self.subscriptions_by_token.get(request.path.removeprefix(TOKENS_PATH))
        return Response(json.dumps(subscription)) if subscription else Response(status=404)

    def link_purchase(self, client, proof=PURCHASE_TOKEN):
        return client.post("/purchases", {"store": "play_store", "proof": proof})

    def send_notification(self, event=None, *, package_name=PACKAGE_NAME, push_token=None):
        event = event or {"subscriptionNotification": {"purchaseToken": PURCHASE_TOKEN}}
        notification = json.dumps({"packageName": package_name, **event})
        message = {"messageId": "1", "data": base64.b64encode(notification.encode()).decode()}
        client = create_api_client(push_token or sign_push_token())
        return client.post("/notifications/play-store", {"message": message})
