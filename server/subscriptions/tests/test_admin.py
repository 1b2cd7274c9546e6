from subscriptions.models import Subscription
from subscriptions.tests.factories import FUTURE, PAST, SubscriptionFactory
from subscriptions.tests.fake_app_store import TRANSACTION_ID

LIST_PATH = "/admin/subscriptions/subscription/"


def test_finds_subscription_by_email(admin_client):
    subscription, _ = SubscriptionFactory.create_batch(2)

    response = admin_client.get(LIST_PATH, {"q": subscription.user.email})

    assert list(response.context["cl"].result_list) == [subscription]


def test_subscription_is_visible_but_not_editable(admin_client):
    path = f"{LIST_PATH}{SubscriptionFactory(purchase_id=TRANSACTION_ID).id}/change/"

    assert TRANSACTION_ID in admin_client.get(path).text
    assert admin_client.post(path, {"status": "active"}).status_code == 403


def test_action_refreshes_subscription_from_store(admin_client, app_store):
    subscription = SubscriptionFactory(purchase_id=TRANSACTION_ID, expires_at=PAST)

    admin_client.post(
        LIST_PATH, {"action": "refresh_from_store", "_selected_action": subscription.id}
    )

    assert Subscription.objects.get().expires_at == FUTURE
