import pytest

from core.tests.helpers import create_client
from logbook.tests.helpers import build_entry_body, post_sync
from profiles.tests.factories import ProfileFactory


def request_entries(entries, first_day="2026-01-05", last_day="2026-01-05"):
    profile = ProfileFactory()
    post_sync(profile, entries)
    params = {"firstDay": first_day, "lastDay": last_day}
    return create_client(profile.owner_user).get(f"/profiles/{profile.id}/entries", params)


@pytest.mark.parametrize(
    ("time", "utc_offset_minutes", "expected_count"),
    [
        ("2026-01-04T09:59:59.999Z", 840, 0),
        ("2026-01-04T10:00:00.000Z", 840, 1),
        ("2026-01-05T16:00:00.000Z", 480, 0),
        ("2026-01-06T11:59:59.999Z", -720, 1),
        ("2026-01-06T12:00:00.000Z", -720, 0),
    ],
)
def test_entry_belongs_to_its_own_local_day(time, utc_offset_minutes, expected_count):
    entry = build_entry_body(time=time, utcOffsetMinutes=utc_offset_minutes)

    assert len(request_entries([entry]).json()) == expected_count


def test_order_is_by_local_day_and_then_time():
    entries = [
        build_entry_body(note="third", time="2026-01-05T17:00:00.000Z", utcOffsetMinutes=480),
        build_entry_body(note="second", time="2026-01-05T20:00:00.000Z", utcOffsetMinutes=-480),
        build_entry_body(note="first", time="2026-01-05T08:00:00.000Z", utcOffsetMinutes=480),
    ]

    body = request_entries(entries, last_day="2026-01-06").json()

    assert [entry["note"] for entry in body] == ["first", "second", "third"]


def test_entry_is_returned_as_uploaded_without_its_sync_fields():
    meal_items = [{"foodId": "rice", "name": "Rice", "grams": 150, "carbsG": 42}]
    entry = build_entry_body(type="carbs", carbsG=42.5, insulinUnits=0, mealItems=meal_items)

    [body] = request_entries([entry]).json()

    assert body == {key: entry[key] for key in entry.keys() - {"updatedAt", "deleted"}}


def test_deleted_entry_is_omitted():
    assert request_entries([build_entry_body(deleted=True)]).json() == []


def test_entries_of_other_profiles_are_omitted():
    post_sync(ProfileFactory(), [build_entry_body()])

    assert request_entries([]).json() == []


@pytest.mark.parametrize(
    ("first_day", "last_day", "expected_status"),
    [
        ("2026-01-01", "2026-01-31", 200),
        ("2026-01-01", "2026-02-01", 400),
        ("2026-01-02", "2026-01-01", 400),
        ("0001-01-01", "0001-01-01", 400),
        ("9999-12-31", "9999-12-31", 400),
        ("yesterday", "", 400),
    ],
)
def test_range_is_bounded(first_day, last_day, expected_status):
    assert request_entries([], first_day, last_day).status_code == expected_status
