from datetime import date

import factory

from accounts.tests.factories import UserFactory
from profiles.models import PatientProfile, ProfileAccessGrant


class ProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PatientProfile

    owner_user = factory.SubFactory(UserFactory)
    name = "Mia"
    birth_date = date(2017, 4, 2)
    diagnosis_date = date(2024, 9, 20)
    sex = PatientProfile.Sex.FEMALE


class GrantFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ProfileAccessGrant

    profile = factory.SubFactory(ProfileFactory)
    user = factory.SubFactory(UserFactory)
    role = ProfileAccessGrant.Role.EDITOR
