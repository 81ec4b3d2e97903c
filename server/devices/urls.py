from django.urls import path

from devices.views import DeviceListView, DeviceView

urlpatterns = [
    path("profiles/<uuid:profile_id>/devices", DeviceListView.as_view()),
    path("profiles/<uuid:profile_id>/devices/<uuid:device_id>", DeviceView.as_view()),
]
