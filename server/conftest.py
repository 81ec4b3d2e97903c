import pytest
from django.core.cache import cache

from dev import fake_sms


@pytest.fixture(autouse=True)
def isolate_test(db, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()
    fake_sms.outbox.clear()
