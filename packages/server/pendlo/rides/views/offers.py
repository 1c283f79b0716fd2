"""The offer endpoints."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from pendlo.common.pagination import NewestFirstPagination
from pendlo.region.active import get_active_region
from pendlo.rides.choices import RideScope
from pendlo.rides.models import RideOffer
from pendlo.rides.parameters import OfferListParameters
from pendlo.rides.selectors.offer_bookings import list_all_bookings
from pendlo.rides.selectors.offers import get_offer, list_own_offers, prefetch_bookings
from pendlo.rides.serializers.bookings import OfferDetailSerializer
from pendlo.rides.serializers.offers import NewOfferSerializer, OfferUpdateSerializer
from pendlo.rides.services.offers import cancel_offer, create_offer, update_offer
from pendlo.rides.services.trips import complete_offer, start_offer
from pendlo.rides.views.base import RideView


class OfferView(RideView):
    def respond_to_driver(
        self, offer: RideOffer, status_code: int = status.HTTP_200_OK
    ) -> Response:
        """Reuses the bookings that the write has loaded, all of which the driver may see."""
        offer.visible_bookings = list_all_bookings(offer)
        return Response(self.build_payload(OfferDetailSerializer, offer), status_code)


class OfferListView(OfferView):
    pagination_class = NewestFirstPagination

    @extend_schema(
        operation_id="listOffers",
        description="The user's own offers.",
        parameters=OfferListParameters.describe_parameters(),
        responses=OfferDetailSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        scope = RideScope(OfferListParameters.parse_request(request)["scope"] or RideScope.UPCOMING)
        self.order_pages("depart_at", scope)
        offers = self.paginate_queryset(list_own_offers(self.user, scope)) or []
        for offer in offers:
            offer.driver = self.user
        prefetch_bookings(self.user, offers)
        return self.get_paginated_response(
            self.build_payload(OfferDetailSerializer, offers, many=True)
        )

    @extend_schema(
        operation_id="createOffer",
        request=NewOfferSerializer,
        responses={201: OfferDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(NewOfferSerializer)
        offer = create_offer(get_active_region(), self.user, **values)
        return self.respond_to_driver(offer, status.HTTP_201_CREATED)


class OfferDetailView(OfferView):
    @extend_schema(operation_id="getOffer", responses=OfferDetailSerializer)
    def get(self, request: Request, offer_id: UUID) -> Response:
        return Response(self.build_payload(OfferDetailSerializer, get_offer(self.user, offer_id)))

    @extend_schema(
        operation_id="updateOffer", request=OfferUpdateSerializer, responses=OfferDetailSerializer
    )
    def patch(self, request: Request, offer_id: UUID) -> Response:
        values = self.parse_body(OfferUpdateSerializer, partial=True)
        offer = update_offer(get_active_region(), self.user, offer_id, **values)
        return self.respond_to_driver(offer)


class OfferCancelView(OfferView):
    @extend_schema(operation_id="cancelOffer", request=None, responses=OfferDetailSerializer)
    def post(self, request: Request, offer_id: UUID) -> Response:
        return self.respond_to_driver(cancel_offer(self.user, offer_id))


class OfferStartView(OfferView):
    @extend_schema(operation_id="startOffer", request=None, responses=OfferDetailSerializer)
    def post(self, request: Request, offer_id: UUID) -> Response:
        return self.respond_to_driver(start_offer(self.user, offer_id))


class OfferCompleteView(OfferView):
    @extend_schema(operation_id="completeOffer", request=None, responses=OfferDetailSerializer)
    def post(self, request: Request, offer_id: UUID) -> Response:
        return self.respond_to_driver(complete_offer(self.user, offer_id))
