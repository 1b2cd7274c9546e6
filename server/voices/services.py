from functools import partial

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from voices.models import Voice
from voices.pack_format import VoicePack


def list_stored_file_names(voice: Voice) -> list[str]:
    file_names = [voice.pack.name, voice.sample.name]
    return [name for name in file_names if name and default_storage.exists(name)]


def delete_files_on_commit(voice: Voice) -> None:
    for file_name in list_stored_file_names(voice):
        transaction.on_commit(partial(default_storage.delete, file_name))


@transaction.atomic
def save_voice(voice: Voice, pack: VoicePack) -> None:
    """Replaces the metadata and files of `voice` with those of `pack`."""
    delete_files_on_commit(voice)
    voice.id = pack.id
    voice.name = pack.name
    voice.description = pack.description
    voice.version = pack.version
    voice.size = len(pack.content)
    voice.checksum = pack.checksum
    voice.pack = ContentFile(pack.content, name=f"{pack.id}-{pack.version}.zip")
    voice.sample = ContentFile(pack.sample, name=f"{pack.id}-{pack.version}.wav")
    voice.save()


def load_voice_pack(pack: VoicePack) -> bool:
    """Stores `pack` unless it, or a later version, is stored. Returns whether it did."""
    voice = Voice.objects.filter(id=pack.id).first() or Voice()
    has_files = list_stored_file_names(voice) == [voice.pack.name, voice.sample.name]
    if has_files and (voice.checksum == pack.checksum or voice.version > pack.version):
        return False
    save_voice(voice, pack)
    return True


@transaction.atomic
def delete_voice(voice: Voice) -> None:
    delete_files_on_commit(voice)
    voice.delete()
