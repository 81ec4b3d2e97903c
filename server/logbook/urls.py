from django.urls import path

from logbook.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
