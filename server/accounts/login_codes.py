"""Six-digit codes that prove control of an email address."""

import secrets
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import CodePurpose, LoginCode
from common.errors import InvalidCodeError
from common.hashing import compute_digest
from common.rate_limits import consume_rate_limit
from common.task_queue import enqueue_task

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 3

SUBJECTS_BY_PURPOSE = {
    CodePurpose.SIGN_IN: "Your Roundcall sign-in code",
    CodePurpose.DELETE_ACCOUNT: "Your code to delete your Roundcall account",
}


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def hash_code(*, email: str, code: str, purpose: CodePurpose) -> str:
    return compute_digest(f"{email}:{code}", salt=f"login_code.{purpose}")


def request_login_code(*, email: str, purpose: CodePurpose, client_address: str) -> None:
    """Replaces the live code of `email` and mails it, whether or not an account exists."""
    consume_rate_limit("code_requests_by_address", client_address)
    code = generate_code()
    expires_at = timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    with transaction.atomic():
        consume_rate_limit("code_requests_by_email", email)
        digest = hash_code(email=email, code=code, purpose=purpose)
        LoginCode(email=email, digest=digest, expires_at=expires_at).save()
        # The task reads no row, so it is queued before the commit: a broker failure then
        # keeps the previous code and does not use up the daily limit.
        enqueue_task(
            "accounts.tasks.send_login_code",
            {"email": email, "code": code, "purpose": purpose.value},
            expires=expires_at,
        )


def send_login_code(*, email: str, code: str, purpose: CodePurpose) -> None:
    context = {
        "code": code,
        "lifetime_minutes": CODE_LIFETIME_MINUTES,
        "support_email": settings.SUPPORT_EMAIL,
    }
    send_mail(
        subject=SUBJECTS_BY_PURPOSE[purpose],
        message=render_to_string(f"accounts/mail/{purpose}.txt", context),
        from_email=None,
        recipient_list=[email],
    )


def redeem_login_code(*, email: str, code: str, purpose: CodePurpose, client_address: str) -> None:
    """Consumes the code or raises `InvalidCodeError`. Must be called outside a transaction."""
    consume_rate_limit("code_attempts_by_address", client_address)
    digest = hash_code(email=email, code=code, purpose=purpose)
    live_codes = LoginCode.objects.filter(
        expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_ATTEMPT_COUNT
    )
    with transaction.atomic(durable=True):
        login_code = live_codes.select_for_update().filter(email=email).first()
        if login_code is None:
            raise InvalidCodeError
        if secrets.compare_digest(login_code.digest, digest):
            login_code.delete()
            return
        login_code.failed_attempt_count += 1
        login_code.save()
    # Raised after the commit, so the failed attempt is not rolled back.
    raise InvalidCodeError
