import pytest
import requests

MAX_BYTES = 64 * 1024


def create_body(byte_count):
    return b'{"email": "athlete@example.com"}'.ljust(byte_count)


def post_body(server_address, body, path="/auth/request-code"):
    headers = {"Content-Type": "application/json"}
    return requests.post(f"http://{server_address}{path}", data=body, headers=headers)


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_BYTES, 204), (MAX_BYTES + 1, 413)]
)
def test_limits_body_to_64_kilobytes(server_address, byte_count, expected_status):
    assert post_body(server_address, create_body(byte_count)).status_code == expected_status


def test_limits_chunked_body_without_content_length(server_address):
    response = post_body(server_address, iter([create_body(MAX_BYTES), b" "]))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_larger_voice_upload_reaches_django(server_address):
    response = post_body(server_address, create_body(2 * MAX_BYTES), "/admin/voices/voice/add/")

    assert "Form expired" in response.text
