"""The base of the socket payloads, which validate requests and define OpenAPI components.

They are pydantic models because a DRF serializer costs more than all the rest of a send.
"""

from base64 import b64encode
from datetime import datetime
from typing import Annotated, Any, Self

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    ValidationError,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

from core import errors
from core.errors import ErrorCode


def format_timestamp(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def encode_base64(value: bytes) -> str:
    return b64encode(value).decode()


Timestamp = Annotated[
    AwareDatetime,
    PlainSerializer(format_timestamp),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
BASE64_SERIALIZER = PlainSerializer(encode_base64)
BASE64_SCHEMA = WithJsonSchema({"type": "string", "contentEncoding": "base64"})

# The value of an optional field that is left out of the JSON.
Absent = SkipJsonSchema[None]


def remove_generated_annotations(schema: dict[str, Any]) -> None:
    # openapi-typescript makes a property that has a default required.
    schema.pop("title")
    for property_schema in schema["properties"].values():
        property_schema.pop("title", None)
        property_schema.pop("default", None)


class PayloadError(errors.ApiError):
    """Names the first invalid field of a payload, without quoting its value."""

    def __init__(self, error: ValidationError) -> None:
        first_error = error.errors(include_url=False, include_input=False)[0]
        self.location = first_error["loc"]
        is_too_large = first_error["type"] == "too_long" or (
            first_error["type"] == "bytes_too_long" and self.location[-1] == "ciphertext"
        )
        super().__init__(
            ErrorCode.PAYLOAD_TOO_LARGE if is_too_large else ErrorCode.INVALID_REQUEST,
            f"{'.'.join(map(str, self.location)) or 'payload'}: {first_error['msg']}",
        )


class Payload(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        val_json_bytes="base64",
        json_schema_extra=remove_generated_annotations,
    )

    @classmethod
    def parse_data(cls, data: object) -> Self:
        try:
            return cls.model_validate(data, by_name=False)
        except ValidationError as error:
            raise PayloadError(error) from None

    def dump_data(self) -> dict[str, Any]:
        return self.model_dump(by_alias=True, exclude_none=True)


class ApiError(Payload):
    """A refusal. `detail` is technical English for logs."""

    code: ErrorCode
    detail: str
    attempts_left: int | Absent = None
    retry_after_sec: int | Absent = None


class ErrorAcknowledgement(Payload):
    """The acknowledgement of a refused socket event."""

    error: ApiError
