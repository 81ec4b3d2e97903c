import logging
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from django.http import Http404
from redis import RedisError
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, ParseError, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from core.errors import ApiError

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Gives every refusal the shape of core.serializers.ErrorSerializer."""
    exception = convert_exception(exception)
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = build_error_body(exception)
    return response


def convert_exception(exception: Exception) -> Exception:
    """Returns the APIException that corresponds to `exception`, or else `exception` itself."""
    match exception:
        case Http404():
            return NotFound()
        case RequestDataTooBig():
            return ApiError(
                "request_too_large", str(exception), status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
            )
        case RecursionError():
            # The parser and the fields recurse into the body, and either can reach the limit.
            return ParseError("The body is nested too deeply")
        case OperationalError() | RedisError():
            logger.error("PostgreSQL or Redis failed", exc_info=exception)
            return ApiError(
                "server_error", "A data store is unavailable", status.HTTP_503_SERVICE_UNAVAILABLE
            )
    return exception


def build_error_body(exception: APIException) -> dict[str, Any]:
    if isinstance(exception, ValidationError):
        codes = exception.get_codes()
        fields = codes if isinstance(codes, dict) else {"non_field_errors": codes}
        return {
            "code": "validation_error",
            "message": f"Invalid fields: {', '.join(fields)}",
            "field_errors": fields,
        }
    if isinstance(exception.detail, str):
        return {"code": exception.get_codes(), "message": exception.detail}
    return {"code": exception.default_code, "message": exception.default_detail}
