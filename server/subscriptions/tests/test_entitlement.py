from datetime import timedelta

from subscriptions.models import Status
from subscriptions.tests.factories import FUTURE, NOT_PREMIUM, PAST, PREMIUM, SubscriptionFactory


def test_subscription_of_another_account_grants_nothing(user_client):
    SubscriptionFactory()

    assert user_client.get("/entitlement").json() == NOT_PREMIUM


def test_premium_ends_at_expiry_without_store_update(user, user_client):
    SubscriptionFactory(user=user, status=Status.ACTIVE, expires_at=PAST)

    assert user_client.get("/entitlement").json() == NOT_PREMIUM


def test_reports_latest_expiry_among_valid_subscriptions(user, user_client):
    SubscriptionFactory(user=user, expires_at=FUTURE - timedelta(days=1))
    SubscriptionFactory(user=user, expires_at=FUTURE)
    SubscriptionFactory(user=user, expires_at=FUTURE + timedelta(days=1), status=Status.REVOKED)

    assert user_client.get("/entitlement").json() == PREMIUM


def test_uses_at_most_two_queries(user, user_client, django_assert_max_num_queries):
    SubscriptionFactory.create_batch(3, user=user)

    with django_assert_max_num_queries(2):
        assert user_client.get("/entitlement").json() == PREMIUM
