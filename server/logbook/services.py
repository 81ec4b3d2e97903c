from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from logbook.models import LogEntry
from profiles.access import ProfileNotFoundError
from profiles.models import PatientProfile

EntryFields = dict[str, Any]

# An edit keeps the entry's original author.
UPSERT_FIELDS = [
    field.name
    for field in LogEntry._meta.fields
    if field.name not in ("pk", "id", "profile", "author")
]


@transaction.atomic
def upsert_entries(
    *, profile_id: UUID, author: User, entries: list[EntryFields]
) -> list[LogEntry | None]:
    """Writes each validated entry that is newer than the stored version of its id.

    Returns, for each of `entries`, the version that supersedes it, or None if it was written.
    The profile's row lock makes revisions commit in order, so a cursor never skips one.
    """
    profile = PatientProfile.objects.select_for_update(no_key=True).filter(id=profile_id).first()
    if profile is None:
        raise ProfileNotFoundError(profile_id)
    stored_entries = profile.entries.filter(id__in=[fields["id"] for fields in entries])
    newest_by_id = {entry.id: entry for entry in stored_entries}

    candidates = [LogEntry(profile_id=profile_id, author=author, **fields) for fields in entries]
    for candidate in candidates:
        newest = newest_by_id.get(candidate.id)
        if newest is None or candidate.updated_at > newest.updated_at:
            newest_by_id[candidate.id] = candidate

    accepted_entries = [entry for entry in candidates if newest_by_id[entry.id] is entry]
    for entry in accepted_entries:
        profile.log_revision += 1
        entry.revision = profile.log_revision
    LogEntry.objects.bulk_create(
        accepted_entries,
        batch_size=1000,
        update_conflicts=True,
        unique_fields=["profile", "id"],
        update_fields=UPSERT_FIELDS,
    )
    profile.save(update_fields=["log_revision"])
    return [
        None if newest_by_id[entry.id] is entry else newest_by_id[entry.id] for entry in candidates
    ]
