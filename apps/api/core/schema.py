"""drf-spectacular hooks for the parts of the OpenAPI file that no view declares."""

from importlib import import_module
from typing import Any

from django.apps import apps
from django.utils.module_loading import module_has_submodule
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView

from core.payloads import ErrorAcknowledgement

Schema = dict[str, Any]

SOCKET_PAYLOADS = [ErrorAcknowledgement]


def add_error_responses(result: Schema, **kwargs: Any) -> Schema:
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {
                "description": "A refusal.",
                "content": {
                    "application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}},
                },
            }
    return result


def add_socket_payloads(result: Schema, generator: SchemaGenerator, **kwargs: Any) -> Schema:
    """Add the serializers and pydantic models in each app's `schema.SOCKET_PAYLOADS`."""
    inspector = AutoSchema()
    inspector.registry = generator.registry
    inspector.method = "GET"
    inspector.view = APIView(request=None)
    for app in apps.get_app_configs():
        if module_has_submodule(app.module, "schema"):
            for payload in getattr(import_module(f"{app.name}.schema"), "SOCKET_PAYLOADS", []):
                inspector.resolve_serializer(payload, "response")
    result["components"] = generator.registry.build({})
    return result
