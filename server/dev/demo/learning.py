"""Articles from the Markdown files in articles/, and lectures in every state."""

import tomllib
import uuid
from datetime import timedelta
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils import timezone

from accounts.models import User
from dev.demo.accounts import DemoAccounts
from dev.demo.video import get_demo_video_url
from learning.models import Article, Lecture
from learning.services import MAX_LECTURE_DURATION, save_article

ARTICLE_DIRECTORY = Path(__file__).with_name("articles")
ARTICLE_INTERVAL = timedelta(days=2)
# Keeps one lecture live long after the demo data was loaded.
LIVE_LECTURE_DURATION = timedelta(days=365)
LECTURE_HOUR = 19

# Day offset, title, description
LECTURES = [
    (-14, "确诊后的第一个月", "新家庭最常问的问题，以及什么时候该联系医护团队。"),
    (-7, "Sensors, arrows and alarms", "What a sensor measures, and when to use a meter instead."),
    (-2, "Sick days without panic", "Ketone checks, fluids and the signs that mean hospital."),
    (-1, "Sleepovers and school trips", "How to brief another adult in ten minutes."),
    (1, "Sport and type 1", "Planning for practice, match day and the night after."),
    (7, "青春期与血糖", "青春期血糖为什么更容易波动，家长怎样逐步放手。"),
    (14, "Getting more from a clinic visit", "Which reports to bring and which questions to ask."),
    (21, "Brothers, sisters and grandparents", "Sharing the care across the whole family."),
]


def read_demo_articles() -> list[dict[str, Any]]:
    """Each file has TOML front matter between +++ lines. File names give the publication order."""
    articles = []
    for path in sorted(ARTICLE_DIRECTORY.glob("*.md")):
        _, front_matter, body = path.read_text(encoding="utf-8").split("+++", 2)
        articles.append({**tomllib.loads(front_matter), "body": body.strip()})
    return articles


def create_demo_articles(accounts: DemoAccounts) -> None:
    for index, fields in enumerate(reversed(read_demo_articles())):
        author = accounts.dietitian if fields["topic"] == Article.Topic.FOOD else accounts.doctor
        published_at = timezone.now() - ARTICLE_INTERVAL * index
        save_article(
            article_id=uuid.uuid4(), author=author, fields={**fields, "published_at": published_at}
        )


def create_evening_lectures(host: User) -> None:
    now = timezone.localtime(timezone=ZoneInfo(settings.DEMO_TIME_ZONE))
    evening = now.replace(hour=LECTURE_HOUR, minute=30, second=0, microsecond=0)
    for day_offset, title, description in LECTURES:
        start_at = evening + timedelta(days=day_offset)
        has_replay = day_offset < -1
        host.lectures.create(
            title=title,
            description=description,
            start_at=start_at,
            end_at=start_at + MAX_LECTURE_DURATION,
            stream_url=get_demo_video_url(),
            replay_url=get_demo_video_url() if has_replay else "",
        )


def create_demo_learning_content(accounts: DemoAccounts) -> None:
    create_demo_articles(accounts)
    create_evening_lectures(accounts.doctor)
    start_at = timezone.now().replace(minute=0, second=0, microsecond=0)
    Lecture.objects.create(
        host=accounts.dietitian,
        title="Counting carbs at the family table",
        description="Rice, noodles, dumplings and shared dishes, weighed and counted step by step.",
        start_at=start_at,
        end_at=start_at + LIVE_LECTURE_DURATION,
        stream_url=get_demo_video_url(),
    )
