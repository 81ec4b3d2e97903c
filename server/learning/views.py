from uuid import UUID

from django.shortcuts import get_object_or_404
from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.permissions import SAFE_METHODS, BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsVerifiedStaff
from core.requests import get_user, validate_body
from learning.filters import ArticleFilter, LectureFilter
from learning.models import Article, Lecture
from learning.pagination import ArticlePagination, LecturePagination
from learning.serializers import ArticleSerializer, ArticleSummarySerializer, LectureSerializer
from learning.services import end_lecture, save_article, save_lecture

# Content is withdrawn for as long as its author's verification is revoked.
VISIBLE_ARTICLES = Article.objects.filter(author__verified=True).select_related("author")
VISIBLE_LECTURES = Lecture.objects.filter(host__verified=True).select_related("host")


class ContentPermission(BasePermission):
    """Members read, verified staff write, and admins can also delete."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        user = get_user(request)
        is_admin_deletion = request.method == "DELETE" and user.is_admin
        return request.method in SAFE_METHODS or user.is_verified_staff or is_admin_deletion


class ArticleListView(generics.ListAPIView):
    """Lists articles, newest first. Topic justDiagnosed is a series, and is listed oldest first."""

    queryset = VISIBLE_ARTICLES.defer("body", "search_text")
    serializer_class = ArticleSummarySerializer
    filter_backends = [DjangoFilterBackend]
    filterset_class = ArticleFilter
    pagination_class = ArticlePagination


class ArticleView(generics.RetrieveAPIView):
    queryset = VISIBLE_ARTICLES
    serializer_class = ArticleSerializer
    permission_classes = [IsAuthenticated, ContentPermission]
    lookup_field = "id"

    def put(self, request: Request, id: UUID) -> Response:
        """Publishes an article under a client-generated id, or edits the user's own."""
        fields = validate_body(request, ArticleSerializer)
        article = save_article(article_id=id, author=get_user(request), fields=fields)
        return Response(ArticleSerializer(article).data)

    def delete(self, request: Request, id: UUID) -> Response:
        user = get_user(request)
        get_object_or_404(Article.objects if user.is_admin else user.articles, id=id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class LectureListView(generics.ListAPIView):
    """Lists lectures by start time: earliest first, or with `host` latest first."""

    queryset = VISIBLE_LECTURES
    serializer_class = LectureSerializer
    filter_backends = [DjangoFilterBackend]
    filterset_class = LectureFilter
    pagination_class = LecturePagination


class LectureView(generics.RetrieveAPIView):
    queryset = VISIBLE_LECTURES
    serializer_class = LectureSerializer
    permission_classes = [IsAuthenticated, ContentPermission]
    lookup_field = "id"

    def put(self, request: Request, id: UUID) -> Response:
        """Schedules a lecture under a client-generated id, or edits the user's own."""
        fields = validate_body(request, LectureSerializer)
        lecture = save_lecture(lecture_id=id, host=get_user(request), fields=fields)
        return Response(LectureSerializer(lecture).data)

    def delete(self, request: Request, id: UUID) -> Response:
        user = get_user(request)
        get_object_or_404(Lecture.objects if user.is_admin else user.lectures, id=id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class LectureEndView(APIView):
    permission_classes = [IsVerifiedStaff]

    @extend_schema(request=None, responses=LectureSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        return Response(LectureSerializer(end_lecture(lecture_id=id, host=get_user(request))).data)
