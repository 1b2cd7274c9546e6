import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Subscription",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "store",
                    models.CharField(
                        choices=[("app_store", "App Store"), ("play_store", "Google Play")],
                        max_length=20,
                    ),
                ),
                (
                    "purchase_id",
                    models.CharField(
                        help_text="Apple's original transaction id, or Google's purchase token.",
                        max_length=2000,
                    ),
                ),
                ("product_id", models.CharField(max_length=200)),
                ("is_sandbox", models.BooleanField(verbose_name="test purchase")),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("active", "Active"),
                            ("grace_period", "In billing grace period"),
                            ("cancelled", "Cancelled, valid until expiry"),
                            ("suspended", "Awaiting payment or paused"),
                            ("expired", "Expired"),
                            ("revoked", "Refunded or revoked"),
                            ("replaced", "Replaced by another purchase"),
                        ],
                        max_length=20,
                    ),
                ),
                ("expires_at", models.DateTimeField(help_text="Includes any grace period.")),
                ("checked_at", models.DateTimeField(help_text="When the store was last asked.")),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="subscriptions",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["status", "expires_at"], name="subscriptio_status_067d55_idx"
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("store", "purchase_id"), name="unique_store_purchase"
                    )
                ],
            },
        ),
    ]
