from django.db.models import QuerySet
from rest_framework.permissions import SAFE_METHODS
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import ModelViewSet

from core.requests import get_user
from profiles.access import AccessLevel, get_accessible_profiles
from profiles.models import PatientProfile
from profiles.serializers import ProfileSerializer
from profiles.services import create_profile, delete_profile, update_profile


class ProfileViewSet(ModelViewSet):
    queryset = PatientProfile.objects.none()  # Gives the schema generator the model.
    serializer_class = ProfileSerializer
    pagination_class = None
    http_method_names = ["get", "post", "patch", "delete"]

    def get_queryset(self) -> QuerySet[PatientProfile]:
        level = AccessLevel.MEMBER if self.request.method in SAFE_METHODS else AccessLevel.OWNER
        return (
            get_accessible_profiles(get_user(self.request), level)
            .select_related("owner_user")
            .prefetch_related("grants__user")
            .order_by("created_at")
        )

    def perform_create(self, serializer: BaseSerializer) -> None:
        serializer.instance = create_profile(
            owner_user=get_user(self.request), fields=serializer.validated_data
        )

    def perform_update(self, serializer: BaseSerializer) -> None:
        serializer.instance = update_profile(
            profile=self.get_object(), fields=serializer.validated_data
        )

    def perform_destroy(self, instance: PatientProfile) -> None:
        delete_profile(profile=instance)
