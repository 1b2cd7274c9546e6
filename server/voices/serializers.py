from rest_framework import serializers

from voices.models import Voice


class VoiceSerializer(serializers.ModelSerializer[Voice]):
    class Meta:
        model = Voice
        fields = ["id", "name", "description", "version", "size", "checksum"]
        read_only_fields = fields
