from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from recognition.models import PhotoEstimate

# A phone that goes offline during the review has this long to send its confirmation.
UNCONFIRMED_RETENTION = timedelta(hours=24)


def delete_unconfirmed_estimates() -> None:
    cutoff = timezone.now() - UNCONFIRMED_RETENTION
    PhotoEstimate.objects.filter(confirmed=False, created_at__lt=cutoff).delete()


def delete_opted_out_photos(estimates: QuerySet[PhotoEstimate]) -> None:
    """Deletes the image and embedding of those `estimates` whose profile keeps no meal photos."""
    opted_out = list(
        estimates.filter(profile__keep_meal_photos=False).exclude(image="").only("image")
    )
    # Files go first: if the storage fails, the rows still name them for the next attempt.
    for estimate in opted_out:
        estimate.image.delete(save=False)
    estimates.filter(id__in=[estimate.id for estimate in opted_out]).update(
        image="", embedding=None
    )
