from celery import shared_task

from common.errors import ServiceUnavailableError
from subscriptions import services
from subscriptions.selectors import list_subscriptions_to_refresh


# Each delay stays below the Redis transport's one-hour visibility timeout.
@shared_task(
    autoretry_for=(ServiceUnavailableError,),
    retry_backoff=30,
    retry_backoff_max=1800,
    max_retries=12,
)
def refresh_purchase(*, store: str, purchase_id: str, is_sandbox: bool) -> None:
    services.refresh_purchase(store=store, purchase_id=purchase_id, is_sandbox=is_sandbox)


@shared_task
def refresh_expiring_subscriptions() -> None:
    services.enqueue_refreshes(list_subscriptions_to_refresh())
