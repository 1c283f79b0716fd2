"""The back office's login view, with a rate limit against password guessing."""

from typing import Any

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from rest_framework.throttling import SimpleRateThrottle


class LoginThrottle(SimpleRateThrottle):
    scope = "back_office_login"

    def get_cache_key(self, request: Any, view: Any) -> str:
        return f"throttle_{self.scope}_{self.get_ident(request)}"


def log_in_to_back_office(request: HttpRequest) -> HttpResponse:
    # The throttle reads only request.META.
    if request.method == "POST" and not LoginThrottle().allow_request(request, None):  # type: ignore[arg-type]
        return HttpResponse("Too many attempts. Try again in a minute.", status=429)
    return admin.site.login(request)
