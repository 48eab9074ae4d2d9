from django.utils import timezone
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.addresses import normalize_address
from blobs.models import Blob
from core.errors import ApiError, ErrorCode
from core.payloads import format_timestamp
from core.serializers import CamelCaseSerializer
from core.tasks import delete_expired_data
from core.views import PublicView
from dev.clock import clock
from dev.inbox import list_recent_emails, wait_for_code
from envelopes.mapping import build_payload
from envelopes.models import Envelope
from pairs.serializers import PairQuerySerializer

MAX_ADVANCE_SEC = 10 * 365 * 86400


class DevView(PublicView):
    schema = None


class InboxView(DevView):
    def get(self, request: Request) -> Response:
        code = wait_for_code(normalize_address(request.query_params.get("email", "")))
        if code is None:
            raise ApiError(ErrorCode.NOT_FOUND, "The address has received no sign-in e-mail.")
        return Response({"code": code})


class RecentEmailsView(DevView):
    def get(self, request: Request) -> Response:
        return Response({"emails": list_recent_emails()})


class ClockRequestSerializer(CamelCaseSerializer):
    advance_sec = serializers.FloatField(min_value=0, max_value=MAX_ADVANCE_SEC)


class ClockView(DevView):
    def post(self, request: Request) -> Response:
        clock.advance_time(ClockRequestSerializer.parse_data(request.data)["advance_sec"])
        return Response({"serverTime": format_timestamp(timezone.now())})


class CleanupView(DevView):
    def post(self, request: Request) -> Response:
        delete_expired_data()
        return Response(status=status.HTTP_204_NO_CONTENT)


class StoredEnvelopesView(DevView):
    def get(self, request: Request) -> Response:
        """Returns what the server holds for a pair, expired rows included."""
        query = PairQuerySerializer.parse_data(request.query_params)
        envelopes = [
            build_payload(row).dump_data()
            | {"deleteAt": row.delete_at and format_timestamp(row.delete_at)}
            for row in Envelope.objects.filter(**query).order_by("id")
        ]
        blobs = Blob.objects.filter(**query).order_by("delete_at").values("key", "size")
        return Response({"envelopes": envelopes, "blobs": list(blobs)})
