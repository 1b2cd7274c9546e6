from celery import shared_task

from common import rate_limits


@shared_task
def purge_expired_rate_limits() -> None:
    rate_limits.purge_expired_rate_limits()
