from dataclasses import replace
from unittest.mock import Mock, patch

from django.conf import settings

from core.tests.helpers import build_image_file, create_client
from foods.tests.factories import FoodFactory
from recognition.recognizer import Recognition, RecognizedItem
from recognition.views import PhotoCarbsView

RICE_RECOGNITION = Recognition(
    items=[RecognizedItem("test-rice", 150.4, ["test-congee"])],
    carbs_range_g=(19.6, 70.2),
    main_food_ids=["test-rice"],
    embedding=[1, 0],
)


def create_recognized_foods():
    FoodFactory(id="test-rice", name="Rice", name_zh="米饭", carbs_per_100g=28)
    FoodFactory(id="test-congee", name="Congee", name_zh="白粥", carbs_per_100g=9)


def build_recognizer(**recognition_fields):
    recognize_meal = Mock(return_value=replace(RICE_RECOGNITION, **recognition_fields))
    return Mock(model_version="test", repeat_meal_similarity=0.8, recognize_meal=recognize_meal)


def post_photo(profile, *, user=None, image=None, recognizer=None):
    body = {"profileId": profile.id, "image": image or build_image_file()}
    client = create_client(user or profile.owner_user)
    recognizer = recognizer or build_recognizer()
    with patch.object(PhotoCarbsView, "get_recognizer", return_value=recognizer):
        return client.post("/photo-carbs", body, format="multipart")


def list_stored_files():
    return list(settings.MEDIA_ROOT.rglob("*.jpg"))
