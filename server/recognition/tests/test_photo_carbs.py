import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from accounts.tests.factories import UserFactory
from core.tests.helpers import build_image_file
from dev.fake_recognizers import FailingRecognizer
from foods.models import Food
from profiles.models import PatientProfile
from profiles.tests.factories import GrantFactory, ProfileFactory
from recognition.models import PhotoEstimate
from recognition.tests.helpers import (
    RICE_RECOGNITION,
    build_recognizer,
    create_recognized_foods,
    list_stored_files,
    post_photo,
)


@pytest.fixture(autouse=True)
def create_foods():
    create_recognized_foods()


def build_interrupted_recognizer(run_concurrent_change):
    def recognize_meal(image):
        run_concurrent_change()
        return RICE_RECOGNITION

    recognizer = build_recognizer()
    recognizer.recognize_meal = recognize_meal
    return recognizer


def test_items_take_names_and_carbs_from_the_library():
    assert post_photo(ProfileFactory()).json()["items"] == [
        {
            "foodId": "test-rice",
            "name": "Rice",
            "grams": 150,
            "carbsG": 42,
            "carbsPer100g": 28,
            "alternatives": [{"foodId": "test-congee", "name": "Congee", "carbsPer100g": 9}],
        }
    ]


def test_names_are_in_the_users_language():
    profile = ProfileFactory(owner_user__language="zh-CN")

    assert post_photo(profile).json()["items"][0]["name"] == "米饭"


def test_retired_food_is_replaced_by_its_alternative():
    Food.objects.filter(id="test-rice").update(retired=True)

    assert post_photo(ProfileFactory()).json()["items"][0]["foodId"] == "test-congee"


def test_range_is_rounded_outward():
    assert post_photo(ProfileFactory()).json()["carbsRange"] == {"lowG": 19, "highG": 71}


def test_range_includes_the_total_after_a_food_is_edited():
    Food.objects.filter(id="test-rice").update(carbs_per_100g=60)

    assert post_photo(ProfileFactory()).json()["carbsRange"]["highG"] == 90


def test_estimate_is_stored_unconfirmed():
    estimate_id = post_photo(ProfileFactory()).json()["id"]

    assert not PhotoEstimate.objects.get(id=estimate_id).confirmed


def test_photo_without_food_returns_no_items_and_is_not_stored():
    recognizer = build_recognizer(items=[], carbs_range_g=None)

    response = post_photo(ProfileFactory(), recognizer=recognizer)

    assert response.json() == {"id": None, "items": [], "carbsRange": None, "repeatMeal": None}
    assert list_stored_files() == []


def test_stored_photo_is_upright_and_has_no_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    post_photo(ProfileFactory(), image=build_image_file(size=(64, 48), exif=exif))

    with Image.open(list_stored_files()[0]) as stored_image:
        assert (stored_image.size, dict(stored_image.getexif())) == ((48, 64), {})


def test_profile_that_keeps_no_photos_stores_no_image_or_embedding():
    post_photo(ProfileFactory(keep_meal_photos=False))

    assert list_stored_files() == []
    assert PhotoEstimate.objects.get().embedding is None


def test_opting_out_during_inference_stores_no_image():
    recognizer = build_interrupted_recognizer(
        lambda: PatientProfile.objects.update(keep_meal_photos=False)
    )

    post_photo(ProfileFactory(), recognizer=recognizer)

    assert list_stored_files() == []


def test_profile_deleted_during_inference_is_not_found():
    recognizer = build_interrupted_recognizer(PatientProfile.objects.all().delete)

    assert post_photo(ProfileFactory(), recognizer=recognizer).status_code == 404


def test_recognizer_failure_is_reported_as_unavailable():
    response = post_photo(ProfileFactory(), recognizer=FailingRecognizer())

    assert (response.status_code, response.json()["code"]) == (503, "recognition_failed")


@pytest.mark.parametrize(
    ("byte_count", "expected_code"),
    [(0, "validation_error"), (100, "invalid_image"), (11 * 1024 * 1024, "image_too_large")],
)
def test_unusable_file_is_refused(byte_count, expected_code):
    image = SimpleUploadedFile("photo.jpg", bytes(byte_count))

    assert post_photo(ProfileFactory(), image=image).json()["code"] == expected_code


@pytest.mark.parametrize(("role", "expected_status"), [("editor", 200), ("viewer", 404)])
def test_caregiver_needs_write_access(role, expected_status):
    grant = GrantFactory(role=role)

    assert post_photo(grant.profile, user=grant.user).status_code == expected_status


def test_other_users_profile_is_not_found():
    assert post_photo(ProfileFactory(), user=UserFactory()).status_code == 404


def test_call_61_in_an_hour_is_throttled():
    profile = ProfileFactory()

    statuses = [post_photo(profile).status_code for _ in range(61)]

    assert statuses[-2:] == [200, 429]
