from core.tests.helpers import AccessRule
from profiles.tests.factories import ProfileFactory


def create_sync_request():
    return {"body": {"profileId": ProfileFactory().id, "cursor": 0, "entries": []}}


ACCESS_RULES = {
    "POST /sync": AccessRule(other_user=404, create_request=create_sync_request),
    "GET /profiles/{profileId}/entries": AccessRule(
        other_user=404, create_request=lambda: {"profileId": ProfileFactory().id}
    ),
}
