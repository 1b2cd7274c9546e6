from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class CommonConfig(AppConfig):
    name = "common"

    def ready(self) -> None:
        # Celery imports task modules only in a worker, but an inline task must be registered too.
        autodiscover_modules("tasks")
