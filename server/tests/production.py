"""Runs the documented production commands as subprocesses."""

import os
import secrets
import socket
import subprocess
import sys
from contextlib import contextmanager
from urllib.parse import urlsplit

from django.db import connection

PROXY_HEADERS = {"X-Forwarded-Proto": "https", "X-Forwarded-For": "192.0.2.1"}


def get_test_database_url():
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres://"))
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


class Deployment:
    def __init__(self, directory, **variables):
        self.directory = directory
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": "127.0.0.1",
            "NUM_PROXIES": "1",
            "DATABASE_URL": get_test_database_url(),
            "MEDIA_ROOT": str(directory / "media"),
            "EMAIL_HOST": "127.0.0.1",
            "EMAIL_USE_TLS": "false",
            "DEFAULT_FROM_EMAIL": "no-reply@roundcall.example",
            "SUPPORT_EMAIL": "support@roundcall.example",
            "OPERATOR_NAME": "Example Ltd",
            **variables,
        }

    def run_management_command(self, command):
        return subprocess.run(
            [sys.executable, "manage.py", *command.split()],
            cwd=self.directory,
            env=self.environment,
            capture_output=True,
            text=True,
        )

    @contextmanager
    def start_process(self, command, **options):
        arguments = [sys.executable, "-m", *command.split()]
        process = subprocess.Popen(arguments, cwd=self.directory, env=self.environment, **options)
        try:
            yield
        finally:
            process.terminate()
            process.wait()

    def start_worker(self):
        return self.start_process("celery --app config worker --concurrency 1")

    @contextmanager
    def start_server(self):
        """Yields `host:port`. A request waits in the socket's backlog until uvicorn is ready."""
        with socket.create_server(("127.0.0.1", 0)) as listener:
            # uvicorn does not disable Nagle's algorithm on an inherited socket.
            listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            command = f"uvicorn config.asgi:application --lifespan off --fd {listener.fileno()}"
            with self.start_process(command, pass_fds=[listener.fileno()]):
                yield f"127.0.0.1:{listener.getsockname()[1]}"
