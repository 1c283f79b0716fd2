"""Pagination for lists that grow with use."""

from typing import Any

from django.core.exceptions import ValidationError
from rest_framework.exceptions import NotFound
from rest_framework.pagination import CursorPagination


class NewestFirstPagination(CursorPagination):
    page_size = 50
    ordering: str | tuple[str, ...] = "-created_at"

    def paginate_queryset(self, *args: Any, **kwargs: Any) -> list[Any] | None:
        try:
            return super().paginate_queryset(*args, **kwargs)
        except (ValidationError, ValueError, OverflowError):
            # The cursor decodes, but its position is no value of the ordering field.
            raise NotFound(self.invalid_cursor_message) from None
