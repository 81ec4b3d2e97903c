import unicodedata

from django.utils.crypto import get_random_string, salted_hmac

# Omits 0, O, 1, I and L, which are easily misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_LENGTH = 5
GROUP_COUNT = 2


def generate_code() -> str:
    return "-".join(get_random_string(GROUP_LENGTH, CODE_ALPHABET) for _ in range(GROUP_COUNT))


def hash_code(code: str) -> str:
    """Returns a keyed hash of `code` that ignores case, character width and separators."""
    characters = filter(str.isalnum, unicodedata.normalize("NFKC", code).upper())
    return salted_hmac("profiles.invitation", "".join(characters), algorithm="sha256").hexdigest()
