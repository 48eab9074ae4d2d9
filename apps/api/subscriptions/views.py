from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from subscriptions.serializers import (
    EntitlementSerializer,
    PurchaseProofSerializer,
    serialize_entitlement,
)
from subscriptions.services import fetch_entitlement, verify_purchase


class SubscriptionView(APIView):
    @extend_schema(operation_id="getSubscription", responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        """Returns the entitlement. Unlike `GET /account`, it asks the store about a stale one."""
        return Response(serialize_entitlement(fetch_entitlement(get_account(request))))

    @extend_schema(
        operation_id="verifyPurchase",
        request=PurchaseProofSerializer,
        responses=EntitlementSerializer,
    )
    def put(self, request: Request) -> Response:
        """Verifies a purchase with its store and binds it to the account.

        Gives `purchase_invalid`, `purchase_pending`, `purchase_in_use` or `store_unavailable`.
        """
        data = PurchaseProofSerializer.parse_data(request.data)
        return Response(serialize_entitlement(verify_purchase(get_account(request), **data)))
