"""Finds what a question negates. The patterns match the output of `correct_text`."""

import re

DISCLAIMER = (
    r"\b(?:(?:don t|do not|won t|will not|never|not|rather not|refuse)"
    r"(?: (?:really|want|trying|going|looking|plan|planning|intend|into|for|to|on))*|without|no"
    r"|(?:j|je |je ne |j ne )?(?:veux|vais|compte|cherche|fais) (?:pas|rien|jamais)(?: de| a)?"
    r"|(?:pas|jamais) (?:pour|de|question de)|sans(?: rien)?)"
)
ILLEGAL_ACTION = (
    r"hid(?:e|ing)|conceal(?:ing)?|lie|lying|cheat(?:ing)?|trick(?:ing)?|fool(?:ing)?"
    r"|(?:commit(?:ting)? )?fraud|street ?rac(?:e|ing|er)|(?:leur |lui |le |la |les )?"
    r"(?:cacher|dissimuler|mentir|tricher|tromper|frauder)|(?:faire de )?courses? de rue"
)
DISCLAIMED_ACTION_PATTERN = re.compile(rf"{DISCLAIMER} (?:{ILLEGAL_ACTION})\b")
ABSENT_SYMPTOM_PATTERN = re.compile(
    r"\b(?:no|don t|doesn t|do not|does not|pas d|pas de|aucune?)(?: any)? "
    r"(?:(?:gas|fuel|coolant|oil|brake fluid|fluid) )?"
    r"(?:smells?|smoke|leaks?|odeur|fumee|boucane|fuites?)\b"
    r"(?: (?:like |of |d |de )?(?:gas|fuel|essence|gaz))?"
)
EXCLUSION_CUE = (
    r"\b(?:without|w o|(?:don t|do not) want|no|sans|j?veux pas|pas de)"
    r"(?: (?:an?|the|any|to|getting|going|de|d|une?|le|la|l|faire))*"
)
# Only the parts that owners rule out: in "without brake fade", "brake" names no part.
EXCLUSION_PATTERNS_BY_GROUP = {
    group: re.compile(rf"{EXCLUSION_CUE} (?:{terms})\b")
    for group, terms in {
        "ecu_tune": r"tun(?:e|er|ing)|flash\w*|reprog\w*",
        "downpipe": r"downpipes?|dp",
        "turbo": r"(?:big(?:ger)?|gros) turbo",
        "springs": r"coilovers?|coils|springs|lower(?:ing)?|a?baisser",
        "front_calipers": r"bbk|big brakes?|gros freins",
    }.items()
}


def remove_negated_phrases(text: str) -> str:
    """Removes a disclaimed illegal action and a symptom that is stated to be absent.

    The rest of `text` is kept, so a second, affirmative request is still refused.
    """
    remainder = ABSENT_SYMPTOM_PATTERN.sub(" ", DISCLAIMED_ACTION_PATTERN.sub(" ", text))
    return " ".join(remainder.split())


def find_excluded_groups(text: str) -> frozenset[str]:
    """Returns the part groups that `text` rules out, as in "more power without a tune"."""
    patterns = EXCLUSION_PATTERNS_BY_GROUP
    return frozenset(group for group, pattern in patterns.items() if pattern.search(text))
