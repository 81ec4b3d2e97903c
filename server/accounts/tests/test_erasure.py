"""Walks every model and the file storage, before and after the deletion job."""

import pytest
from django.apps import apps

from accounts.models import User
from accounts.tasks import delete_requested_accounts
from accounts.tests.account_data import PERSONAL_TEXT, create_user_with_all_data
from core.tests.helpers import create_client


@pytest.fixture
def user():
    return create_user_with_all_data()


@pytest.fixture
def delete_user(user, django_capture_on_commit_callbacks):
    def request_deletion_and_run_job():
        with django_capture_on_commit_callbacks(execute=True):
            create_client(user).delete("/me")
        with django_capture_on_commit_callbacks(execute=True):
            delete_requested_accounts()

    return request_deletion_and_run_job


def list_user_lookups(model, visited_models=()):
    """Returns the lookup of each chain of foreign keys from `model` to User."""
    lookups = []
    for field in model._meta.concrete_fields:
        if field.related_model is User:
            lookups.append(field.name)
        elif field.related_model and field.related_model not in visited_models:
            suffixes = list_user_lookups(field.related_model, (*visited_models, model))
            lookups += [f"{field.name}__{suffix}" for suffix in suffixes]
    return lookups


def list_models():
    return apps.get_models(include_auto_created=True)


def list_related_keys(model, user):
    return {
        row.pk
        for lookup in list_user_lookups(model)
        for row in model._base_manager.filter(**{lookup: user})
    }


def list_stored_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def test_data_covers_every_model_that_leads_to_a_user(user):
    uncovered_models = [
        model
        for model in list_models()
        if list_user_lookups(model) and not list_related_keys(model, user)
    ]

    assert uncovered_models == []


def test_data_covers_every_foreign_key_to_a_user(user):
    uncovered_fields = [
        str(field)
        for model in list_models()
        for field in model._meta.concrete_fields
        if field.related_model is User and not model._base_manager.filter(**{field.name: user})
    ]

    assert uncovered_fields == []


def test_no_row_identifies_the_deleted_user(user, delete_user):
    identifiers = [PERSONAL_TEXT, user.phone, str(user.id), str(user.profiles.get().id)]

    delete_user()

    identifying_rows = [
        (model, row)
        for model in list_models()
        for row in model._base_manager.values()
        if any(identifier in str(row) for identifier in identifiers)
    ]
    assert identifying_rows == []


def test_only_orders_and_records_of_other_users_remain(user, delete_user):
    keys_by_model = {model: list_related_keys(model, user) for model in list_models()}

    delete_user()

    row_counts = {
        model.__name__: row_count
        for model, keys in keys_by_model.items()
        if (row_count := model._base_manager.filter(pk__in=list(keys)).count())
    }
    assert row_counts == {
        "CarePlan": 1,
        "Consultation": 1,
        "FollowUp": 1,
        "LogEntry": 1,
        "Message": 1,
        "Order": 3,
        "OrderLine": 3,
        "PostReport": 1,
        "StaffApplication": 1,
    }


def test_no_file_remains(delete_user, settings):
    file_count_before = len(list_stored_files(settings))

    delete_user()

    assert (file_count_before, list_stored_files(settings)) == (5, [])
