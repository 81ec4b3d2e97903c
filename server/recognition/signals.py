from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from core.files import delete_image_file
from profiles.models import PatientProfile
from recognition.models import PhotoEstimate
from recognition.retention import delete_opted_out_photos

post_delete.connect(delete_image_file, sender=PhotoEstimate)


@receiver(post_save, sender=PatientProfile)
def enforce_keep_meal_photos(instance: PatientProfile, **kwargs: Any) -> None:
    if not instance.keep_meal_photos:
        estimates = instance.photo_estimates.all()
        transaction.on_commit(lambda: delete_opted_out_photos(estimates), robust=True)
