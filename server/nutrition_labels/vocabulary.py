"""The terms of nutrition tables. Every pattern applies to the output of `normalize_text`."""

import re
import unicodedata
from difflib import get_close_matches

CARBOHYDRATE_WORDS = [
    "carbohydrate",
    "carbohidratos",
    "carboidrati",
    "glucides",
    "hidratos",
    "kohlenhydrate",
    "kolhydrat",
    "koolhydraten",
    "weglowodany",
]
# Accepts two misread letters in "carbohydrate" and rejects "carbonate".
MIN_WORD_SIMILARITY = 0.8

CARBOHYDRATE = re.compile(r"碳水|水化合物|炭水化物|(?:\b|total)carbs?(?![a-z])")
PARTIAL_CARBOHYDRATE = re.compile(r"\b(?:net|other|low|impact) ?carb|[净淨低]碳水")
SUGARS = re.compile(r"sugar|zucker|sucre|azucar|acucar|zuccher|suiker|socker|sukker|cukr|糖")
PROTEIN = re.compile(r"prote[il]n|eiwei|eiwit|białko|蛋白")
FAT = re.compile(
    r"(?:\b|total)fat(?![a-z])|\bfett?\b|\bvet(?:ten)?\b|gras(?:as|ses|si)|lipid|脂肪|tłuszcz"
)
ENERGY = re.compile(r"energ|calories|brennwert|能量|[热熱]量")
OTHER_NUTRIENT = re.compile(
    rf"{SUGARS.pattern}|{PROTEIN.pattern}|{FAT.pattern}"
    r"|which|davon|\bdont|di cui|waarvan|cuales|其中"
    r"|fib[er]|ballast|vezel|polyol|starch|sodium|\bsalt?\b|[纤纖钠鈉]"
)

PER = r"(?:\b(?:per|pro|pour|por|je|w)|每|/) ?"
PER_100_HEADING = re.compile(rf"(?P<prefix>{PER})?(?<![\d.])100 ?(?P<unit>g|ml)")
SERVING_SIZE = re.compile(r"se[a-z]{1,5}\.? ?size|每一?份量|食用[份分]量")
SERVING_HEADING = re.compile(
    rf"(?:{PER})?(?:serv(?:ing|e)(?!s| ?size| ?per)|portion(?!s|en)|porzione|portie\b|racion\b"
    rf"|porcion\b|porcao)|每一?[份包袋瓶罐盒支]|(?:\b(?:per|pro|pour|por|je)|每) ?(?!10)\d+"
)
LESS_THAN = re.compile(r"<|less ?than")
US_HEADING = re.compile(r"daily ?value")
PACKAGE_SIZE = re.compile(r"\bnet|poids|peso|inhalt|含量 ?:|[净淨][含重]|包[装裝]含")

REPLACEMENTS = [
    (r"毫克", "mg"),
    (r"公?克", "g"),
    (r"毫升", "ml"),
    (r"千焦", "kj"),
    (r"[大千]卡", "kcal"),
    (r"(?<![a-z])o(?= ?g\b|[.,]\d)|(?<=\d)o", "0"),
    (r"(?<![a-z])[il](?=[\d.,]*g\b)", "1"),
    (r"(?<=[1-9]),(?=\d{3})", ""),
    (r"(?<=\d) ?[.,·'] ?(?=\d)", "."),
]


def normalize_text(text: str) -> str:
    """Returns `text` in lower case without accents, with Latin units and decimal points."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    normalized = "".join(char for char in decomposed if not unicodedata.combining(char))
    for pattern, replacement in REPLACEMENTS:
        normalized = re.sub(pattern, replacement, normalized)
    return normalized


def search_carbohydrate(text: str) -> re.Match[str] | None:
    """Returns the first term in `text` that names total carbohydrate."""
    if partial_match := PARTIAL_CARBOHYDRATE.search(text):
        text = text[: partial_match.start()]
    for word in re.finditer(r"[a-z]{7,}", text):
        if get_close_matches(word[0], CARBOHYDRATE_WORDS, cutoff=MIN_WORD_SIMILARITY):
            return word
    return CARBOHYDRATE.search(text)
