from django.conf import settings
from django.http import HttpRequest


def get_operator_context(request: HttpRequest) -> dict[str, str]:
    return {"operator_name": settings.OPERATOR_NAME, "support_email": settings.SUPPORT_EMAIL}
