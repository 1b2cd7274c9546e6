"""Behavior that is the same for both stores."""

import pytest

from accounts.services import create_session_token
from accounts.tests.factories import UserFactory
from subscriptions.models import Subscription
from subscriptions.tests.factories import NOT_PREMIUM, PREMIUM
from tests.helpers import create_api_client, run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture(params=["app_store", "play_store"])
def store(request):
    return request.getfixturevalue(request.param)


def create_account_client():
    return create_api_client(create_session_token(UserFactory()))


def test_linked_purchase_reaches_another_device(store, user, user_client):
    store.link_purchase(user_client)

    assert create_api_client(create_session_token(user)).get("/entitlement").json() == PREMIUM


def test_linking_is_idempotent(store, user_client):
    assert [store.link_purchase(user_client).json() for _ in range(2)] == [PREMIUM, PREMIUM]
    assert Subscription.objects.count() == 1


def test_purchase_moves_to_account_that_links_it_last(store, user_client):
    store.link_purchase(user_client)

    assert store.link_purchase(create_account_client()).json() == PREMIUM
    assert user_client.get("/entitlement").json() == NOT_PREMIUM


@pytest.mark.django_db(transaction=True)
def test_concurrent_links_leave_one_owner(store):
    responses = run_concurrently(
        lambda: store.link_purchase(create_account_client()), thread_count=4
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert Subscription.objects.count() == 1


def test_grants_nothing_without_store_credentials(store, user_client, settings):
    settings.APP_STORE_PRIVATE_KEY_PATH = settings.PLAY_STORE_SERVICE_ACCOUNT_PATH = ""

    assert store.link_purchase(user_client).status_code == 503
    assert user_client.get("/entitlement").json() == NOT_PREMIUM


def test_unresponsive_store_times_out(store, user_client, settings, closed_socket):
    closed_socket.listen()
    settings.PLAY_STORE_API_URL = f"http://127.0.0.1:{closed_socket.getsockname()[1]}"
    settings.APP_STORE_API_URLS = {"Production": settings.PLAY_STORE_API_URL}
    settings.STORE_TIMEOUT_SECONDS = 0.2

    assert store.link_purchase(user_client).status_code == 503


def test_ignores_entitlement_claimed_by_app(play_store, user_client):
    play_store.set_subscription("EXPIRED", token="token")

    response = user_client.post("/purchases", {"store": "play_store", "proof": "token", **PREMIUM})

    assert response.json() == NOT_PREMIUM


def test_limits_account_to_ten_requests_a_minute(app_store, user_client):
    responses = [app_store.link_purchase(user_client, "invalid") for _ in range(11)]

    assert [response.status_code for response in responses] == [422] * 10 + [429]
