import copy

import pytest
from channels_redis.core import RedisChannelLayer
from websockets import ConnectionClosed

from accounts.services import create_session_token
from accounts.tests.factories import UserFactory
from config.settings import base as base_settings
from subscriptions.tests.factories import NOT_PREMIUM, PREMIUM
from subscriptions.tests.fake_app_store import REVOKED
from tests.helpers import create_api_client, open_socket, receive_json

pytestmark = pytest.mark.django_db(transaction=True)

PREMIUM_MESSAGE = {"type": "entitlement", **PREMIUM}
NOT_PREMIUM_MESSAGE = {"type": "entitlement", **NOT_PREMIUM}


def create_redis_channel_layers(redis_url, key_prefix):
    channel_layers = copy.deepcopy(base_settings.CHANNEL_LAYERS)
    channel_layers["default"]["CONFIG"]["hosts"][0]["address"] = redis_url
    channel_layers["default"]["CONFIG"]["prefix"] = key_prefix
    return channel_layers


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_json(websocket)
    return closure.value.rcvd.code


@pytest.fixture
def websocket(server_address, token):
    """An authenticated socket whose first message has been read."""
    with open_socket(server_address, token) as websocket:
        assert receive_json(websocket) == NOT_PREMIUM_MESSAGE
        yield websocket


def test_refund_reaches_idle_socket_through_redis(
    settings, redis_url, redis_key_prefix, server_address, app_store, token, user_client
):
    settings.CHANNEL_LAYERS = create_redis_channel_layers(redis_url, redis_key_prefix)
    app_store.link_purchase(user_client)
    with open_socket(server_address, token) as websocket:
        assert receive_json(websocket) == PREMIUM_MESSAGE
        with pytest.raises(TimeoutError):
            receive_json(websocket, timeout=RedisChannelLayer.brpop_timeout + 0.5)

        app_store.status = REVOKED
        app_store.send_notification()

        assert receive_json(websocket) == NOT_PREMIUM_MESSAGE


def test_purchase_succeeds_while_redis_is_down(settings, closed_socket, app_store, user_client):
    redis_url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
    settings.CHANNEL_LAYERS = create_redis_channel_layers(redis_url, "unused")

    assert app_store.link_purchase(user_client).json() == PREMIUM


def test_moved_purchase_is_announced_to_both_accounts(
    websocket, server_address, app_store, user_client
):
    former_token = create_session_token(UserFactory())
    app_store.link_purchase(create_api_client(former_token))
    with open_socket(server_address, former_token) as former_websocket:
        assert receive_json(former_websocket) == PREMIUM_MESSAGE

        app_store.link_purchase(user_client)

        assert receive_json(former_websocket) == NOT_PREMIUM_MESSAGE
        assert receive_json(websocket) == PREMIUM_MESSAGE


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/account")])
def test_revocation_closes_socket(websocket, user_client, method, path):
    user_client.generic(method, path)

    assert receive_close_code(websocket) == 4401


def test_deactivation_closes_socket(websocket, user):
    user.is_active = False
    user.save()

    assert receive_close_code(websocket) == 4401


def test_sign_out_of_another_device_does_not_affect_socket(websocket, user, user_client, app_store):
    create_api_client(create_session_token(user)).post("/auth/signout")

    app_store.link_purchase(user_client)

    assert receive_json(websocket) == PREMIUM_MESSAGE


def test_rejects_invalid_token(server_address):
    with open_socket(server_address, "invalid") as websocket:
        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["{", "[]", '{"type": "authenticate", "token": 1}', b"binary"])
def test_rejects_malformed_message(server_address, message):
    with open_socket(server_address) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4400


def test_closes_socket_that_does_not_authenticate(server_address, settings):
    settings.SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 0.1

    with open_socket(server_address) as websocket:
        assert receive_close_code(websocket) == 4408


def test_closes_socket_normally_at_end_of_lifetime(server_address, settings, token):
    settings.SOCKET_LIFETIME_SECONDS = 1

    with open_socket(server_address, token) as websocket:
        receive_json(websocket)

        assert receive_close_code(websocket) == 1000
