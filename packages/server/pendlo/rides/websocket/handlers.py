"""Runs a client frame's service function and builds the direct reply."""

from django.http import Http404
from rest_framework import exceptions

from pendlo.accounts.models import User
from pendlo.common.error_responses import build_error_body
from pendlo.common.serializers import serialize_value, validate_input
from pendlo.region.active import get_active_region
from pendlo.rides.notifications.events import encode_frame
from pendlo.rides.serializers.chat import ChatMessageSerializer, NewChatMessageSerializer
from pendlo.rides.serializers.events import LocationAckEventSerializer, SocketErrorEventSerializer
from pendlo.rides.serializers.locations import LocationUpdateSerializer
from pendlo.rides.services.chat import send_message
from pendlo.rides.services.trips import record_location
from pendlo.rides.websocket.frames import ClientFrame
from pendlo.routing.geometry import Point

SYSTEM_CHANNEL = "system"


def handle_frame(user: User, frame: ClientFrame) -> str | None:
    """Returns the reply for the sending connection, if it needs one of its own."""
    handler = _handle_chat_send if frame.event == "chat.send" else _handle_location_update
    try:
        return handler(user, frame)
    except Http404:
        raise exceptions.NotFound from None


def encode_error(error: exceptions.APIException, frame: ClientFrame | None) -> str:
    client_message_id = frame.client_message_id if frame else None
    event = {**build_error_body(error), "client_message_id": client_message_id}
    channel = frame.channel if frame else SYSTEM_CHANNEL
    return encode_frame(channel, "error", serialize_value(SocketErrorEventSerializer, event))


def _handle_chat_send(user: User, frame: ClientFrame) -> str | None:
    # The keys are picked by name: converting them all would recurse into client-made nesting.
    data = {"text": frame.data.get("text")}
    if "clientMessageId" in frame.data:
        data["client_message_id"] = frame.data["clientMessageId"]
    values = validate_input(NewChatMessageSerializer, data)
    message, is_new = send_message(user, frame.record_id, **values)
    if is_new:
        return None
    return encode_frame(
        frame.channel, "chat.message", serialize_value(ChatMessageSerializer, message)
    )


def _handle_location_update(user: User, frame: ClientFrame) -> str:
    values = validate_input(LocationUpdateSerializer, frame.data)
    region, point = get_active_region(), Point(values["lat"], values["lon"])
    location = record_location(region, user, frame.record_id, point, values.get("heading"))
    return encode_frame(
        frame.channel, "loc.ack", serialize_value(LocationAckEventSerializer, location)
    )
