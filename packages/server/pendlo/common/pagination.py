"""Pagination for lists that grow with use."""

from rest_framework.pagination import CursorPagination


class NewestFirstPagination(CursorPagination):
    page_size = 50
    ordering: str | tuple[str, ...] = "-created_at"
