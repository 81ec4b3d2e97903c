from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsAdmin
from core.requests import get_user, validate_body, validate_query
from foods.models import CustomFood, Food
from foods.serializers import (
    CustomFoodChangesSerializer,
    CustomFoodSerializer,
    FoodChangesSerializer,
    FoodCursorSerializer,
    FoodSerializer,
)
from foods.services import list_changes, save_custom_food, save_library_food


class FoodView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(responses=FoodSerializer)
    def get(self, request: Request, id: str) -> Response:
        return Response(FoodSerializer(get_object_or_404(Food, id=id)).data)

    @extend_schema(request=FoodSerializer, responses=FoodSerializer)
    def put(self, request: Request, id: str) -> Response:
        """Adds, edits, retires or restores a food of the shared library."""
        food = save_library_food(food_id=id, fields=validate_body(request, FoodSerializer))
        return Response(FoodSerializer(food).data)


class FoodChangesView(APIView):
    @extend_schema(parameters=[FoodCursorSerializer], responses=FoodChangesSerializer)
    def get(self, request: Request) -> Response:
        """Lists the foods that admins changed after `cursor`. Unchanged seed foods are left out."""
        page = list_changes(
            foods=Food.objects.all(), **validate_query(request, FoodCursorSerializer)
        )
        return Response(FoodChangesSerializer(page).data)


class CustomFoodsView(APIView):
    @extend_schema(parameters=[FoodCursorSerializer], responses=CustomFoodChangesSerializer)
    def get(self, request: Request) -> Response:
        """Lists the user's custom foods that changed after `cursor`, deleted ones included."""
        foods = CustomFood.objects.filter(owner_user=get_user(request))
        page = list_changes(foods=foods, **validate_query(request, FoodCursorSerializer))
        return Response(CustomFoodChangesSerializer(page).data)

    @extend_schema(request=CustomFoodSerializer, responses=CustomFoodSerializer)
    def post(self, request: Request) -> Response:
        """Creates, edits or deletes a custom food, and returns its newest version."""
        fields = validate_body(request, CustomFoodSerializer)
        food = save_custom_food(owner_user=get_user(request), fields=fields)
        return Response(CustomFoodSerializer(food).data)
