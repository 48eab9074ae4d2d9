from django.utils import timezone
from rest_framework import serializers

from accounts.serializers import MAX_TYPED_LENGTH, DeviceKeySerializer
from core.serializers import CamelCaseSerializer
from pairs.models import PairingCode, PairStatus


class PairingCodeSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    expires_at = serializers.DateTimeField()
    expires_in_sec = serializers.SerializerMethodField(
        help_text="For a countdown that does not depend on the phone's clock."
    )

    def get_expires_in_sec(self, pairing_code: PairingCode) -> int:
        return round((pairing_code.expires_at - timezone.now()).total_seconds())


class JoinRequestSerializer(CamelCaseSerializer):
    code = serializers.CharField(max_length=MAX_TYPED_LENGTH)


class PairQuerySerializer(CamelCaseSerializer):
    pair_id = serializers.UUIDField()


class PartnerSerializer(CamelCaseSerializer):
    account_id = serializers.UUIDField(source="id")
    email = serializers.CharField()
    device_key = DeviceKeySerializer()


class PairSerializer(CamelCaseSerializer):
    """A pair as one of its members sees it."""

    id = serializers.UUIDField(source="pair_id")
    status = serializers.ChoiceField(PairStatus.values, source="pair.status")
    partner = PartnerSerializer()
