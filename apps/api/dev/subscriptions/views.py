from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from core.serializers import CamelCaseSerializer
from dev.subscriptions.store import DevStoreClient, cancel_purchase, create_purchase
from dev.views import DevView
from subscriptions.models import EntitlementStatus


class PurchaseRequestSerializer(CamelCaseSerializer):
    account_id = serializers.UUIDField()
    is_trial = serializers.BooleanField()


class PurchaseListView(DevView):
    def post(self, request: Request) -> Response:
        data = PurchaseRequestSerializer.parse_data(request.data)
        return Response({"token": create_purchase(**data)})


class PurchaseView(DevView):
    def get(self, request: Request, token: str) -> Response:
        subscription = DevStoreClient().fetch_subscription(token)
        return Response({"isActive": subscription.status != EntitlementStatus.EXPIRED})

    def delete(self, request: Request, token: str) -> Response:
        cancel_purchase(token)
        return Response(status=status.HTTP_204_NO_CONTENT)
