"""A rate limit for views whose reads are not limited."""

from typing import TYPE_CHECKING

from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

if TYPE_CHECKING:
    # rest_framework.views imports the configured throttle classes.
    from rest_framework.views import APIView


class ScopedWriteThrottle(ScopedRateThrottle):
    """Applies a view's `write_throttle_scope` to every method but GET, HEAD and OPTIONS."""

    scope_attr = "write_throttle_scope"

    def allow_request(self, request: Request, view: "APIView") -> bool:
        return request.method in SAFE_METHODS or super().allow_request(request, view)
