from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User


class AuthenticatedRequest(Request):
    """The type of a request that passed `SessionTokenAuthentication`."""

    user: User
    auth: Token


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts a token only while its `AuthSession` exists, so revocation is immediate."""

    def get_user(self, validated_token: Token) -> User:  # type: ignore[override]
        try:
            return User.objects.get(auth_sessions=validated_token["jti"], is_active=True)
        except User.DoesNotExist as error:
            raise AuthenticationFailed("The session token was revoked.") from error


def authenticate_token(token: str) -> User:
    """Returns the account of `token`, or raises `AuthenticationFailed`."""
    authentication = SessionTokenAuthentication()
    return authentication.get_user(authentication.get_validated_token(token.encode()))


class SessionTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    """Describes `SessionTokenAuthentication` in the OpenAPI schema."""

    target_class = "accounts.authentication.SessionTokenAuthentication"
    name = "sessionToken"
