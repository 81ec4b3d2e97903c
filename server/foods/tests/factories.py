from decimal import Decimal

import factory

from foods.models import Food


class FoodFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Food

    id = factory.Sequence(lambda index: f"food-{index}")
    name = "White rice, cooked"
    name_zh = "米饭"
    carbs_per_100g = Decimal("28")
    category = Food.Category.GRAINS
    state = Food.State.COOKED
    source = Food.Source.USDA
    fibre_convention = Food.FibreConvention.INCLUDED
