from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from core.pagination import NewestFirstPagination
from core.requests import get_user
from notifications.models import Notification
from notifications.serializers import NotificationSerializer, UnreadNotificationsSerializer


class NotificationPagination(NewestFirstPagination):
    ordering = "-occurred_at"


class NotificationViewSet(ListModelMixin, GenericViewSet):
    queryset = Notification.objects.none()  # Gives the schema generator the model.
    serializer_class = NotificationSerializer
    pagination_class = NotificationPagination

    def get_queryset(self) -> QuerySet[Notification]:
        return get_user(self.request).notifications.all()

    @extend_schema(responses=UnreadNotificationsSerializer)
    @action(detail=False, url_path="unread")
    def get_unread(self, request: Request) -> Response:
        unread = self.get_queryset().filter(is_read=False).order_by("-occurred_at")
        body = {
            "unread_count": unread.count(),
            "latest": unread[: NotificationPagination.page_size],
        }
        return Response(UnreadNotificationsSerializer(body).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="read")
    def mark_read(self, request: Request, pk: str) -> Response:
        self.get_queryset().filter(id=self.get_object().id).update(is_read=True)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read-all")
    def mark_all_read(self, request: Request) -> Response:
        self.get_queryset().filter(is_read=False).update(is_read=True)
        return Response(status=status.HTTP_204_NO_CONTENT)
