from PIL import Image

from recognition.recognizer import Recognition, RecognizedItem


class FixedItemsRecognizer:
    """Sees the same plate of rice, broccoli and chicken in every photo."""

    model_version = "fixed-items"
    repeat_meal_similarity = 0.8

    def recognize_meal(self, image: Image.Image) -> Recognition:
        return Recognition(
            items=[
                RecognizedItem("white-rice-cooked", 150, ["egg-fried-rice", "sticky-rice-cooked"]),
                RecognizedItem("broccoli-cooked", 80, []),
                RecognizedItem("chicken-breast-cooked", 90, []),
            ],
            carbs_range_g=(20, 85),
            main_food_ids=["white-rice-cooked"],
            embedding=[1, 0],
        )


class FailingRecognizer(FixedItemsRecognizer):
    def recognize_meal(self, image: Image.Image) -> Recognition:
        raise RuntimeError("FailingRecognizer fails for every image")
