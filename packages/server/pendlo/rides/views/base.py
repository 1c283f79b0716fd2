"""What all ride views share."""

from typing import Any

from rest_framework import serializers
from rest_framework.generics import GenericAPIView

from pendlo.accounts.authentication import get_request_user
from pendlo.accounts.models import User
from pendlo.common.pagination import NewestFirstPagination
from pendlo.rides.choices import RideScope

type SerializerClass = type[serializers.Serializer[Any]]


class RideView(GenericAPIView[Any]):
    write_throttle_scope = "ride_write"
    pagination_class: type[NewestFirstPagination] | None = None

    @property
    def user(self) -> User:
        return get_request_user(self.request)

    def parse_body(
        self, serializer_class: SerializerClass, partial: bool = False
    ) -> dict[str, Any]:
        serializer = serializer_class(data=self.request.data, partial=partial)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def serialize(self, serializer_class: SerializerClass, value: Any, many: bool = False) -> Any:
        """The context holds the user, because payloads depend on who reads them."""
        return serializer_class(value, many=many, context={"user": self.user}).data

    def order_pages(self, field_name: str, scope: RideScope) -> None:
        """Upcoming rides are listed soonest first, past rides latest first."""
        assert isinstance(self.paginator, NewestFirstPagination)
        prefix = "" if scope == RideScope.UPCOMING else "-"
        self.paginator.ordering = (f"{prefix}{field_name}", "id")
