import logging
import math
from dataclasses import dataclass, field
from functools import cache
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils.module_loading import import_string
from PIL import Image
from rest_framework import status

from accounts.models import User
from core.errors import ApiError
from core.images import encode_jpeg
from profiles.access import AccessLevel, get_accessible_profile
from profiles.models import PatientProfile
from recognition.items import EstimatedItem, build_estimated_items
from recognition.models import PhotoEstimate
from recognition.recognizer import CarbRecognizer, Recognition
from recognition.repeat_meals import encode_embedding, find_repeat_meal

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CarbsRange:
    low_g: int
    high_g: int


@dataclass(frozen=True)
class PhotoCarbs:
    id: UUID | None = None
    items: list[EstimatedItem] = field(default_factory=list)
    carbs_range: CarbsRange | None = None
    repeat_meal: PhotoEstimate | None = None


@cache
def load_recognizer(class_path: str) -> CarbRecognizer:
    return import_string(class_path)()


def estimate_carbs(
    *, user: User, profile_id: UUID, image: Image.Image, recognizer: CarbRecognizer
) -> PhotoCarbs:
    """Stores an unconfirmed estimate, unless `image` shows no food."""
    profile = get_accessible_profile(user, AccessLevel.WRITE, profile_id)
    recognition = recognize_meal(recognizer, image)
    items = build_estimated_items(recognition.items, language=user.language)
    if not items or recognition.carbs_range_g is None:
        return PhotoCarbs()

    estimate = create_estimate(
        user=user,
        profile_id=profile_id,
        items=items,
        image=image,
        embedding=recognition.embedding,
        model_version=recognizer.model_version,
    )
    return PhotoCarbs(
        id=estimate.id,
        items=items,
        carbs_range=build_carbs_range(recognition.carbs_range_g, items),
        repeat_meal=find_repeat_meal(
            profile=profile, embedding=recognition.embedding, recognizer=recognizer
        ),
    )


def recognize_meal(recognizer: CarbRecognizer, image: Image.Image) -> Recognition:
    try:
        return recognizer.recognize_meal(image)
    except Exception as error:
        logger.exception("%s failed", type(recognizer).__name__)
        raise ApiError(
            "recognition_failed", "The recognizer failed", status.HTTP_503_SERVICE_UNAVAILABLE
        ) from error


@transaction.atomic
def create_estimate(
    *,
    user: User,
    profile_id: UUID,
    items: list[EstimatedItem],
    image: Image.Image,
    embedding: list[float],
    model_version: str,
) -> PhotoEstimate:
    # Read again under a lock: during inference the owner may have turned keep_meal_photos off
    # or deleted the profile.
    PatientProfile.objects.select_for_update().filter(id=profile_id).first()
    profile = get_accessible_profile(user, AccessLevel.WRITE, profile_id)
    estimate = PhotoEstimate(
        profile=profile, items=[item.to_meal_item() for item in items], model_version=model_version
    )
    if profile.keep_meal_photos:
        estimate.image = encode_jpeg(image, name=f"{estimate.id}.jpg")
        estimate.embedding = encode_embedding(embedding)
    estimate.save()
    return estimate


def build_carbs_range(range_g: tuple[float, float], items: list[EstimatedItem]) -> CarbsRange:
    """Rounds `range_g` outward. It includes the total even after an admin has edited a food."""
    bounds_g = [*range_g, sum(item.carbs_g for item in items)]
    return CarbsRange(low_g=math.floor(min(bounds_g)), high_g=math.ceil(max(bounds_g)))


def confirm_estimate(*, estimate: PhotoEstimate, items: list[dict[str, Any]]) -> None:
    estimate.items = items
    estimate.confirmed = True
    # Unlike save(), update() does not fail if the retention job has just deleted the row.
    PhotoEstimate.objects.filter(id=estimate.id).update(items=items, confirmed=True)
