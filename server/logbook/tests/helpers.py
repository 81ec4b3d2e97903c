import uuid

from core.tests.helpers import create_client


def build_entry_body(**overrides):
    return {
        "id": str(uuid.uuid4()),
        "type": "glucose",
        "time": "2026-01-05T08:00:00.000Z",
        "utcOffsetMinutes": 480,
        "glucoseMmol": 5.6,
        "readingKind": "meter",
        "mealTag": "other",
        "source": "manual",
        "updatedAt": "2026-01-05T08:00:00.000Z",
        "deleted": False,
        **overrides,
    }


def post_sync(profile, entries=(), *, cursor=0, user=None):
    body = {"profileId": profile.id, "cursor": cursor, "entries": list(entries)}
    return create_client(user or profile.owner_user).post("/sync", body).json()
