import math
import re
import unicodedata

from accounts.models import User

CHINESE_CHARACTER_PATTERN = re.compile(r"[\u4e00-\u9fff]")
WORD_PATTERN = re.compile(r"[A-Za-z0-9][A-Za-z0-9'’.]*")
# Emphasis markers and link targets, which readers do not see.
MARKUP_PATTERN = re.compile(r"[*_`]|\]\([^()\s]*\)")
WORDS_PER_MINUTE = 200
CHINESE_CHARACTERS_PER_MINUTE = 300


def normalize_text(text: str) -> str:
    """Removes Markdown markup and differences of case, character width and apostrophe."""
    plain_text = MARKUP_PATTERN.sub("", text).replace("’", "'")
    return unicodedata.normalize("NFKC", plain_text).casefold()


def count_words(text: str) -> int:
    return len(WORD_PATTERN.findall(text))


def count_chinese_characters(text: str) -> int:
    return len(CHINESE_CHARACTER_PATTERN.findall(text))


def detect_language(text: str) -> User.Language:
    is_chinese = count_chinese_characters(text) > count_words(text)
    return User.Language.CHINESE if is_chinese else User.Language.ENGLISH


def compute_reading_minutes(text: str) -> int:
    english_minutes = count_words(text) / WORDS_PER_MINUTE
    chinese_minutes = count_chinese_characters(text) / CHINESE_CHARACTERS_PER_MINUTE
    return max(1, math.ceil(english_minutes + chinese_minutes))
