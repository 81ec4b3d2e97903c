import pytest

from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client, run_concurrently
from foods.tests.helpers import build_custom_food_body

LATER_TIME = "2026-01-05T09:00:00.000Z"


@pytest.fixture
def client():
    return create_client(UserFactory())


def list_custom_foods(client, cursor=0):
    return client.get("/custom-foods", {"cursor": cursor}).json()["changes"]


@pytest.mark.parametrize(
    "overrides",
    [{}, {"basis": "perServing", "carbsG": 120}, {"basis": "perServing", "servingGrams": 90}],
)
def test_saved_food_is_downloaded_unchanged(client, overrides):
    body = build_custom_food_body(**overrides)

    client.post("/custom-foods", body)

    assert list_custom_foods(client) == [body]


def test_food_is_private_to_its_owner(client):
    client.post("/custom-foods", build_custom_food_body())

    assert list_custom_foods(create_client(UserFactory())) == []


def test_another_user_cannot_overwrite_a_food_by_its_id(client):
    body = build_custom_food_body()
    client.post("/custom-foods", body)

    other_body = {**body, "carbsG": 1, "updatedAt": LATER_TIME}
    create_client(UserFactory()).post("/custom-foods", other_body)

    assert list_custom_foods(client) == [body]


def test_older_version_is_answered_with_the_newer_one(client):
    body = build_custom_food_body()
    client.post("/custom-foods", {**body, "carbsG": 50, "updatedAt": LATER_TIME})

    response = client.post("/custom-foods", body)

    assert response.json()["carbsG"] == 50


def test_edit_removes_an_omitted_nutrient(client):
    body = build_custom_food_body()
    client.post("/custom-foods", {**body, "fatG": 3})

    client.post("/custom-foods", {**body, "updatedAt": LATER_TIME})

    assert "fatG" not in list_custom_foods(client)[0]


def test_deletion_is_downloaded_after_the_cursor(client):
    body = build_custom_food_body()
    client.post("/custom-foods", body)
    cursor = client.get("/custom-foods").json()["cursor"]

    client.post("/custom-foods", {**body, "deleted": True, "updatedAt": LATER_TIME})

    assert [food["deleted"] for food in list_custom_foods(client, cursor)] == [True]


@pytest.mark.parametrize(
    "overrides",
    [
        {"carbsG": 100.1},
        {"carbsG": -1},
        {"carbsG": ""},
        {"carbsG": "NaN"},
        {"basis": "perServing", "servingGrams": 30, "carbsG": 31},
    ],
)
def test_impossible_carbs_are_refused(client, overrides):
    response = client.post("/custom-foods", build_custom_food_body(**overrides))

    assert list(response.json()["fieldErrors"]) == ["carbsG"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_get_consecutive_revisions():
    user = UserFactory()

    run_concurrently(
        [lambda: create_client(user).post("/custom-foods", build_custom_food_body())] * 5
    )

    assert sorted(user.custom_foods.values_list("revision", flat=True)) == [1, 2, 3, 4, 5]
