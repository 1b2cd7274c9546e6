from django.db import models

from accounts.models import User

MAX_PURCHASE_ID_LENGTH = 2000


class Store(models.TextChoices):
    APP_STORE = "app_store", "App Store"
    PLAY_STORE = "play_store", "Google Play"


class Status(models.TextChoices):
    ACTIVE = "active"
    GRACE_PERIOD = "grace_period", "In billing grace period"
    CANCELLED = "cancelled", "Cancelled, valid until expiry"
    SUSPENDED = "suspended", "Awaiting payment or paused"
    EXPIRED = "expired"
    REVOKED = "revoked", "Refunded or revoked"
    REPLACED = "replaced", "Replaced by another purchase"


ENTITLED_STATUSES = (Status.ACTIVE, Status.GRACE_PERIOD, Status.CANCELLED)


class Subscription(models.Model):
    """The latest store-reported state of one purchase, and the account that linked it last."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="subscriptions")
    store = models.CharField(max_length=20, choices=Store)
    purchase_id = models.CharField(
        max_length=MAX_PURCHASE_ID_LENGTH,
        help_text="Apple's original transaction id, or Google's purchase token.",
    )
    product_id = models.CharField(max_length=200)
    is_sandbox = models.BooleanField("test purchase")
    status = models.CharField(max_length=20, choices=Status)
    expires_at = models.DateTimeField(help_text="Includes any grace period.")
    checked_at = models.DateTimeField(help_text="When the store was last asked.")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "purchase_id"], name="unique_store_purchase")
        ]
        indexes = [models.Index(fields=["status", "expires_at"])]

    def __str__(self) -> str:
        return f"{self.product_id} ({self.get_store_display()})"
