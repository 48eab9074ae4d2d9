import base64
from typing import Any

from drf_spectacular.utils import extend_schema_field
from pydantic.alias_generators import to_camel
from rest_framework import serializers


# Fields are snake_case in Python, and camelCase in JSON and in the OpenAPI file. A docstring here
# would become the description of every component.
class CamelCaseSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif json_name != name:
                field.source = field.source or name
            fields[json_name] = field
        return fields

    @classmethod
    def parse_data(cls, data: Any) -> dict[str, Any]:
        """Return the validated data under snake_case keys, or raise `invalid_request`."""
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


@extend_schema_field({"type": "string", "contentEncoding": "base64"})
class Base64Field(serializers.Field[bytes, str, str, Any]):
    default_error_messages = {"invalid": "Expected {byte_length} bytes in base64."}

    def __init__(self, *, byte_length: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.byte_length = byte_length

    def to_internal_value(self, data: str) -> bytes:
        try:
            value = base64.b64decode(data, validate=True)
        except (TypeError, ValueError):
            self.fail("invalid", byte_length=self.byte_length)
        if len(value) != self.byte_length:
            self.fail("invalid", byte_length=self.byte_length)
        return value

    def to_representation(self, value: bytes) -> str:
        return base64.b64encode(value).decode()
