from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from core.tests.helpers import create_client
from shop.tests.factories import ADDRESS_FIELDS, AddressFactory


def put_address(user, address_id, **overrides):
    return create_client(user).put(f"/addresses/{address_id}", {**ADDRESS_FIELDS, **overrides})


def test_saving_again_edits_the_address():
    address = AddressFactory()

    put_address(address.user, address.id, street="9 Other Road")

    assert address.user.addresses.get().street == "9 Other Road"


@pytest.mark.parametrize("phone", ["138 0013 8000", "１３８００１３８０００", "+86 138-0013-8000"])
def test_phone_is_normalized(phone):
    assert put_address(UserFactory(), uuid4(), phone=phone).json()["phone"] == "+8613800138000"


def test_eleventh_address_is_refused():
    user = UserFactory()
    AddressFactory.create_batch(10, user=user)

    assert put_address(user, uuid4()).json()["code"] == "too_many_addresses"


def test_user_lists_only_own_addresses():
    AddressFactory()

    assert create_client(UserFactory()).get("/addresses").json() == []
