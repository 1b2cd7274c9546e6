import hashlib
import tracemalloc
from contextlib import ExitStack

import pytest
import requests

from voices.tests.factories import MANIFEST, SAMPLE, build_pack, create_voice

# Larger than the loopback socket buffers, so a download stalls while it is not read.
LARGE_CLIP_BYTES = 24 * 1024 * 1024


def test_lists_voice_with_size_and_md5(api_client):
    create_voice()
    pack = build_pack()

    assert api_client.get("/voices").json() == [
        {**MANIFEST, "size": len(pack), "checksum": hashlib.md5(pack).hexdigest()}
    ]


def test_omits_unpublished_voice(api_client):
    create_voice(is_published=False)

    assert api_client.get("/voices").json() == []


@pytest.mark.parametrize("path", ["/voices/rae/pack", "/voices/rae/sample", "/voices/other/pack"])
def test_unpublished_or_unknown_voice_is_not_found(api_client, path):
    create_voice(is_published=False)

    response = api_client.get(path)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    ("resource", "content_type", "expected_content"),
    [("pack", "application/zip", build_pack()), ("sample", "audio/wav", SAMPLE)],
    ids=["pack", "sample"],
)
def test_serves_file_with_content_length(server_address, resource, content_type, expected_content):
    create_voice()

    response = requests.get(
        f"http://{server_address}/voices/rae/{resource}", headers={"Accept": content_type}
    )

    assert response.content == expected_content
    assert response.headers["Content-Type"] == content_type
    assert response.headers["Content-Length"] == str(len(expected_content))


def test_download_does_not_buffer_pack(server_address):
    create_voice(clip=bytes(LARGE_CLIP_BYTES))
    requests.get(f"http://{server_address}/voices")  # Imports the views before the measurement.

    tracemalloc.start()
    with requests.get(f"http://{server_address}/voices/rae/pack", stream=True) as response:
        received_bytes = sum(len(chunk) for chunk in response.iter_content(64 * 1024))
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < received_bytes / 4


def test_stalled_downloads_do_not_exhaust_database_pool(server_address, settings):
    create_voice(clip=bytes(LARGE_CLIP_BYTES))
    pack_url = f"http://{server_address}/voices/rae/pack"

    with ExitStack() as downloads:
        for _ in range(settings.DATABASES["default"]["OPTIONS"]["pool"]["max_size"]):
            downloads.enter_context(requests.get(pack_url, stream=True))

        assert requests.get(f"http://{server_address}/health").status_code == 200
