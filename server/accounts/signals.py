"""Receivers rather than service calls, so they also run for cascades and in the admin."""

from typing import Any

from django.contrib.admin.models import LogEntry
from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from accounts.events import publish_account_change
from accounts.models import AuthSession, User


@receiver(post_delete, sender=AuthSession)
def publish_session_revocation(instance: AuthSession, **kwargs: Any) -> None:
    publish_account_change(instance.user_id)


@receiver(post_save, sender=User)
def revoke_sessions_of_inactive_user(instance: User, **kwargs: Any) -> None:
    if not instance.is_active:
        instance.auth_sessions.all().delete()


@receiver(post_delete, sender=User)
def remove_email_from_admin_history(instance: User, **kwargs: Any) -> None:
    LogEntry.objects.filter(object_id=str(instance.id)).update(object_repr="Deleted account")
