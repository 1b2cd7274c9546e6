from typing import Any

from celery import signature
from kombu.exceptions import OperationalError

from common.errors import ServiceUnavailableError


def enqueue_task(task_name: str, arguments: dict[str, Any], **options: Any) -> None:
    """Queues a task by name, since a task module imports the service that queues it."""
    try:
        # `kwargsrepr` keeps codes and purchase tokens out of worker logs and events.
        signature(task_name, kwargs=arguments).apply_async(kwargsrepr="(hidden)", **options)
    except OperationalError as error:
        raise ServiceUnavailableError(f"Cannot queue {task_name}: {error}") from error
