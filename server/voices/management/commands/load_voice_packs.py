from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from voices.pack_format import InvalidPackError, parse_voice_pack
from voices.services import load_voice_pack


class Command(BaseCommand):
    help = "Copies voice packs into file storage. Safe to run on every deployment."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "pack_paths",
            nargs="*",
            type=Path,
            default=sorted(settings.BASE_DIR.glob("voices/packs/*.zip")),
            help="Defaults to voices/packs/*.zip.",
        )

    def handle(self, *args: Any, pack_paths: list[Path], **options: Any) -> None:
        for pack_path in pack_paths:
            try:
                pack = parse_voice_pack(pack_path.read_bytes())
            except (InvalidPackError, OSError) as error:
                raise CommandError(f"{pack_path}: {error}") from error
            if load_voice_pack(pack):
                self.stdout.write(f"Loaded voice {pack.id}, version {pack.version}")
