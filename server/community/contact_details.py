"""Finds phone numbers and links in text that is full of readings, times and dates."""

import re
import unicodedata

from community.models import ContactKind

CHINESE_DIGITS = str.maketrans(
    "零〇一幺二三四五六七八九壹贰叁肆伍陆柒捌玖", "001123456789123456789"
)
# Zero-width characters, and the marks that turn a digit into a keycap emoji.
IGNORED_CATEGORIES = {"Cf", "Me", "Mn"}

NON_PHONE_NUMBER = re.compile(
    r"""(?<!\d)(?:
        (?:19|20)\d\d [-/.] \d\d? [-/.] \d\d?           # 2026-01-05
      | \d\d? [-/.] \d\d? [-/.] (?:19|20)\d\d           # 05/01/2026
      | 20\d\d (?:0[1-9]|1[0-2]) [0-3]\d                # 20260105
      | \d\d? (?:[:/]\d\d){1,2}                         # 07:30, 05/01/26
      | (?<!\d\.) \d{1,3} \. \d{1,3} (?!\.\d)           # 10.2
      | (?<!\d,) \d{1,3} , \d{1,3} (?!,\d)              # 10,2 and 1,500
    )(?!\d)""",
    re.VERBOSE,
)
DIGIT_SEQUENCE = re.compile(r"\d+(?:[-‐–—−_ .,。、·/*~()]{1,3}\d+)*")
INTERNATIONAL_NUMBER = re.compile(r"(?<!\d)\+[1-9](?:[- .()]{0,2}\d){7}")
NATIONAL_NUMBER = re.compile(
    r"""(?:86)? 1[3-9]\d{9}     # Chinese mobile
      | 0[1-9]\d{8,10}          # with a trunk prefix
      | 00[1-9]\d{9,12}         # with an international prefix
      | 1?[2-9]\d{9}            # North American, or a Chinese 400 or 800 number
    """,
    re.VERBOSE,
)
LOCAL_NUMBER = re.compile(r"[2-8]\d{7}")
MAX_PHONE_DIGIT_COUNT = 15
# A whole reading in mmol/L or mg/dL, or an amount of carbs.
QUANTITIES = {str(value) for value in range(2, 601)}

LINK = re.compile(
    r"""[a-z]\ ?:\ ?/\ ?/
      | \b w\ ?w\ ?w\ ?[.。点]\ ?[a-z0-9]
      | [a-z0-9] \ ?[(\[]? (?:[.。点]|\bdot\b) [)\]]?\ ? (?:c\ ?o\ ?m|c\ ?n|org|xyz) \b
      | [a-z0-9] (?:[。点]|\ \.\ ?|\ dot\ ) (?:net|io|cc) \b
      | [a-z0-9] \. (?:io|cc|co|tv|ly|biz|edu|gov|uk|hk|tw|ca|au|de|eu|ru|vip) \b
      | [a-z] \. [a-z]{2,10} / [a-z0-9]
      # These are also words, and capitalised when a sentence lacks its leading space.
      | [a-z0-9] \. (?!(?-i:[A-Z][a-z]))
        (?:net|me|us|ai|app|top|dev|info|shop|site|link|club|store|online|health) \b
    """,
    re.VERBOSE | re.IGNORECASE | re.ASCII,
)


def normalize_text(text: str) -> str:
    characters = (
        character
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) not in IGNORED_CATEGORIES
    )
    return " ".join("".join(characters).split())


def is_phone_number(digit_groups: list[str]) -> bool:
    if QUANTITIES.issuperset(digit_groups):
        return False
    if len(digit_groups) == 1 and LOCAL_NUMBER.fullmatch(digit_groups[0]):
        return True
    return NATIONAL_NUMBER.fullmatch("".join(digit_groups)) is not None


def has_phone_number(normalized_text: str) -> bool:
    text = NON_PHONE_NUMBER.sub("#", normalized_text.translate(CHINESE_DIGITS))
    if INTERNATIONAL_NUMBER.search(text):
        return True
    # A phone number can be any part of a sequence, as in "13800138000 24 hours a day".
    sequences = (re.findall(r"\d+", sequence) for sequence in DIGIT_SEQUENCE.findall(text))
    return any(
        is_phone_number(groups[start:end])
        for groups in sequences
        for start in range(len(groups))
        for end in range(start + 1, min(start + MAX_PHONE_DIGIT_COUNT, len(groups)) + 1)
    )


def find_contact_kind(text: str) -> ContactKind | None:
    normalized_text = normalize_text(text)
    if LINK.search(normalized_text):
        return ContactKind.LINK
    if has_phone_number(normalized_text):
        return ContactKind.PHONE_NUMBER
    return None
