from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from common.errors import InvalidPurchaseError
from subscriptions.models import Status


@dataclass(frozen=True)
class Purchase:
    """The current state of a subscription, as its store reports it."""

    purchase_id: str
    product_id: str
    is_sandbox: bool
    status: Status
    expires_at: datetime
    replaced_purchase_id: str | None = None


class StoreClient(Protocol):
    """Raises `InvalidPurchaseError` for a final refusal, else `ServiceUnavailableError`."""

    def verify_proof(self, proof: str) -> Purchase:
        """Returns the current state of the purchase that the app's `proof` refers to."""

    def fetch_purchase(self, purchase_id: str, *, is_sandbox: bool) -> Purchase: ...


def create_store_client(store: str) -> StoreClient:
    client_class: type[StoreClient] = import_string(settings.STORE_CLIENTS[store])
    return client_class()


def validate_product_id(product_id: str) -> None:
    if product_id not in settings.PREMIUM_PRODUCT_IDS:
        raise InvalidPurchaseError(f"Product {product_id!r} is not a Premium subscription.")
