from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from pairs.serializers import PairSerializer


class PairChangedEventSerializer(CamelCaseSerializer):
    """The payload of `pair:changed`: after pairing, unpairing, a deletion or a key change."""

    pair = PairSerializer(allow_null=True)


class PresenceEventSerializer(CamelCaseSerializer):
    """The payload of `presence`: whether the partner has an open socket."""

    online = serializers.BooleanField()
