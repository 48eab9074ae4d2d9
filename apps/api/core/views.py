from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.redis import get_redis
from core.serializers import CamelCaseSerializer


class PublicView(APIView):
    """An endpoint that needs no session."""

    authentication_classes = []
    permission_classes = []
    throttle_classes = []


class HealthSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(["ok"])


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answers 503 unless PostgreSQL and Redis both respond."""
        # The pool makes a round trip on a connection before it hands it out.
        connection.ensure_connection()
        get_redis().ping()
        return Response({"status": "ok"})
