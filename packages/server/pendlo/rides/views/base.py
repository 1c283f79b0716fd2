"""What all ride views share."""

from typing import Any

from rest_framework import serializers
from rest_framework.generics import GenericAPIView

from pendlo.accounts.authentication import get_request_user
from pendlo.accounts.models import User
from pendlo.common.pagination import NewestFirstPagination
from pendlo.common.serializers import validate_input
from pendlo.region.active import Region
from pendlo.rides.choices import RideScope
from pendlo.rides.serializers.viewer import serialize_for_viewer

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
        return validate_input(serializer_class, self.request.data, partial)

    def build_payload(
        self, serializer_class: SerializerClass, value: Any, many: bool = False
    ) -> Any:
        return serialize_for_viewer(self.user, serializer_class, value, many)

    def order_pages(self, field_name: str, scope: RideScope) -> None:
        """Upcoming rides are listed soonest first, past rides latest first."""
        assert isinstance(self.paginator, NewestFirstPagination)
        prefix = "" if scope == RideScope.UPCOMING else "-"
        self.paginator.ordering = (f"{prefix}{field_name}", "id")


def require_points_inside(region: Region, values: dict[str, Any], *names: str) -> None:
    """Checks each of the query parameters `names` that has a value."""
    for name in names:
        if values[name] is not None:
            region.require_inside(values[name], name)
