"""Converts every failure into an ApiError, so that no client sees another error format."""

import logging
from http import HTTPStatus
from typing import Any

import kombu.exceptions
import redis
from django import db
from django.core.exceptions import SuspiciousOperation
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (
    db.OperationalError,
    db.InterfaceError,
    redis.ConnectionError,
    redis.TimeoutError,
    kombu.exceptions.OperationalError,
)


def convert_exception(error: Exception) -> ApiError:
    """Return the refusal for `error`, and log the errors that a client did not cause."""
    match error:
        case ApiError():
            return error
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return ApiError(ErrorCode.NOT_AUTHENTICATED, "A valid bearer token is required.")
        case exceptions.NotFound() | Http404():
            return ApiError(ErrorCode.NOT_FOUND, "The resource does not exist.")
        case exceptions.APIException():
            # DRF's messages can quote the input; its codes name only the field and the rule.
            detail = f"The request is invalid: {error.get_codes()}."
            return ApiError(ErrorCode.INVALID_REQUEST, detail, status=error.status_code)
        case SuspiciousOperation():
            return ApiError(ErrorCode.INVALID_REQUEST, "The request is malformed.")
    if isinstance(error, OUTAGE_ERRORS):
        logger.error("PostgreSQL or Redis is unavailable: %r", error)
        detail = "PostgreSQL or Redis is unavailable."
        return ApiError(ErrorCode.INTERNAL_ERROR, detail, status=HTTPStatus.SERVICE_UNAVAILABLE)
    logger.error("Unhandled exception", exc_info=error)
    return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request.")


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response:
    refusal = convert_exception(error)
    return Response(refusal.build_body(), status=refusal.status, headers=refusal.build_headers())


def build_error_response(error: ApiError) -> JsonResponse:
    return JsonResponse(error.build_body(), status=error.status, headers=error.build_headers())


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.INVALID_REQUEST, "The request is malformed."))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(convert_exception(exception))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "The server failed."))
