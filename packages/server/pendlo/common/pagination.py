"""Pagination for lists that grow with use."""

from typing import Any

from django.core.exceptions import ValidationError
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination

from pendlo.common.errors import InvalidInputError


class NewestFirstPagination(CursorPagination):
    page_size = 50
    ordering: str | tuple[str, ...] = "-created_at"

    def paginate_queryset(self, *args: Any, **kwargs: Any) -> list[Any] | None:
        try:
            return super().paginate_queryset(*args, **kwargs)
        except (NotFound, ValidationError, ValueError, OverflowError):
            # The cursor does not decode, or its position is no value of the ordering field.
            message = "cursor was not issued by this server."
            raise InvalidInputError("invalid_input", message, field="cursor") from None
