from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.errors import describe_errors
from common.views import validate_body
from subscriptions.selectors import get_entitlement
from subscriptions.serializers import EntitlementSerializer, PurchaseSerializer
from subscriptions.services import link_purchase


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
