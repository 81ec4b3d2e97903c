import pytest

from core.tests.helpers import run_concurrently
from logbook.tests.helpers import build_entry_body, post_sync
from profiles.tests.factories import ProfileFactory

CLIENT_COUNT = 6
REQUEST_COUNT = 10


@pytest.mark.django_db(transaction=True)
def test_cursor_skips_no_entry_of_a_concurrent_writer():
    profile = ProfileFactory()

    def run_client():
        cursor, downloaded_ids = 0, []
        for index in range(REQUEST_COUNT):
            # Batches of unequal size make transactions overtake one another.
            entries = [build_entry_body() for _ in range(1 + index % 2 * 20)]
            response = post_sync(profile, entries, cursor=cursor)
            cursor = response["cursor"]
            downloaded_ids += [entry["id"] for entry in response["changes"]]
        return cursor, downloaded_ids

    client_states = run_concurrently([run_client] * CLIENT_COUNT)

    expected_ids = sorted(str(entry.id) for entry in profile.entries.all())
    assert len(expected_ids) == 660
    for cursor, downloaded_ids in client_states:
        remaining_ids = [entry["id"] for entry in post_sync(profile, cursor=cursor)["changes"]]
        assert sorted(downloaded_ids + remaining_ids) == expected_ids
