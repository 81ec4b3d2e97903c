from datetime import date

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from profiles.invitation_codes import generate_code, hash_code
from profiles.invitations import INVITATION_LIFETIME
from profiles.models import PatientProfile, ProfileAccessGrant, ProfileInvitation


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


class InvitationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ProfileInvitation

    class Params:
        code = factory.LazyFunction(generate_code)

    profile = factory.SubFactory(ProfileFactory)
    role = ProfileInvitation.Role.EDITOR
    code_hash = factory.LazyAttribute(lambda invitation: hash_code(invitation.code))
    expires_at = factory.LazyFunction(lambda: timezone.now() + INVITATION_LIFETIME)
