from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import Http404
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound, ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from core.errors import ApiError


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Gives every refusal the shape of core.serializers.ErrorSerializer."""
    if isinstance(exception, Http404):
        exception = NotFound()
    if isinstance(exception, RequestDataTooBig):
        exception = ApiError(
            "request_too_large", str(exception), status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
        )
    response = exception_handler(exception, context)
    if response is not None and isinstance(exception, APIException):
        response.data = build_error_body(exception)
    return response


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
