from datetime import datetime

from django.db.models import Case, Q, QuerySet, When
from django.utils import timezone
from django_filters import rest_framework as filters
from rest_framework.fields import DateTimeField

from learning.article_text import normalize_text
from learning.models import Article


class ArticleFilter(filters.FilterSet):
    author = filters.UUIDFilter()
    search = filters.CharFilter(method="search_articles", max_length=100)

    class Meta:
        model = Article
        fields = ["topic", "language"]

    def search_articles(self, articles: QuerySet, name: str, query: str) -> QuerySet:
        """Keeps the articles that contain every term, and ranks title matches first."""
        is_title_match = Q(title__isnull=False)
        for term in normalize_text(query).split():
            articles = articles.filter(search_text__contains=term)
            is_title_match &= Q(title__icontains=term)
        return articles.annotate(search_rank=Case(When(is_title_match, then=0), default=1))


class UtcDateTimeFilter(filters.IsoDateTimeFilter):
    def filter(self, queryset: QuerySet, value: datetime | None) -> QuerySet:
        """Converts `value` to UTC, because PostgreSQL rejects offsets of 16 hours or more."""
        return super().filter(queryset, value and DateTimeField().enforce_timezone(value))


class LectureFilter(filters.FilterSet):
    host = filters.UUIDFilter()
    since = UtcDateTimeFilter("start_at", "gte")
    before = UtcDateTimeFilter("start_at", "lt")
    ended = filters.BooleanFilter(method="filter_by_end")

    def filter_by_end(self, lectures: QuerySet, name: str, is_ended: bool) -> QuerySet:
        has_ended = Q(end_at__lte=timezone.now())
        return lectures.filter(has_ended if is_ended else ~has_ended)
