from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.requests import get_user, validate_body
from logbook.serializers import SyncResponseSerializer, SyncSerializer
from logbook.sync import sync_entries


class SyncView(APIView):
    @extend_schema(request=SyncSerializer, responses=SyncResponseSerializer)
    def post(self, request: Request) -> Response:
        """Uploads pending entries and downloads the changes after `cursor`."""
        result = sync_entries(user=get_user(request), **validate_body(request, SyncSerializer))
        return Response(SyncResponseSerializer(result).data)
