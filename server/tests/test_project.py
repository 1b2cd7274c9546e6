import pytest
from django.core.management import call_command

from config import celery_app


@pytest.mark.django_db
def test_no_migration_is_missing(capsys):
    call_command("makemigrations", dry_run=True, interactive=False)

    assert capsys.readouterr().out == "No changes detected\n"


def test_every_scheduled_task_is_registered():
    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert len(scheduled_names) > 0
    assert scheduled_names <= set(celery_app.tasks)
