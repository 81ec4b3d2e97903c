from django.db.models import QuerySet
from rest_framework.request import Request
from rest_framework.views import APIView

from core.pagination import NewestFirstPagination
from learning.models import Article


class ArticlePagination(NewestFirstPagination):
    def get_ordering(self, request: Request, queryset: QuerySet, view: APIView) -> tuple[str, ...]:
        if "search_rank" in queryset.query.annotations:
            return ("search_rank", "-published_at")
        is_series = request.query_params.get("topic") == Article.Topic.JUST_DIAGNOSED
        return ("published_at",) if is_series else ("-published_at",)


class LecturePagination(NewestFirstPagination):
    def get_ordering(self, request: Request, queryset: QuerySet, view: APIView) -> tuple[str, ...]:
        return ("-start_at", "id") if "host" in request.query_params else ("start_at", "id")
