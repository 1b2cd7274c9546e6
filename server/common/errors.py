"""The one error body of the API, and the exceptions that DRF does not provide."""

from enum import StrEnum, auto

from rest_framework import serializers, status
from rest_framework.exceptions import APIException


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_CODE = auto()
    INVALID_PURCHASE = auto()
    NOT_AUTHENTICATED = auto()
    NOT_FOUND = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    UNAVAILABLE = auto()


class ErrorSerializer(serializers.Serializer[None]):
    code = serializers.ChoiceField(choices=[code.value for code in ErrorCode])
    message = serializers.CharField()
    fieldErrors = serializers.DictField(required=False)


def describe_errors(*status_codes: int) -> dict[int, type[ErrorSerializer]]:
    """Returns the `extend_schema` responses for `status_codes`."""
    return dict.fromkeys(status_codes, ErrorSerializer)


class InvalidCodeError(APIException):
    # DRF turns `AuthenticationFailed` into 403 on a view that has no authenticator.
    status_code = status.HTTP_401_UNAUTHORIZED
    default_detail = "The code is wrong or has expired."


class InvalidPurchaseError(APIException):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_detail = "The store did not confirm the purchase."


class ServiceUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_detail = "The service is temporarily unavailable."
