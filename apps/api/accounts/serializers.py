from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.locales import DEFAULT_LOCALE, LOCALES
from accounts.models import Account, DeviceKey
from core.serializers import Base64Field, CamelCaseSerializer
from subscriptions.serializers import EntitlementSerializer, serialize_entitlement
from subscriptions.services import find_entitlement

# Typed values may carry spaces, punctuation or a display name, which the services remove.
MAX_TYPED_LENGTH = 512


class SignInRequestSerializer(CamelCaseSerializer):
    email = serializers.CharField(max_length=MAX_TYPED_LENGTH, allow_blank=True)
    locale = serializers.ChoiceField(LOCALES, default=DEFAULT_LOCALE)


class VerifyRequestSerializer(CamelCaseSerializer):
    email = serializers.CharField(max_length=MAX_TYPED_LENGTH, allow_blank=True)
    code = serializers.CharField(max_length=MAX_TYPED_LENGTH)


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    account_id = serializers.UUIDField()


class AccountUpdateSerializer(CamelCaseSerializer):
    locale = serializers.ChoiceField(LOCALES)


class AccountSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    locale = serializers.ChoiceField(LOCALES)
    device_key_id = serializers.SerializerMethodField()
    entitlement = serializers.SerializerMethodField()

    def get_device_key_id(self, account: Account) -> int | None:
        return DeviceKey.objects.filter(account=account).values_list("key_id", flat=True).first()

    @extend_schema_field(EntitlementSerializer)
    def get_entitlement(self, account: Account) -> dict[str, Any]:
        return serialize_entitlement(find_entitlement(account))


class DeviceKeyRequestSerializer(CamelCaseSerializer):
    public_key = Base64Field(byte_length=32, help_text="X25519, 32 bytes.")
    signing_public_key = Base64Field(byte_length=32, help_text="Ed25519, 32 bytes.")
    signature = Base64Field(byte_length=64, help_text="Ed25519, 64 bytes.")


class DeviceKeySerializer(DeviceKeyRequestSerializer):
    id = serializers.IntegerField(source="key_id")
