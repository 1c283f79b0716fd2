"""Errors that arise outside Django REST framework, in the API's error shape."""

from django.http import HttpRequest, JsonResponse

RETRY_AFTER_SECONDS = 5


def create_error_response(status: int, code: str, message: str) -> JsonResponse:
    return JsonResponse({"code": code, "message": message, "fields": []}, status=status)


def create_unavailable_response(message: str) -> JsonResponse:
    response = create_error_response(503, "service_unavailable", message)
    response["Retry-After"] = RETRY_AFTER_SECONDS
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(400, "bad_request", "The request is malformed.")


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(404, "not_found", "Not found.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return create_error_response(500, "server_error", "An internal error occurred.")
