import uuid
from datetime import timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import StaffFactory
from learning.models import Lecture
from learning.services import MAX_LECTURE_DURATION, save_article

ARTICLE_FIELDS = {"title": "Title", "summary": "Summary", "body": "Text", "topic": "food"}
STREAM_URL = "https://localhost/live.m3u8"


class LectureFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Lecture

    class Params:
        start_offset_hours = 24

    host = factory.SubFactory(StaffFactory)
    title = "Sick days"
    start_at = factory.LazyAttribute(
        lambda lecture: timezone.now() + timedelta(hours=lecture.start_offset_hours)
    )
    end_at = factory.LazyAttribute(lambda lecture: lecture.start_at + MAX_LECTURE_DURATION)
    stream_url = STREAM_URL


def create_article(*, author=None, **fields):
    return save_article(
        article_id=uuid.uuid4(), author=author or StaffFactory(), fields=ARTICLE_FIELDS | fields
    )


def build_article_body(**overrides):
    return {**ARTICLE_FIELDS, "coverIndex": 0, **overrides}


def build_lecture_body(**overrides):
    start_at = timezone.now() + timedelta(days=2)
    return {"title": "Sick days", "startAt": start_at, "streamUrl": STREAM_URL, **overrides}
