from datetime import timedelta

import pytest
from django.utils import timezone

from logbook import sync
from logbook.tests.helpers import build_entry_body, post_sync
from profiles.tests.factories import GrantFactory, ProfileFactory

LATER = "2026-01-05T09:00:00.000Z"


@pytest.fixture
def profile():
    return ProfileFactory()


def get_values(response):
    return [entry["glucoseMmol"] for entry in response["changes"]]


def get_future_time(minutes):
    return (timezone.now() + timedelta(minutes=minutes)).isoformat()


def test_entry_is_downloaded_as_it_was_uploaded(profile):
    entry = build_entry_body(glucoseMmol=3.8889, note="早餐 <b>&🙂")
    post_sync(profile, [entry])

    assert post_sync(profile)["changes"] == [{**entry, "authorId": str(profile.owner_user_id)}]


def test_meal_items_are_kept(profile):
    meal_items = [{"foodId": "rice", "name": "Rice", "grams": 150, "carbsG": 42.3}]

    response = post_sync(profile, [build_entry_body(type="carbs", carbsG=42, mealItems=meal_items)])

    assert response["changes"][0]["mealItems"] == meal_items


def test_newer_version_replaces_the_stored_one(profile):
    entry = build_entry_body()
    post_sync(profile, [entry])

    response = post_sync(profile, [{**entry, "glucoseMmol": 7, "updatedAt": LATER}])

    assert get_values(response) == [7]


@pytest.mark.parametrize("updated_at", [LATER, "2026-01-05T08:59:59.999Z"])
def test_version_that_is_not_newer_is_superseded(profile, updated_at):
    entry = build_entry_body(updatedAt=LATER)
    post_sync(profile, [entry])

    [result] = post_sync(profile, [{**entry, "glucoseMmol": 7, "updatedAt": updated_at}])["results"]

    assert (result["status"], result["entry"]["glucoseMmol"]) == ("superseded", 5.6)


def test_only_the_newest_version_in_a_batch_is_written(profile):
    entry = build_entry_body()

    response = post_sync(profile, [{**entry, "glucoseMmol": 7, "updatedAt": LATER}, entry])

    assert get_values(response) == [7]


def test_edit_can_remove_a_note(profile):
    entry = build_entry_body()
    post_sync(profile, [{**entry, "note": "Before football"}])

    response = post_sync(profile, [{**entry, "updatedAt": LATER}])

    assert "note" not in response["changes"][0]


def test_edit_keeps_the_original_author(profile):
    entry = build_entry_body()
    post_sync(profile, [entry])
    editor = GrantFactory(profile=profile).user

    response = post_sync(profile, [{**entry, "updatedAt": LATER}], user=editor)

    assert response["changes"][0]["authorId"] == str(profile.owner_user_id)


def test_replayed_request_changes_nothing(profile):
    entry = build_entry_body()
    cursor = post_sync(profile, [entry])["cursor"]

    assert post_sync(profile, [entry], cursor=cursor)["changes"] == []


def test_same_id_in_another_profile_overwrites_nothing(profile):
    entry = build_entry_body()
    post_sync(profile, [entry])

    post_sync(ProfileFactory(), [{**entry, "glucoseMmol": 20, "updatedAt": LATER}])

    assert get_values(post_sync(profile)) == [5.6]


@pytest.mark.parametrize(
    "overrides",
    [
        {"glucoseMmol": 40},
        {"glucoseMmol": 1.0},
        {"id": "not-a-uuid"},
        {"type": "insulin", "insulinUnits": 2},
        {"type": "carbs", "carbsG": 501},
        {"type": "note", "note": " "},
        {"note": "x" * 2001},
    ],
)
def test_invalid_entry_does_not_block_its_batch(profile, overrides):
    response = post_sync(profile, [build_entry_body(**overrides), build_entry_body()])

    assert [result["status"] for result in response["results"]] == ["rejected", "accepted"]


def test_entry_over_five_minutes_ahead_is_rejected(profile):
    response = post_sync(profile, [build_entry_body(time=get_future_time(6))])

    assert response["results"][0]["code"] == "future_time"


def test_future_time_limit_does_not_apply_to_a_delete(profile):
    response = post_sync(profile, [build_entry_body(time=get_future_time(60), deleted=True)])

    assert response["results"][0]["status"] == "accepted"


def test_viewer_cannot_write(profile):
    viewer = GrantFactory(profile=profile, role="viewer").user

    response = post_sync(profile, [build_entry_body()], user=viewer)

    assert (response["results"][0]["code"], response["changes"]) == ("read_only_access", [])


def test_batch_over_1000_entries_is_refused(profile):
    response = post_sync(profile, [build_entry_body()] * 1001)

    assert response["fieldErrors"] == {"entries": ["max_length"]}


def test_changes_are_paged(profile, monkeypatch):
    monkeypatch.setattr(sync, "CHANGE_PAGE_SIZE", 2)

    first_page = post_sync(profile, [build_entry_body(glucoseMmol=value) for value in (4, 5, 6)])
    second_page = post_sync(profile, cursor=first_page["cursor"])

    assert (get_values(first_page), first_page["hasMore"]) == ([4, 5], True)
    assert (get_values(second_page), second_page["hasMore"]) == ([6], False)


def test_cursor_ahead_of_the_server_restarts_the_download(profile):
    post_sync(profile, [build_entry_body()])

    assert get_values(post_sync(profile, cursor=99)) == [5.6]


def test_query_count_does_not_grow_with_the_batch(profile, django_assert_max_num_queries):
    entries = [build_entry_body() for _ in range(200)]

    with django_assert_max_num_queries(10):
        post_sync(profile, entries)
