from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from subscriptions.models import Entitlement, EntitlementStatus, Store


class PurchaseProofSerializer(CamelCaseSerializer):
    store = serializers.ChoiceField(Store.values)
    token = serializers.RegexField(
        r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$",
        max_length=2000,
        help_text="The App Store's transaction id, or Google Play's purchase token.",
    )


class EntitlementSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(EntitlementStatus.values, source="current_status")
    expires_at = serializers.DateTimeField(allow_null=True)
    will_renew = serializers.BooleanField()


def serialize_entitlement(entitlement: Entitlement | None) -> dict[str, Any]:
    absent = {"current_status": EntitlementStatus.NONE, "expires_at": None, "will_renew": False}
    return EntitlementSerializer(entitlement or absent).data
