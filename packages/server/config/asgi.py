"""The ASGI entry point for HTTP and the WebSocket: `daphne config.asgi:application`."""

import os
import sys

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from config.load_shedding import ConcurrencyLimit

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Sets Django up, which must happen before a consumer imports a model.
http_application = get_asgi_application()

from pendlo.rides.websocket.routing import websocket_urlpatterns  # noqa: E402

# A thread needs the interpreter lock again after each query. With the default of 5 ms, a socket
# frame would wait that long some thirty times while a search computes.
sys.setswitchinterval(0.001)

application = ProtocolTypeRouter(
    {
        "http": ConcurrencyLimit(http_application, settings.MAX_CONCURRENT_REQUESTS),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
