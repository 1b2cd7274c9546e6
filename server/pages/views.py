"""Account deletion by emailed code, for someone who no longer has the app."""

import math

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.template.defaultfilters import pluralize
from django.views import View
from rest_framework.exceptions import APIException, Throttled, ValidationError

from accounts.login_codes import (
    CODE_LIFETIME_MINUTES,
    MAX_ATTEMPT_COUNT,
    redeem_login_code,
    request_login_code,
)
from accounts.models import CodePurpose
from accounts.serializers import EmailSerializer, LoginCodeSerializer
from accounts.services import delete_account
from common.errors import InvalidCodeError
from common.rate_limits import get_client_address

EMAIL_TEMPLATE = "pages/deletion_email.html"
CODE_TEMPLATE = "pages/deletion_code.html"


def format_delay(seconds: float) -> str:
    minutes = math.ceil(seconds / 60)
    count, unit = (minutes, "minute") if minutes < 60 else (math.ceil(minutes / 60), "hour")
    return f"{count} {unit}{pluralize(count)}"


def describe_error(error: APIException) -> str:
    match error:
        case ValidationError(detail={"email": [message, *_]} | {"code": [message, *_]}):
            return str(message)
        case InvalidCodeError():
            return (
                "That code is wrong or has expired. "
                f"After {MAX_ATTEMPT_COUNT} tries you need a new one."
            )
        case Throttled(wait=int(seconds)):  # type: ignore[misc]  # The stubs omit `wait`.
            return f"Too many tries. Try again in {format_delay(seconds)}."
    return "We can't send a code right now. Try again in a few minutes."


def render_form(
    request: HttpRequest, template_name: str, error: APIException | None = None
) -> HttpResponse:
    context = {
        "email": request.POST.get("email", "").strip(),
        "error_message": describe_error(error) if error else None,
        "lifetime_minutes": CODE_LIFETIME_MINUTES,
    }
    return render(request, template_name, context, status=error.status_code if error else 200)


class RequestDeletionView(View):
    def get(self, request: HttpRequest) -> HttpResponse:
        return render_form(request, EMAIL_TEMPLATE)

    def post(self, request: HttpRequest) -> HttpResponse:
        try:
            request_login_code(
                **EmailSerializer().run_validation(request.POST),
                purpose=CodePurpose.DELETE_ACCOUNT,
                client_address=get_client_address(request),
            )
        except APIException as error:
            return render_form(request, EMAIL_TEMPLATE, error)
        return render_form(request, CODE_TEMPLATE)


class ConfirmDeletionView(View):
    def get(self, request: HttpRequest) -> HttpResponse:
        return redirect("request-deletion")

    def post(self, request: HttpRequest) -> HttpResponse:
        try:
            fields = LoginCodeSerializer().run_validation(request.POST)
            redeem_login_code(
                **fields,
                purpose=CodePurpose.DELETE_ACCOUNT,
                client_address=get_client_address(request),
            )
        except APIException as error:
            return render_form(request, CODE_TEMPLATE, error)
        delete_account(fields["email"])
        return render(request, "pages/deletion_done.html", {"email": fields["email"]})
