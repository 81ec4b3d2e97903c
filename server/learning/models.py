import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User


class Article(models.Model):
    class Topic(models.TextChoices):
        JUST_DIAGNOSED = "justDiagnosed"
        LOWS_AND_HIGHS = "lowsAndHighs"
        FOOD = "food"
        NUMBERS = "numbers"
        EXERCISE = "exercise"
        EVERYDAY = "everyday"
        FEELINGS = "feelings"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    author = models.ForeignKey(User, models.CASCADE, related_name="articles")
    title = models.CharField(max_length=120)
    summary = models.CharField(max_length=200)
    body = models.CharField(max_length=20_000, help_text="Markdown")
    topic = models.CharField(max_length=20, choices=Topic)
    cover_index = models.PositiveSmallIntegerField(default=0)
    published_at = models.DateTimeField(default=timezone.now, db_index=True)

    # services.save_article derives these from the text.
    language = models.CharField(max_length=5, choices=User.Language, editable=False)
    reading_minutes = models.PositiveSmallIntegerField(editable=False)
    search_text = models.TextField(editable=False)


class Lecture(models.Model):
    class Status(models.TextChoices):
        SCHEDULED = "scheduled"
        LIVE = "live"
        ENDED = "ended"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    host = models.ForeignKey(User, models.CASCADE, related_name="lectures")
    title = models.CharField(max_length=120)
    description = models.CharField(max_length=1000, blank=True)
    start_at = models.DateTimeField(db_index=True)
    end_at = models.DateTimeField(
        editable=False, help_text="When the host ended it, or else when it ends automatically."
    )
    stream_url = models.URLField(max_length=1000)
    replay_url = models.URLField(max_length=1000, blank=True)

    @property
    def status(self) -> Status:
        now = timezone.now()
        if now >= self.end_at:
            return self.Status.ENDED
        return self.Status.LIVE if now >= self.start_at else self.Status.SCHEDULED
