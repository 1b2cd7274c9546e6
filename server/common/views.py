from typing import Any

from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.defaults import page_not_found
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import ErrorCode, describe_errors


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        return page_not_found(request, exception)
    return JsonResponse({"code": ErrorCode.NOT_FOUND, "message": "Not found."}, status=404)


def validate_body(request: Request, serializer_class: type[serializers.Serializer[Any]]) -> Any:
    serializer = serializer_class(data=request.data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


class PublicAPIView(APIView):
    """Ignores the Authorization header, so a revoked token cannot fail the request."""

    authentication_classes = []
    permission_classes = []


class HealthView(PublicAPIView):
    @extend_schema(
        operation_id="getHealth",
        responses={
            200: inline_serializer("Health", {"status": serializers.CharField()}),
            **describe_errors(503),
        },
    )
    def get(self, request: Request) -> Response:
        """Succeeds if this instance can reach the database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
