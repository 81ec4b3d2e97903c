import uuid

from django.db import models

from profiles.models import PatientProfile


class PhotoEstimate(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    profile = models.ForeignKey(
        PatientProfile, on_delete=models.CASCADE, related_name="photo_estimates"
    )
    # The recognized items, replaced by the user's once `confirmed` is set.
    items = models.JSONField()
    confirmed = models.BooleanField(default=False)
    # `image` and `embedding` are empty unless the profile keeps meal photos.
    image = models.FileField(upload_to="meal_photos/%Y/%m/%d", blank=True)
    embedding = models.BinaryField(null=True)
    model_version = models.CharField(max_length=80)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [
            models.Index(fields=["profile", "-created_at"]),
            models.Index(
                fields=["created_at"],
                condition=models.Q(confirmed=False),
                name="unconfirmed_estimate_idx",
            ),
        ]
