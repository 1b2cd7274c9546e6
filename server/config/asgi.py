import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules need the app registry, which `get_asgi_application` loads.
from common.body_limit import BodyLimitMiddleware  # noqa: E402
from subscriptions.consumers import EntitlementConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application),
        "websocket": URLRouter([path("ws/entitlement", EntitlementConsumer.as_asgi())]),  # type: ignore[arg-type, list-item]
    }
)
