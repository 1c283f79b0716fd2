"""The support endpoints."""

from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.accounts.authentication import get_request_user
from pendlo.common.serializers import validate_input
from pendlo.support.hours import CLOSES_AT, OPENS_AT, is_within_support_hours
from pendlo.support.models import SupportTicket
from pendlo.support.serializers import (
    NewTicketSerializer,
    SupportHoursSerializer,
    SupportTicketSerializer,
)
from pendlo.support.services import create_ticket


@extend_schema_view(get=extend_schema(operation_id="listSupportTickets"))
class TicketListView(ListAPIView[SupportTicket]):
    serializer_class = SupportTicketSerializer
    queryset = SupportTicket.objects.all()
    parser_classes = [CamelCaseMultiPartParser, *APIView.parser_classes]
    write_throttle_scope = "support"

    def get_queryset(self) -> QuerySet[SupportTicket]:
        return super().get_queryset().filter(user=get_request_user(self.request))

    @extend_schema(
        operation_id="createSupportTicket",
        request={"multipart/form-data": NewTicketSerializer},
        responses={201: SupportTicketSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(NewTicketSerializer, request.data)
        ticket = create_ticket(get_request_user(request), **values)
        return Response(SupportTicketSerializer(ticket).data, status.HTTP_201_CREATED)


class TicketScreenshotView(APIView):
    @extend_schema(
        operation_id="getSupportScreenshot", responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, ticket_id: UUID) -> HttpResponse:
        tickets = get_request_user(request).support_tickets.exclude(screenshot="")
        return create_screenshot_response(get_object_or_404(tickets, id=ticket_id))


class SupportHoursView(APIView):
    @extend_schema(operation_id="getSupportHours", responses=SupportHoursSerializer)
    def get(self, request: Request) -> Response:
        hours = {
            "is_open": is_within_support_hours(timezone.now()),
            "opens_at": f"{OPENS_AT:%H:%M}",
            "closes_at": f"{CLOSES_AT:%H:%M}",
            "email": settings.SUPPORT_EMAIL,
            "phone": settings.SUPPORT_PHONE or None,
        }
        return Response(SupportHoursSerializer(hours).data)


def create_screenshot_response(ticket: SupportTicket) -> HttpResponse:
    """Serves the file through the server, so that the storage needs no public access."""
    with ticket.screenshot.open() as screenshot:
        return HttpResponse(screenshot.read(), content_type="image/jpeg")
