import io
import json
from zipfile import ZipFile, ZipInfo

from voices.models import Voice
from voices.pack_format import parse_voice_pack
from voices.services import save_voice

MANIFEST = {"id": "rae", "name": "Rae", "description": "Calm and precise", "version": 1}
SAMPLE = b"RIFF sample"


def build_zip(contents_by_name):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w") as archive:
        for name, content in contents_by_name.items():
            # `ZipInfo` has a fixed date, which keeps the bytes reproducible.
            archive.writestr(ZipInfo(name), content)
    return buffer.getvalue()


def build_pack(clip=b"RIFF jab", **manifest_fields):
    manifest = json.dumps(MANIFEST | manifest_fields)
    return build_zip({"manifest.json": manifest, "sample.wav": SAMPLE, "jab.wav": clip})


def create_voice(is_published=True, **pack_options):
    voice = Voice(is_published=is_published)
    save_voice(voice, parse_voice_pack(build_pack(**pack_options)))
    return voice
