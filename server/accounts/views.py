from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.login_codes import request_login_code
from accounts.models import CodePurpose
from accounts.serializers import EmailSerializer, LoginCodeSerializer, SessionSerializer
from accounts.services import delete_account, revoke_session, sign_in
from common.errors import describe_errors
from common.rate_limits import get_client_address
from common.views import PublicAPIView, validate_body


class RequestCodeView(PublicAPIView):
    @extend_schema(
        operation_id="requestCode",
        request=EmailSerializer,
        responses={204: None, **describe_errors(400, 413, 415, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Mails a sign-in code. The response is the same whether or not an account exists."""
        body = validate_body(request, EmailSerializer)
        request_login_code(
            **body, purpose=CodePurpose.SIGN_IN, client_address=get_client_address(request)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(PublicAPIView):
    @extend_schema(
        operation_id="verifyCode",
        request=LoginCodeSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 401, 413, 415, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a code for a session token, creating the account on first sign-in."""
        body = validate_body(request, LoginCodeSerializer)
        user, token = sign_in(**body, client_address=get_client_address(request))
        return Response(SessionSerializer({"token": token, "user": user}).data)


class SignOutView(APIView):
    @extend_schema(
        operation_id="signOut", request=None, responses={204: None, **describe_errors(401, 503)}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Revokes the token of this request. Other devices stay signed in."""
        revoke_session(request.auth["jti"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(401, 503)})
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Deletes the account and revokes all of its tokens. Store billing continues."""
        delete_account(request.user.email)
        return Response(status=status.HTTP_204_NO_CONTENT)
