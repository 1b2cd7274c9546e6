from config.settings.base import *
from config.settings.base import INSTALLED_APPS, MIDDLEWARE, REDIS_URL

DEBUG = True
SECRET_KEY = "insecure-key-for-development-and-tests-only"  # noqa: S105
# A phone reaches the server by whichever address the development machine has.
ALLOWED_HOSTS = ["*"]

# The browser preview has another origin than the API.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

SERVESTATIC_AUTOREFRESH = True
SERVESTATIC_USE_FINDERS = True

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = "Roundcall <no-reply@roundcall.example>"
SUPPORT_EMAIL = "support@roundcall.example"
OPERATOR_NAME = "the Roundcall team"

STORE_CLIENTS = {
    "app_store": "dev.store_client.FakeStoreClient",
    "play_store": "dev.store_client.FakeStoreClient",
}

if not REDIS_URL:
    from config.settings.without_redis import *
