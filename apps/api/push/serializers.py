from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from push.models import ApnsEnvironment, PushTokenType


class ApnsTokenSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(
        [PushTokenType.ALERT.value, PushTokenType.VOIP.value], source="token_type"
    )
    token = serializers.RegexField(r"^[0-9a-fA-F]{16,512}$")
    environment = serializers.ChoiceField(ApnsEnvironment.values)

    def validate_token(self, token: str) -> str:
        return token.lower()


class StreamTokenSerializer(CamelCaseSerializer):
    token = serializers.CharField()
