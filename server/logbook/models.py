from django.db import models

from accounts.models import User
from profiles.models import PatientProfile


class LogEntry(models.Model):
    class Type(models.TextChoices):
        GLUCOSE = "glucose"
        INSULIN = "insulin"
        CARBS = "carbs"
        EXERCISE = "exercise"
        NOTE = "note"
        KETONES = "ketones"

    class ReadingKind(models.TextChoices):
        METER = "meter"
        SENSOR = "sensor"

    class DeviceLimit(models.TextChoices):
        LOW = "low"
        HIGH = "high"

    class InsulinKind(models.TextChoices):
        RAPID = "rapid"
        BASAL = "basal"

    class MealTag(models.TextChoices):
        FASTING = "fasting"
        BEFORE_MEAL = "beforeMeal"
        AFTER_MEAL = "afterMeal"
        BEDTIME = "bedtime"
        NIGHT = "night"
        OTHER = "other"

    class Source(models.TextChoices):
        MANUAL = "manual"
        DEVICE = "device"
        PHOTO_AI = "photoAI"

    # Clients generate ids, so a key on id alone would let one user overwrite another's entry.
    pk = models.CompositePrimaryKey("profile_id", "id")
    id = models.UUIDField()
    profile = models.ForeignKey(
        PatientProfile, on_delete=models.CASCADE, related_name="entries", db_index=False
    )
    revision = models.BigIntegerField()
    author = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    type = models.CharField(max_length=10, choices=Type)
    time = models.DateTimeField()
    utc_offset_minutes = models.SmallIntegerField()
    glucose_mmol = models.DecimalField(max_digits=6, decimal_places=4, null=True)
    reading_kind = models.CharField(max_length=10, choices=ReadingKind, blank=True)
    device_limit_exceeded = models.CharField(max_length=4, choices=DeviceLimit, blank=True)
    insulin_units = models.DecimalField(max_digits=6, decimal_places=3, null=True)
    insulin_kind = models.CharField(max_length=10, choices=InsulinKind, blank=True)
    carbs_g = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    meal_items = models.JSONField(null=True)
    exercise_min = models.PositiveSmallIntegerField(null=True)
    ketones_mmol = models.DecimalField(max_digits=4, decimal_places=2, null=True)
    meal_tag = models.CharField(max_length=10, choices=MealTag, default=MealTag.OTHER)
    note = models.TextField(blank=True)
    source = models.CharField(max_length=10, choices=Source, default=Source.MANUAL)
    device_id = models.UUIDField(null=True)
    updated_at = models.DateTimeField()
    deleted = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["profile", "revision"]),
            models.Index(fields=["profile", "time"]),
        ]
