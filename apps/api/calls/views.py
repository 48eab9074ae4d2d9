from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_account
from calls import services
from calls.ice_servers import build_ice_servers
from calls.models import CallKind, CallLog, EndReason
from calls.selectors import list_ended_calls
from calls.serializers import (
    CallSerializer,
    CurrentCallSerializer,
    EndCallSerializer,
    EndedCallsQuerySerializer,
    EndedCallsSerializer,
    JoinedCallSerializer,
    StartCallSerializer,
)
from pairs.selectors import get_membership


def build_joined_response(call: CallLog, account_id: UUID) -> Response:
    ice_servers = [] if call.ended_at else build_ice_servers(account_id)
    return Response(JoinedCallSerializer({"call": call, "ice_servers": ice_servers}).data)


class StartCallView(APIView):
    @extend_schema(
        operation_id="startCall", request=StartCallSerializer, responses=JoinedCallSerializer
    )
    def post(self, request: Request) -> Response:
        """Ring the partner. If the partner's call is ringing, answer and return that call."""
        account = get_account(request)
        data = StartCallSerializer.parse_data(request.data)
        call = services.start_call(
            account, call_id=data["id"], pair_id=data["pair_id"], kind=CallKind(data["kind"])
        )
        return build_joined_response(call, account.id)


class CurrentCallView(APIView):
    @extend_schema(operation_id="getCurrentCall", responses=CurrentCallSerializer)
    def get(self, request: Request) -> Response:
        call = services.find_current_call(get_account(request).id)
        return Response(CurrentCallSerializer({"call": call}).data)


class EndedCallsView(APIView):
    @extend_schema(
        operation_id="listEndedCalls",
        parameters=[EndedCallsQuerySerializer],
        responses=EndedCallsSerializer,
    )
    def get(self, request: Request) -> Response:
        query = EndedCallsQuerySerializer.parse_data(request.query_params)
        membership = get_membership(get_account(request).id, query["pair_id"])
        calls, has_more = list_ended_calls(membership.pair_id, query.get("started_after"))
        return Response(EndedCallsSerializer({"calls": calls, "has_more": has_more}).data)


class RingingView(APIView):
    @extend_schema(operation_id="reportCallRinging", request=None, responses=JoinedCallSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Also returns the ICE servers, so that the callee can connect as soon as it answers."""
        account_id = get_account(request).id
        return build_joined_response(services.report_ringing(account_id, pk), account_id)


class AnswerCallView(APIView):
    @extend_schema(operation_id="answerCall", request=None, responses=JoinedCallSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        account_id = get_account(request).id
        return build_joined_response(services.answer_call(account_id, pk), account_id)


class EndCallView(APIView):
    @extend_schema(operation_id="endCall", request=EndCallSerializer, responses=CallSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        reason = EndReason(EndCallSerializer.parse_data(request.data)["reason"])
        call = services.end_call(get_account(request).id, pk, reason)
        return Response(CallSerializer(call).data)
