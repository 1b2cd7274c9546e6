from celery import shared_task

from accounts import login_codes, services
from accounts.models import CodePurpose


# `SMTPException` is an `OSError`. The delays total at most 315 s, within the code's lifetime.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=6)
def send_login_code(*, email: str, code: str, purpose: str) -> None:
    login_codes.send_login_code(email=email, code=code, purpose=CodePurpose(purpose))


@shared_task
def purge_expired_credentials() -> None:
    services.purge_expired_credentials()
