import phonenumbers
from django.conf import settings

from core.errors import ApiError


def normalize_phone_number(text: str) -> str:
    """Returns `text` as E.164. A number without a country code is in PHONE_DEFAULT_REGION."""
    try:
        number = phonenumbers.parse(text, settings.PHONE_DEFAULT_REGION)
    except phonenumbers.NumberParseException as error:
        raise ApiError("invalid_phone", "phone cannot be parsed as a phone number") from error
    if not phonenumbers.is_valid_number(number):
        raise ApiError("invalid_phone", "phone is not a valid number in its region")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
