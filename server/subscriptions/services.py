import logging
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.events import publish_account_change
from accounts.models import User
from common.errors import InvalidPurchaseError
from common.rate_limits import consume_rate_limit
from common.task_queue import enqueue_task
from subscriptions.models import Status, Subscription
from subscriptions.stores.base import Purchase, create_store_client

logger = logging.getLogger(__name__)


def lock_subscription(store: str, purchase_id: str | None) -> Subscription | None:
    if purchase_id is None:
        return None
    subscriptions = Subscription.objects.select_for_update()
    return subscriptions.filter(store=store, purchase_id=purchase_id).first()


@transaction.atomic
def save_purchase(*, user_id: UUID, store: str, purchase: Purchase, checked_at: datetime) -> None:
    """Assigns `purchase` to the account. `checked_at` is when the store request started."""
    state = {
        "product_id": purchase.product_id,
        "is_sandbox": purchase.is_sandbox,
        "status": purchase.status,
        "expires_at": purchase.expires_at,
        "checked_at": checked_at,
    }
    subscription, _ = Subscription.objects.select_for_update().get_or_create(
        store=store, purchase_id=purchase.purchase_id, defaults={"user_id": user_id, **state}
    )
    # A stale response must not overwrite a later one, and the status REPLACED is final.
    is_outdated = checked_at < subscription.checked_at or subscription.status == Status.REPLACED
    changes = {} if is_outdated else state
    Subscription.objects.filter(id=subscription.id).update(user_id=user_id, **changes)
    affected_user_ids = {user_id, subscription.user_id}

    if replaced := lock_subscription(store, purchase.replaced_purchase_id):
        replaced.status = Status.REPLACED
        replaced.save()
        affected_user_ids.add(replaced.user_id)

    for affected_user_id in affected_user_ids:
        publish_account_change(affected_user_id)


def link_purchase(*, user: User, store: str, proof: str) -> None:
    """Verifies `proof` with the store and moves the purchase to `user` from any other account."""
    consume_rate_limit("purchases_by_user", str(user.id))
    checked_at = timezone.now()
    purchase = create_store_client(store).verify_proof(proof)
    save_purchase(user_id=user.id, store=store, purchase=purchase, checked_at=checked_at)


def refresh_purchase(*, store: str, purchase_id: str, is_sandbox: bool) -> None:
    """Saves the store's current state, if an account has the purchase or the one it replaces."""
    checked_at = timezone.now()
    try:
        purchase = create_store_client(store).fetch_purchase(purchase_id, is_sandbox=is_sandbox)
    except InvalidPurchaseError as error:
        logger.warning("Skipped the refresh of a purchase in %s: %s", store, error)
        return
    with transaction.atomic():
        subscription = lock_subscription(store, purchase_id) or lock_subscription(
            store, purchase.replaced_purchase_id
        )
        if subscription:
            save_purchase(
                user_id=subscription.user_id, store=store, purchase=purchase, checked_at=checked_at
            )


def enqueue_refresh(*, store: str, purchase_id: str, is_sandbox: bool = False) -> None:
    enqueue_task(
        "subscriptions.tasks.refresh_purchase",
        {"store": store, "purchase_id": purchase_id, "is_sandbox": is_sandbox},
    )


def enqueue_refreshes(subscriptions: QuerySet[Subscription]) -> None:
    for arguments in subscriptions.values("store", "purchase_id", "is_sandbox"):
        enqueue_refresh(**arguments)
