import pytest
from django.core.management import CommandError, call_command

from voices.models import Voice
from voices.tests.factories import SAMPLE, build_pack, build_zip, create_voice

pytestmark = pytest.mark.django_db

INVALID_PACKS = {
    "truncated": build_pack()[:100],
    "no-manifest": build_zip({"sample.wav": SAMPLE}),
    "no-sample": build_zip({"manifest.json": "{}"}),
    "manifest-not-json": build_zip({"manifest.json": "{", "sample.wav": SAMPLE}),
    "id-not-slug": build_pack(id="../rae"),
    "version-not-integer": build_pack(version="one"),
}


@pytest.fixture
def load_pack(tmp_path, django_capture_on_commit_callbacks):
    def load_content(content):
        pack_path = tmp_path / "pack.zip"
        pack_path.write_bytes(content)
        with django_capture_on_commit_callbacks(execute=True):
            call_command("load_voice_packs", pack_path)

    return load_content


def list_file_names(media_root):
    return sorted(path.name for path in media_root.glob("voices/*"))


def test_loads_committed_packs_by_default():
    call_command("load_voice_packs")

    assert list(Voice.objects.values_list("id", flat=True)) == ["fraser", "nina"]


def test_second_run_changes_nothing(load_pack, media_root):
    load_pack(build_pack())
    load_pack(build_pack())

    assert list_file_names(media_root) == ["rae-1.wav", "rae-1.zip"]


def test_new_version_replaces_files(load_pack, media_root):
    create_voice()

    load_pack(build_pack(version=2))

    assert Voice.objects.get().version == 2
    assert list_file_names(media_root) == ["rae-2.wav", "rae-2.zip"]


def test_keeps_later_version(load_pack):
    create_voice(version=3)

    load_pack(build_pack(version=2))

    assert Voice.objects.get().version == 3


def test_keeps_voice_unpublished(load_pack):
    create_voice(is_published=False)

    load_pack(build_pack(version=2))

    assert not Voice.objects.get().is_published


def test_restores_missing_file(load_pack, media_root):
    create_voice()
    (media_root / "voices/rae-1.zip").unlink()

    load_pack(build_pack())

    assert (media_root / Voice.objects.get().pack.name).read_bytes() == build_pack()


@pytest.mark.parametrize("content", INVALID_PACKS.values(), ids=INVALID_PACKS)
def test_rejects_invalid_pack(load_pack, content):
    with pytest.raises(CommandError, match=r"pack\.zip: Invalid voice pack"):
        load_pack(content)
