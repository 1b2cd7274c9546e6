import uuid
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models


def normalize_email(email: str) -> str:
    return email.strip().lower()


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create(
            email=normalize_email(email),
            password=make_password(password),
            is_staff=True,
            is_superuser=True,
        )


class User(AbstractBaseUser, PermissionsMixin):
    """An athlete, whose password is unusable, or a staff member with a password for the admin."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    is_active = models.BooleanField("active", default=True)
    is_staff = models.BooleanField("staff", default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    def clean(self) -> None:
        self.email = normalize_email(self.email)


class AuthSession(models.Model):
    """A signed-in device. Its token is valid only while this row exists."""

    token_id = models.UUIDField(primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="auth_sessions")
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.token_id)


class CodePurpose(models.TextChoices):
    SIGN_IN = "sign_in"
    DELETE_ACCOUNT = "delete_account"


class LoginCode(models.Model):
    """The one live code of an email address, which need not have an account."""

    email = models.EmailField(primary_key=True)
    digest = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.email
