from django.conf import settings
from django.db import models


class Food(models.Model):
    """A food of the shared library: a row of the seed, or an admin's addition or edit."""

    class Category(models.TextChoices):
        GRAINS = "grains"
        BREAD = "bread"
        DISHES = "dishes"
        TAKEAWAY = "takeaway"
        MEAT = "meat"
        DAIRY = "dairy"
        VEGETABLES = "vegetables"
        FRUIT = "fruit"
        LEGUMES_NUTS = "legumesNuts"
        SNACKS = "snacks"
        SWEETS = "sweets"
        DRINKS = "drinks"
        CONDIMENTS = "condiments"
        LOW_TREATMENTS = "lowTreatments"
        OTHER = "other"

    class State(models.TextChoices):
        RAW = "raw"
        DRY = "dry"
        COOKED = "cooked"
        AS_EATEN = "asEaten"

    class Source(models.TextChoices):
        USDA = "usda"
        TFDA = "tfda"
        SG = "sg"
        COFID = "cofid"
        MEXT = "mext"
        RECIPE = "recipe"
        ADMIN = "admin"

    class FibreConvention(models.TextChoices):
        INCLUDED = "included"
        EXCLUDED = "excluded"
        UNSPECIFIED = "unspecified"

    id = models.CharField(primary_key=True, max_length=80)
    name = models.CharField(max_length=200)
    name_zh = models.CharField(max_length=200, blank=True)
    aliases = models.JSONField(default=list)
    carbs_per_100g = models.DecimalField(max_digits=5, decimal_places=2)
    fibre_per_100g = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    protein_per_100g = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    fat_per_100g = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    category = models.CharField(max_length=20, choices=Category)
    state = models.CharField(max_length=20, choices=State)
    source = models.CharField(max_length=20, choices=Source)
    fibre_convention = models.CharField(max_length=20, choices=FibreConvention)
    portions = models.JSONField(default=list)
    recipe = models.JSONField(default=list)
    retired = models.BooleanField(default=False)
    # Null until an admin changes the food. Phones download only foods that have a revision.
    revision = models.PositiveBigIntegerField(null=True, unique=True)


class FoodRevisionCounter(models.Model):
    """One row, whose lock makes admin changes commit in the order of their revisions."""

    value = models.PositiveBigIntegerField(default=0)


class CustomFood(models.Model):
    """A user's private food. Its nutrients are per 100 g or per serving, as `basis` says."""

    class Basis(models.TextChoices):
        PER_100G = "per100g"
        PER_SERVING = "perServing"

    pk = models.CompositePrimaryKey("owner_user", "id")
    owner_user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="custom_foods"
    )
    id = models.UUIDField()
    name = models.CharField(max_length=200)
    basis = models.CharField(max_length=20, choices=Basis)
    serving_grams = models.DecimalField(max_digits=6, decimal_places=2, null=True)
    carbs_g = models.DecimalField(max_digits=5, decimal_places=2)
    fibre_g = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    protein_g = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    fat_g = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    updated_at = models.DateTimeField()
    deleted = models.BooleanField(default=False)
    revision = models.PositiveBigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["owner_user", "revision"], name="unique_custom_food_revision"
            )
        ]
