from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client


def test_user_changes_their_display_name():
    response = create_client(UserFactory()).patch("/me", {"displayName": "小明妈妈"})

    assert response.json()["displayName"] == "小明妈妈"


def test_user_cannot_change_their_role():
    response = create_client(UserFactory()).patch("/me", {"role": "admin", "verified": True})

    assert (response.json()["role"], response.json()["verified"]) == ("patient", False)
