from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsAdmin
from community.models import Post
from community.moderation import get_posts_awaiting_review, remove_post, report_post, restore_post
from community.serializers import ModerationPostSerializer, PostReportSerializer
from community.views import CommunityView
from core.pagination import OldestFirstPagination
from core.requests import get_user, validate_body


class PostReportView(CommunityView):
    throttle_scope = "post_report"

    @extend_schema(request=PostReportSerializer, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        """Reports a post. Reports by three users hide it until an admin has reviewed it."""
        body = validate_body(request, PostReportSerializer)
        report_post(reporter=get_user(request), post_id=id, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ModerationQueueView(CommunityView, ListAPIView):
    permission_classes = [IsAdmin]
    serializer_class = ModerationPostSerializer
    pagination_class = OldestFirstPagination

    def get_queryset(self) -> QuerySet[Post]:
        return self.queries.annotate_posts(get_posts_awaiting_review()).prefetch_related("reports")


class PostRemovalView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Deletes any post, and notifies its author."""
        remove_post(post_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PostRestorationView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        """Makes a post visible, dismisses its reports, and notifies its author."""
        restore_post(post_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)
