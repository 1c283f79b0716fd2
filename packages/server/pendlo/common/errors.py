"""Errors that services and views raise."""

from rest_framework import exceptions, status


class ApiError(exceptions.APIException):
    """An error with a machine-readable `code`, which the app translates."""

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message, code)
        self.code = code
        self.field = field


class InvalidInputError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
