from datetime import timedelta

import pytest
import time_machine
from django.test import TestCase
from django.utils import timezone

from core.tests.helpers import create_client
from recognition.models import PhotoEstimate
from recognition.tasks import delete_expired_photos
from recognition.tests.factories import PhotoEstimateFactory
from recognition.tests.helpers import list_stored_files


def patch_profile(profile, body):
    with TestCase.captureOnCommitCallbacks(execute=True):
        create_client(profile.owner_user).patch(f"/profiles/{profile.id}", body)


@pytest.mark.parametrize(
    ("confirmed", "age_hours", "expected_count"), [(False, 25, 0), (False, 23, 1), (True, 25, 1)]
)
def test_job_deletes_only_photos_unconfirmed_for_a_day(confirmed, age_hours, expected_count):
    with time_machine.travel(timezone.now() - timedelta(hours=age_hours)):
        PhotoEstimateFactory(confirmed=confirmed)

    with TestCase.captureOnCommitCallbacks(execute=True):
        delete_expired_photos()

    assert PhotoEstimate.objects.count() == len(list_stored_files()) == expected_count


def test_job_deletes_a_photo_left_after_opting_out():
    PhotoEstimateFactory(profile__keep_meal_photos=False)

    delete_expired_photos()

    assert list_stored_files() == []


def test_deleting_a_profile_deletes_its_files():
    profile = PhotoEstimateFactory().profile

    with TestCase.captureOnCommitCallbacks(execute=True):
        create_client(profile.owner_user).delete(f"/profiles/{profile.id}")

    assert list_stored_files() == []


def test_opting_out_deletes_images_and_embeddings():
    patch_profile(PhotoEstimateFactory().profile, {"keepMealPhotos": False})

    assert list_stored_files() == []
    assert PhotoEstimate.objects.values_list("image", "embedding").get() == ("", None)


def test_opting_out_keeps_another_profiles_photo():
    estimate, other_estimate = PhotoEstimateFactory.create_batch(2)

    patch_profile(estimate.profile, {"keepMealPhotos": False})

    assert [str(path) for path in list_stored_files()] == [other_estimate.image.path]


def test_other_profile_changes_keep_the_photo():
    patch_profile(PhotoEstimateFactory().profile, {"name": "Amelia"})

    assert len(list_stored_files()) == 1
