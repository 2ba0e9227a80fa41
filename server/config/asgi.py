import gc
import os
from typing import Any

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

# At the default of 700, garbage collection takes a seventh of a large push or pull.
gc.set_threshold(10_000)

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

# Importing models requires the app registry that get_asgi_application() populates.
from sync.consumers import SyncConsumer  # noqa: E402

# Django's type stubs do not know that Channels routes ASGI applications with path().
socket_routes: list[Any] = [path("sync/socket", SyncConsumer.as_asgi())]  # type: ignore[arg-type]

application = ProtocolTypeRouter({"http": http_application, "websocket": URLRouter(socket_routes)})
