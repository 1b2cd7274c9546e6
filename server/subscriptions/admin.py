from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest

from common.errors import ServiceUnavailableError
from subscriptions.models import Subscription
from subscriptions.services import enqueue_refreshes


@admin.register(Subscription)
class SubscriptionAdmin(admin.ModelAdmin[Subscription]):
    """Not editable: only a store decides the state of a subscription."""

    list_display = ["user", "store", "product_id", "status", "expires_at", "checked_at"]
    list_filter = ["store", "status", "is_sandbox"]
    search_fields = ["user__email", "=purchase_id"]
    actions = ["refresh_from_store"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Subscription | None = None) -> bool:
        return False

    @admin.action(description="Refresh from the store", permissions=["view"])
    def refresh_from_store(self, request: HttpRequest, queryset: QuerySet[Subscription]) -> None:
        try:
            enqueue_refreshes(queryset)
        except ServiceUnavailableError:
            self.message_user(request, "The task queue is unavailable.", messages.ERROR)
        else:
            self.message_user(request, "Refresh queued. Reload this page in a few seconds.")
