"""The production settings, in real processes, from a copy of the source without dev/."""

import pytest
import requests
from aiosmtpd.controller import Controller

from tests.helpers import TIMEOUT_SECONDS, extract_code, wait_until
from tests.production import PROXY_HEADERS

EMAIL = "athlete@example.com"
APP_TIMEOUT_SECONDS = 8


class Mailbox:
    """An aiosmtpd handler that defers the first `deferral_count` deliveries."""

    def __init__(self):
        self.envelopes = []
        self.deferral_count = 0

    async def handle_DATA(self, server, session, envelope):
        if self.deferral_count > 0:
            self.deferral_count -= 1
            return "451 Try again later"
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def mailbox(deployment, closed_socket):
    hostname, port = closed_socket.getsockname()
    closed_socket.close()
    deployment.environment["EMAIL_PORT"] = str(port)
    controller = Controller(Mailbox(), hostname, port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    yield controller.handler
    controller.stop()


def send_request(method, address, path, timeout=TIMEOUT_SECONDS, **options):
    return requests.request(
        method, f"http://{address}{path}", headers=PROXY_HEADERS, timeout=timeout, **options
    )


def test_deployment_checks_pass(deployment):
    result = deployment.run_management_command("check --deploy --fail-level WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("variable_name", ["SECRET_KEY", "DATABASE_URL", "NUM_PROXIES"])
def test_required_variable_has_no_default(deployment, variable_name):
    del deployment.environment[variable_name]

    result = deployment.run_management_command("check")

    assert f"Set the {variable_name} environment variable" in result.stderr


def test_worker_retries_smtp_and_delivers_code_that_signs_in(deployment, mailbox):
    mailbox.deferral_count = 1

    with deployment.start_worker(), deployment.start_server() as address:
        send_request("POST", address, "/auth/request-code", json={"email": EMAIL})
        wait_until(lambda: mailbox.envelopes)
        [envelope] = mailbox.envelopes
        body = {"email": EMAIL, "code": extract_code(envelope.content.decode())}
        response = send_request("POST", address, "/auth/verify", json=body)

    assert envelope.rcpt_tos == [EMAIL]
    assert response.status_code == 200


@pytest.mark.parametrize("is_listening", [False, True], ids=["refused", "unresponsive"])
def test_code_request_fails_before_app_timeout_when_broker_is_down(
    deployment, closed_socket, is_listening
):
    if is_listening:
        closed_socket.listen()
    deployment.environment["REDIS_URL"] = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"

    with deployment.start_server() as address:
        send_request("GET", address, "/health")
        response = send_request(
            "POST", address, "/auth/request-code", APP_TIMEOUT_SECONDS, json={"email": EMAIL}
        )

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_pages_and_collected_static_files_are_served(deployment):
    deployment.run_management_command("collectstatic --no-input")

    with deployment.start_server() as address:
        page = send_request("GET", address, "/privacy")
        stylesheet = send_request("GET", address, "/static/pages/pages.css")

    assert "Example Ltd" in page.text
    assert stylesheet.status_code == 200
