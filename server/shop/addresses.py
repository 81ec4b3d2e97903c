from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.utils import timezone

from accounts.models import User
from core.errors import ApiError, ConflictError
from shop.customers import lock_customer
from shop.models import Address

MAX_ADDRESS_COUNT = 10
ADDRESS_FIELD_NAMES = ["recipient_name", "phone", "region", "street"]


@transaction.atomic
def save_address(*, user: User, address_id: UUID, fields: dict[str, str]) -> Address:
    lock_customer(user)
    if user.addresses.exclude(id=address_id).count() >= MAX_ADDRESS_COUNT:
        raise ConflictError(
            "too_many_addresses", f"A user can save at most {MAX_ADDRESS_COUNT} addresses"
        )
    address, _ = Address.objects.get_or_create(id=address_id, defaults={**fields, "user": user})
    if address.user_id != user.id:
        raise Http404
    address, _ = user.addresses.update_or_create(id=address_id, defaults=fields)
    return address


def copy_address_for_order(*, user: User, address_id: UUID | None) -> dict[str, str]:
    """Returns the address's fields, and moves it to the top of the user's list."""
    address = user.addresses.filter(id=address_id).first() if address_id else None
    if address is None:
        raise ApiError("address_required", f"address_id must be a saved address, got {address_id}")
    user.addresses.filter(id=address.id).update(last_used_at=timezone.now())
    return {name: getattr(address, name) for name in ADDRESS_FIELD_NAMES}
