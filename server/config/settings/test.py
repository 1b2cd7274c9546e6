import secrets

from config.settings import base
from config.settings.development import *
from config.settings.without_redis import *

# A random name lets several test runs share one PostgreSQL server.
base.DATABASES["default"]["TEST"] = {"NAME": f"roundcall_test_{secrets.token_hex(4)}"}
base.REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
# The concurrency tests queue 30 threads for the pool.
base.DATABASES["default"]["OPTIONS"]["pool"]["timeout"] = 30
# This middleware scans every static file each time that a test client is created.
MIDDLEWARE = [path for path in base.MIDDLEWARE if not path.startswith("servestatic")]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STORE_CLIENTS = base.STORE_CLIENTS
