import json
import re
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from django.core import mail
from django.db import connection
from rest_framework.test import APIClient
from websockets.sync.client import connect

TIMEOUT_SECONDS = 60


def create_api_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def extract_code(message_body):
    return re.search(r"code is (\d{6})", message_body)[1]


def read_latest_code():
    return extract_code(mail.outbox[-1].body)


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


def run_concurrently(function, thread_count):
    """Calls `function` from `thread_count` threads at once and returns the results."""
    barrier = threading.Barrier(thread_count)

    def run_thread(_):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_thread, range(thread_count)))


@contextmanager
def open_socket(server_address, token=None):
    with connect(f"ws://{server_address}/ws/entitlement", proxy=None) as websocket:
        if token:
            websocket.send(json.dumps({"type": "authenticate", "token": token}))
        yield websocket


def receive_json(websocket, timeout=TIMEOUT_SECONDS):
    return json.loads(websocket.recv(timeout))
