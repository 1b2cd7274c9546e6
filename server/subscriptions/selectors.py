from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db.models import Q, QuerySet
from django.utils import timezone

from accounts.models import User
from subscriptions.models import ENTITLED_STATUSES, Status, Subscription

EXPIRY_REFRESH_MARGIN = timedelta(hours=1)
SUSPENDED_REFRESH_INTERVAL = timedelta(days=1)
# Apple stops retrying a payment, and Google invalidates a token, this long after expiry.
MAX_REFRESH_AGE = timedelta(days=60)


@dataclass(frozen=True)
class Entitlement:
    premium: bool
    expires_at: datetime | None


def get_entitlement(user: User) -> Entitlement:
    expiry_times = Subscription.objects.filter(
        user=user, status__in=ENTITLED_STATUSES, expires_at__gt=timezone.now()
    ).values_list("expires_at", flat=True)
    expires_at = max(expiry_times, default=None)
    return Entitlement(premium=expires_at is not None, expires_at=expires_at)


def list_subscriptions_to_refresh() -> QuerySet[Subscription]:
    """Returns the subscriptions that a missed store notification could leave out of date."""
    now = timezone.now()
    is_near_expiry = Q(status__in=ENTITLED_STATUSES, expires_at__lte=now + EXPIRY_REFRESH_MARGIN)
    may_have_resumed = Q(status=Status.SUSPENDED, checked_at__lte=now - SUSPENDED_REFRESH_INTERVAL)
    return Subscription.objects.filter(
        is_near_expiry | may_have_resumed, expires_at__gt=now - MAX_REFRESH_AGE
    )
