from datetime import date

import pytest
from celery import shared_task
from django.db import transaction

from accounts.tests.factories import UserFactory
from core.log_formatting import RedactingFormatter

PATIENT_NAME = "Rosalind"


@pytest.fixture(autouse=True)
def use_redacting_formatter(caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


@shared_task
@transaction.atomic
def insert_invalid_profile():
    UserFactory().profiles.create(name=PATIENT_NAME, birth_date=date.min, diagnosis_date=None)


def test_failed_task_logs_no_row_value(caplog):
    insert_invalid_profile.apply(throw=False)

    assert "IntegrityError" in caplog.text
    assert PATIENT_NAME not in caplog.text


def test_failed_commit_hook_logs_no_row_value(caplog, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        transaction.on_commit(insert_invalid_profile.run, robust=True)

    assert "IntegrityError" in caplog.text
    assert PATIENT_NAME not in caplog.text


def test_log_keeps_the_stack(caplog):
    insert_invalid_profile.apply(throw=False)

    assert "in insert_invalid_profile" in caplog.text
