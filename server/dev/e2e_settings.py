"""Each port has its own database, media and mail, so browser test runs can overlap."""

from datetime import timedelta
from pathlib import Path

from config.settings.base import DATABASES, LOGGING, RATE_LIMITS, env
from config.settings.development import *
from config.settings.without_redis import *

data_directory = Path(env.str("E2E_DATA_DIRECTORY"))

DATABASES["default"]["NAME"] = f"roundcall_e2e_{env.int('E2E_API_PORT')}"
MEDIA_ROOT = data_directory / "media"
EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = data_directory / "mail"

# Every browser test has the same client address.
RATE_LIMITS["code_requests_by_address"] = {timedelta(minutes=1): 1000}
# Django logs each 4xx response as a warning, and the tests cause them on purpose.
LOGGING["loggers"]["django.request"] = {"level": "ERROR"}
