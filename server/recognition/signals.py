from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from profiles.models import PatientProfile
from recognition.models import PhotoEstimate
from recognition.retention import delete_opted_out_photos


@receiver(post_delete, sender=PhotoEstimate)
def delete_image_file(instance: PhotoEstimate, **kwargs: Any) -> None:
    """Also runs for each row that is deleted with its profile or account."""
    transaction.on_commit(lambda: instance.image.delete(save=False), robust=True)


@receiver(post_save, sender=PatientProfile)
def enforce_keep_meal_photos(instance: PatientProfile, **kwargs: Any) -> None:
    if not instance.keep_meal_photos:
        estimates = instance.photo_estimates.all()
        transaction.on_commit(lambda: delete_opted_out_photos(estimates), robust=True)
