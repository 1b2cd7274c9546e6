from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.errors import describe_errors
from common.views import PublicAPIView, validate_body
from subscriptions.notifications import (
    handle_app_store_notification,
    handle_play_store_notification,
    verify_push_token,
)
from subscriptions.selectors import get_entitlement
from subscriptions.serializers import (
    AppStoreNotificationSerializer,
    EntitlementSerializer,
    PlayStoreNotificationSerializer,
    PurchaseSerializer,
)
from subscriptions.services import link_purchase

NOTIFICATION_RESPONSES = {204: None, **describe_errors(400, 403, 413, 415, 503)}


class EntitlementView(APIView):
    @extend_schema(
        operation_id="getEntitlement",
        responses={200: EntitlementSerializer, **describe_errors(401, 503)},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Whether the account has Premium, and until when."""
        return Response(EntitlementSerializer(get_entitlement(request.user)).data)


class PurchasesView(APIView):
    @extend_schema(
        operation_id="linkPurchase",
        request=PurchaseSerializer,
        responses={
            200: EntitlementSerializer,
            **describe_errors(400, 401, 413, 415, 422, 429, 503),
        },
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Verifies a purchase with its store and moves it to this account. 422 is final."""
        link_purchase(user=request.user, **validate_body(request, PurchaseSerializer))
        return Response(EntitlementSerializer(get_entitlement(request.user)).data)


class AppStoreNotificationView(PublicAPIView):
    @extend_schema(
        operation_id="receiveAppStoreNotification",
        request=AppStoreNotificationSerializer,
        responses=NOTIFICATION_RESPONSES,
    )
    def post(self, request: Request) -> Response:
        """App Store Server Notifications V2, authenticated by Apple's signature."""
        body = validate_body(request, AppStoreNotificationSerializer)
        handle_app_store_notification(body["signedPayload"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class PlayStoreNotificationView(PublicAPIView):
    @extend_schema(
        operation_id="receivePlayStoreNotification",
        request=PlayStoreNotificationSerializer,
        responses=NOTIFICATION_RESPONSES,
    )
    def post(self, request: Request) -> Response:
        """Real-time developer notifications, authenticated by Pub/Sub's bearer token."""
        verify_push_token(request.headers.get("Authorization", "").removeprefix("Bearer "))
        body = validate_body(request, PlayStoreNotificationSerializer)
        handle_play_store_notification(body["message"]["data"])
        return Response(status=status.HTTP_204_NO_CONTENT)
