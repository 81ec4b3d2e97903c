import pytest

from profiles.tests.factories import ProfileFactory
from recognition.repeat_meals import encode_embedding
from recognition.tests.factories import PhotoEstimateFactory
from recognition.tests.helpers import create_recognized_foods, post_photo


def request_repeat_meal(profile):
    create_recognized_foods()
    return post_photo(profile).json()["repeatMeal"]


def test_similar_photo_offers_the_confirmed_items():
    estimate = PhotoEstimateFactory(embedding=encode_embedding([0.96, 0.28]))

    assert request_repeat_meal(estimate.profile)["items"] == [
        {"foodId": "noodles", "name": "Noodles", "grams": 200, "carbsG": 50}
    ]


def test_most_similar_meal_is_offered():
    closest = PhotoEstimateFactory()
    PhotoEstimateFactory(profile=closest.profile, embedding=encode_embedding([0.96, 0.28]))

    assert request_repeat_meal(closest.profile)["id"] == str(closest.id)


def test_newest_of_equally_similar_meals_is_offered():
    *_, newest = PhotoEstimateFactory.create_batch(3, profile=ProfileFactory())

    assert request_repeat_meal(newest.profile)["id"] == str(newest.id)


@pytest.mark.parametrize(
    "fields",
    [
        {"embedding": encode_embedding([0.6, 0.8])},
        {"embedding": None},
        {"confirmed": False},
        {"model_version": "older", "embedding": encode_embedding([1, 0, 0])},
    ],
    ids=["dissimilar", "not kept", "unconfirmed", "other model"],
)
def test_unsuitable_meal_is_not_offered(fields):
    assert request_repeat_meal(PhotoEstimateFactory(**fields).profile) is None


def test_siblings_meal_is_not_offered():
    sibling = PhotoEstimateFactory().profile

    assert request_repeat_meal(ProfileFactory(owner_user=sibling.owner_user)) is None
