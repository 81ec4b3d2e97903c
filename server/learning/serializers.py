from rest_framework import serializers

from accounts.public_serializers import PublicUserSerializer
from learning.models import Article, Lecture

COVER_COUNT = 4


class ArticleSummarySerializer(serializers.ModelSerializer):
    author = PublicUserSerializer(read_only=True)
    cover_index = serializers.IntegerField(min_value=0, max_value=COVER_COUNT - 1)

    class Meta:
        model = Article
        fields = [
            "id",
            "author",
            "title",
            "summary",
            "topic",
            "cover_index",
            "language",
            "reading_minutes",
            "published_at",
        ]


class ArticleSerializer(ArticleSummarySerializer):
    class Meta:
        model = Article
        fields = [*ArticleSummarySerializer.Meta.fields, "body"]


class LectureSerializer(serializers.ModelSerializer):
    host = PublicUserSerializer(read_only=True)
    status = serializers.ChoiceField(Lecture.Status.choices, read_only=True)

    class Meta:
        model = Lecture
        fields = [
            "id",
            "host",
            "title",
            "description",
            "start_at",
            "end_at",
            "status",
            "stream_url",
            "replay_url",
        ]
