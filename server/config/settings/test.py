import secrets

from config.settings import base
from config.settings.development import *
from config.settings.without_redis import *

# A random name lets several test runs share one PostgreSQL server.
base.DATABASES["default"]["TEST"] = {"NAME": f"roundcall_test_{secrets.token_hex(4)}"}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STORE_CLIENTS = base.STORE_CLIENTS
