"""Rate limits under a PostgreSQL row lock. DRF's cache throttles admit concurrent requests."""

import ipaddress

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.exceptions import Throttled
from rest_framework.throttling import BaseThrottle

from common.hashing import compute_digest
from common.models import RateLimitCounter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address(request: HttpRequest) -> str:
    """Returns the client's IPv4 address, or its IPv6 network, which one subscriber controls."""
    identifier = BaseThrottle().get_ident(request)  # type: ignore[arg-type]  # Reads only headers.
    try:
        address = ipaddress.IPv6Address(identifier)
    except ValueError:
        return identifier
    network = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


@transaction.atomic
def consume_rate_limit(scope: str, identifier: str) -> None:
    """Counts one request, or raises `Throttled` with the time until one is allowed."""
    max_counts_by_window = settings.RATE_LIMITS[scope]
    counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
        key=compute_digest(identifier, salt=scope), defaults={"expires_at": timezone.now()}
    )
    now = timezone.now()
    allowed_at = max(
        (
            counter.request_times[-max_count] + window
            for window, max_count in max_counts_by_window.items()
            if len(counter.request_times) >= max_count
        ),
        default=now,
    )
    if allowed_at > now:
        raise Throttled(wait=(allowed_at - now).total_seconds())

    retained_count = max(max_counts_by_window.values())
    counter.request_times = [*counter.request_times, now][-retained_count:]
    counter.expires_at = now + max(max_counts_by_window)
    counter.save()


def purge_expired_rate_limits() -> None:
    RateLimitCounter.objects.filter(expires_at__lte=timezone.now()).delete()
