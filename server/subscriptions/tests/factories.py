from datetime import UTC, datetime

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from subscriptions.models import Status, Store, Subscription

PAST = datetime(2020, 1, 1, tzinfo=UTC)
FUTURE = datetime(2100, 1, 1, tzinfo=UTC)
PREMIUM = {"premium": True, "expiresAt": "2100-01-01T00:00:00Z"}
NOT_PREMIUM = {"premium": False, "expiresAt": None}


class SubscriptionFactory(factory.django.DjangoModelFactory):
    user = factory.SubFactory(UserFactory)
    store = Store.APP_STORE
    purchase_id = factory.Sequence(str)
    product_id = "app.roundcall.premium.monthly"
    is_sandbox = False
    status = Status.ACTIVE
    expires_at = FUTURE
    checked_at = factory.LazyFunction(timezone.now)

    class Meta:
        model = Subscription
