from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_session
from push.serializers import ApnsTokenSerializer, StreamTokenSerializer
from push.tokens import issue_stream_token, register_token


class ApnsTokenView(APIView):
    @extend_schema(
        operation_id="registerApnsToken", request=ApnsTokenSerializer, responses={204: None}
    )
    def put(self, request: Request) -> Response:
        """Registers an iPhone's alert or VoIP token, and removes it from any other account."""
        register_token(get_session(request), **ApnsTokenSerializer.parse_data(request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class StreamTokenView(APIView):
    @extend_schema(operation_id="issueStreamToken", request=None, responses=StreamTokenSerializer)
    def post(self, request: Request) -> Response:
        """Returns the session's bearer token for `GET /push/stream`, an Android phone's pushes.

        That stream sends `message`, `ring` and `cancel` as Server-Sent Events, and replays those
        that follow `Last-Event-ID`. The token authorizes nothing else.
        """
        token = issue_stream_token(get_session(request))
        return Response(StreamTokenSerializer({"token": token}).data)
