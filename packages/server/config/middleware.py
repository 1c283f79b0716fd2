"""Response headers and error handling that apply to every view."""

import logging

from django.db import OperationalError
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils import timezone
from django.utils.deprecation import MiddlewareMixin
from django.utils.http import http_date

from config.error_views import create_unavailable_response

logger = logging.getLogger(__name__)


class ResponseHeadersMiddleware(MiddlewareMixin):
    def process_response(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        # The app corrects its clock by this header, which Daphne does not send.
        response["Date"] = http_date(timezone.now().timestamp())
        # Keeps personal data out of the phone's HTTP cache, which outlives a sign-out.
        response.setdefault("Cache-Control", "no-store")
        return response


class DatabaseOutageMiddleware(MiddlewareMixin):
    """Answers 503 instead of 500 while PostgreSQL is unreachable or the pool is exhausted."""

    def process_exception(self, request: HttpRequest, error: Exception) -> JsonResponse | None:
        if not isinstance(error, OperationalError):
            return None
        logger.error("The database is unavailable: %s.", type(error.__cause__).__name__)
        return create_unavailable_response("The database is unavailable.")
