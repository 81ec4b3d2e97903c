from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from consultations.consumers import ChatConsumer

websocket_urlpatterns = [
    path("consultations/<uuid:consultation_id>/events", ChatConsumer.as_asgi()),
    # URLRouter raises for a path that no pattern matches.
    re_path("", WebsocketDenier.as_asgi()),
]
