"""Receivers rather than service calls, so cascades and the admin also revoke sessions."""

from typing import Any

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
