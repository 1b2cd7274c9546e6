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


class AppStoreNotificationSerializer(serializers.Serializer[None]):
    signedPayload = serializers.CharField()


class PushMessageSerializer(serializers.Serializer[None]):
    # DRF removes declared fields from the class, so this does not shadow `Serializer.data`.
    data = serializers.CharField()  # type: ignore[assignment]


class PlayStoreNotificationSerializer(serializers.Serializer[None]):
    message = PushMessageSerializer()
