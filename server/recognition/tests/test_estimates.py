import pytest

from accounts.tests.factories import StaffFactory
from core.tests.helpers import create_client
from profiles.tests.factories import GrantFactory
from recognition.tests.factories import PhotoEstimateFactory
from recognition.tests.helpers import list_stored_files

MEAL_ITEM = {"foodId": "congee", "name": "Congee", "grams": 300, "carbsG": 27}


def post_confirmation(estimate, items, *, user=None):
    client = create_client(user or estimate.profile.owner_user)
    return client.post(f"/photo-carbs/{estimate.id}/confirm", {"items": items})


def get_image(estimate, *, user=None):
    client = create_client(user or estimate.profile.owner_user)
    return client.get(f"/photo-carbs/{estimate.id}/image", headers={"Accept": "image/*"})


def test_confirming_stores_the_reviewed_items():
    estimate = PhotoEstimateFactory(confirmed=False)

    post_confirmation(estimate, [MEAL_ITEM])

    estimate.refresh_from_db()
    assert estimate.confirmed
    assert estimate.items == [{"food_id": "congee", "name": "Congee", "grams": 300, "carbs_g": 27}]


def test_confirmation_can_be_repeated():
    assert post_confirmation(PhotoEstimateFactory(confirmed=True), [MEAL_ITEM]).status_code == 200


@pytest.mark.parametrize(
    "items",
    [
        [],
        [MEAL_ITEM] * 51,
        [{**MEAL_ITEM, "carbsG": -1}],
        [{**MEAL_ITEM, "carbsG": "NaN"}],
        [{**MEAL_ITEM, "name": "\0"}],
        "rice",
    ],
)
def test_invalid_items_are_refused(items):
    assert post_confirmation(PhotoEstimateFactory(), items).status_code == 400


def test_viewer_cannot_confirm():
    grant = GrantFactory(role="viewer")
    estimate = PhotoEstimateFactory(profile=grant.profile)

    assert post_confirmation(estimate, [MEAL_ITEM], user=grant.user).status_code == 404


def test_owner_gets_the_photo():
    response = get_image(PhotoEstimateFactory())

    assert response.content == list_stored_files()[0].read_bytes()


@pytest.mark.parametrize(("role", "expected_status"), [("viewer", 200), ("careTeam", 404)])
def test_photo_is_served_only_to_members(role, expected_status):
    grant = GrantFactory(role=role, user=StaffFactory(), profile__share_log_with_care_team=True)
    estimate = PhotoEstimateFactory(profile=grant.profile)

    assert get_image(estimate, user=grant.user).status_code == expected_status


def test_photo_that_is_not_kept_is_not_found():
    assert get_image(PhotoEstimateFactory(image="")).status_code == 404
