"""Accepts the purchases of the app's dev/billing-fake.ts. Only development settings select it."""

import json
from datetime import datetime

from django.utils import timezone
from rest_framework import serializers

from common.errors import InvalidPurchaseError
from subscriptions.models import Status, Subscription
from subscriptions.stores.base import Purchase


class FakeProofSerializer(serializers.Serializer[None]):
    purchaseId = serializers.CharField(max_length=200)
    expiresAt = serializers.DateTimeField()


def create_purchase(purchase_id: str, expires_at: datetime) -> Purchase:
    return Purchase(
        purchase_id=purchase_id,
        product_id="fake.premium",
        is_sandbox=True,
        status=Status.ACTIVE if expires_at > timezone.now() else Status.EXPIRED,
        expires_at=expires_at,
    )


class FakeStoreClient:
    def verify_proof(self, proof: str) -> Purchase:
        """`proof` is the JSON of `FakeProofSerializer`. A past `expiresAt` acts as a refund."""
        try:
            fields = FakeProofSerializer().run_validation(json.loads(proof))
        except (ValueError, serializers.ValidationError) as error:
            raise InvalidPurchaseError("The proof is not from the billing fake.") from error
        return create_purchase(fields["purchaseId"], fields["expiresAt"])

    def fetch_purchase(self, purchase_id: str, *, is_sandbox: bool) -> Purchase:
        subscription = Subscription.objects.filter(purchase_id=purchase_id).first()
        if subscription is None:
            raise InvalidPurchaseError
        return create_purchase(purchase_id, subscription.expires_at)
