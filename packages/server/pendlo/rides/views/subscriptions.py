"""The offer subscription endpoints."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from pendlo.region.active import get_active_region
from pendlo.rides.models import OfferSubscription
from pendlo.rides.serializers.subscriptions import (
    NewSubscriptionSerializer,
    OfferSubscriptionSerializer,
)
from pendlo.rides.services.subscriptions import create_subscription, list_subscriptions
from pendlo.rides.views.base import RideView


class SubscriptionListView(RideView):
    @extend_schema(
        operation_id="listOfferSubscriptions", responses=OfferSubscriptionSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        subscriptions = list_subscriptions(self.user)
        return Response(self.build_payload(OfferSubscriptionSerializer, subscriptions, many=True))

    @extend_schema(
        operation_id="createOfferSubscription",
        request=NewSubscriptionSerializer,
        responses={201: OfferSubscriptionSerializer},
    )
    def post(self, request: Request) -> Response:
        values = self.parse_body(NewSubscriptionSerializer)
        subscription = create_subscription(get_active_region(), self.user, **values)
        data = self.build_payload(OfferSubscriptionSerializer, subscription)
        return Response(data, status.HTTP_201_CREATED)


class SubscriptionDetailView(RideView):
    @extend_schema(operation_id="deleteOfferSubscription", responses={204: None})
    def delete(self, request: Request, subscription_id: UUID) -> Response:
        get_object_or_404(OfferSubscription, user=self.user, id=subscription_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
