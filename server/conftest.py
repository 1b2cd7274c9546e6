import secrets
import socket
import threading

import pytest
import uvicorn
from redis import Redis
from rest_framework.test import APIClient

from accounts.services import create_session_token
from accounts.tests.factories import UserFactory
from subscriptions.tests.fake_app_store import FakeAppStore
from subscriptions.tests.fake_play_store import FakePlayStore
from tests.helpers import create_api_client, wait_until


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def token(user):
    return create_session_token(user)


@pytest.fixture
def user_client(token):
    return create_api_client(token)


@pytest.fixture
def closed_socket():
    """A loopback socket that reserves its port and refuses connections until `listen()`."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture
def server_address(transactional_db):
    """The `host:port` of the ASGI application, served by uvicorn in a thread."""
    config = uvicorn.Config("config.asgi:application", lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        wait_until(lambda: server.started)
        yield f"127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def redis_url(settings):
    return settings.REDIS_URL or "redis://127.0.0.1:6379/0"


@pytest.fixture
def redis_key_prefix(redis_url):
    """A prefix that no other run uses. Only the keys under it are deleted afterward."""
    key_prefix = f"roundcall-test-{secrets.token_hex(4)}:"
    with Redis.from_url(redis_url) as redis:
        redis.ping()
        yield key_prefix
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


@pytest.fixture
def app_store(httpserver, settings, tmp_path):
    return FakeAppStore(httpserver, settings, tmp_path)


@pytest.fixture
def play_store(httpserver, settings, tmp_path):
    return FakePlayStore(httpserver, settings, tmp_path)
