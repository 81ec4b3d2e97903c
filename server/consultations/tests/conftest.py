import pytest

from consultations.tests.factories import AssignedConsultationFactory


@pytest.fixture
def consultation():
    return AssignedConsultationFactory(profile__share_log_with_care_team=True)


@pytest.fixture
def owner(consultation):
    return consultation.profile.owner_user


@pytest.fixture
def staff_user(consultation):
    return consultation.staff_user
