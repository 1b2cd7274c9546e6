from collections.abc import Iterable

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer, JSONRenderer
from rest_framework.request import Request
from rest_framework.viewsets import GenericViewSet

from common.errors import describe_errors
from common.views import PublicAPIView
from voices.models import Voice
from voices.serializers import VoiceSerializer
from voices.streaming import stream_file

PACK_CONTENT_TYPE = "application/zip"
SAMPLE_CONTENT_TYPE = "audio/wav"


class IgnoreAcceptNegotiation(DefaultContentNegotiation):
    """DRF would return 406 for a download that accepts only the file's own type."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        return JSONRenderer(), JSONRenderer.media_type


@extend_schema_view(
    list=extend_schema(
        operation_id="listVoices",
        responses={200: VoiceSerializer(many=True), **describe_errors(503)},
    )
)
class VoiceViewSet(ListModelMixin, GenericViewSet[Voice], PublicAPIView):
    """The downloadable trainer voices."""

    queryset = Voice.objects.filter(is_published=True)
    serializer_class = VoiceSerializer
    content_negotiation_class = IgnoreAcceptNegotiation
    lookup_value_converter = "slug"

    @extend_schema(
        operation_id="getVoiceSample",
        responses={(200, SAMPLE_CONTENT_TYPE): OpenApiTypes.BINARY, **describe_errors(404, 503)},
    )
    @action(detail=True)
    def sample(self, request: Request, pk: str) -> StreamingHttpResponse:
        """A few seconds of the voice."""
        return stream_file(self.get_object().sample, SAMPLE_CONTENT_TYPE)

    @extend_schema(
        operation_id="getVoicePack",
        responses={(200, PACK_CONTENT_TYPE): OpenApiTypes.BINARY, **describe_errors(404, 503)},
    )
    @action(detail=True)
    def pack(self, request: Request, pk: str) -> StreamingHttpResponse:
        """The zip file with the manifest and every clip."""
        return stream_file(self.get_object().pack, PACK_CONTENT_TYPE)
