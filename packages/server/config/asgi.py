"""The ASGI application for HTTP and the WebSocket, which `config.server` serves."""

import os
import sys

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings

from config.http_handler import HttpHandler
from config.load_shedding import ConcurrencyLimit

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Must happen before a consumer imports a model.
django.setup(set_prefix=False)

from pendlo.rides.websocket.routing import websocket_urlpatterns  # noqa: E402

# A thread needs the interpreter lock again after each query. With the default of 5 ms, a socket
# frame would wait that long some thirty times while a search computes.
sys.setswitchinterval(0.001)

application = ProtocolTypeRouter(
    {
        "http": ConcurrencyLimit(HttpHandler(), settings.MAX_CONCURRENT_REQUESTS),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
