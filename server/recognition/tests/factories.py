import factory

from profiles.tests.factories import ProfileFactory
from recognition.models import PhotoEstimate
from recognition.repeat_meals import encode_embedding


class PhotoEstimateFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PhotoEstimate

    profile = factory.SubFactory(ProfileFactory)
    items = [{"food_id": "noodles", "name": "Noodles", "grams": 200, "carbs_g": 50}]
    confirmed = True
    image = factory.django.ImageField()
    embedding = encode_embedding([1, 0])
    model_version = "test"
