import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from voices.models import Voice
from voices.tests.factories import build_pack, create_voice

ADD_PATH = "/admin/voices/voice/add/"
CHANGE_PATH = "/admin/voices/voice/rae/change/"


def upload_pack(client, path, content):
    upload = SimpleUploadedFile("pack.zip", content)
    return client.post(path, {"upload": upload, "is_published": True})


def test_adds_voice_from_pack(admin_client):
    upload_pack(admin_client, ADD_PATH, build_pack())

    assert Voice.objects.get().name == "Rae"


def test_new_voice_requires_pack(admin_client):
    assert "Choose a pack." in admin_client.post(ADD_PATH, {"is_published": True}).text


def test_updates_voice_to_later_version(admin_client):
    create_voice()

    upload_pack(admin_client, CHANGE_PATH, build_pack(version=2))

    assert Voice.objects.get().version == 2


@pytest.mark.parametrize(
    ("path", "content", "expected_error"),
    [
        (ADD_PATH, b"not a zip file", "Invalid voice pack"),
        (ADD_PATH, build_pack(), "Edit it instead"),
        (CHANGE_PATH, build_pack(id="other"), "This pack is for the voice"),
        (CHANGE_PATH, build_pack(), "version must be above 1"),
    ],
    ids=["invalid", "duplicate", "other-voice", "same-version"],
)
def test_rejects_upload(admin_client, path, content, expected_error):
    create_voice()

    assert expected_error in upload_pack(admin_client, path, content).text


def test_unpublishes_voice_without_upload(admin_client):
    create_voice()

    admin_client.post(CHANGE_PATH, {"is_published": False})

    assert not Voice.objects.get().is_published


@pytest.mark.django_db(transaction=True)
def test_deletion_removes_files(admin_client, media_root):
    create_voice()

    admin_client.post(
        "/admin/voices/voice/",
        {"action": "delete_selected", "_selected_action": "rae", "post": "yes"},
    )

    assert list(media_root.glob("voices/*")) == []
