from celery import shared_task

from recognition.models import PhotoEstimate
from recognition.retention import delete_opted_out_photos, delete_unconfirmed_estimates


@shared_task
def delete_expired_photos() -> None:
    delete_unconfirmed_estimates()
    # Completes any deletion that failed when keep_meal_photos was turned off.
    delete_opted_out_photos(PhotoEstimate.objects.all())
