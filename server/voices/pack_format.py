"""Reads what the server needs from a voice pack. The app validates the clips."""

import hashlib
import io
import json
from dataclasses import dataclass
from zipfile import BadZipFile, ZipFile

from django.core.exceptions import ValidationError

from voices.models import Voice

MANIFEST_ENTRY = "manifest.json"
MANIFEST_FIELDS = ("id", "name", "description", "version")
SAMPLE_ENTRY = "sample.wav"


class InvalidPackError(Exception):
    pass


@dataclass(frozen=True)
class VoicePack:
    id: str
    name: str
    description: str
    version: int
    content: bytes
    sample: bytes

    @property
    def checksum(self) -> str:
        # MD5 is the digest that expo-file-system computes natively. It only detects corruption.
        return hashlib.md5(self.content, usedforsecurity=False).hexdigest()


def parse_voice_pack(content: bytes) -> VoicePack:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            manifest = json.loads(archive.read(MANIFEST_ENTRY))
            sample = archive.read(SAMPLE_ENTRY)
        voice = Voice(**{field_name: manifest[field_name] for field_name in MANIFEST_FIELDS})
        voice.clean_fields(exclude=["size", "checksum", "pack", "sample"])
    except (BadZipFile, KeyError, TypeError, ValueError, ValidationError) as error:
        raise InvalidPackError(f"Invalid voice pack: {error!r}") from error
    return VoicePack(voice.id, voice.name, voice.description, voice.version, content, sample)
