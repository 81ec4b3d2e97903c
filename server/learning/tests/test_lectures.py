import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import StaffFactory, UserFactory
from core.tests.helpers import create_client
from learning.tests.factories import LectureFactory, build_lecture_body


def list_titles(**params):
    response = create_client(UserFactory()).get("/lectures", params)
    return [lecture["title"] for lecture in response.json()["results"]]


def schedule_lecture(**overrides):
    body = build_lecture_body(**overrides)
    return create_client(StaffFactory()).put(f"/lectures/{uuid.uuid4()}", body).json()


def edit_lecture(lecture, **overrides):
    body = build_lecture_body(startAt=lecture.start_at.isoformat()) | overrides
    return create_client(lecture.host).put(f"/lectures/{lecture.id}", body).json()


def request_end(lecture, user):
    return create_client(user).post(f"/lectures/{lecture.id}/end").json()


@pytest.mark.parametrize(
    ("start_offset_hours", "expected_status"),
    [(0.1, "scheduled"), (0, "live"), (-3.9, "live"), (-4, "ended")],
)
def test_status_follows_clock(start_offset_hours, expected_status):
    assert LectureFactory(start_offset_hours=start_offset_hours).status == expected_status


def test_lecture_can_start_in_current_minute():
    assert schedule_lecture(startAt=timezone.now() - timedelta(seconds=59))["status"] == "live"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("startAt", "2020-01-01T00:00:00Z"),
        ("startAt", "9999-12-31T23:00:00Z"),
        ("streamUrl", "http://localhost/live.m3u8"),
        ("streamUrl", "javascript:alert(1)"),
        ("streamUrl", "https://["),
        ("replayUrl", "ftp://localhost/replay.mp4"),
    ],
)
def test_invalid_field_is_named(name, value):
    assert list(schedule_lecture(**{name: value})["fieldErrors"]) == [name]


def test_postponed_live_lecture_is_scheduled_again(time_machine):
    lecture = LectureFactory(start_offset_hours=-1)
    edit_lecture(lecture, startAt=timezone.now() + timedelta(days=1))

    time_machine.move_to(timezone.now() + timedelta(hours=12))

    lecture.refresh_from_db()
    assert lecture.status == "scheduled"


def test_ended_lecture_cannot_be_rescheduled():
    lecture = LectureFactory(start_offset_hours=-24)

    assert edit_lecture(lecture, startAt=timezone.now())["code"] == "lecture_ended"


def test_ended_lecture_accepts_replay():
    lecture = LectureFactory(start_offset_hours=-24)
    replay_url = "https://localhost/replay.mp4"

    assert edit_lecture(lecture, replayUrl=replay_url)["replayUrl"] == replay_url


def test_host_ends_live_lecture():
    lecture = LectureFactory(start_offset_hours=-1)

    assert request_end(lecture, lecture.host)["status"] == "ended"


def test_scheduled_lecture_cannot_be_ended():
    lecture = LectureFactory()

    assert request_end(lecture, lecture.host)["code"] == "lecture_not_started"


def test_other_staff_cannot_end_lecture():
    assert request_end(LectureFactory(start_offset_hours=-1), StaffFactory())["code"] == "not_found"


def test_week_includes_its_start_and_excludes_its_end():
    LectureFactory(title="Earlier", start_offset_hours=1)
    first = LectureFactory(title="First", start_offset_hours=2)
    LectureFactory(title="Second", start_offset_hours=3)
    later = LectureFactory(title="Later", start_offset_hours=4)

    titles = list_titles(since=first.start_at.isoformat(), before=later.start_at.isoformat())

    assert titles == ["First", "Second"]


def test_ended_false_lists_live_and_scheduled_lectures():
    for title, start_offset_hours in [("Ended", -24), ("Live", -1), ("Scheduled", 24)]:
        LectureFactory(title=title, start_offset_hours=start_offset_hours)

    assert list_titles(ended="false") == ["Live", "Scheduled"]
