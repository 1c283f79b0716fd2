"""The endpoints of the ride summary and the offer form's defaults."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from pendlo.region.active import get_active_region
from pendlo.rides import parameters
from pendlo.rides.selectors import bookings
from pendlo.rides.selectors.commutes import get_next_commute, get_offer_defaults
from pendlo.rides.serializers.commutes import OfferDefaultsSerializer, RideSummarySerializer
from pendlo.rides.views.base import RideView, require_points_inside


class OfferDefaultsView(RideView):
    @extend_schema(
        operation_id="getOfferDefaults",
        parameters=parameters.OfferDefaultsParameters.describe_parameters(),
        responses=OfferDefaultsSerializer,
    )
    def get(self, request: Request) -> Response:
        values = parameters.OfferDefaultsParameters.parse_request(request)
        region = get_active_region()
        require_points_inside(region, values, "from", "to")
        defaults = get_offer_defaults(
            region, self.user, values["direction"] or None, values["from"], values["to"]
        )
        return Response(self.build_payload(OfferDefaultsSerializer, defaults))


class RideSummaryView(RideView):
    @extend_schema(operation_id="getRideSummary", responses=RideSummarySerializer)
    def get(self, request: Request) -> Response:
        summary = {
            "unread_count": bookings.count_unread_messages(self.user),
            "open_request_count": bookings.count_open_requests(self.user),
            "next_booking": bookings.find_next_booking(self.user),
            "next_commute": get_next_commute(self.user),
        }
        return Response(self.build_payload(RideSummarySerializer, summary))
