from datetime import datetime, timedelta
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import NotFound, ValidationError

from accounts.models import User
from core.errors import ConflictError
from learning.article_text import compute_reading_minutes, detect_language, normalize_text
from learning.models import Article, Lecture

MAX_LECTURE_DURATION = timedelta(hours=4)
MAX_SCHEDULING_LEAD_TIME = timedelta(days=366)
# Lets a host pick the current minute and then complete the form.
PAST_START_TOLERANCE = timedelta(minutes=5)


@transaction.atomic
def save_article(*, article_id: UUID, author: User, fields: dict[str, Any]) -> Article:
    text = normalize_text(f"{fields['title']}\n{fields['summary']}\n{fields['body']}")
    values = {
        **fields,
        "language": detect_language(text),
        "reading_minutes": compute_reading_minutes(text),
        "search_text": text,
    }
    if Article.objects.filter(id=article_id).exclude(author=author).exists():
        raise NotFound
    return author.articles.update_or_create(id=article_id, defaults=values)[0]


def validate_new_start(start_at: datetime) -> None:
    now = timezone.now()
    if not now - PAST_START_TOLERANCE <= start_at <= now + MAX_SCHEDULING_LEAD_TIME:
        message = f"start_at must be within the next year, got {start_at}"
        raise ValidationError({"start_at": [message]}, code="out_of_range")


def validate_new_urls(changes: dict[str, Any]) -> None:
    """Release builds on iOS and Android do not play cleartext HTTP."""
    for name in ("stream_url", "replay_url"):
        if changes.get(name) and urlsplit(changes[name]).scheme != "https":
            raise ValidationError({name: [f"{name} must use https"]})


@transaction.atomic
def save_lecture(*, lecture_id: UUID, host: User, fields: dict[str, Any]) -> Lecture:
    """Validates only the fields that change, so a past lecture can get its replay."""
    lecture = Lecture.objects.select_for_update().filter(id=lecture_id).first()
    if lecture and lecture.host_id != host.id:
        raise NotFound
    changes = {
        name: value for name, value in fields.items() if value != getattr(lecture, name, None)
    }
    validate_new_urls(changes)
    if "start_at" in changes:
        if lecture and lecture.status == Lecture.Status.ENDED:
            raise ConflictError("lecture_ended", "start_at cannot change when status is 'ended'")
        validate_new_start(changes["start_at"])
        changes["end_at"] = changes["start_at"] + MAX_LECTURE_DURATION
    return host.lectures.update_or_create(id=lecture_id, defaults=changes)[0]


@transaction.atomic
def end_lecture(*, lecture_id: UUID, host: User) -> Lecture:
    lecture = get_object_or_404(host.lectures.select_for_update(), id=lecture_id)
    if lecture.status == Lecture.Status.SCHEDULED:
        raise ConflictError("lecture_not_started", "status must be 'live', got 'scheduled'")
    lecture.end_at = min(lecture.end_at, timezone.now())
    lecture.save(update_fields=["end_at"])
    return lecture
