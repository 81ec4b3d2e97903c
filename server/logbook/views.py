from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.requests import get_user, validate_body, validate_query
from logbook.day_range import (
    DayRangeSerializer,
    ReadOnlyEntrySerializer,
    get_entries_by_local_day,
    serialize_entries,
)
from logbook.serializers import SyncResponseSerializer, SyncSerializer
from logbook.sync import sync_entries
from profiles.access import AccessLevel, get_accessible_profile


class SyncView(APIView):
    @extend_schema(request=SyncSerializer, responses=SyncResponseSerializer)
    def post(self, request: Request) -> Response:
        """Uploads pending entries and downloads the changes after `cursor`."""
        result = sync_entries(user=get_user(request), **validate_body(request, SyncSerializer))
        return Response(SyncResponseSerializer(result).data)


class EntryListView(APIView):
    renderer_classes = [JSONRenderer]  # serialize_entries has converted the keys.

    @extend_schema(parameters=[DayRangeSerializer], responses=ReadOnlyEntrySerializer(many=True))
    def get(self, request: Request, profile_id: UUID) -> Response:
        """Lists the entries of a range of the patient's local days, by day and then time."""
        profile = get_accessible_profile(get_user(request), AccessLevel.READ, profile_id)
        day_range = validate_query(request, DayRangeSerializer)
        entries = get_entries_by_local_day(profile=profile, **day_range)
        return Response(serialize_entries(entries))
