"""The chat endpoints."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from pendlo.common.pagination import NewestFirstPagination
from pendlo.rides.selectors.bookings import list_messages
from pendlo.rides.serializers.chat import (
    ChatMessageSerializer,
    NewChatMessageSerializer,
    ReadMarkerSerializer,
)
from pendlo.rides.services.chat import mark_messages_read, send_message
from pendlo.rides.views.base import RideView


class MessageListView(RideView):
    pagination_class = NewestFirstPagination

    @extend_schema(operation_id="listMessages", responses=ChatMessageSerializer(many=True))
    def get(self, request: Request, booking_id: UUID) -> Response:
        page = self.paginate_queryset(list_messages(self.user, booking_id))
        return self.get_paginated_response(
            self.build_payload(ChatMessageSerializer, page, many=True)
        )

    @extend_schema(
        operation_id="sendMessage",
        description="The same as the socket's `chat.send`, for when no socket is open.",
        request=NewChatMessageSerializer,
        responses={200: ChatMessageSerializer, 201: ChatMessageSerializer},
    )
    def post(self, request: Request, booking_id: UUID) -> Response:
        values = self.parse_body(NewChatMessageSerializer)
        message, is_new = send_message(self.user, booking_id, **values)
        status_code = status.HTTP_201_CREATED if is_new else status.HTTP_200_OK
        return Response(self.build_payload(ChatMessageSerializer, message), status_code)


class MessageReadView(RideView):
    @extend_schema(
        operation_id="markMessagesRead", request=ReadMarkerSerializer, responses={204: None}
    )
    def post(self, request: Request, booking_id: UUID) -> Response:
        mark_messages_read(self.user, booking_id, **self.parse_body(ReadMarkerSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
