import uuid

import pytest

from accounts.tests.factories import StaffFactory, UserFactory
from core.tests.helpers import create_client, run_concurrently
from foods.tests.factories import FoodFactory
from foods.tests.helpers import put_food

BOWL = {"name": "bowl", "nameZh": "碗", "grams": 150.5, "isApproximate": True}


def get_changes(cursor=0):
    return create_client(UserFactory()).get("/food-changes", {"cursor": cursor}).json()


def list_ids(page):
    return [food["id"] for food in page["changes"]]


def test_unchanged_seed_food_is_not_downloaded():
    FoodFactory()

    assert get_changes() == {"changes": [], "cursor": 0, "hasMore": False}


def test_added_food_is_downloaded_with_its_portions():
    put_food("admin-1", portions=[BOWL])

    assert [food["portions"] for food in get_changes()["changes"]] == [[BOWL]]


def test_retirement_is_downloaded():
    put_food(FoodFactory().id, retired=True)

    assert [food["retired"] for food in get_changes()["changes"]] == [True]


def test_cursor_leaves_out_earlier_changes():
    put_food("admin-1")
    cursor = get_changes()["cursor"]

    put_food("admin-2")

    assert list_ids(get_changes(cursor)) == ["admin-2"]


def test_full_page_reports_more_changes(monkeypatch):
    monkeypatch.setattr("foods.services.CHANGE_PAGE_SIZE", 1)
    put_food("admin-1")
    put_food("admin-2")

    page = get_changes()

    assert (list_ids(page), page["hasMore"]) == (["admin-1"], True)


@pytest.mark.parametrize(
    ("changes", "expected_source"), [({"name": "Rice"}, "usda"), ({"carbsPer100g": 30}, "admin")]
)
def test_food_keeps_its_source_until_a_nutrient_changes(changes, expected_source):
    response = put_food(FoodFactory().id, **changes)

    assert response.json()["source"] == expected_source


@pytest.mark.parametrize(
    "changes",
    [
        {"carbsPer100g": 101},
        {"carbsPer100g": -1},
        {"name": " "},
        {"category": "unknown"},
        {"portions": [{**BOWL, "grams": 0}]},
        {"portions": [{**BOWL, "grams": "NaN"}]},
    ],
)
def test_invalid_field_is_refused(changes):
    response = put_food("admin-1", **changes)

    assert list(response.json()["fieldErrors"]) == list(changes)


def test_invalid_cursor_is_refused():
    assert get_changes("latest")["code"] == "validation_error"


def test_staff_cannot_edit_the_library():
    response = create_client(StaffFactory()).put(f"/foods/{FoodFactory().id}", {})

    assert response.status_code == 403


@pytest.mark.django_db(transaction=True)
def test_cursor_skips_no_change_of_a_concurrent_admin():
    def run_admin():
        cursor, downloaded_ids = 0, []
        for _ in range(5):
            put_food(f"admin-{uuid.uuid4()}")
            page = get_changes(cursor)
            cursor = page["cursor"]
            downloaded_ids += list_ids(page)
        return cursor, downloaded_ids

    for cursor, downloaded_ids in run_concurrently([run_admin] * 4):
        assert len({*downloaded_ids, *list_ids(get_changes(cursor))}) == 20
