from datetime import timedelta

import pytest
from django.utils import timezone

from common.models import RateLimitCounter
from common.rate_limits import consume_rate_limit, get_client_address
from common.tasks import purge_expired_rate_limits


@pytest.mark.parametrize(
    ("remote_address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
def test_client_address_is_ipv4_address_or_ipv6_network(rf, remote_address, expected):
    assert get_client_address(rf.get("/", REMOTE_ADDR=remote_address)) == expected


def test_client_address_is_the_entry_that_the_proxy_appended(rf, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    request = rf.get("/", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert get_client_address(request) == "192.0.2.2"


@pytest.mark.django_db
def test_counter_does_not_store_identifier():
    consume_rate_limit("code_requests_by_email", "athlete@example.com")

    assert "athlete" not in RateLimitCounter.objects.get().key


@pytest.mark.django_db
@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_purge_keeps_counter_for_longest_window(time_machine, age_hours, expected_count):
    consume_rate_limit("code_requests_by_email", "athlete@example.com")
    time_machine.move_to(timezone.now() + timedelta(hours=age_hours))

    purge_expired_rate_limits()

    assert RateLimitCounter.objects.count() == expected_count
