from rest_framework import serializers

from subscriptions.models import Store
from subscriptions.selectors import Entitlement


class EntitlementSerializer(serializers.Serializer[Entitlement]):
    premium = serializers.BooleanField()
    expiresAt = serializers.DateTimeField(source="expires_at", allow_null=True)


class PurchaseSerializer(serializers.Serializer[None]):
    store = serializers.ChoiceField(choices=Store.choices)
    proof = serializers.CharField(
        help_text="StoreKit's signed transaction (JWS), or Play Billing's purchase token."
    )
