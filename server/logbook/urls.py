from django.urls import path

from logbook.views import EntryListView, SyncView

urlpatterns = [
    path("sync", SyncView.as_view()),
    path("profiles/<uuid:profile_id>/entries", EntryListView.as_view()),
]
