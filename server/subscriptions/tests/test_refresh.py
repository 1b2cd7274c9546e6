import re
from datetime import timedelta

import pytest
from django.utils import timezone
from werkzeug import Response

from subscriptions import tasks
from subscriptions.models import Status, Store, Subscription
from subscriptions.selectors import list_subscriptions_to_refresh
from subscriptions.services import enqueue_refresh, save_purchase
from subscriptions.stores.app_store import AppStoreClient
from subscriptions.tests.factories import FUTURE, PAST, SubscriptionFactory
from subscriptions.tests.fake_app_store import REVOKED, TRANSACTION_ID

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("status", "time_to_expiry", "time_since_check", "expected"),
    [
        (Status.ACTIVE, timedelta(minutes=30), timedelta(0), True),
        (Status.ACTIVE, timedelta(days=-1), timedelta(0), True),
        (Status.ACTIVE, timedelta(days=2), timedelta(days=20), False),
        (Status.SUSPENDED, timedelta(days=-5), timedelta(days=2), True),
        (Status.SUSPENDED, timedelta(days=-5), timedelta(hours=2), False),
        (Status.SUSPENDED, timedelta(days=-61), timedelta(days=2), False),
        (Status.EXPIRED, timedelta(days=-1), timedelta(days=2), False),
    ],
    ids=str,
)
def test_selects_subscription_for_refresh(status, time_to_expiry, time_since_check, expected):
    now = timezone.now()
    SubscriptionFactory(
        status=status, expires_at=now + time_to_expiry, checked_at=now - time_since_check
    )

    assert list_subscriptions_to_refresh().exists() is expected


def test_scheduled_refresh_finds_renewal_without_notification(app_store):
    SubscriptionFactory(purchase_id=TRANSACTION_ID, expires_at=timezone.now())

    tasks.refresh_expiring_subscriptions()

    assert Subscription.objects.get().expires_at == FUTURE


def test_refresh_retries_after_store_error(app_store, httpserver):
    SubscriptionFactory(purchase_id=TRANSACTION_ID, expires_at=PAST)
    httpserver.expect_oneshot_request(re.compile("/Production")).respond_with_data(status=500)

    enqueue_refresh(store=Store.APP_STORE, purchase_id=TRANSACTION_ID)

    assert Subscription.objects.get().expires_at == FUTURE


@pytest.mark.parametrize(("status_code", "error_code"), [(404, 4040010), (500, 5000001)])
def test_failed_refresh_changes_nothing(app_store, status_code, error_code):
    SubscriptionFactory(purchase_id=TRANSACTION_ID)
    expected_row = Subscription.objects.values().get()
    app_store.error_response = Response(f'{{"errorCode": {error_code}}}', status_code)

    enqueue_refresh(store=Store.APP_STORE, purchase_id=TRANSACTION_ID)

    assert Subscription.objects.values().get() == expected_row


def test_earlier_store_response_does_not_overwrite_refund(app_store, user, user_client):
    checked_at = timezone.now()
    purchase = AppStoreClient().fetch_purchase(TRANSACTION_ID, is_sandbox=False)
    app_store.status = REVOKED
    app_store.link_purchase(user_client)

    save_purchase(user_id=user.id, store=Store.APP_STORE, purchase=purchase, checked_at=checked_at)

    assert Subscription.objects.get().status == Status.REVOKED
