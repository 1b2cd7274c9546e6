from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from voices.models import Voice
from voices.pack_format import InvalidPackError, VoicePack, parse_voice_pack
from voices.services import delete_voice, save_voice


class VoiceForm(forms.ModelForm[Voice]):
    upload = forms.FileField(
        label="Pack", required=False, help_text="A zip file from npm run voices:build."
    )

    class Meta:
        model = Voice
        fields = ["upload", "is_published"]

    def clean_upload(self) -> VoicePack | None:
        upload = self.cleaned_data["upload"]
        if upload is None:
            if not self.instance.id:
                raise forms.ValidationError("Choose a pack.")
            return None
        try:
            pack = parse_voice_pack(upload.read())
        except InvalidPackError as error:
            raise forms.ValidationError(str(error)) from error
        self.validate_id_and_version(pack)
        return pack

    def validate_id_and_version(self, pack: VoicePack) -> None:
        voice = self.instance
        if not voice.id:
            if Voice.objects.filter(id=pack.id).exists():
                raise forms.ValidationError(f'The voice "{pack.id}" exists. Edit it instead.')
        elif pack.id != voice.id:
            raise forms.ValidationError(f'This pack is for the voice "{pack.id}".')
        elif pack.version <= voice.version:
            raise forms.ValidationError(f"The pack's version must be above {voice.version}.")


@admin.register(Voice)
class VoiceAdmin(admin.ModelAdmin[Voice]):
    form = VoiceForm
    list_display = ["name", "id", "version", "size", "is_published"]
    readonly_fields = ["id", "name", "description", "version", "size", "checksum"]

    def save_model(self, request: HttpRequest, obj: Voice, form: VoiceForm, change: bool) -> None:
        if pack := form.cleaned_data["upload"]:
            save_voice(obj, pack)
        else:
            obj.save()

    def delete_model(self, request: HttpRequest, obj: Voice) -> None:
        delete_voice(obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[Voice]) -> None:
        for voice in queryset:
            delete_voice(voice)
