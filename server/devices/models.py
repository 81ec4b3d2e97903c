from django.db import models
from django.utils import timezone

from profiles.models import PatientProfile

MAX_NAME_LENGTH = 40


class Device(models.Model):
    """A meter or CGM. The row outlives unpairing, to record whose readings the device holds."""

    class Kind(models.TextChoices):
        METER = "meter"
        CGM = "cgm"

    # The app derives `id` from the profile and serial, so it is predictable and not a global key.
    row_id = models.BigAutoField(primary_key=True)
    id = models.UUIDField()
    profile = models.ForeignKey(PatientProfile, models.CASCADE, related_name="devices")
    kind = models.CharField(max_length=5, choices=Kind)
    model = models.CharField(max_length=80)
    serial = models.CharField(max_length=80, blank=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    last_sync_at = models.DateTimeField(null=True)
    reassigned_at = models.DateTimeField(
        null=True, help_text="Earlier readings belong to another profile."
    )
    paired_at = models.DateTimeField(default=timezone.now)
    is_paired = models.BooleanField(default=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["profile", "id"], name="unique_device_id")]
