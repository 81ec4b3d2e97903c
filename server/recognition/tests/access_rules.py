from core.tests.helpers import AccessRule
from recognition.tests.factories import PhotoEstimateFactory


def create_estimate_request():
    return {"id": PhotoEstimateFactory().id}


ACCESS_RULES = {
    # The matrix sends JSON. test_photo_carbs.py covers another user's multipart request.
    "POST /photo-carbs": AccessRule(other_user=415, create_request=lambda: {"body": {"image": ""}}),
    "POST /photo-carbs/{id}/confirm": AccessRule(
        other_user=404, create_request=create_estimate_request
    ),
    "GET /photo-carbs/{id}/image": AccessRule(
        other_user=404, create_request=create_estimate_request
    ),
}
