from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import User
from logbook.serializers import LogEntrySerializer, SyncOutcome
from logbook.services import EntryFields, upsert_entries
from profiles.access import AccessLevel, get_accessible_profile, get_accessible_profiles

CHANGE_PAGE_SIZE = 2000

EntryResult = dict[str, Any]


def sync_entries(
    *, user: User, profile_id: UUID, cursor: int, entries: list[dict[str, Any]]
) -> dict[str, Any]:
    """Stores the unvalidated `entries`, and returns one page of the changes after `cursor`."""
    profile = get_accessible_profile(user, AccessLevel.MEMBER, profile_id)
    if cursor > profile.log_revision:
        # Only a database restored from a backup is behind a cursor that it issued.
        cursor = 0
    results = store_entries(user=user, profile_id=profile_id, entries=entries) if entries else []
    changes = list(
        profile.entries.filter(revision__gt=cursor).order_by("revision")[: CHANGE_PAGE_SIZE + 1]
    )
    page = changes[:CHANGE_PAGE_SIZE]
    return {
        "results": results,
        "changes": page,
        "cursor": page[-1].revision if page else cursor,
        "has_more": len(changes) > len(page),
        "server_time": timezone.now(),
    }


def store_entries(
    *, user: User, profile_id: UUID, entries: list[dict[str, Any]]
) -> list[EntryResult]:
    if not get_accessible_profiles(user, AccessLevel.WRITE).filter(id=profile_id).exists():
        return [build_rejection(entry, "read_only_access") for entry in entries]

    serializer = LogEntrySerializer()
    results_by_index: dict[int, EntryResult] = {}
    valid_entries_by_index: dict[int, EntryFields] = {}
    for index, entry in enumerate(entries):
        try:
            valid_entries_by_index[index] = serializer.run_validation(entry)
        except ValidationError as error:
            results_by_index[index] = build_rejection(entry, get_rejection_code(error))

    superseding_entries = upsert_entries(
        profile_id=profile_id, author=user, entries=list(valid_entries_by_index.values())
    )
    for index, superseding_entry in zip(valid_entries_by_index, superseding_entries, strict=True):
        result = {"id": valid_entries_by_index[index]["id"], "status": SyncOutcome.ACCEPTED}
        if superseding_entry:
            result.update(status=SyncOutcome.SUPERSEDED, entry=superseding_entry)
        results_by_index[index] = result
    return [results_by_index[index] for index in range(len(entries))]


def get_rejection_code(error: ValidationError) -> str:
    return "future_time" if error.get_codes() == {"time": ["future_time"]} else "invalid_entry"


def build_rejection(entry: dict[str, Any], code: str) -> EntryResult:
    try:
        entry_id = UUID(str(entry.get("id")))
    except ValueError:
        entry_id = None
    return {"id": entry_id, "status": SyncOutcome.REJECTED, "code": code}
