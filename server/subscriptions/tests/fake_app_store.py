import json
import re

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from rest_framework.test import APIClient
from werkzeug import Response

from subscriptions.tests.apple_signer import AppleSigner
from subscriptions.tests.factories import FUTURE
from subscriptions.tests.keys import encode_private_key

BUNDLE_ID = "app.roundcall.coach"
APP_ID = 1234
TRANSACTION_ID = "2000000000000001"
ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = range(1, 6)


def get_epoch_ms(date_time):
    return int(date_time.timestamp() * 1000)


class FakeAppStore:
    """A local App Store Server API with one subscription, whose state tests edit."""

    def __init__(self, httpserver, settings, directory):
        self.signer = AppleSigner()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.error_response = None
        self.status = ACTIVE
        self.renewal = {"autoRenewStatus": 1}
        self.transaction = {
            "originalTransactionId": TRANSACTION_ID,
            "bundleId": BUNDLE_ID,
            "productId": "app.roundcall.premium.monthly",
            "environment": "Production",
            "expiresDate": get_epoch_ms(FUTURE),
        }

        root_path = directory / "root.pem"
        root_path.write_bytes(self.signer.root.certificate.public_bytes(Encoding.PEM))
        key_path = directory / "api-key.p8"
        key_path.write_text(encode_private_key(self.api_key))
        settings.APP_STORE_ROOT_CERTIFICATE_PATH = root_path
        settings.APP_STORE_PRIVATE_KEY_PATH = str(key_path)
        settings.APP_STORE_APP_ID = APP_ID
        settings.APP_STORE_ISSUER_ID = "issuer-id"
        settings.APP_STORE_KEY_ID = "key-id"
        settings.APP_STORE_API_URLS = {
            "Production": httpserver.url_for("/Production"),
            "Sandbox": httpserver.url_for("/Sandbox"),
        }
        handler = httpserver.expect_request(re.compile(r"/\w+/inApps/"))
        handler.respond_with_handler(self.handle_request)

    def is_authorized(self, request):
        token = jwt.decode_complete(
            request.authorization.token,
            jwt.Key.load(self.api_key.public_key(), "ES256"),
            ["ES256"],
            audience="appstoreconnect-v1",
            issuer="issuer-id",
            options={"require": ["exp", "iat"]},
        )
        return token["header"]["kid"] == "key-id" and token["payload"]["bid"] == BUNDLE_ID

    def handle_request(self, request):
        if self.error_response:
            return self.error_response
        if not self.is_authorized(request):
            return Response("Unauthenticated", 401)
        environment = self.transaction["environment"]
        if request.path != f"/{environment}/inApps/v1/subscriptions/{TRANSACTION_ID}":
            return Response(json.dumps({"errorCode": 4040010}), 404)
        item = {
            "originalTransactionId": TRANSACTION_ID,
            "status": self.status,
            "signedTransactionInfo": self.sign_transaction(),
            "signedRenewalInfo": self.signer.sign_payload(self.renewal),
        }
        return Response(json.dumps({"data": [{"lastTransactions": [item]}]}))

    def sign_transaction(self, **fields):
        return self.signer.sign_payload(self.transaction | fields)

    def link_purchase(self, client, proof=None):
        body = {"store": "app_store", "proof": proof or self.sign_transaction()}
        return client.post("/purchases", body)

    def sign_notification(self, notification_type="DID_RENEW", **data_fields):
        data = {
            "appAppleId": APP_ID,
            "bundleId": BUNDLE_ID,
            "environment": self.transaction["environment"],
            "status": self.status,
            "signedTransactionInfo": self.sign_transaction(),
            **data_fields,
        }
        return self.signer.sign_payload({"notificationType": notification_type, "data": data})

    def send_notification(self, signed_payload=None):
        body = {"signedPayload": signed_payload or self.sign_notification()}
        return APIClient().post("/notifications/app-store", body)
