from django.contrib.auth.hashers import make_password
from django.core.management import call_command
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken
from rest_framework_simplejwt.utils import datetime_from_epoch

from accounts.login_codes import redeem_login_code
from accounts.models import AuthSession, CodePurpose, LoginCode, User
from common.errors import InvalidCodeError


def create_session_token(user: User) -> str:
    token = AccessToken.for_user(user)
    AuthSession.objects.create(
        token_id=token["jti"], user=user, expires_at=datetime_from_epoch(token["exp"])
    )
    return str(token)


def sign_in(*, email: str, code: str, client_address: str) -> tuple[User, str]:
    """Returns the account, created on first sign-in, and a new session token."""
    redeem_login_code(
        email=email, code=code, purpose=CodePurpose.SIGN_IN, client_address=client_address
    )
    user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
    if not user.is_active:
        raise InvalidCodeError
    return user, create_session_token(user)


def revoke_session(token_id: str) -> None:
    AuthSession.objects.filter(token_id=token_id).delete()


def delete_account(email: str) -> None:
    """Deletes the account of `email`, if any, with its sessions and subscription records."""
    User.objects.filter(email=email).delete()
    LoginCode.objects.filter(email=email).delete()


def purge_expired_credentials() -> None:
    now = timezone.now()
    LoginCode.objects.filter(expires_at__lte=now).delete()
    AuthSession.objects.filter(expires_at__lte=now).delete()
    call_command("clearsessions")
