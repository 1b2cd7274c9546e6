from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

# Allows type arguments such as `ModelAdmin[Voice]` at run time.
django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()
env.read_env(BASE_DIR / ".env")

# Django

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
    "rest_framework",
    "servestatic",
    "accounts",
    "common",
    "pages",
    "subscriptions",
    "voices",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "servestatic.middleware.ServeStaticMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
                "django.template.context_processors.request",
                "pages.context_processors.get_operator_context",
            ]
        },
    }
]
TIME_ZONE = "UTC"
USE_I18N = False
LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": []}},
}

# Database

DATABASES = {"default": env.db("DATABASE_URL", default="postgres:///roundcall_dev")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
# ASGI runs each request in a new thread, so only a pool can reuse connections.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 5,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Files

STATIC_URL = "static/"
MEDIA_ROOT = Path(env.str("MEDIA_ROOT", default=str(BASE_DIR / "media")))
MAX_BODY_BYTES = 64 * 1024
MAX_BODY_BYTES_BY_PATH_PREFIX = {"/admin/voices/": 32 * 1024 * 1024}

# Accounts

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
]
# There is no refresh token: `AuthSession` makes the one long-lived token revocable.
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=365)}
# The maximum request count in each sliding window, by scope.
RATE_LIMITS = {
    "code_requests_by_email": {timedelta(minutes=1): 3, timedelta(days=1): 10},
    "code_requests_by_address": {timedelta(minutes=1): 20, timedelta(hours=1): 100},
    "code_attempts_by_address": {timedelta(minutes=1): 60},
    "admin_logins_by_address": {timedelta(minutes=10): 10},
    "purchases_by_user": {timedelta(minutes=1): 10, timedelta(days=1): 100},
}
EMAIL_TIMEOUT = 10

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.exception_handler.handle_exception",
    # DRF's default, None, trusts any X-Forwarded-For header.
    "NUM_PROXIES": 0,
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Roundcall API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

# Celery and Channels

REDIS_URL = env.str("REDIS_URL", default="")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="roundcall:")
REDIS_TIMEOUT_SECONDS = 2

CELERY_BROKER_URL = REDIS_URL
# A request that queues a task fails at once when the broker is down.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "global_keyprefix": REDIS_KEY_PREFIX,
    "max_retries": 0,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_TIME_LIMIT = 300
CELERY_BEAT_SCHEDULE = {
    "purge-expired-credentials": {
        "task": "accounts.tasks.purge_expired_credentials",
        "schedule": crontab(minute="0"),
    },
    "purge-expired-rate-limits": {
        "task": "common.tasks.purge_expired_rate_limits",
        "schedule": crontab(minute="0"),
    },
    "refresh-expiring-subscriptions": {
        "task": "subscriptions.tasks.refresh_expiring_subscriptions",
        "schedule": crontab(minute="*/15"),
    },
}

CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            "prefix": f"{REDIS_KEY_PREFIX}channels",
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                    # Must exceed the layer's 5 s blocking read; redis-py's default does not.
                    "socket_timeout": 7,
                }
            ],
        },
    }
}
SOCKET_AUTHENTICATION_TIMEOUT_SECONDS = 10
# The channel layer drops a group membership after 24 hours, so the app reconnects before that.
SOCKET_LIFETIME_SECONDS = 12 * 60 * 60

# Stores

# The iOS bundle identifier and the Android package name in app.json.
APPLICATION_ID = "app.roundcall.coach"
# Must match src/core/billing/store-billing.ts: two App Store products and one Google Play product.
PREMIUM_PRODUCT_IDS = [
    "app.roundcall.premium.monthly",
    "app.roundcall.premium.yearly",
    "app.roundcall.premium",
]
STORE_CLIENTS = {
    "app_store": "subscriptions.stores.app_store.AppStoreClient",
    "play_store": "subscriptions.stores.play_store.PlayStoreClient",
}
# Below the app's 8 s request timeout.
STORE_TIMEOUT_SECONDS = 5

APP_STORE_API_URLS = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}
APP_STORE_ROOT_CERTIFICATE_PATH = BASE_DIR / "subscriptions/stores/apple_root_ca_g3.pem"
APP_STORE_APP_ID = env.int("APP_STORE_APP_ID", default=None)
APP_STORE_ISSUER_ID = env.str("APP_STORE_ISSUER_ID", default="")
APP_STORE_KEY_ID = env.str("APP_STORE_KEY_ID", default="")
APP_STORE_PRIVATE_KEY_PATH = env.str("APP_STORE_PRIVATE_KEY_PATH", default="")

PLAY_STORE_API_URL = "https://androidpublisher.googleapis.com"
PLAY_STORE_SERVICE_ACCOUNT_PATH = env.str("PLAY_STORE_SERVICE_ACCOUNT_PATH", default="")
PLAY_STORE_PUSH_CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
PLAY_STORE_PUSH_AUDIENCE = env.str("PLAY_STORE_PUSH_AUDIENCE", default="")
PLAY_STORE_PUSH_EMAIL = env.str("PLAY_STORE_PUSH_EMAIL", default="")
