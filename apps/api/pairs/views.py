from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from core.http import get_client_network
from pairs.selectors import get_membership
from pairs.serializers import (
    JoinRequestSerializer,
    PairingCodeSerializer,
    PairQuerySerializer,
    PairSerializer,
)
from pairs.services import create_pairing_code, dissolve_pair, join_pair


class PairingCodeView(APIView):
    @extend_schema(operation_id="createPairingCode", request=None, responses=PairingCodeSerializer)
    def post(self, request: Request) -> Response:
        """Creates a code that is valid for 10 minutes, and invalidates the previous one."""
        return Response(PairingCodeSerializer(create_pairing_code(get_account(request).id)).data)


class JoinView(APIView):
    @extend_schema(operation_id="joinPair", request=JoinRequestSerializer, responses=PairSerializer)
    def post(self, request: Request) -> Response:
        membership = join_pair(
            get_account(request).id,
            **JoinRequestSerializer.parse_data(request.data),
            client_network=get_client_network(request),
        )
        return Response(PairSerializer(membership).data)


class PairView(APIView):
    @extend_schema(operation_id="getPair", responses=PairSerializer)
    def get(self, request: Request) -> Response:
        """Returns the active pair, or `not_paired`."""
        return Response(PairSerializer(get_membership(get_account(request).id)).data)

    @extend_schema(
        operation_id="dissolvePair", parameters=[PairQuerySerializer], responses={204: None}
    )
    def delete(self, request: Request) -> Response:
        """Succeeds also without an active pair. Another active pair gives `pair_changed`."""
        query = PairQuerySerializer.parse_data(request.query_params)
        dissolve_pair(get_account(request).id, query["pair_id"])
        return Response(status=status.HTTP_204_NO_CONTENT)
