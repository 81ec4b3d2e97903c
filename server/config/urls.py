from django.urls import URLPattern, URLResolver, include, path

urlpatterns: list[URLPattern | URLResolver] = [
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("profiles.urls")),
    path("", include("logbook.urls")),
    path("", include("foods.urls")),
    path("", include("recognition.urls")),
    path("", include("nutrition_labels.urls")),
    path("", include("notifications.urls")),
    path("", include("staff.urls")),
    path("", include("consultations.urls")),
    path("", include("care.urls")),
    path("", include("devices.urls")),
    path("", include("community.urls")),
    path("", include("learning.urls")),
    path("", include("shop.urls")),
]

handler400 = "core.error_views.handle_bad_request"
handler404 = "core.error_views.handle_not_found"
handler500 = "core.error_views.handle_server_error"
