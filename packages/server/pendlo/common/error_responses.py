"""The API's single error shape: `{"code", "message", "fields"}`."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import Http404
from djangorestframework_camel_case.util import camelize
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from pendlo.common.errors import ApiError, PayloadTooLargeError


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    elif isinstance(error, RequestDataTooBig):
        error = PayloadTooLargeError("payload_too_large", str(error))
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = build_error_body(error)
    return response


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        fields = list(_flatten_field_errors(error.detail, path=[]))
        message = " ".join(f"{field['field']}: {field['message']}" for field in fields)
        return {"code": "invalid_input", "message": message, "fields": fields}
    if isinstance(error, ApiError):
        fields = list(_flatten_field_errors(error.detail, [error.field])) if error.field else []
        return {"code": error.code, "message": str(error.detail), "fields": fields}
    code = getattr(error.detail, "code", error.default_code)
    return {"code": code, "message": str(error.detail), "fields": []}


def _flatten_field_errors(detail: Any, path: list[str]) -> Iterator[dict[str, str]]:
    if isinstance(detail, dict):
        for name, child in camelize(detail).items():
            yield from _flatten_field_errors(child, [*path, str(name)])
    elif isinstance(detail, list):
        for child in detail:
            yield from _flatten_field_errors(child, path)
    else:
        yield {"field": ".".join(path), "code": detail.code, "message": str(detail)}
