"""Adds the WebSocket payloads to the OpenAPI file, where no HTTP operation refers to them."""

from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView

from pendlo.rides.serializers import events
from pendlo.rides.serializers.locations import LocationUpdateSerializer

PAYLOADS = (
    (LocationUpdateSerializer, "request"),
    (events.BookingStateEventSerializer, "response"),
    (events.HeartbeatEventSerializer, "response"),
    (events.LocationAckEventSerializer, "response"),
    (events.OfferStateEventSerializer, "response"),
    (events.SocketErrorEventSerializer, "response"),
    (events.SubscriptionMatchEventSerializer, "response"),
)


def add_socket_components(result: dict[str, Any], generator: Any, **kwargs: Any) -> dict[str, Any]:
    """A postprocessing hook. It must run before the hooks for enums and camelCase."""
    inspector: Any = AutoSchema()
    inspector.view, inspector.registry = APIView(request=None), generator.registry
    inspector.method, inspector.path = "POST", "/ws"
    for serializer_class, direction in PAYLOADS:
        inspector.resolve_serializer(serializer_class(), direction)
    result["components"] = generator.registry.build({})
    return result
