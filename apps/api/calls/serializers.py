from rest_framework import serializers

from calls.models import CallKind, CallOutcome, CallStatus, EndReason
from core.serializers import CamelCaseSerializer


class CallSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    caller_id = serializers.UUIDField()
    kind = serializers.ChoiceField(CallKind.values)
    status = serializers.ChoiceField(CallStatus.values)
    started_at = serializers.DateTimeField()
    answered_at = serializers.DateTimeField(allow_null=True)
    ended_at = serializers.DateTimeField(allow_null=True)
    end_reason = serializers.ChoiceField(EndReason.values, allow_null=True)
    outcome = serializers.ChoiceField(CallOutcome.values, allow_null=True)


class IceServerSerializer(CamelCaseSerializer):
    urls = serializers.ListField(child=serializers.CharField())
    username = serializers.CharField()
    credential = serializers.CharField()


class JoinedCallSerializer(CamelCaseSerializer):
    call = CallSerializer()
    ice_servers = IceServerSerializer(many=True)


class CurrentCallSerializer(CamelCaseSerializer):
    call = CallSerializer(allow_null=True)


class EndedCallsSerializer(CamelCaseSerializer):
    calls = CallSerializer(many=True)
    has_more = serializers.BooleanField()


class CallChangedEventSerializer(CamelCaseSerializer):
    call = CallSerializer()


class StartCallSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    pair_id = serializers.UUIDField()
    kind = serializers.ChoiceField(CallKind.values)


class EndCallSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(EndReason.values)


class EndedCallsQuerySerializer(CamelCaseSerializer):
    pair_id = serializers.UUIDField()
    started_after = serializers.DateTimeField(required=False)
