import factory

from accounts.tests.factories import StaffFactory
from consultations.models import Consultation
from profiles.models import ProfileAccessGrant
from profiles.tests.factories import GrantFactory, ProfileFactory


class ConsultationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Consultation

    profile = factory.SubFactory(ProfileFactory)
    subject = "High after breakfast"


class AssignedConsultationFactory(ConsultationFactory):
    status = Consultation.Status.ASSIGNED
    staff_user = factory.SubFactory(StaffFactory)
    grant = factory.SubFactory(
        GrantFactory,
        profile=factory.SelfAttribute("..profile"),
        user=factory.SelfAttribute("..staff_user"),
        role=ProfileAccessGrant.Role.CARE_TEAM,
    )
