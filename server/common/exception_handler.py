import logging
from typing import Any

from django.db import OperationalError
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from common.errors import ErrorCode, InvalidCodeError, InvalidPurchaseError, ServiceUnavailableError

logger = logging.getLogger(__name__)

ERROR_CODES_BY_EXCEPTION = {
    exceptions.AuthenticationFailed: ErrorCode.NOT_AUTHENTICATED,
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    exceptions.Throttled: ErrorCode.RATE_LIMITED,
    Http404: ErrorCode.NOT_FOUND,
    InvalidCodeError: ErrorCode.INVALID_CODE,
    InvalidPurchaseError: ErrorCode.INVALID_PURCHASE,
    ServiceUnavailableError: ErrorCode.UNAVAILABLE,
}


def get_error_code(exception: Exception) -> ErrorCode:
    for exception_class, error_code in ERROR_CODES_BY_EXCEPTION.items():
        if isinstance(exception, exception_class):
            return error_code
    return ErrorCode.INVALID_REQUEST


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Gives DRF's error responses the shape of `ErrorSerializer`."""
    if isinstance(exception, OperationalError | ServiceUnavailableError):
        # The cause is for the operator, so the client gets the default message.
        logger.error("A dependency is unavailable", exc_info=exception)
        exception = ServiceUnavailableError()

    response = exception_handler(exception, context)
    if response is None:
        return None

    if isinstance(exception, exceptions.ValidationError):
        details = {"message": "The request body is invalid.", "fieldErrors": response.data}
    else:
        details = {"message": response.data["detail"]}
    response.data = {"code": get_error_code(exception), **details}
    return response
